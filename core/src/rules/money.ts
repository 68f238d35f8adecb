import { type Figure, hundredths, lakhGrouped, ratio } from './decimal';
import { type Kilograms, QUINTAL } from './weight';

/** Whole paise. The largest order is about 10^13 of them, well inside what a number holds exactly. */
export type Paise = number;

/** Hundredths of a percent. */
export type BasisPoints = number;

export const RUPEE: Paise = 100;
export const LAKH: Paise = 100_000 * RUPEE;
export const MAX_PRICE: Paise = 10 * LAKH;
export const MAX_AMOUNT: Paise = 2_000_000 * LAKH;
export const HUNDRED_PERCENT: BasisPoints = 10_000;

export function rupees(amount: Figure): string {
  const paise = hundredths(amount);
  return `${paise < 0 ? '−' : ''}₹${lakhGrouped(Math.abs(paise))}`;
}

export function worth(qty: Kilograms, pricePerQuintal: Paise): Paise {
  return ratio([qty, pricePerQuintal], QUINTAL);
}

export function percentOf(amount: Paise, rate: BasisPoints): Paise {
  return ratio([amount, rate], HUNDRED_PERCENT);
}

/** Simple interest, actual/365 in every year. */
export function simpleInterest(principal: Paise, yearlyRate: BasisPoints, days: number): Paise {
  return ratio([principal, yearlyRate, days], HUNDRED_PERCENT * 365);
}
