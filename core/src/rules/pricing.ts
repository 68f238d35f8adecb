import { ratio } from './decimal';
import { type BasisPoints, HUNDRED_PERCENT, type Paise, RUPEE, worth } from './money';
import { gstOn } from './tax';
import { type Kilograms, QUINTAL } from './weight';

const WAIVER_MARGIN: BasisPoints = 800;

/** The supplier's price grossed up by the margin, rounded up to the rupee. */
export function buyerPriceFor(supplierPrice: Paise, margin: BasisPoints): Paise {
  return RUPEE * ratio([supplierPrice, HUNDRED_PERCENT], (HUNDRED_PERCENT - margin) * RUPEE, 'up');
}

/** A buyer's offer or target as the supplier sees it: net of the margin, rounded down to the rupee. */
export function supplierPriceFor(buyerPrice: Paise, margin: BasisPoints): Paise {
  return RUPEE * ratio([buyerPrice, HUNDRED_PERCENT - margin], HUNDRED_PERCENT * RUPEE, 'down');
}

export function marginOf(buyerPrice: Paise, supplierPrice: Paise): BasisPoints {
  return ratio([buyerPrice - supplierPrice, HUNDRED_PERCENT], buyerPrice);
}

/** Decided on the prices themselves, since a margin of 7.9996% shows as 8.00%. */
export function feeWaived(buyerPrice: Paise, supplierPrice: Paise): boolean {
  return HUNDRED_PERCENT * (buyerPrice - supplierPrice) >= WAIVER_MARGIN * buyerPrice;
}

/** All that decides what a quantity costs the buyer. An order keeps its own copy. */
export interface SaleTerms {
  buyer_price: Paise;
  freight_rate: Paise;
  gst_pct: BasisPoints;
  /** Whether the goods are delivered in the platform's own state. */
  sale_within_state: boolean;
}

export interface Bill {
  goods_amount: Paise;
  freight_amount: Paise;
  tax_amount: Paise;
  total_amount: Paise;
}

/** Goods and freight are taxed as one line, at the goods' rate. */
export function billFor(qty: Kilograms, terms: SaleTerms): Bill {
  const goods_amount = worth(qty, terms.buyer_price);
  const freight_amount = worth(qty, terms.freight_rate);
  const taxable = goods_amount + freight_amount;
  const tax_amount = gstOn(taxable, terms.gst_pct, terms.sale_within_state).total;
  return { goods_amount, freight_amount, tax_amount, total_amount: taxable + tax_amount };
}

/** What one quintal costs at the buyer's gate. */
export function landedPrice(terms: SaleTerms): Paise {
  return billFor(QUINTAL, terms).total_amount;
}
