import type { Read } from '@agri/core/contract/index';
import { and, desc, eq } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { found, refuse } from '../../../base/refusal';
import { type Loan, loanEvents, loans } from '../../../base/tables/credit';
import { transfers } from '../../../base/tables/transfers';
import { post } from '../../ledger/post';
import { reverseTransfer } from '../../transfers/reverse-transfer';
import { voidTransfer } from '../../transfers/settle-transfer';
import { lockLoan } from '../queries';
import { tellBorrower } from '../record-event';
import { followAndReturn } from '../settle-repayment';

/** An overpayment that has not left yet goes back into the loan, whose replay hands it back afresh if it is still owed. */
async function keepUnsentSurplus(ctx: Context, { id: subject_id, business_id }: Loan): Promise<void> {
  const waiting = await ctx.db
    .select()
    .from(transfers)
    .where(
      and(
        eq(transfers.subject_id, subject_id),
        eq(transfers.purpose, 'surplus'),
        eq(transfers.status, 'created'),
      ),
    );
  for (const { id, amount } of waiting) {
    const [event] = await ctx.db
      .select()
      .from(loanEvents)
      .where(
        and(
          eq(loanEvents.loan_id, subject_id),
          eq(loanEvents.kind, 'handed_back'),
          eq(loanEvents.amount, amount),
        ),
      )
      .orderBy(desc(loanEvents.number));
    if (!event || !(await voidTransfer(ctx, id))) continue;
    await ctx.db.delete(loanEvents).where(eq(loanEvents.id, event.id));
    await post(ctx, {
      cause: 'reversal',
      subject_id,
      business_id,
      debit: { owed_back: amount },
      credit: { repayments_to_apply: amount },
    });
  }
}

/** The loan replays as if the repayment had never been made, which may open it again. */
export async function reverseRepayment(
  ctx: Context,
  actor: Actor,
  id: string,
  { transaction_id, reason }: Read<'POST /ops/loans/:id/reversals', 'body'>,
): Promise<void> {
  const loan = await lockLoan(ctx, eq(loans.id, id));
  const bounced = and(eq(loanEvents.id, transaction_id), eq(loanEvents.loan_id, id));
  const { transfer_id, value_on, amount } = found(await ctx.db.select().from(loanEvents).where(bounced));
  if (!transfer_id || !value_on) refuse('not_reversible');

  await reverseTransfer(ctx, transfer_id);
  await ctx.db.update(loanEvents).set({ reversed_at: ctx.now }).where(bounced);
  await keepUnsentSurplus(ctx, loan);
  await followAndReturn(ctx, loan, 'reversal');
  await logEvent(ctx, actor, { event: 'repayment_reversed', subject_id: id, reason, details: { amount } });
  await tellBorrower(ctx, loan, 'repayment_reversed', { amount }, true);
}
