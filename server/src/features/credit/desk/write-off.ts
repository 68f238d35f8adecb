import { eq } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { ensureClear, type Obstacle, obstacle, refuse } from '../../../base/refusal';
import { type Loan, loans } from '../../../base/tables/credit';
import { balancesOf, rebook } from '../book-loans';
import { lockLoan } from '../queries';
import { tellBorrower } from '../record-event';

export function whyNotProposeWriteOff(ctx: Context, loan: Loan): Obstacle | null {
  if (loan.status === 'written_off' || loan.write_off_asked_by) return obstacle('already_decided');
  return loan.next_due_on && loan.next_due_on < ctx.today ? null : obstacle('write_off_not_overdue');
}

export function whyNotApproveWriteOff(actor: Actor, loan: Loan): Obstacle | null {
  if (!loan.write_off_asked_by) return obstacle('write_off_not_proposed');
  return loan.write_off_asked_by === actor.user.id ? obstacle('write_off_own_proposal') : null;
}

export async function proposeWriteOff(ctx: Context, actor: Actor, id: string, reason: string): Promise<void> {
  ensureClear(whyNotProposeWriteOff(ctx, await lockLoan(ctx, eq(loans.id, id))));
  await ctx.db.update(loans).set({ write_off_asked_by: actor.user.id }).where(eq(loans.id, id));
  await logEvent(ctx, actor, { event: 'write_off_proposed', subject_id: id, reason });
}

export async function refuseWriteOff(ctx: Context, actor: Actor, id: string, reason: string): Promise<void> {
  if (!(await lockLoan(ctx, eq(loans.id, id))).write_off_asked_by) refuse('write_off_not_proposed');
  await ctx.db.update(loans).set({ write_off_asked_by: null }).where(eq(loans.id, id));
  await logEvent(ctx, actor, { event: 'write_off_refused', subject_id: id, reason });
}

/** The books take the debt as a loss. The borrower owes it as before. */
export async function approveWriteOff(ctx: Context, actor: Actor, id: string, reason: string): Promise<void> {
  const loan = await lockLoan(ctx, eq(loans.id, id));
  ensureClear(whyNotApproveWriteOff(actor, loan));
  const decided = { write_off_asked_by: null, written_off_on: ctx.today };
  await ctx.db.update(loans).set(decided).where(eq(loans.id, id));
  const amount = balancesOf(await rebook(ctx, { ...loan, ...decided }, { cause: 'write_off' })).write_offs;
  await logEvent(ctx, actor, { event: 'write_off_approved', subject_id: id, reason, details: { amount } });
  await tellBorrower(ctx, loan, 'loan_written_off');
}
