import { ratio, sum } from '../decimal';
import { type BasisPoints, HUNDRED_PERCENT } from '../money';
import type { Kilograms } from '../weight';

/** A lorry that has arrived: what it was booked for, what was loaded, and what the weighbridge read. */
export interface WeighedLorry {
  qty: Kilograms;
  loaded_qty: Kilograms;
  received_qty: Kilograms;
}

export interface LossLimits {
  transit_loss_tolerance: BasisPoints;
  transit_loss_review: BasisPoints;
}

export interface SettledWeights {
  /** What the supplier is paid for. */
  loaded_qty: Kilograms;
  received_qty: Kilograms;
  /** The part of the shortfall that no lorry brought, on an order closed short. */
  undelivered_qty: Kilograms;
  /** What the buyer pays for. */
  billed_qty: Kilograms;
}

type Weighed = Pick<SettledWeights, 'loaded_qty' | 'received_qty'>;

/** Goods that weigh more on arrival have lost nothing. */
export function transitLoss({ loaded_qty, received_qty }: Weighed): Kilograms {
  return Math.max(0, loaded_qty - received_qty);
}

/** For showing only. Limits are tested with `lossExceeds`, since 0.504% shows as 0.50%. */
export function transitLossShare(weights: Weighed): BasisPoints {
  return weights.loaded_qty && ratio([transitLoss(weights), HUNDRED_PERCENT], weights.loaded_qty);
}

export function lossExceeds(weights: Weighed, limit: BasisPoints): boolean {
  return transitLoss(weights) * HUNDRED_PERCENT > limit * weights.loaded_qty;
}

/** Sums each weight over the lorries and caps it at the order, so that a heavy lorry makes up for a light one. */
export function settleWeights(
  ordered: Kilograms,
  lorries: WeighedLorry[],
  limits: LossLimits,
): SettledWeights {
  const total = (weight: keyof WeighedLorry) => Math.min(ordered, sum(lorries.map((lorry) => lorry[weight])));
  const weighed = { loaded_qty: total('loaded_qty'), received_qty: total('received_qty') };
  return {
    ...weighed,
    undelivered_qty: ordered - Math.max(total('qty'), weighed.loaded_qty),
    billed_qty: lossExceeds(weighed, limits.transit_loss_tolerance)
      ? weighed.received_qty
      : weighed.loaded_qty,
  };
}

export function shortLoading(ordered: Kilograms, weights: SettledWeights): Kilograms {
  return ordered - weights.undelivered_qty - weights.loaded_qty;
}
