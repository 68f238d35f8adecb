import { randomUUID } from 'node:crypto';
import type { Day } from '@agri/core/rules/dates';
import { sum } from '@agri/core/rules/decimal';
import type { Paise } from '@agri/core/rules/money';
import type { Context } from '../../base/context';
import { type LedgerAccount, ledgerLines } from '../../base/tables/ledger';

type Side = Partial<Record<LedgerAccount, Paise>>;

export interface Entry {
  /** A code for what happened, such as `order_payment`. */
  cause: string;
  /** The order, receivable or loan. */
  subject_id: string;
  business_id: string;
  value_date?: Day;
  debit: Side;
  credit: Side;
}

function linesOf(ctx: Context, { debit, credit, value_date = ctx.today, ...entry }: Entry) {
  const signed = (side: Side, sign: number) =>
    (Object.entries(side) as [LedgerAccount, Paise][]).map(([account, amount]) => ({
      account,
      amount: sign * amount,
    }));
  const lines = [...signed(debit, 1), ...signed(credit, -1)].filter(({ amount }) => amount !== 0);
  if (sum(lines.map(({ amount }) => amount)) !== 0)
    throw new Error(`The ledger entry for ${entry.cause} does not balance`);
  const entry_id = randomUUID();
  return lines.map((line) => ({ ...entry, ...line, entry_id, value_date, created_at: ctx.now }));
}

/** Writes balanced entries in their cause's transaction. A negative amount reverses, and a zero is left out. */
export async function post(ctx: Context, ...entries: Entry[]): Promise<void> {
  const lines = entries.flatMap((entry) => linesOf(ctx, entry));
  if (lines.length) await ctx.db.insert(ledgerLines).values(lines);
}
