import { canMove, type Mover, ORDER_MOVES, type OrderStatus } from '@agri/core/rules/order-states';
import { eq } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { ensureClear, type Obstacle, obstacle } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { type Order, orders } from '../../../base/tables/trade';
import { sideOf } from '../parties';

type Changes = Partial<Omit<Order, 'id' | 'number' | 'status'>>;

/** A quote's expiry cancels its order on every read, whether or not its job has run. */
export function orderAsOfNow(ctx: Context, order: Order): Order {
  if (order.status !== 'quoted' || order.expires_at > ctx.now) return order;
  return {
    ...order,
    status: 'cancelled',
    cancel_cause: 'quote_expired',
    cancelled_at: order.expires_at,
    closed_at: order.expires_at,
  };
}

export function whyNotMove({ status }: Order, to: OrderStatus, mover: Mover): Obstacle | null {
  if (canMove(status, to, mover)) return null;
  return ORDER_MOVES[status][to]
    ? obstacle('other_side_only')
    : obstacle('wrong_order_state', { context: status });
}

async function write(ctx: Context, { id }: Order, changes: Partial<Order>): Promise<Order> {
  return only(await ctx.db.update(orders).set(changes).where(eq(orders.id, id)).returning());
}

export const amendOrder: (ctx: Context, order: Order, changes: Changes) => Promise<Order> = write;

/** The only writer of a locked order's status. With no actor, a deadline or a settling payment moves it. */
export async function moveOrder(
  ctx: Context,
  actor: Actor | null,
  order: Order,
  to: Exclude<OrderStatus, 'quoted'>,
  changes: Changes,
  reason?: string,
): Promise<Order> {
  const mover = actor ? sideOf(actor, order) : 'system';
  ensureClear(whyNotMove(order, to, mover));
  await logEvent(ctx, actor, {
    event: `order_${to}`,
    subject_id: order.id,
    reason,
    details: { from: order.status, to, mover },
  });
  return write(ctx, order, { ...changes, status: to });
}
