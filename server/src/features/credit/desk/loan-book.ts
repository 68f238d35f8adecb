import type { Language } from '@agri/core/locales/languages';
import { daysBetween } from '@agri/core/rules/dates';
import { sum as add } from '@agri/core/rules/decimal';
import { ASSET_CLASSES } from '@agri/core/rules/loans/overdue';
import { count, eq, sum } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { type CsvCell, toCsv } from '../../../base/csv';
import type { Download } from '../../../base/http/route';
import { businesses } from '../../../base/tables/accounts';
import { creditLines, type Loan, loans } from '../../../base/tables/credit';
import { say } from '../../../base/words';
import { isOwing, referenceOf } from '../queries';

// Both read what was last booked, so they agree with the ledger.

export async function exposureAndAgeing(ctx: Context) {
  const { kind, status, asset_class } = loans;
  const groups = await ctx.db
    .select({
      kind,
      status,
      asset_class,
      count: count(),
      principal: sum(loans.principal_outstanding).mapWith(Number),
      overdue: sum(loans.overdue_amount).mapWith(Number),
    })
    .from(loans)
    .where(isOwing)
    .groupBy(kind, status, asset_class);
  const [lines] = await ctx.db.select({ limits: sum(creditLines.limit).mapWith(Number) }).from(creditLines);

  const totalOf = (some: typeof groups) => ({
    count: add(some.map((group) => group.count)),
    principal: add(some.map((group) => group.principal)),
    overdue: add(some.map((group) => group.overdue)),
  });
  const open = groups.filter((group) => group.status === 'open');
  return {
    limits: lines?.limits ?? 0,
    draws: totalOf(open.filter((group) => group.kind === 'draw')),
    instant_loans: totalOf(open.filter((group) => group.kind === 'instant')),
    written_off: totalOf(groups.filter((group) => group.status === 'written_off')),
    ageing: ASSET_CLASSES.map((name) => ({
      asset_class: name,
      ...totalOf(open.filter((group) => group.asset_class === name)),
    })),
  };
}

interface BookRow {
  loan: Loan;
  name: string;
  gstin: string | null;
}

export async function exportLoanBook(ctx: Context, language: Language): Promise<Download> {
  const rows = await ctx.db
    .select({ loan: loans, name: businesses.legal_name, gstin: businesses.gstin })
    .from(loans)
    .innerJoin(businesses, eq(businesses.id, loans.business_id))
    .where(isOwing)
    .orderBy(loans.number);
  const columns: [Parameters<typeof say>[1], (row: BookRow) => CsvCell][] = [
    ['credit.columns.loan', ({ loan }) => referenceOf(loan)],
    ['credit.book.kind', ({ loan }) => say(language, `credit.kinds.${loan.kind}`)],
    ['credit.borrower', ({ name }) => name],
    ['credit.book.gstin', ({ gstin }) => gstin],
    ['credit.book.disbursedOn', ({ loan }) => loan.disbursed_on],
    ['credit.columns.amount', ({ loan }) => loan.principal / 100],
    ['credit.book.rate', ({ loan }) => loan.annual_rate_pct / 100],
    ['credit.columns.balance', ({ loan }) => loan.principal_outstanding / 100],
    ['credit.columns.interest', ({ loan }) => loan.interest_outstanding / 100],
    ['credit.columns.charges', ({ loan }) => (loan.charges_outstanding + loan.recoverable) / 100],
    ['credit.book.overdue', ({ loan }) => loan.overdue_amount / 100],
    ['credit.book.nextDue', ({ loan }) => loan.next_due_on],
    [
      'credit.book.daysOverdue',
      ({ loan }) => Math.max(0, daysBetween(loan.next_due_on ?? loan.booked_on, loan.booked_on)),
    ],
    ['credit.book.assetClass', ({ loan }) => say(language, `credit.book.classes.${loan.asset_class}`)],
    ['credit.book.writtenOffOn', ({ loan }) => loan.written_off_on],
    ['credit.book.asOf', ({ loan }) => loan.booked_on],
  ];
  const header = columns.map(([title]) => say(language, title));
  return {
    name: `loan-book-${ctx.today}.csv`,
    bytes: toCsv([header, ...rows.map((row) => columns.map(([, cell]) => cell(row)))]),
  };
}
