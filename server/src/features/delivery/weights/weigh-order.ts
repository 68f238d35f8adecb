import { lossExceeds, settleWeights, type WeighedLorry } from '@agri/core/rules/delivery/weights';
import type { Order } from '../../../base/tables/trade';
import { termsOf } from '../delivery-facts';

/** The settlement that these lorries give, and whether its loss is too large to pay out unseen. */
export function weighOrder(order: Order, arrived: WeighedLorry[]) {
  const terms = termsOf(order);
  const weights = settleWeights(order.qty, arrived, terms);
  return { weights, held: lossExceeds(weights, terms.transit_loss_review) };
}
