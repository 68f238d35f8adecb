import { type Credit, totalOf } from '@agri/core/rules/delivery/credits';
import {
  type SettledWeights,
  shortLoading,
  transitLoss,
  transitLossShare,
} from '@agri/core/rules/delivery/weights';
import type { Paise } from '@agri/core/rules/money';
import { purchaseOf } from '@agri/core/rules/receivables';
import type { Kilograms } from '@agri/core/rules/weight';
import type { Order } from '../../../base/tables/trade';

export function presentWeights(
  order: Order,
  weights: SettledWeights,
  held: boolean,
  review_note: string | null = null,
) {
  return {
    ...weights,
    short_qty: shortLoading(order.qty, weights),
    loss_qty: transitLoss(weights),
    loss_pct: transitLossShare(weights),
    held,
    review_note,
  };
}

export function presentRefund<State extends string>(order: Order, credits: Credit[], state: State) {
  const amount = totalOf(credits);
  if (!amount) return null;
  return {
    credits: credits.map((credit) => ({ ...credit, amount: totalOf([credit]) })),
    amount,
    net_cost: order.total_amount - amount,
    state,
  };
}

export function presentPurchase(order: Order, qty: Kilograms, deduction: Paise = 0) {
  return { qty, supplier_price: order.supplier_price, ...purchaseOf(qty, order, deduction) };
}
