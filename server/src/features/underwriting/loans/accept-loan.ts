import type { Read } from '@agri/core/contract/index';
import { eq } from 'drizzle-orm';
import type { Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { refuse } from '../../../base/refusal';
import type { Loan } from '../../../base/tables/credit';
import { loanReviews } from '../../../base/tables/underwriting';
import { lockBusiness } from '../../accounts/business/rows';
import { requireCostAsRead } from '../../credit/key-facts';
import { openInstantLoan } from '../../credit/open-instant-loan';
import { proposeWithinOffer } from './within-offer';

/** The whole offer is worked out again under the borrower's lock, so of two acceptances the second finds a loan open. */
export async function acceptLoan(
  ctx: Context,
  actor: Member,
  choice: Read<'POST /instant-loans', 'body'>,
): Promise<Loan> {
  const business = await lockBusiness(ctx, actor.business.id);
  const { proposal, offer, review } = await proposeWithinOffer(ctx, business, actor.language, choice);
  if (offer.needs_review) refuse('loan_needs_review');
  requireCostAsRead(proposal, choice.expected_cost);

  const loan = await openInstantLoan(
    ctx,
    { business_id: business.id, language: actor.language, actor },
    proposal,
  );
  if (review?.status === 'approved')
    await ctx.db.update(loanReviews).set({ loan_id: loan.id }).where(eq(loanReviews.id, review.id));
  return loan;
}
