import { sum } from '@agri/core/rules/decimal';
import { type LORRY_STATUSES, plateOf } from '@agri/core/rules/delivery/lorries';
import type { WeighedLorry } from '@agri/core/rules/delivery/weights';
import type { Kilograms } from '@agri/core/rules/weight';
import { and, eq, isNull } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { found, type Obstacle, obstacle } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { type Shipment, shipments } from '../../../base/tables/delivery';
import type { Order } from '../../../base/tables/trade';
import { lockOrder } from '../../trade/orders/find-order';
import { lorriesOf } from '../delivery-facts';

type LorryStatus = (typeof LORRY_STATUSES)[number];

export const stillToArrive = and(isNull(shipments.delivered_at), isNull(shipments.called_off_at));

export function statusOf(lorry: Shipment): LorryStatus {
  if (lorry.called_off_at) return 'called_off';
  if (lorry.delivered_at) return 'delivered';
  return lorry.dispatched_at ? 'dispatched' : 'assigned';
}

export function whyLorryIsNot(lorry: Shipment, ...wanted: LorryStatus[]): Obstacle | null {
  const status = statusOf(lorry);
  return wanted.includes(status) ? null : obstacle('lorry_moved_on', { context: status });
}

export function isLate(lorry: Shipment, now: Date): boolean {
  return !lorry.delivered_at && !lorry.called_off_at && lorry.eta < now;
}

export function unassignedQty(order: Order, lorries: Shipment[]): Kilograms {
  return order.qty - sum(lorries.filter((lorry) => !lorry.called_off_at).map((lorry) => lorry.qty));
}

export function arrivedOf(lorries: Shipment[]): (Shipment & WeighedLorry)[] {
  return lorries.filter((lorry): lorry is Shipment & WeighedLorry => lorry.delivered_at !== null);
}

/** How a lorry is named in a notice or in the order's history. */
export function wordsFor(lorry: Shipment, qty = lorry.qty) {
  return { vehicle: plateOf(lorry.vehicle_no), qty, eta: lorry.eta.toISOString(), on: lorry.pickup_on };
}

/** Every change to a lorry is made under its order's lock, so that the last to arrive knows that it is the last. */
export async function lockLorry(ctx: Context, actor: Actor, id: string) {
  const { order_id } = found(
    await ctx.db.select({ order_id: shipments.order_id }).from(shipments).where(eq(shipments.id, id)),
  );
  const { order, side } = await lockOrder(ctx, actor, order_id);
  const lorries = await lorriesOf(ctx, order);
  return {
    order,
    side,
    lorry: only(lorries.filter((lorry) => lorry.id === id)),
    others: lorries.filter((lorry) => lorry.id !== id),
  };
}

export async function amendLorry(
  ctx: Context,
  lorry: Shipment,
  changes: Partial<Shipment>,
): Promise<Shipment> {
  return only(await ctx.db.update(shipments).set(changes).where(eq(shipments.id, lorry.id)).returning());
}

export async function callOffTheRest(ctx: Context, order: Order): Promise<void> {
  await ctx.db
    .update(shipments)
    .set({ called_off_at: ctx.now })
    .where(and(eq(shipments.order_id, order.id), stillToArrive));
}
