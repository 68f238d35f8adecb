import { and, eq, isNull, or } from 'drizzle-orm';
import { type Actor, holds } from '../../base/actor';
import type { Context } from '../../base/context';
import { ensureClear, found, type Obstacle, obstacle, refuse } from '../../base/refusal';
import { shipments } from '../../base/tables/delivery';
import { orders } from '../../base/tables/trade';
import { papersOf, visibleTo } from './rows';

export function whyNotMaker(actor: Actor): Obstacle | null {
  return !actor.user.staff || holds(actor, 'ops') || holds(actor, 'finance')
    ? null
    : obstacle('papers_by_other_staff');
}

function selectOrder(ctx: Context, { user, business }: Actor, id: string) {
  const partyTo = (own: string) => or(eq(orders.buyer_id, own), eq(orders.supplier_id, own));
  const visible = user.staff ? undefined : partyTo(business?.id ?? refuse('not_found'));
  return ctx.db
    .select()
    .from(orders)
    .where(and(eq(orders.id, id), visible));
}

export async function readOrderFile(ctx: Context, actor: Actor, id: string) {
  const order = found(await selectOrder(ctx, actor, id));
  return { order, papers: await papersOf(ctx, id, visibleTo(actor)) };
}

/** For making or cancelling a paper of the platform's sale, which its supplier has no part in. */
export async function lockOrderFile(ctx: Context, actor: Actor, id: string) {
  const order = found(await selectOrder(ctx, actor, id).for('no key update'));
  if (order.supplier_id === actor.business?.id) refuse('not_found');
  ensureClear(whyNotMaker(actor));
  return { order, papers: await papersOf(ctx, id) };
}

export function lorriesOf(ctx: Context, orderId: string) {
  return ctx.db
    .select()
    .from(shipments)
    .where(and(eq(shipments.order_id, orderId), isNull(shipments.called_off_at)))
    .orderBy(shipments.number);
}

export async function lockLorryFile(ctx: Context, actor: Actor, id: string) {
  const { order_id } = found(
    await ctx.db.select({ order_id: shipments.order_id }).from(shipments).where(eq(shipments.id, id)),
  );
  const file = await lockOrderFile(ctx, actor, order_id);
  return { ...file, lorry: found((await lorriesOf(ctx, order_id)).filter((lorry) => lorry.id === id)) };
}
