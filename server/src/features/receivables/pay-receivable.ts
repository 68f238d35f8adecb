import { after, HOUR, momentOf } from '@agri/core/rules/dates';
import { and, eq, isNull, lte, ne, not } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { deadline } from '../../base/jobs';
import { only } from '../../base/rows';
import {
  earlyPaymentRequests,
  type Payout,
  payouts,
  type Receivable,
  receivables,
} from '../../base/tables/receivables';
import type { Transfer } from '../../base/tables/transfers';
import { readBusiness } from '../accounts/business/rows';
import { clearArrears } from '../credit/clear-arrears';
import { post } from '../ledger/post';
import { voidTransfer } from '../transfers/settle-transfer';
import { payoutsHeld, startTransfer } from '../transfers/start-transfer';
import { lockDebt, reclaimOverpayment } from './debt';
import { amend, booksOf, lockReceivables, standingPayoutOf, standingRequestOf } from './rows';
import { tellSupplier } from './tell-supplier';

const LONGEST_RETRY_HOURS = 24;

/** Back to waiting for the due date, with no fee. */
async function reopen(
  ctx: Context,
  receivable: Receivable,
  { voided, notBefore = ctx.now }: { voided: boolean; notBefore?: Date },
) {
  await ctx.db
    .update(earlyPaymentRequests)
    .set({ status: 'failed', voided_at: voided ? ctx.now : null })
    .where(standingRequestOf(receivable.id));
  await ctx.db
    .update(payouts)
    .set({ status: 'failed' })
    .where(and(eq(payouts.receivable_id, receivable.id), eq(payouts.status, 'created')));
  const due = momentOf(receivable.due_date);
  return amend(ctx, receivable, { status: 'open', paying: false, pay_at: due > notBefore ? due : notBefore });
}

/** Calls off an early request and its payout, unless the money has already left our hands. */
export async function stopPayout(ctx: Context, receivable: Receivable): Promise<Receivable> {
  if (receivable.status === 'paid') return receivable;
  const transferId = (await standingPayoutOf(ctx, receivable))?.transfer_id;
  if (transferId && !(await voidTransfer(ctx, transferId))) return receivable;
  if (receivable.status === 'early_requested')
    await tellSupplier(ctx, receivable, 'early_payment_voided', {});
  return reopen(ctx, receivable, { voided: true });
}

async function completePayout(
  ctx: Context,
  receivable: Receivable,
  payout: Payout,
  transfer?: Transfer,
): Promise<void> {
  const paid_on = transfer?.value_date ?? ctx.today;
  const { fee, net_amount } = payout;
  const payee = await readBusiness(ctx, receivable.supplier_id);
  const bank = transfer && {
    bank_account_last4: payee.bank_account_last4,
    bank_reference: transfer.utr ?? transfer.provider_reference,
  };
  await ctx.db
    .update(payouts)
    .set({ status: 'paid', paid_on, ...bank })
    .where(eq(payouts.id, payout.id));
  await ctx.db
    .update(earlyPaymentRequests)
    .set({ status: 'disbursed' })
    .where(standingRequestOf(receivable.id));
  await post(ctx, {
    ...booksOf(receivable),
    cause: 'early_payment_fee',
    value_date: paid_on,
    debit: { supplier_payable: fee },
    credit: { early_payment_fees: fee },
  });
  await tellSupplier(ctx, receivable, transfer ? 'payout_sent' : 'payout_set_off', {
    amount: transfer ? net_amount : payout.amount - fee,
  });
  const covered = receivable.covered + fee + net_amount;
  await reclaimOverpayment(
    ctx,
    await amend(ctx, receivable, { status: 'paid', paying: false, paid_on, covered }),
  );
}

/** Pays a locked receivable: the fee, then the supplier's own debt and arrears, and the rest to the bank. */
export async function startPayout(ctx: Context, given: Receivable): Promise<void> {
  // A hold can keep an early payment back until it is no longer early, and then there is nothing to charge for.
  const lapsed = given.status === 'early_requested' && ctx.today >= given.due_date;
  const receivable = lapsed ? await reopen(ctx, given, { voided: true }) : given;
  const books = booksOf(receivable);
  const amount = receivable.amount - receivable.covered;
  const [request] = await ctx.db.select().from(earlyPaymentRequests).where(standingRequestOf(receivable.id));
  const fee = request?.fee ?? 0;

  const debt_cleared = Math.min(await lockDebt(ctx, receivable.supplier_id), amount - fee);
  await post(ctx, {
    ...books,
    cause: 'debt_set_off',
    debit: { supplier_payable: debt_cleared },
    credit: { supplier_debt: debt_cleared },
  });
  const arrears_cleared = await clearArrears(ctx, {
    ...books,
    amount: amount - fee - debt_cleared,
    from: 'supplier_payable',
  });
  const net_amount = amount - fee - debt_cleared - arrears_cleared;

  const transfer = net_amount
    ? await startTransfer(ctx, { ...books, purpose: 'payout', amount: net_amount })
    : undefined;
  const payout = only(
    await ctx.db
      .insert(payouts)
      .values({
        receivable_id: receivable.id,
        transfer_id: transfer?.id,
        amount,
        fee,
        debt_cleared,
        arrears_cleared,
        net_amount,
        status: 'created',
        created_at: ctx.now,
      })
      .returning(),
  );
  const paying = await amend(ctx, receivable, {
    paying: true,
    covered: receivable.covered + debt_cleared + arrears_cleared,
  });
  if (!transfer) await completePayout(ctx, paying, payout);
}

export async function payoutSettled(ctx: Context, transfer: Transfer): Promise<void> {
  const receivable = only(await lockReceivables(ctx, eq(receivables.id, transfer.subject_id)));
  const attempts = await ctx.db.select().from(payouts).where(eq(payouts.receivable_id, receivable.id));
  if (transfer.status === 'captured') {
    await completePayout(
      ctx,
      receivable,
      only(attempts.filter(({ transfer_id }) => transfer_id === transfer.id)),
      transfer,
    );
    return;
  }
  const notBefore = after(ctx.now, Math.min(2 ** (attempts.length - 1), LONGEST_RETRY_HOURS) * HOUR);
  await reclaimOverpayment(ctx, await reopen(ctx, receivable, { voided: false, notBefore }));
  await tellSupplier(
    ctx,
    receivable,
    receivable.status === 'early_requested' ? 'early_payout_failed' : 'payout_failed',
    { amount: transfer.amount },
  );
}

export const payWhatIsDue = deadline(
  'pay receivables',
  receivables,
  (ctx) =>
    and(
      ne(receivables.status, 'paid'),
      lte(receivables.pay_at, ctx.now),
      not(receivables.paying),
      isNull(receivables.held_for),
      not(payoutsHeld(receivables.supplier_id)),
    ),
  startPayout,
);
