import { and, eq, lte } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { asAt, type Context } from '../../../base/context';
import { deadline } from '../../../base/jobs';
import { ensureClear, type Obstacle, obstacle } from '../../../base/refusal';
import { type Order, orders } from '../../../base/tables/trade';
import { lockOrder, type Side } from '../../trade/orders/find-order';
import { tellSide } from '../../trade/orders/tell-side';
import { closeAsAccepted, dueDateFrom } from './close-order';

export function whyNotJudgeQuality(order: Order, side: Side): Obstacle | null {
  if (side !== 'buyer') return obstacle('buyer_checks_quality');
  return order.status === 'delivered' ? null : obstacle('quality_not_open');
}

/** Past the window it counts from the window's end, whether the buyer or the deadline gets there first. */
async function accept(ctx: Context, actor: Actor | null, order: Order): Promise<void> {
  const { quality_due_at } = order;
  const then = quality_due_at && quality_due_at < ctx.now ? asAt(ctx, quality_due_at) : ctx;
  await closeAsAccepted(then, actor, order);
  await tellSide(ctx, order, 'supplier', { kind: 'quality_accepted', params: { due: dueDateFrom(then) } });
}

export async function acceptQuality(ctx: Context, actor: Actor, orderId: string): Promise<void> {
  const { order, side } = await lockOrder(ctx, actor, orderId);
  ensureClear(whyNotJudgeQuality(order, side));
  await accept(ctx, actor, order);
}

export const acceptBySilence = deadline(
  'accept quality by silence',
  orders,
  (ctx) => and(eq(orders.status, 'delivered'), lte(orders.quality_due_at, ctx.now)),
  async (ctx, order) => {
    await accept(ctx, null, order);
    await tellSide(ctx, order, 'buyer', { kind: 'accepted_by_silence' });
  },
);
