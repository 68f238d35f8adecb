import { shortDecimal, sum } from '@agri/core/rules/decimal';
import { remedyFor, type Ruling } from '@agri/core/rules/delivery/disputes';
import { rupees } from '@agri/core/rules/money';
import type { Kilograms } from '@agri/core/rules/weight';
import type { Context } from '../../../base/context';
import { ensureClear, type Obstacle, obstacle, refuse, refuseField } from '../../../base/refusal';
import type { Shipment, WeightSettlement } from '../../../base/tables/delivery';
import type { Order } from '../../../base/tables/trade';
import { creditsOf, lorriesOf, settlementOf } from '../delivery-facts';
import { requireOpenDispute } from './dispute-rows';

/** Every remedy is worked out on the weights, so those come first. */
export function whyNotResolve(settlement: WeightSettlement | undefined): Obstacle | null {
  return settlement && !settlement.settled_at ? obstacle('weights_first') : null;
}

/** What the supplier loaded for an order that never arrived. It is paid for that if the platform bears the loss. */
export function lostOnTheWay(order: Order, lorries: Shipment[]): Kilograms {
  return Math.min(order.qty, sum(lorries.map((lorry) => lorry.loaded_qty ?? 0)));
}

/** Checks a ruling against the order's open dispute, and works out its remedy. */
export async function weighRuling(ctx: Context, order: Order, ruling: Ruling) {
  const dispute = await requireOpenDispute(ctx, order);
  const settlement = await settlementOf(ctx, order);
  ensureClear(whyNotResolve(settlement));
  if (!settlement && ruling.outcome !== 'fully_rejected') refuse('only_full_refund');
  const weights = settlement ?? {
    loaded_qty: lostOnTheWay(order, await lorriesOf(ctx, order)),
    billed_qty: order.qty,
  };

  // The whole price, or the whole weight, is a full rejection.
  if (ruling.outcome === 'allowance' && ruling.allowance >= order.buyer_price)
    refuseField('allowance', 'too_big', { max: rupees(order.buyer_price - 1) });
  if (ruling.outcome === 'part_rejected' && ruling.rejected_qty >= weights.billed_qty)
    refuseField('rejected_qty', 'too_big', { max: shortDecimal(Math.max(0, weights.billed_qty - 1)) });

  const earlier = await creditsOf(ctx, order);
  const remedy = remedyFor(ruling, { kind: dispute.kind, sale: order, weights, earlier });
  const lostAtOurCost = !settlement && 'borne_by' in ruling && ruling.borne_by === 'platform';
  return { dispute, ...remedy, lost_qty: lostAtOurCost ? weights.loaded_qty : 0 };
}
