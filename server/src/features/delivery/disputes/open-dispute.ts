import type { Read } from '@agri/core/contract/index';
import type { Actor } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { ensureClear, type Obstacle, obstacle } from '../../../base/refusal';
import { disputes, type Shipment } from '../../../base/tables/delivery';
import type { Order } from '../../../base/tables/trade';
import { holdForDispute } from '../../receivables/follow-order';
import { lockOrder, type Side } from '../../trade/orders/find-order';
import { moveOrder } from '../../trade/orders/move-order';
import { requireUploads } from '../../uploads/require-uploads';
import { lorriesOf, UNDER_WAY } from '../delivery-facts';
import { arrivedOf, callOffTheRest } from '../shipments/lorries';
import { tellBothSides, tellSide } from '../../trade/orders/tell-side';
import { whyNotJudgeQuality } from './accept-quality';

/** A buyer disputes the quality of what was delivered. Staff dispute an order of which nothing arrived. */
export function whyNotDispute(order: Order, side: Side, lorries: Shipment[], now: Date): Obstacle | null {
  if (side === 'staff') {
    if (!UNDER_WAY.includes(order.status)) return obstacle('not_awaited');
    return arrivedOf(lorries).length ? obstacle('partly_arrived') : null;
  }
  const until = order.quality_due_at;
  return (
    whyNotJudgeQuality(order, side) ??
    (until && until <= now ? obstacle('quality_window_closed', { until }) : null)
  );
}

export async function openDispute(
  ctx: Context,
  actor: Actor,
  orderId: string,
  complaint: Read<'POST /orders/:id/dispute', 'body'>,
): Promise<void> {
  const { order, side } = await lockOrder(ctx, actor, orderId);
  ensureClear(whyNotDispute(order, side, await lorriesOf(ctx, order), ctx.now));
  await requireUploads(ctx, actor, 'photos', complaint.photos, ['image']);
  await requireUploads(ctx, actor, 'lab_report', complaint.lab_report ? [complaint.lab_report] : []);

  const kind = side === 'staff' ? 'never_arrived' : 'quality';
  await ctx.db.insert(disputes).values({ ...complaint, kind, order_id: order.id, created_at: ctx.now });
  const disputed = await moveOrder(ctx, actor, order, 'disputed', { disputed_at: ctx.now }, complaint.reason);
  if (kind === 'quality') {
    await holdForDispute(ctx, disputed);
    await tellSide(ctx, order, 'supplier', { kind: 'dispute_opened', urgent: true });
  } else {
    await callOffTheRest(ctx, order);
    await tellBothSides(ctx, order, { kind: 'order_never_arrived', urgent: true });
  }
}
