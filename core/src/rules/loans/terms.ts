import { addDays, addMonths, type Day, daysBetween } from '../dates';
import { type BasisPoints, HUNDRED_PERCENT, type Paise, RUPEE, simpleInterest } from '../money';

export const LOAN_KINDS = ['draw', 'instant'] as const;
export type LoanKind = (typeof LOAN_KINDS)[number];

export const DRAW_TENORS = [30, 60, 90] as const;
export type DrawTenor = (typeof DRAW_TENORS)[number];

export const COOLING_OFF_DAYS = 3;

/** What was agreed. `tenor` counts days for a draw on working capital, and months for an instant loan. */
export interface Agreement {
  kind: LoanKind;
  principal: Paise;
  annual_rate_pct: BasisPoints;
  late_rate_pct: BasisPoints;
  disbursed_on: Day;
  tenor: number;
}

/** An agreement as the engine reads it. A draw is a loan with a single due date. */
export interface LoanTerms extends Omit<Agreement, 'kind' | 'tenor'> {
  due_dates: Day[];
  instalment: Paise;
}

/** The annuity at a twelfth of the yearly rate, worked out exactly and rounded up to the rupee. */
export function emiOf(principal: Paise, yearlyRate: BasisPoints, months: number): Paise {
  const whole = BigInt(12 * HUNDRED_PERCENT);
  const grown = (whole + BigInt(yearlyRate)) ** BigInt(months);
  const [share, of] = yearlyRate
    ? [BigInt(yearlyRate) * grown, whole * (grown - whole ** BigInt(months))]
    : [1n, BigInt(months)];
  const divisor = of * BigInt(RUPEE);
  return Number((BigInt(principal) * share + divisor - 1n) / divisor) * RUPEE;
}

export function termsOf({ kind, tenor, ...agreed }: Agreement): LoanTerms {
  const { principal, annual_rate_pct, disbursed_on } = agreed;
  if (kind === 'draw') {
    return {
      ...agreed,
      due_dates: [addDays(disbursed_on, tenor)],
      instalment: principal + simpleInterest(principal, annual_rate_pct, tenor),
    };
  }
  return {
    ...agreed,
    // Each date counts from the disbursal, so a loan made on the 31st returns to the 31st after February.
    due_dates: Array.from({ length: tenor }, (_, index) => addMonths(disbursed_on, index + 1)),
    instalment: emiOf(principal, annual_rate_pct, tenor),
  };
}

/** An instalment below this would never bring the balance down. */
export function firstInterestOf(terms: LoanTerms): Paise {
  const [firstDue = terms.disbursed_on] = terms.due_dates;
  return simpleInterest(terms.principal, terms.annual_rate_pct, daysBetween(terms.disbursed_on, firstDue));
}
