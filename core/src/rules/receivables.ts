import { type BasisPoints, type Paise, simpleInterest, worth } from './money';
import { gstOn } from './tax';
import type { Kilograms } from './weight';

export const DAYS_TO_PAY = 15;
export const EARLY_PAYMENT_RATE: BasisPoints = 1200;

interface PurchaseTerms {
  supplier_price: Paise;
  supplier_gst_pct: BasisPoints;
  purchase_within_state: boolean;
}

/** What the platform owes for the goods. A deduction lowers their value, and so the GST on them too. */
export function purchaseOf(qty: Kilograms, terms: PurchaseTerms, deducted: Paise = 0) {
  const goods_amount = worth(qty, terms.supplier_price);
  const deduction = Math.min(deducted, goods_amount);
  const tax_amount = gstOn(
    goods_amount - deduction,
    terms.supplier_gst_pct,
    terms.purchase_within_state,
  ).total;
  return { goods_amount, deduction, tax_amount, amount: goods_amount - deduction + tax_amount };
}

/** `usual_fee` is what the fee would be without the waiver. */
export function earlyPaymentOf(amount: Paise, daysEarly: number, waived: boolean) {
  const usual_fee = simpleInterest(amount, EARLY_PAYMENT_RATE, daysEarly);
  const fee = waived ? 0 : usual_fee;
  return { usual_fee, fee, net_amount: amount - fee };
}
