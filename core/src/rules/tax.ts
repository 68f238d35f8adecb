import { ratio } from './decimal';
import { type BasisPoints, HUNDRED_PERCENT, type Paise, percentOf } from './money';

export interface Gst {
  cgst: Paise;
  sgst: Paise;
  igst: Paise;
  total: Paise;
}

/** Within a state the two halves are each worked out from half the rate, so that they are always equal. */
export function gstOn(taxable: Paise, rate: BasisPoints, withinState: boolean): Gst {
  if (!withinState) {
    const igst = percentOf(taxable, rate);
    return { cgst: 0, sgst: 0, igst, total: igst };
  }
  const half = ratio([taxable, rate], 2 * HUNDRED_PERCENT);
  return { cgst: half, sgst: half, igst: 0, total: 2 * half };
}
