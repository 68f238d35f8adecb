import { sum } from '@agri/core/rules/decimal';
import { type Credit, totalOf } from '@agri/core/rules/delivery/credits';
import type { Context } from '../../base/context';
import { buyerCredits } from '../../base/tables/delivery';
import type { Order } from '../../base/tables/trade';
import { paySurplus } from '../credit/pay-surplus';
import { refundDraw } from '../credit/refund-draw';
import { issueCreditNote } from '../documents/follow-order';
import { post } from '../ledger/post';
import { recordRefund } from '../trade/orders/record-refund';
import { startTransfer } from '../transfers/start-transfer';
import { tellSide } from '../trade/orders/tell-side';

/** The one way in which a buyer gets money back on a paid order: records each line, books it and sends it. */
export async function creditBuyer(ctx: Context, order: Order, credits: Credit[]): Promise<void> {
  const amount = totalOf(credits);
  if (!amount) return;
  await ctx.db
    .insert(buyerCredits)
    .values(credits.map((credit) => ({ ...credit, order_id: order.id, created_at: ctx.now })));
  await recordRefund(ctx, order, amount);

  const parties = { subject_id: order.id, business_id: order.buyer_id };
  const tax = sum(credits.map((credit) => credit.tax_amount));
  await post(ctx, {
    ...parties,
    cause: 'buyer_credit',
    // Until the first lorry leaves there is no sale to reverse.
    debit: order.dispatched_at ? { sales: amount - tax, gst_output: tax } : { buyer_advances: amount },
    credit: { owed_back: amount },
  });

  const onCredit = order.payment_method === 'working_capital';
  if (onCredit) await paySurplus(ctx, { ...parties, amount: await refundDraw(ctx, order.id, amount) });
  else await startTransfer(ctx, { ...parties, purpose: 'refund', amount });
  await issueCreditNote(ctx, order, credits);
  await tellSide(ctx, order, 'buyer', {
    kind: onCredit ? 'draw_credited' : 'buyer_credited',
    params: { amount },
  });
}
