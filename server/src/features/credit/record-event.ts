import type { Paise } from '@agri/core/rules/money';
import type { Context } from '../../base/context';
import { type Loan, loanEvents } from '../../base/tables/credit';
import { notify, type Notice } from '../notifications/notify';
import { rebook } from './book-loans';
import { referenceOf, replayLoan } from './queries';

type NewEvent = Omit<typeof loanEvents.$inferInsert, 'loan_id' | 'created_at'>;

export function addEvent(ctx: Context, loan: Loan, event: NewEvent) {
  return ctx.db
    .insert(loanEvents)
    .values({ ...event, loan_id: loan.id, created_at: ctx.now })
    .returning();
}

export async function tellBorrower(
  ctx: Context,
  loan: Loan,
  kind: Notice['kind'],
  params: Notice['params'] = {},
  urgent = false,
): Promise<void> {
  await notify(ctx, loan.business_id, {
    kind,
    params: { ...params, reference: referenceOf(loan) },
    opens: 'loan',
    subject_id: loan.id,
    urgent,
  });
}

/**
 * Replays a locked loan whose events have changed, and posts the difference. Gives what the borrower has now
 * overpaid, which the loan counts as handed back and which stays in `repayments_to_apply` for the caller to move.
 */
export async function followEvents(
  ctx: Context,
  loan: Loan,
  booking: Parameters<typeof rebook>[2],
): Promise<Paise> {
  const replayed = await replayLoan(ctx, loan);
  const surplus = replayed.position.owedBack;
  if (surplus) await addEvent(ctx, loan, { kind: 'handed_back', amount: surplus, value_on: ctx.today });
  const booked = await rebook(ctx, loan, booking, replayed);
  if (booked.status === 'closed' && loan.status !== 'closed') await tellBorrower(ctx, loan, 'loan_closed');
  return surplus;
}
