import { ratio } from '../decimal';
import { LAKH } from '../money';
import { type ScoreInputs, WEIGHT_OF_A_LAKH } from './inputs';

export const FACTORS = [
  'timeliness',
  'worst_delay',
  'usage',
  'volume',
  'regularity',
  'fulfilment',
  'spread',
  'tenure',
] as const;
export type Factor = (typeof FACTORS)[number];
export type Points = Record<Factor, number>;

export const MOST_POINTS: Points = {
  timeliness: 210,
  worst_delay: 90,
  usage: 60,
  volume: 60,
  regularity: 60,
  fulfilment: 60,
  spread: 30,
  tenure: 30,
};

/** A threshold and its points, best first. */
export type Step = readonly [threshold: number, points: number];

const DELAY_STEPS: Step[] = [
  [0, 90],
  [7, 75],
  [30, 50],
  [60, 20],
];
export const USAGE_STEPS: Step[] = [
  [50_00, 60],
  [75_00, 45],
  [90_00, 25],
];
export const VOLUME_STEPS: Step[] = [
  [100 * LAKH, 60],
  [50 * LAKH, 50],
  [20 * LAKH, 40],
  [5 * LAKH, 25],
];

export const FULL_ACTIVE_MONTHS = 6;
export const FULL_PARTNERS = 5;
export const FULL_MONTHS_VERIFIED = 24;

// A record starts as if ₹3 lakh had been paid, 60% of it on time, so that a few payments cannot swing it.
const STARTING_WEIGHT = 3 * WEIGHT_OF_A_LAKH;
const STARTING_TIMELY_WEIGHT = (STARTING_WEIGHT * 3) / 5;

const upTo = (steps: Step[], value: number) => steps.find(([threshold]) => value <= threshold)?.[1];

export function pointsOf(inputs: ScoreInputs): Points {
  const share = (factor: Factor, part: number, whole: number) =>
    ratio([MOST_POINTS[factor], Math.min(part, whole)], whole, 'down');
  return {
    timeliness: share(
      'timeliness',
      inputs.timely_weight + STARTING_TIMELY_WEIGHT,
      inputs.payment_weight + STARTING_WEIGHT,
    ),
    worst_delay: inputs.worst_delay === null ? 54 : (upTo(DELAY_STEPS, inputs.worst_delay) ?? 0),
    usage: inputs.usage === null ? 36 : (upTo(USAGE_STEPS, inputs.usage) ?? 10),
    volume: VOLUME_STEPS.find(([threshold]) => inputs.counted_trade >= threshold)?.[1] ?? 10,
    regularity: share('regularity', inputs.active_months, FULL_ACTIVE_MONTHS),
    fulfilment: share('fulfilment', inputs.orders - inputs.at_fault + 1, inputs.orders + 2),
    spread: share('spread', inputs.partners, FULL_PARTNERS),
    tenure: share('tenure', inputs.months_verified, FULL_MONTHS_VERIFIED),
  };
}
