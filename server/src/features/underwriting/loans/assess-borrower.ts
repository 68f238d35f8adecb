import type { Advice } from '@agri/core/contract/credit-score';
import type { Language } from '@agri/core/locales/languages';
import { addDays, dayOf, daysBetween } from '@agri/core/rules/dates';
import {
  type Borrower,
  LADDER_HELD_DAYS,
  type Offer,
  offerFor,
  type OfferShortfall,
  SETTLED_ACCOUNT_DAYS,
} from '@agri/core/rules/score/offer';
import { scoreOf } from '@agri/core/rules/score/score';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { explain } from '../../../base/refusal';
import type { Business } from '../../../base/tables/accounts';
import { type Loan, loans } from '../../../base/tables/credit';
import { type LoanReview, loanReviews } from '../../../base/tables/underwriting';
import { say } from '../../../base/words';
import { borrowingBars } from '../../credit/borrowing-bars';
import { readSettings, requireFlag } from '../../settings/store';
import { presentShortfall } from '../score/present-score';
import { scoreBusiness } from '../score/score-business';

type StandingOffer = Omit<Offer, 'limited_by'> & { limited_by: Offer['limited_by'] | 'review' };

interface Assessment {
  offer: StandingOffer | null;
  missing: Advice[];
  review: LoanReview | null;
  score: number | null;
  open_loan_id: string | null;
}

function instantLoansOf(ctx: Context, { id }: Business) {
  const { status, principal, disbursed_on, closed_on } = loans;
  return ctx.db
    .select({ id: loans.id, status, principal, disbursed_on, closed_on })
    .from(loans)
    .where(and(eq(loans.business_id, id), eq(loans.kind, 'instant')));
}

function accountOf(
  ctx: Context,
  business: Business,
): Pick<Borrower, 'account_changing' | 'account_settles_on'> {
  const settles = business.bank_changed_at && addDays(dayOf(business.bank_changed_at), SETTLED_ACCOUNT_DAYS);
  return {
    account_changing: business.bank_change_requested_at !== null,
    account_settles_on: settles && settles > ctx.today ? settles : null,
  };
}

/** The latest review, while it waits or its decision stands unused. A payout that failed does not use it up. */
async function standingReview(
  ctx: Context,
  { id }: Business,
  past: Pick<Loan, 'id' | 'status'>[],
): Promise<LoanReview | null> {
  const [review] = await ctx.db
    .select()
    .from(loanReviews)
    .where(eq(loanReviews.business_id, id))
    .orderBy(desc(loanReviews.number))
    .limit(1);
  const used = past.some((loan) => loan.id === review?.loan_id && loan.status !== 'cancelled');
  return review && !used && (review.valid_until ?? ctx.today) >= ctx.today ? review : null;
}

function afterReview(language: Language, offer: Offer, review: LoanReview | null): StandingOffer | Advice {
  if (!offer.needs_review || !review) return offer;
  if (review.approved_amount === null) {
    const code = review.decided_at ? 'review_declined' : 'review_waiting';
    const words = {
      amount: review.amount,
      reason: review.reason,
      on: review.valid_until && addDays(review.valid_until, 1),
    };
    return {
      code,
      title: say(language, `underwriting.shortfalls.${code}.title`, words),
      next_step: say(language, `underwriting.shortfalls.${code}.step`, words),
    };
  }
  const cleared = { ...offer, needs_review: false, max_months: Math.min(offer.max_months, review.months) };
  return review.approved_amount > offer.max_amount
    ? cleared
    : { ...cleared, max_amount: review.approved_amount, limited_by: 'review' };
}

/** The offer, or everything in its way. Showing it and accepting it both come through here. */
export async function assessBorrower(
  ctx: Context,
  business: Business,
  language: Language,
): Promise<Assessment> {
  await requireFlag(ctx, 'instant_loans');
  const inputs = await scoreBusiness(ctx, business);
  const past = await instantLoansOf(ctx, business);
  const rungs = past.filter(
    ({ status, disbursed_on, closed_on }) =>
      status === 'closed' && closed_on && daysBetween(disbursed_on, closed_on) >= LADDER_HELD_DAYS,
  );
  const largest_repaid = Math.max(0, ...rungs.map(({ principal }) => principal));
  const outcome = offerFor({ inputs, largest_repaid, ...accountOf(ctx, business) }, await readSettings(ctx));
  const bars = await borrowingBars(ctx, business, 'instant');
  const review = await standingReview(ctx, business, past);

  const shortfalls: OfferShortfall[] = Array.isArray(outcome) ? outcome : [];
  const missing = [
    ...bars.map((bar) => ({ code: bar.code, title: explain(language, bar), next_step: null })),
    ...shortfalls.map((shortfall) => presentShortfall(language, shortfall)),
  ];
  const facts = {
    review,
    score: scoreOf(inputs)?.score ?? null,
    open_loan_id: past.find(({ status }) => status !== 'closed' && status !== 'cancelled')?.id ?? null,
  };
  if (Array.isArray(outcome) || missing.length > 0) return { ...facts, offer: null, missing };
  const reviewed = afterReview(language, outcome, review);
  return 'code' in reviewed
    ? { ...facts, offer: null, missing: [reviewed] }
    : { ...facts, offer: reviewed, missing };
}
