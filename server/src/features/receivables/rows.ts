import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { only } from '../../base/rows';
import { earlyPaymentRequests, payouts, type Receivable, receivables } from '../../base/tables/receivables';

export function lockReceivables(ctx: Context, where: SQL | undefined) {
  return ctx.db.select().from(receivables).where(where).for('no key update');
}

export async function amend(
  ctx: Context,
  { id }: Receivable,
  changes: Partial<Receivable>,
): Promise<Receivable> {
  return only(await ctx.db.update(receivables).set(changes).where(eq(receivables.id, id)).returning());
}

/** A receivable has at most one early request, and one payout, that has not failed. */
export const standingRequestOf = (receivable: string | typeof receivables.id) =>
  and(eq(earlyPaymentRequests.receivable_id, receivable), ne(earlyPaymentRequests.status, 'failed'));

export async function standingPayoutOf(ctx: Context, { id }: Receivable) {
  const [payout] = await ctx.db
    .select()
    .from(payouts)
    .where(and(eq(payouts.receivable_id, id), ne(payouts.status, 'failed')));
  return payout;
}

/** The ledger's key for everything about one receivable. */
export const booksOf = ({ id, supplier_id }: Receivable) => ({ subject_id: id, business_id: supplier_id });
