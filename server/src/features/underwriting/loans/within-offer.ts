import type { Read } from '@agri/core/contract/index';
import type { Language } from '@agri/core/locales/languages';
import { rupees } from '@agri/core/rules/money';
import type { Context } from '../../../base/context';
import { refuse, refuseField } from '../../../base/refusal';
import type { Business } from '../../../base/tables/accounts';
import { proposeInstantLoan } from '../../credit/key-facts';
import { assessBorrower } from './assess-borrower';

export type LoanChoice = Read<'POST /loan-reviews', 'body'>;

/** The terms of the chosen loan, if today's offer covers it. */
export async function proposeWithinOffer(
  ctx: Context,
  business: Business,
  language: Language,
  { amount, months }: LoanChoice,
) {
  const { offer, missing, review, score } = await assessBorrower(ctx, business, language);
  if (!offer) return refuse('no_loan_offer', { why: missing[0]?.title });
  if (amount > offer.max_amount) refuseField('amount', 'too_big', { max: rupees(offer.max_amount) });
  if (months > offer.max_months) refuseField('months', 'too_big', { max: offer.max_months });
  const proposal = await proposeInstantLoan(ctx, business, {
    principal: amount,
    annual_rate_pct: offer.annual_rate_pct,
    tenor: months,
  });
  return { proposal, offer, review, score };
}
