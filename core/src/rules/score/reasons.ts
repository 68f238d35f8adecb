import {
  type Factor,
  FACTORS,
  FULL_ACTIVE_MONTHS,
  FULL_MONTHS_VERIFIED,
  FULL_PARTNERS,
  MOST_POINTS,
  type Points,
  type Step,
  USAGE_STEPS,
  VOLUME_STEPS,
} from './factors';
import type { ScoreInputs } from './inputs';
import type { Score, Shortfall } from './score';

const MOST_REASONS = 4;

type Explanation = Shortfall<
  | 'overdue'
  | 'written_off'
  | 'late_payments'
  | 'few_payments'
  | 'long_delay'
  | 'never_borrowed'
  | 'high_usage'
  | 'no_line'
  | 'low_volume'
  | 'few_months'
  | 'faults'
  | 'short_record'
  | 'few_partners'
  | 'newly_verified'
>;

export type Reason = Explanation & { points_missed: number };

function nextStep(steps: Step[], points: number) {
  const [target = 0, next = points] = steps.findLast(([, worth]) => worth > points) ?? [];
  return { target, gain: next - points };
}

const EXPLAIN: Record<Factor, (inputs: ScoreInputs, points: Points) => Explanation> = {
  timeliness: ({ payments, late_payments }) =>
    late_payments > 0
      ? { code: 'late_payments', figures: { count: late_payments, payments } }
      : { code: 'few_payments', figures: { count: payments } },
  worst_delay: ({ worst_delay }, points) =>
    worst_delay === null
      ? { code: 'never_borrowed', figures: { points: points.worst_delay } }
      : { code: 'long_delay', figures: { count: worst_delay } },
  usage: ({ usage }, points) =>
    usage === null
      ? { code: 'no_line', figures: { points: points.usage } }
      : { code: 'high_usage', figures: { usage, ...nextStep(USAGE_STEPS, points.usage) } },
  volume: ({ counted_trade }, points) => ({
    code: 'low_volume',
    figures: { trade: counted_trade, ...nextStep(VOLUME_STEPS, points.volume) },
  }),
  regularity: ({ active_months }) => ({
    code: 'few_months',
    figures: { count: active_months, target: FULL_ACTIVE_MONTHS },
  }),
  fulfilment: ({ orders, at_fault }) =>
    at_fault > 0
      ? { code: 'faults', figures: { count: at_fault, orders } }
      : { code: 'short_record', figures: { count: orders } },
  spread: ({ partners }) => ({ code: 'few_partners', figures: { count: partners, target: FULL_PARTNERS } }),
  tenure: ({ months_verified }) => ({
    code: 'newly_verified',
    figures: { count: months_verified, target: FULL_MONTHS_VERIFIED },
  }),
};

/** Where the most points were missed. A cap for arrears always leads, since nothing else helps while it holds. */
export function reasonsFor(inputs: ScoreInputs, { score, uncapped, points }: Score): Reason[] {
  const cap: Reason = {
    code: inputs.written_off ? 'written_off' : 'overdue',
    figures: { count: inputs.days_overdue, cap: score },
    points_missed: uncapped - score,
  };
  const factors = FACTORS.map((factor) => ({
    ...EXPLAIN[factor](inputs, points),
    points_missed: MOST_POINTS[factor] - points[factor],
  })).sort((a, b) => b.points_missed - a.points_missed);
  return [cap, ...factors].filter(({ points_missed }) => points_missed > 0).slice(0, MOST_REASONS);
}
