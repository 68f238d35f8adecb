import { sum } from '@agri/core/rules/decimal';
import { totalOf } from '@agri/core/rules/delivery/credits';
import type { Ruling } from '@agri/core/rules/delivery/disputes';
import { worth } from '@agri/core/rules/money';
import { purchaseOf } from '@agri/core/rules/receivables';
import type { Actor } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { previewDeduction } from '../../receivables/follow-order';
import { findOrder } from '../../trade/orders/find-order';
import { weighRuling } from './weigh-ruling';

export async function previewRuling(ctx: Context, actor: Actor, orderId: string, ruling: Ruling) {
  const { order } = await findOrder(ctx, actor, orderId);
  const { dispute, credits, deduction, lost_qty } = await weighRuling(ctx, order, ruling);
  const delivered = dispute.kind === 'quality';
  const supplier = delivered
    ? await previewDeduction(ctx, order, deduction)
    : { amount_before: 0, amount_after: purchaseOf(lost_qty, order).amount, debt: 0 };
  const saved = delivered ? deduction : worth(order.qty - lost_qty, order.supplier_price);
  return {
    buyer_refund: totalOf(credits),
    supplier_before: supplier.amount_before,
    supplier_after: supplier.amount_after,
    supplier_debt: supplier.debt,
    platform_cost: sum(credits.map((credit) => credit.taxable_amount)) - saved,
  };
}
