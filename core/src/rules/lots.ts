import { type Hundredths, ratio } from './decimal';
import { decimalRule, textRule, wholeNumberRule } from './fields';
import type { Paise } from './money';
import type { QualityLimit } from './quality';
import type { Kilograms } from './weight';

export const LOT_STATUSES = ['draft', 'live', 'sold_out', 'withdrawn'] as const;
export const PROOF_TYPES = ['lab_report', 'photo', 'certificate'] as const;
export const PROOF_STATUSES = ['pending', 'approved', 'rejected'] as const;
export const STOCK_CAUSES = ['listed', 'edited', 'sold', 'returned'] as const;
export const MARKET_SORTS = ['newest', 'price', 'landed'] as const;

/** A supplier's lots can be narrowed to a status, or to those that wait on the supplier. */
export const OWN_LOT_FILTERS = [...LOT_STATUSES, 'stock_to_confirm', 'proofs_to_replace'] as const;

export const MAX_PROOFS = 12;
export const MAX_LOTS_AT_ONCE = 100;

/** A price drawn from fewer trades than this could give one of them away. */
export const FEWEST_TRADES = 5;
export const RECENT_PRICE_DAYS = 30;

export const varietyRule = textRule(60);
export const labValueRule = decimalRule(0, 100_00);
export const standingMarginRule = decimalRule(0, 50_00);

export const bagCountRule = wholeNumberRule(1, 1_000_000);
export const bagWeightRule = decimalRule(1_00, 1000_00);

/** A bag's weight is in hundredths of a kilogram, since 50.5 kg is a common packing. */
export function weightOfBags(bags: number, each: Hundredths): Kilograms {
  return ratio([bags, each], 100);
}

export function withinLimit(value: number, { min, max }: Omit<QualityLimit, 'test'>): boolean {
  return (min === null || value >= min) && (max === null || value <= max);
}

/** A quarter outside the commodity's usual band is more often a slip, such as a price per kg, than a price. */
export function priceFarOff(
  price: Paise,
  usual: { price_low: Paise; price_high: Paise },
): 'low' | 'high' | null {
  if (4 * price < 3 * usual.price_low) return 'low';
  return 4 * price > 5 * usual.price_high ? 'high' : null;
}
