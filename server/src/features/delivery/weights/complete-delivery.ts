import { after, HOUR } from '@agri/core/rules/dates';
import { weightCredits } from '@agri/core/rules/delivery/credits';
import { transitLossShare, type WeighedLorry } from '@agri/core/rules/delivery/weights';
import type { Actor } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { weightSettlements } from '../../../base/tables/delivery';
import type { Order } from '../../../base/tables/trade';
import { openReceivable } from '../../receivables/follow-order';
import { moveOrder } from '../../trade/orders/move-order';
import { creditBuyer } from '../credit-buyer';
import { termsOf } from '../delivery-facts';
import { tellBothSides, tellSide } from '../../trade/orders/tell-side';
import { weighOrder } from './weigh-order';

/** Once nothing more is coming: settles the weight, opens the supplier's receivable and starts the quality check. */
export async function completeDelivery(ctx: Context, actor: Actor, underWay: Order, arrived: WeighedLorry[]) {
  const quality_due_at = after(ctx.now, termsOf(underWay).quality_check_hours * HOUR);
  const order = await moveOrder(ctx, actor, underWay, 'delivered', { delivered_at: ctx.now, quality_due_at });
  const { weights, held } = weighOrder(order, arrived);
  await ctx.db
    .insert(weightSettlements)
    .values({ ...weights, order_id: order.id, settled_at: held ? null : ctx.now });
  await openReceivable(ctx, order, { qty: weights.loaded_qty, held });

  if (weights.undelivered_qty)
    await tellBothSides(ctx, order, { kind: 'closed_short', params: { qty: weights.undelivered_qty } });
  if (held) {
    await tellBothSides(ctx, order, { kind: 'weights_held', params: { loss: transitLossShare(weights) } });
  } else {
    await creditBuyer(ctx, order, weightCredits(order, weights));
    await tellSide(ctx, order, 'supplier', { kind: 'order_delivered', params: { qty: weights.loaded_qty } });
  }
  await tellSide(ctx, order, 'buyer', {
    kind: 'check_quality',
    params: { until: quality_due_at.toISOString() },
    urgent: true,
  });
}
