import { addDays, type Day, momentOf } from '@agri/core/rules/dates';
import type { Paise } from '@agri/core/rules/money';
import { feeWaived } from '@agri/core/rules/pricing';
import { DAYS_TO_PAY, purchaseOf } from '@agri/core/rules/receivables';
import type { Kilograms } from '@agri/core/rules/weight';
import { eq } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { refuse } from '../../base/refusal';
import { only } from '../../base/rows';
import { type Receivable, receivables } from '../../base/tables/receivables';
import type { Order } from '../../base/tables/trade';
import { post } from '../ledger/post';
import { overpaymentOf, reclaimOverpayment } from './debt';
import { stopPayout } from './pay-receivable';
import { amend, booksOf, lockReceivables } from './rows';

// What delivery tells a receivable about its order. An order that never arrived has none.

async function lockFor(ctx: Context, order: Order): Promise<Receivable | undefined> {
  return (await lockReceivables(ctx, eq(receivables.order_id, order.id)))[0];
}

function bookPurchase(ctx: Context, receivable: Receivable, cause: string, amount: Paise, tax: Paise) {
  return post(ctx, {
    ...booksOf(receivable),
    cause,
    debit: { purchases: amount - tax, gst_input: tax },
    credit: { supplier_payable: amount },
  });
}

export async function openReceivable(
  ctx: Context,
  order: Order,
  { qty, held }: { qty: Kilograms; held: boolean },
): Promise<void> {
  const due_date = addDays(ctx.today, DAYS_TO_PAY);
  const receivable = only(
    await ctx.db
      .insert(receivables)
      .values({
        order_id: order.id,
        supplier_id: order.supplier_id,
        qty,
        ...purchaseOf(qty, order),
        waived: feeWaived(order.buyer_price, order.supplier_price),
        status: 'open',
        held_for: held ? 'weight_review' : null,
        delivered_on: ctx.today,
        due_date,
        pay_at: momentOf(due_date),
      })
      .returning(),
  );
  await bookPurchase(ctx, receivable, 'purchase', receivable.amount, receivable.tax_amount);
}

async function revalue(
  ctx: Context,
  order: Order,
  given: Receivable,
  cause: string,
  changes: Pick<Receivable, 'qty' | 'deduction' | 'held_for'>,
) {
  const purchase = purchaseOf(changes.qty, order, changes.deduction);
  const difference = purchase.amount - given.amount;
  // An early request's fee and net were for the old amount.
  const receivable = difference ? await stopPayout(ctx, given) : given;
  if (difference > 0 && (receivable.paying || receivable.status === 'paid'))
    refuse('receivable_already_paid');
  await bookPurchase(ctx, receivable, cause, difference, purchase.tax_amount - receivable.tax_amount);
  await reclaimOverpayment(ctx, await amend(ctx, receivable, { ...changes, ...purchase }));
}

export async function reweighReceivable(ctx: Context, order: Order, qty: Kilograms): Promise<void> {
  const receivable = await lockFor(ctx, order);
  if (!receivable) return;
  const held_for = order.status === 'disputed' && !order.closed_at ? 'dispute' : null;
  await revalue(ctx, order, receivable, 'reweighed', { qty, deduction: receivable.deduction, held_for });
}

export async function holdForDispute(ctx: Context, order: Order): Promise<void> {
  const receivable = await lockFor(ctx, order);
  // A weight review outlasts the dispute's hold, so it keeps its place.
  if (receivable)
    await amend(ctx, await stopPayout(ctx, receivable), { held_for: receivable.held_for ?? 'dispute' });
}

/** `deduction` is the supplier's share of the cost, before GST. */
export async function releaseFromDispute(ctx: Context, order: Order, deduction: Paise): Promise<void> {
  const receivable = await lockFor(ctx, order);
  if (!receivable) return;
  const held_for = receivable.held_for === 'dispute' ? null : receivable.held_for;
  await revalue(ctx, order, receivable, 'deduction', { qty: receivable.qty, deduction, held_for });
}

/** An early request keeps its own day and fee. */
export async function fixDueDate(ctx: Context, order: Order, due_date: Day): Promise<void> {
  const receivable = await lockFor(ctx, order);
  if (!receivable) return;
  const pay_at = receivable.status === 'open' ? momentOf(due_date) : receivable.pay_at;
  await amend(ctx, receivable, { due_date, due_date_final: true, pay_at });
}

export async function previewDeduction(ctx: Context, order: Order, deduction: Paise) {
  const [receivable] = await ctx.db.select().from(receivables).where(eq(receivables.order_id, order.id));
  if (!receivable) return { amount_before: 0, amount_after: 0, debt: 0 };
  const { amount } = purchaseOf(receivable.qty, order, deduction);
  const { debt } = await overpaymentOf(ctx, receivable, amount);
  return { amount_before: receivable.amount, amount_after: amount, debt };
}
