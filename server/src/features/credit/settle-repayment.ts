import { eq } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { type Loan, loanEvents, loans } from '../../base/tables/credit';
import type { Transfer } from '../../base/tables/transfers';
import { post } from '../ledger/post';
import { paySurplus } from './pay-surplus';
import { lockLoan } from './queries';
import { followEvents, tellBorrower } from './record-event';

/** Replays a locked loan, and returns to the borrower whatever that leaves overpaid. */
export async function followAndReturn(ctx: Context, loan: Loan, cause: string): Promise<void> {
  const amount = await followEvents(ctx, loan, { cause });
  const owed = { business_id: loan.business_id, subject_id: loan.id };
  await post(ctx, {
    ...owed,
    cause: 'overpayment',
    debit: { repayments_to_apply: amount },
    credit: { owed_back: amount },
  });
  await paySurplus(ctx, { ...owed, amount });
}

/** A repayment counts from the day that its money arrived, however much later that is confirmed. */
export async function settleRepayment(
  ctx: Context,
  { id, subject_id, value_date, amount }: Transfer,
): Promise<void> {
  const loan = await lockLoan(ctx, eq(loans.id, subject_id));
  if (!value_date) return tellBorrower(ctx, loan, 'repayment_not_received', { amount });

  const value_on = value_date > loan.disbursed_on ? value_date : loan.disbursed_on;
  await ctx.db.update(loanEvents).set({ value_on }).where(eq(loanEvents.transfer_id, id));
  await tellBorrower(ctx, loan, 'repayment_received', { amount });
  await followAndReturn(ctx, loan, 'repayment');
}
