import { weightCredits } from '@agri/core/rules/delivery/credits';
import type { Actor } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { refuse } from '../../../base/refusal';
import { findOrder } from '../../trade/orders/find-order';
import { lorriesOf } from '../delivery-facts';
import { applyCorrections, type Corrections } from './apply-corrections';
import { presentPurchase, presentRefund, presentWeights } from './present-settlement';
import { weighOrder } from './weigh-order';

/** Shows staff the money before they fix the weights or close an order short. */
export async function previewWeights(ctx: Context, actor: Actor, orderId: string, corrections: Corrections) {
  const { order } = await findOrder(ctx, actor, orderId);
  const lorries = applyCorrections(await lorriesOf(ctx, order), corrections);
  if (!lorries.length) refuse('nothing_arrived');
  const { weights, held } = weighOrder(order, lorries);
  return {
    weights: presentWeights(order, weights, held),
    refund: presentRefund(order, weightCredits(order, weights), 'held'),
    purchase: presentPurchase(order, weights.loaded_qty),
  };
}
