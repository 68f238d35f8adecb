import { ratio } from '@agri/core/rules/decimal';
import { type Paise, rupees } from '@agri/core/rules/money';
import { and, eq, sql } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { refuse, refuseField } from '../../base/refusal';
import { ledgerLines } from '../../base/tables/ledger';
import type { Receivable } from '../../base/tables/receivables';
import { type Transfer, transfers } from '../../base/tables/transfers';
import { lockBusiness } from '../accounts/business/rows';
import { paySurplus } from '../credit/pay-surplus';
import { balanceOf } from '../ledger/balance';
import { post } from '../ledger/post';
import { startTransfer } from '../transfers/start-transfer';
import { amend, booksOf, standingPayoutOf } from './rows';
import { tellSupplier } from './tell-supplier';

// A supplier owes the platform when a deduction comes after the money has gone. The ledger is the record of it.

export const debtOf = (ctx: Context, supplierId: string) =>
  balanceOf(ctx, 'supplier_debt', eq(ledgerLines.business_id, supplierId));

/** Makes all that draws on one supplier's debt take turns. */
export async function lockDebt(ctx: Context, supplierId: string): Promise<Paise> {
  await lockBusiness(ctx, supplierId);
  return debtOf(ctx, supplierId);
}

export const debtToRepay = (ctx: Context, supplierId: string) =>
  ctx.db
    .select({ debt: sql`1` })
    .from(ledgerLines)
    .where(and(eq(ledgerLines.business_id, supplierId), eq(ledgerLines.account, 'supplier_debt')))
    .having(sql`sum(${ledgerLines.amount}) > 0`);

/** What the supplier would owe if the receivable came to `amount`: the excess paid, less its share of the fee. */
export async function overpaymentOf(ctx: Context, receivable: Receivable, amount: Paise) {
  const payout = await standingPayoutOf(ctx, receivable);
  const underWay = payout?.status === 'created' ? payout.fee + payout.net_amount : 0;
  const excess = Math.max(0, receivable.covered + underWay - amount);
  const fee_reversed = payout?.fee ? ratio([payout.fee, Math.min(excess, payout.amount)], payout.amount) : 0;
  return { excess, fee_reversed, debt: excess - fee_reversed };
}

/** Turns whatever was paid beyond the receivable into debt. While a payout is under way, its outcome decides. */
export async function reclaimOverpayment(ctx: Context, receivable: Receivable): Promise<Receivable> {
  if (receivable.paying || receivable.covered < receivable.amount) return receivable;
  const { excess, fee_reversed, debt } = await overpaymentOf(ctx, receivable, receivable.amount);
  const books = booksOf(receivable);
  await post(ctx, {
    ...books,
    cause: 'overpayment',
    debit: { supplier_debt: excess },
    credit: { supplier_payable: excess },
  });
  await post(ctx, {
    ...books,
    cause: 'fee_reversed',
    debit: { early_payment_fees: fee_reversed },
    credit: { supplier_debt: fee_reversed },
  });
  if (debt) await tellSupplier(ctx, receivable, 'supplier_debt_arose', { debt });
  // Goods that were wholly rejected leave nothing to pay. Weights under review may yet be raised.
  const met = receivable.held_for
    ? {}
    : { status: 'paid' as const, paid_on: receivable.paid_on ?? ctx.today };
  return amend(ctx, receivable, { covered: receivable.amount, ...met });
}

export async function showDebt(ctx: Context, supplierId: string) {
  const [waiting] = await ctx.db
    .select({ id: transfers.id })
    .from(transfers)
    .where(
      and(
        eq(transfers.subject_id, supplierId),
        eq(transfers.purpose, 'debt_repayment'),
        eq(transfers.status, 'created'),
      ),
    );
  return { debt: await debtOf(ctx, supplierId), transfer_id: waiting?.id ?? null };
}

export async function repayDebt(ctx: Context, { business }: Member, amount: Paise): Promise<Transfer> {
  const debt = await lockDebt(ctx, business.id);
  if (!debt) refuse('no_supplier_debt');
  if ((await showDebt(ctx, business.id)).transfer_id) refuse('debt_repayment_waiting');
  if (amount > debt) refuseField('amount', 'too_big', { max: rupees(debt) });
  return startTransfer(ctx, {
    purpose: 'debt_repayment',
    subject_id: business.id,
    business_id: business.id,
    amount,
  });
}

/** A payout may have cleared the debt while the repayment was with the bank, and then the rest goes back. */
export async function debtRepaymentSettled(
  ctx: Context,
  { business_id, subject_id }: Transfer,
): Promise<void> {
  const amount = -(await lockDebt(ctx, business_id));
  if (amount <= 0) return;
  await post(ctx, {
    cause: 'debt_surplus',
    subject_id,
    business_id,
    debit: { supplier_debt: amount },
    credit: { owed_back: amount },
  });
  await paySurplus(ctx, { business_id, subject_id, amount });
}
