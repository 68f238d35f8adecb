import { asc, eq } from 'drizzle-orm';
import type { Context } from '../../base/context';
import {
  type Dispute,
  disputes,
  type Shipment,
  shipments,
  type WeightSettlement,
  weightSettlements,
  buyerCredits,
} from '../../base/tables/delivery';
import type { Order } from '../../base/tables/trade';

export function termsOf(order: Order) {
  if (!order.delivery_terms) throw new Error('An order has its delivery terms from confirmation on');
  return order.delivery_terms;
}

/** Paid for, and not yet delivered or given up. */
export const UNDER_WAY: Order['status'][] = ['paid', 'dispatched'];

export function lorriesOf(ctx: Context, order: Order): Promise<Shipment[]> {
  return ctx.db
    .select()
    .from(shipments)
    .where(eq(shipments.order_id, order.id))
    .orderBy(asc(shipments.number));
}

export async function settlementOf(ctx: Context, order: Order): Promise<WeightSettlement | undefined> {
  if (!order.delivered_at) return undefined;
  return (await ctx.db.select().from(weightSettlements).where(eq(weightSettlements.order_id, order.id)))[0];
}

export async function disputeOf(ctx: Context, order: Order): Promise<Dispute | undefined> {
  if (!order.disputed_at) return undefined;
  return (await ctx.db.select().from(disputes).where(eq(disputes.order_id, order.id)))[0];
}

export async function creditsOf(ctx: Context, order: Order) {
  if (!order.refunded_amount) return [];
  return ctx.db
    .select()
    .from(buyerCredits)
    .where(eq(buyerCredits.order_id, order.id))
    .orderBy(asc(buyerCredits.number));
}
