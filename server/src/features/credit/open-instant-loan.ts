import { and, eq } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { type Loan, loans } from '../../base/tables/credit';
import { type Transfer, transfers } from '../../base/tables/transfers';
import { voidTransfer } from '../transfers/settle-transfer';
import { startTransfer } from '../transfers/start-transfer';
import type { Proposal } from './key-facts';
import { type Acceptance, lend, recordAcceptance } from './lend';
import { lockLoan } from './queries';
import { tellBorrower } from './record-event';

/** The caller has checked the offer, with the borrower locked. */
export async function openInstantLoan(
  ctx: Context,
  acceptance: Acceptance,
  proposal: Proposal,
): Promise<Loan> {
  const loan = await recordAcceptance(ctx, acceptance, proposal);
  await startTransfer(ctx, {
    purpose: 'loan_payout',
    subject_id: loan.id,
    business_id: loan.business_id,
    amount: loan.principal - loan.fee,
  });
  return loan;
}

export async function settleLoanPayout(
  ctx: Context,
  { subject_id, value_date, amount }: Transfer,
): Promise<void> {
  const loan = await lockLoan(ctx, eq(loans.id, subject_id));
  if (value_date) {
    await lend(ctx, loan, value_date > loan.disbursed_on ? value_date : loan.disbursed_on);
    await tellBorrower(ctx, loan, 'loan_paid_out', { amount }, true);
  } else {
    await ctx.db.update(loans).set({ status: 'cancelled' }).where(eq(loans.id, loan.id));
    await tellBorrower(ctx, loan, 'loan_not_paid_out', {}, true);
  }
}

/** Cancels a locked borrower's loan if its money has not left, so that releasing held payouts cannot lend it. */
export async function callOffLoanPayout(ctx: Context, businessId: string): Promise<void> {
  const [payout] = await ctx.db
    .select()
    .from(transfers)
    .where(
      and(
        eq(transfers.business_id, businessId),
        eq(transfers.purpose, 'loan_payout'),
        eq(transfers.status, 'created'),
      ),
    );
  if (payout && (await voidTransfer(ctx, payout.id))) await settleLoanPayout(ctx, payout);
}
