import type { Language } from '@agri/core/locales/languages';
import { sum } from '@agri/core/rules/decimal';
import { lte, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../base/context';
import type { CsvCell } from '../../base/csv';
import { LEDGER_ACCOUNTS, ledgerLines } from '../../base/tables/ledger';
import { say, sayWithin } from '../../base/words';
import { inUnits, type Period } from './registers';

const { account, amount, value_date } = ledgerLines;
const FIGURES = ['opening', 'debits', 'credits', 'closingDebit', 'closingCredit'] as const;

const totalWhere = (condition: SQL) =>
  sql`coalesce(sum(${amount}) filter (where ${condition}), 0)`.mapWith(Number);

export async function trialBalance(
  ctx: Context,
  { from, to }: Period,
  language: Language,
): Promise<CsvCell[][]> {
  const t = sayWithin(language, 'reports.columns');
  const totals = await ctx.db
    .select({
      account,
      opening: totalWhere(sql`${value_date} < ${from}`),
      debits: totalWhere(sql`${value_date} >= ${from} and ${amount} > 0`),
      credits: totalWhere(sql`${value_date} >= ${from} and ${amount} < 0`),
    })
    .from(ledgerLines)
    .where(lte(value_date, to))
    .groupBy(account);
  const rows = LEDGER_ACCOUNTS.map((name) => {
    const { opening = 0, debits = 0, credits = 0 } = totals.find((row) => row.account === name) ?? {};
    const closing = opening + debits + credits;
    return {
      name,
      opening,
      debits,
      credits: -credits,
      closingDebit: Math.max(closing, 0),
      closingCredit: Math.max(-closing, 0),
    };
  });
  return [
    [t('account'), ...FIGURES.map((figure) => t(figure))],
    ...rows.map((row) => [
      say(language, `reports.accounts.${row.name}`),
      ...inUnits(...FIGURES.map((figure) => row[figure])),
    ]),
    [t('total'), ...inUnits(...FIGURES.map((figure) => sum(rows.map((row) => row[figure]))))],
  ];
}
