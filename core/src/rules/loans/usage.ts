import { addDays, type Day } from '../dates';
import { ratio, sum } from '../decimal';
import { type BasisPoints, HUNDRED_PERCENT, type Paise } from '../money';

const USAGE_DAYS = 90;

/** A figure that holds from one day until the next step. Steps come in order of date. */
export interface Step {
  from_on: Day;
  amount: Paise;
}

const levelOn = (day: Day, steps: Step[]) => steps.findLast((step) => step.from_on <= day)?.amount ?? 0;

/** The mean share of its limit that a line had out, over those of the last 90 days on which it had one. */
export function meanUsage(limits: Step[], draws: Step[][], today: Day): BasisPoints | null {
  const shares = Array.from({ length: USAGE_DAYS }, (_, back) => addDays(today, -back)).flatMap((day) => {
    const limit = levelOn(day, limits);
    return limit ? [ratio([sum(draws.map((steps) => levelOn(day, steps))), HUNDRED_PERCENT], limit)] : [];
  });
  return shares.length ? ratio([sum(shares)], shares.length) : null;
}
