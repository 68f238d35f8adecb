import { sum } from '../decimal';
import type { AssetClass } from '../loans/overdue';
import { type Band, bandOf, HIGHEST_SCORE, LOWEST_SCORE } from './bands';
import { type Points, pointsOf } from './factors';
import type { ScoreInputs } from './inputs';

/** Raise this whenever a rule changes: each stored score names the version that made it. */
export const RULE_VERSION = 1;
export const WRITE_OFF_MONTHS = 24;

const ORDERS_TO_SCORE = 3;
export const DAYS_TO_SCORE = 90;
const CAPS: Record<AssetClass, number> = {
  standard: HIGHEST_SCORE,
  sma_0: 649,
  sma_1: 549,
  sma_2: 449,
  npa: 399,
};

export interface Score {
  score: number;
  band: Band;
  points: Points;
  /** What the points come to, before any cap for arrears. */
  uncapped: number;
}

/** Something that is not met yet, with the figures that say by how much. */
export interface Shortfall<Code extends string> {
  code: Code;
  figures?: Partial<Record<string, number | string>>;
}

export function missingForScore({
  counted_orders,
  days_verified,
}: ScoreInputs): Shortfall<'few_orders' | 'few_days'>[] {
  const orders = {
    code: 'few_orders',
    figures: { count: ORDERS_TO_SCORE - counted_orders, needed: ORDERS_TO_SCORE },
  } as const;
  const days = {
    code: 'few_days',
    figures: { count: DAYS_TO_SCORE - days_verified, needed: DAYS_TO_SCORE },
  } as const;
  return [orders, days].filter(({ figures }) => figures.count > 0);
}

/** Null while there is too little to go on. */
export function scoreOf(inputs: ScoreInputs): Score | null {
  if (missingForScore(inputs).length > 0) return null;
  const points = pointsOf(inputs);
  const uncapped = LOWEST_SCORE + sum(Object.values(points));
  const score = Math.min(uncapped, CAPS[inputs.written_off ? 'npa' : inputs.asset_class]);
  return { score, band: bandOf(score), points, uncapped };
}
