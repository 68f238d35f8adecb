import type { Day } from '../dates';
import { type FieldRule, rupeesRule } from '../fields';
import { type BasisPoints, LAKH, type Paise, RUPEE } from '../money';
import type { TunableName } from '../settings';
import { BAND_FROM } from './bands';
import type { ScoreInputs } from './inputs';
import { missingForScore, scoreOf, type Shortfall } from './score';

export const SMALLEST_LOAN: Paise = 10_000 * RUPEE;
export const FEWEST_MONTHS = 3;
export const MOST_MONTHS = 12;
export const LADDER_HELD_DAYS = 90;
export const SETTLED_ACCOUNT_DAYS = 7;

const FIRST_RUNG: Paise = 2 * LAKH;
const TRADE_PER_RUPEE_LENT = 10;
const MONTHS_VERIFIED = 6;
const PARTNERS = 3;

const BAND_TERMS = {
  A: { cap: 'band_a_cap', rate: 'band_a_rate', months: MOST_MONTHS },
  B: { cap: 'band_b_cap', rate: 'band_b_rate', months: MOST_MONTHS },
  C: { cap: 'band_c_cap', rate: 'band_c_rate', months: 6 },
  D: { cap: 'band_d_cap', rate: 'band_d_rate', months: 6 },
} as const;

export const CEILINGS = ['band', 'trade', 'ladder'] as const;

export interface Offer {
  max_amount: Paise;
  max_months: number;
  annual_rate_pct: BasisPoints;
  fee_pct: BasisPoints;
  /** Which of the three ceilings is the lowest, and so what would raise the offer. */
  limited_by: (typeof CEILINGS)[number];
  needs_review: boolean;
}

export interface Borrower {
  inputs: ScoreInputs;
  /** The largest instant loan that was repaid after running for 90 days or more. */
  largest_repaid: Paise;
  /** A change of bank account awaits approval. */
  account_changing: boolean;
  /** The day from which a changed bank account has stood long enough, while that day lies ahead. */
  account_settles_on: Day | null;
}

export type OfferShortfall = Shortfall<
  | 'few_orders'
  | 'few_days'
  | 'low_score'
  | 'few_months'
  | 'few_partners'
  | 'low_trade'
  | 'account_changing'
  | 'new_account'
  | 'band_closed'
>;

export function loanAmountRule(most: Paise): FieldRule<Paise> {
  return rupeesRule(SMALLEST_LOAN, most);
}

function shortfallsOf({ inputs, account_changing, account_settles_on }: Borrower): OfferShortfall[] {
  const { months_verified, partners, counted_trade } = inputs;
  const score = scoreOf(inputs);
  const leastTrade = SMALLEST_LOAN * TRADE_PER_RUPEE_LENT;
  const checks: [failed: boolean, OfferShortfall][] = [
    [score?.band === 'E', { code: 'low_score', figures: { score: score?.score ?? 0, needed: BAND_FROM.D } }],
    [
      months_verified < MONTHS_VERIFIED,
      { code: 'few_months', figures: { count: MONTHS_VERIFIED - months_verified, needed: MONTHS_VERIFIED } },
    ],
    [
      partners < PARTNERS,
      { code: 'few_partners', figures: { count: PARTNERS - partners, needed: PARTNERS } },
    ],
    [
      counted_trade < leastTrade,
      { code: 'low_trade', figures: { trade: counted_trade, needed: leastTrade } },
    ],
    [account_changing, { code: 'account_changing' }],
    [account_settles_on !== null, { code: 'new_account', figures: { on: account_settles_on ?? '' } }],
  ];
  // The six months above already cover the 90 days that a score needs.
  const unscored = missingForScore(inputs).filter(({ code }) => code !== 'few_days');
  return [...unscored, ...checks.filter(([failed]) => failed).map(([, shortfall]) => shortfall)];
}

/** The instant loan that a business's record supports, or everything that it lacks. What bars all borrowing is checked apart. */
export function offerFor(
  borrower: Borrower,
  settings: Record<TunableName, number>,
): Offer | OfferShortfall[] {
  const shortfalls = shortfallsOf(borrower);
  const band = scoreOf(borrower.inputs)?.band;
  if (shortfalls.length > 0 || !band || band === 'E') return shortfalls;

  const terms = BAND_TERMS[band];
  const ceilings = {
    band: settings[terms.cap],
    trade: Math.floor(borrower.inputs.counted_trade / TRADE_PER_RUPEE_LENT / RUPEE) * RUPEE,
    ladder: Math.max(FIRST_RUNG, 2 * borrower.largest_repaid),
  };
  const limited_by = CEILINGS.reduce((lowest, next) => (ceilings[next] < ceilings[lowest] ? next : lowest));
  if (ceilings[limited_by] < SMALLEST_LOAN) return [{ code: 'band_closed', figures: { band } }];
  return {
    max_amount: ceilings[limited_by],
    max_months: terms.months,
    annual_rate_pct: settings[terms.rate],
    fee_pct: settings.loan_fee,
    limited_by,
    needs_review: band === 'D',
  };
}
