import { REVIEW_VALID_DAYS } from '@agri/core/rules/applications';
import { addDays } from '@agri/core/rules/dates';
import { type Paise, rupees } from '@agri/core/rules/money';
import { eq } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { ensureClear, found, refuse, refuseField } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { type LoanReview, loanReviews } from '../../../base/tables/underwriting';
import { lockBusiness } from '../../accounts/business/rows';
import { borrowingBars } from '../../credit/borrowing-bars';
import { notify } from '../../notifications/notify';
import { barredForStaff } from '../desk';

/** With no amount, it is declined. Approval lends nothing: the business still has to accept that day's key facts. */
export async function decideReview(
  ctx: Context,
  actor: Actor,
  id: string,
  { amount, reason }: { amount?: Paise; reason: string },
): Promise<LoanReview> {
  const read = () => ctx.db.select().from(loanReviews).where(eq(loanReviews.id, id));
  const business = await lockBusiness(ctx, found(await read()).business_id);
  const review = only(await read());
  if (review.decided_at) refuse('already_decided');
  if (amount) {
    ensureClear(barredForStaff(actor, await borrowingBars(ctx, business, 'instant')));
    if (amount > review.amount) refuseField('amount', 'too_big', { max: rupees(review.amount) });
  }

  const status = amount ? 'approved' : 'declined';
  const valid_until = addDays(ctx.today, REVIEW_VALID_DAYS);
  const figures = { amount: amount ?? review.amount, until: valid_until };
  await logEvent(ctx, actor, {
    event: `loan_review_${status}`,
    subject_id: business.id,
    reason,
    details: figures,
  });
  await notify(ctx, business.id, {
    kind: `loan_review_${status}`,
    params: figures,
    opens: 'finance',
    urgent: true,
  });
  return only(
    await ctx.db
      .update(loanReviews)
      .set({ status, approved_amount: amount, reason, valid_until, decided_at: ctx.now })
      .where(eq(loanReviews.id, id))
      .returning(),
  );
}
