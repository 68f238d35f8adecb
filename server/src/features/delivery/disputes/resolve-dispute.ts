import { totalOf } from '@agri/core/rules/delivery/credits';
import { loserOf, type Ruling } from '@agri/core/rules/delivery/disputes';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { openReceivable, releaseFromDispute } from '../../receivables/follow-order';
import { lockOrder } from '../../trade/orders/find-order';
import { creditBuyer } from '../credit-buyer';
import { tellBothSides } from '../../trade/orders/tell-side';
import { closeAsAccepted, closeAsRejected } from './close-order';
import { amendDispute } from './dispute-rows';
import { presentDispute } from './present-dispute';
import { weighRuling } from './weigh-ruling';

export async function resolveDispute(
  ctx: Context,
  actor: Actor,
  orderId: string,
  { note, ...ruling }: Ruling & { note: string },
) {
  const { order } = await lockOrder(ctx, actor, orderId);
  const { dispute, credits, deduction, lost_qty } = await weighRuling(ctx, order, ruling);
  const resolved = await amendDispute(ctx, dispute, {
    ...ruling,
    deduction,
    lost_by: loserOf(ruling),
    resolution_note: note,
    resolved_at: ctx.now,
  });
  const event = `dispute_${ruling.outcome}` as const;
  await logEvent(ctx, actor, {
    event,
    subject_id: order.id,
    reason: note,
    details: { amount: totalOf(credits) },
  });
  await tellBothSides(ctx, order, { kind: event, urgent: true });

  if (lost_qty) await openReceivable(ctx, order, { qty: lost_qty, held: false });
  else await releaseFromDispute(ctx, order, deduction);
  if (ruling.outcome === 'fully_rejected')
    await closeAsRejected(
      ctx,
      order,
      dispute.kind === 'quality' ? ruling.borne_by === 'platform' : lost_qty > 0,
    );
  else await closeAsAccepted(ctx, actor, order);
  await creditBuyer(ctx, order, credits);
  return presentDispute(ctx, resolved);
}
