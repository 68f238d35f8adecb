import type { Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { refuse } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { type LoanReview, loanReviews } from '../../../base/tables/underwriting';
import { lockBusiness } from '../../accounts/business/rows';
import { type LoanChoice, proposeWithinOffer } from './within-offer';

export async function askForReview(ctx: Context, actor: Member, choice: LoanChoice): Promise<LoanReview> {
  const business = await lockBusiness(ctx, actor.business.id);
  const { offer, score } = await proposeWithinOffer(ctx, business, actor.language, choice);
  if (!offer.needs_review) refuse('loan_needs_no_review');
  return only(
    await ctx.db
      .insert(loanReviews)
      .values({ ...choice, business_id: business.id, score, status: 'waiting', created_at: ctx.now })
      .returning(),
  );
}
