import type { Read } from '@agri/core/contract/index';
import { type Day, momentOf } from '@agri/core/rules/dates';
import { and, eq, sql } from 'drizzle-orm';
import type { Actor, Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { ensureClear, refuse, refuseField } from '../../../base/refusal';
import { only, prepared, rowsById } from '../../../base/rows';
import { type Order, orders, type Payment, payments } from '../../../base/tables/trade';
import { type Transfer, transfers } from '../../../base/tables/transfers';
import { drawForOrder } from '../../credit/draw-for-order';
import { post } from '../../ledger/post';
import { askProvider, startTransfer } from '../../transfers/start-transfer';
import { lockOrder } from '../orders/find-order';
import { amendOrder, moveOrder, whyNotMove } from '../orders/move-order';
import { pardonStrike } from '../orders/ordering-pause';
import { recordRefund } from '../orders/record-refund';
import { tellSide } from '../orders/tell-side';
import { requireSide } from '../parties';

const ordersById = rowsById(orders);
const paymentsById = rowsById(payments);
const unsettledOf = prepared((db) =>
  db
    .select({ id: payments.id, transfer: transfers })
    .from(payments)
    .innerJoin(transfers, eq(transfers.id, payments.transfer_id))
    .where(and(eq(payments.order_id, sql.placeholder('id')), eq(payments.status, 'created'))),
);

export async function paymentUnderWay(ctx: Context, { id }: Order) {
  return (await unsettledOf(ctx.db, { id }))[0];
}

async function markPaid(
  ctx: Context,
  actor: Actor | null,
  order: Order,
  payment_method: Payment['method'],
  paid_on: Day,
): Promise<void> {
  await moveOrder(ctx, actor, order, 'paid', { payment_method, paid_on, paid_at: ctx.now });
  await tellSide(ctx, order, 'supplier', { kind: 'order_paid', urgent: true });
}

/** Gives the payment's id. */
export async function payOrder(
  ctx: Context,
  actor: Member,
  id: string,
  input: Read<'POST /orders/:id/payments', 'body'>,
): Promise<string> {
  const { order, side } = await lockOrder(ctx, actor, id);
  requireSide(side, 'buyer');
  ensureClear(whyNotMove(order, 'paid', side));
  const { method } = input;
  const amount = order.total_amount;

  const underWay = await paymentUnderWay(ctx, order);
  if (underWay) {
    if (method !== 'gateway') refuse('payment_under_way');
    // The provider may have taken the money already, so a retry asks about that payment and starts no other.
    askProvider(ctx, underWay.transfer);
    return underWay.id;
  }

  const record = async (outcome: Pick<Payment, 'status' | 'transfer_id'>) =>
    only(
      await ctx.db
        .insert(payments)
        .values({ ...outcome, order_id: id, method, amount, created_at: ctx.now })
        .returning({ id: payments.id }),
    ).id;
  if (method === 'gateway') {
    const transfer = await startTransfer(ctx, {
      purpose: 'order_payment',
      subject_id: id,
      business_id: order.buyer_id,
      amount,
    });
    return record({ status: 'created', transfer_id: transfer.id });
  }

  const tenor = input.tenor_days ?? refuseField('tenor_days', 'required');
  if (!input.accept_terms) refuseField('accept_terms', 'terms_not_accepted');
  await drawForOrder(ctx, actor, order, tenor, input.expected_cost);
  await markPaid(ctx, actor, order, method, ctx.today);
  return record({ status: 'captured', transfer_id: null });
}

export async function readPayment(ctx: Context, id: string): Promise<Payment> {
  return only(await paymentsById.read(ctx.db, id));
}

async function refundLateMoney(
  ctx: Context,
  order: Order,
  { subject_id, business_id, amount }: Transfer,
): Promise<void> {
  await recordRefund(ctx, order, amount);
  await post(ctx, {
    cause: 'cancelled_order_refund',
    subject_id,
    business_id,
    debit: { buyer_advances: amount },
    credit: { owed_back: amount },
  });
  await startTransfer(ctx, { purpose: 'refund', subject_id, business_id, amount });
  await tellSide(ctx, order, 'buyer', { kind: 'late_money_refunded', params: { amount }, urgent: true });
}

/** Money that was in the bank before the cancellation was not missed, however late staff confirm it. */
async function creditForPaying(ctx: Context, order: Order, paid_on: Day): Promise<void> {
  if (!order.cancelled_at || order.cancelled_at <= momentOf(paid_on)) return;
  await amendOrder(ctx, order, { paid_on });
  if (order.cancel_cause === 'missed_payment') await pardonStrike(ctx, order);
}

export async function paymentSettled(ctx: Context, transfer: Transfer): Promise<void> {
  const order = only(await ordersById.lock(ctx.db, transfer.subject_id));
  const { status, value_date, amount } = transfer;
  await ctx.db
    .update(payments)
    .set({ status, gateway_order_id: transfer.utr ?? transfer.provider_reference })
    .where(eq(payments.transfer_id, transfer.id));

  if (!value_date) {
    if (transfer.failure_reason)
      await tellSide(ctx, order, 'buyer', { kind: 'payment_not_received', params: { amount }, urgent: true });
  } else if (order.status === 'cancelled') {
    await creditForPaying(ctx, order, value_date);
    await refundLateMoney(ctx, order, transfer);
  } else {
    await markPaid(ctx, null, order, 'gateway', value_date);
    // With any other provider the buyer is watching.
    if (transfer.provider === 'bank_transfer')
      await tellSide(ctx, order, 'buyer', { kind: 'payment_received', params: { amount }, urgent: true });
  }
}
