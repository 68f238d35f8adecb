import type { Read } from '@agri/core/contract/index';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { found, refuse } from '../../../base/refusal';
import { loanEvents, loans } from '../../../base/tables/credit';
import { reverseTransfer } from '../../transfers/reverse-transfer';
import { lockLoan } from '../queries';
import { tellBorrower } from '../record-event';
import { followAndReturn } from '../settle-repayment';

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
  await followAndReturn(ctx, loan, 'reversal');
  await logEvent(ctx, actor, { event: 'repayment_reversed', subject_id: id, reason, details: { amount } });
  await tellBorrower(ctx, loan, 'repayment_reversed', { amount }, true);
}
