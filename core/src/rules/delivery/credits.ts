import { sum } from '../decimal';
import type { Paise } from '../money';
import { type Bill, billFor, type SaleTerms } from '../pricing';
import type { Kilograms } from '../weight';
import { type SettledWeights, shortLoading } from './weights';

export const CREDIT_CAUSES = [
  'undelivered',
  'short_loading',
  'transit_loss',
  'allowance',
  'rejection',
] as const;

/** One line of what a buyer gets back. */
export interface Credit {
  cause: (typeof CREDIT_CAUSES)[number];
  qty: Kilograms;
  taxable_amount: Paise;
  tax_amount: Paise;
}

export type Sale = SaleTerms & Bill & { qty: Kilograms };

export function totalOf(credits: Credit[]): Paise {
  return sum(credits.map((credit) => credit.taxable_amount + credit.tax_amount));
}

/** What the buyer has paid and not had back. */
export function uncredited(sale: Sale, credits: Credit[]): Pick<Credit, 'taxable_amount' | 'tax_amount'> {
  return {
    taxable_amount: sale.goods_amount + sale.freight_amount - sum(credits.map((one) => one.taxable_amount)),
    tax_amount: sale.tax_amount - sum(credits.map((one) => one.tax_amount)),
  };
}

/** Credits `qty` on `terms`. Each line is rounded by itself, so it is held to what the earlier ones have left. */
export function creditFor(
  sale: Sale,
  earlier: Credit[],
  { cause, qty }: Pick<Credit, 'cause' | 'qty'>,
  terms: SaleTerms = sale,
): Credit {
  const bill = billFor(qty, terms);
  const left = uncredited(sale, earlier);
  return {
    cause,
    qty,
    taxable_amount: Math.min(bill.goods_amount + bill.freight_amount, left.taxable_amount),
    tax_amount: Math.min(bill.tax_amount, left.tax_amount),
  };
}

/** Whatever the buyer paid for and is not billed for comes back at the order's price, with freight and GST. */
export function weightCredits(sale: Sale, weights: SettledWeights): Credit[] {
  const shortfalls = [
    { cause: 'undelivered', qty: weights.undelivered_qty },
    { cause: 'short_loading', qty: shortLoading(sale.qty, weights) },
    { cause: 'transit_loss', qty: weights.loaded_qty - weights.billed_qty },
  ] as const;
  const credits: Credit[] = [];
  for (const shortfall of shortfalls) {
    if (shortfall.qty) credits.push(creditFor(sale, credits, shortfall));
  }
  return credits;
}
