import type { Kilograms } from '@agri/core/rules/weight';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { found, refuse } from '../../base/refusal';
import { only } from '../../base/rows';
import { type Lot, lots, stockChanges } from '../../base/tables/lots';

type StockChange = Pick<typeof stockChanges.$inferInsert, 'cause' | 'change' | 'order_id'>;

export async function recordStockChange(ctx: Context, changed: Lot, change: StockChange): Promise<void> {
  await ctx.db
    .insert(stockChanges)
    .values({ ...change, lot_id: changed.id, qty_after: changed.qty_available, created_at: ctx.now });
}

function selling(qty: Kilograms) {
  return {
    qty_available: sql`${lots.qty_available} - ${qty}`,
    qty_sold: sql`${lots.qty_sold} + ${qty}`,
    version: sql`${lots.version} + 1`,
    status: sql`case when ${lots.status} = 'withdrawn' then 'withdrawn'
      when ${lots.qty_available} = ${qty} then 'sold_out' else 'live' end`,
  };
}

/** Checks and takes in one statement, so that two buyers can never have the same grain. */
export async function takeStock(ctx: Context, lotId: string, qty: Kilograms, orderId: string): Promise<void> {
  const [taken] = await ctx.db
    .update(lots)
    .set(selling(qty))
    .where(and(eq(lots.id, lotId), eq(lots.status, 'live'), gte(lots.qty_available, qty)))
    .returning();
  if (taken) return recordStockChange(ctx, taken, { cause: 'sold', change: -qty, order_id: orderId });

  const { status, qty_available } = found(await ctx.db.select().from(lots).where(eq(lots.id, lotId)));
  if (status === 'withdrawn' || status === 'draft') refuse('lot_off_market');
  refuse('stock_ran_short', { available: qty_available });
}

/** Revives a lot that had sold out. A withdrawn one gets its stock back and stays withdrawn. */
export async function returnStock(
  ctx: Context,
  lotId: string,
  qty: Kilograms,
  orderId: string,
): Promise<void> {
  const lot = only(await ctx.db.update(lots).set(selling(-qty)).where(eq(lots.id, lotId)).returning());
  await recordStockChange(ctx, lot, { cause: 'returned', change: qty, order_id: orderId });
}
