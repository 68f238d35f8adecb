import { and, eq, inArray, or } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { orders, quotes, requirements } from '../../base/tables/trade';
import { callOffAll } from './orders/call-off';
import { endQuotes } from './quotes/quote-rows';

export function cancelUnpaidOrdersOf(
  ctx: Context,
  businessId: string,
  cause: 'suspension' | 'deletion',
): Promise<void> {
  const theirs = or(eq(orders.buyer_id, businessId), eq(orders.supplier_id, businessId));
  return callOffAll(ctx, and(theirs, inArray(orders.status, ['quoted', 'confirmed'])), cause);
}

export async function withdrawQuotesAndRequirementsOf(ctx: Context, businessId: string): Promise<void> {
  await ctx.db
    .update(requirements)
    .set({ status: 'closed' })
    .where(and(eq(requirements.buyer_id, businessId), eq(requirements.status, 'open')));
  await endQuotes(ctx, eq(quotes.buyer_id, businessId), 'requirement_closed');
  await endQuotes(ctx, eq(quotes.supplier_id, businessId), 'withdrawn');
}
