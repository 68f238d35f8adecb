import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { orders, quotes, requirements } from '../../base/tables/trade';
import { callOffAll } from './orders/call-off';
import { endQuotes } from './quotes/quote-rows';

/** Its quotes on requirements go first, which waits for any that is being accepted and so finds that order too. */
export async function cancelUnpaidOrdersOf(
  ctx: Context,
  businessId: string,
  cause: 'suspension' | 'deletion',
): Promise<void> {
  await endQuotes(
    ctx,
    and(eq(quotes.supplier_id, businessId), isNotNull(quotes.requirement_id)),
    'withdrawn',
  );
  const theirs = or(eq(orders.buyer_id, businessId), eq(orders.supplier_id, businessId));
  await callOffAll(ctx, and(theirs, inArray(orders.status, ['quoted', 'confirmed'])), cause);
}

export async function withdrawQuotesAndRequirementsOf(ctx: Context, businessId: string): Promise<void> {
  await ctx.db
    .update(requirements)
    .set({ status: 'closed' })
    .where(and(eq(requirements.buyer_id, businessId), eq(requirements.status, 'open')));
  await endQuotes(ctx, eq(quotes.buyer_id, businessId), 'requirement_closed');
  await endQuotes(ctx, eq(quotes.supplier_id, businessId), 'withdrawn');
}
