import { decimalRule, type Problem, textRule } from '../fields';
import { type Kilograms, MAX_QUANTITY } from '../weight';

export const LORRY_STATUSES = ['assigned', 'dispatched', 'delivered', 'called_off'] as const;

export const LOGISTICS_STAGES = ['to_assign', 'on_the_way', 'late', 'weights'] as const;
export type LogisticsStage = (typeof LOGISTICS_STAGES)[number];

/** How many days past the promised date an undelivered order may be closed short. */
export const OVERDUE_AFTER_DAYS = 2;

export const MAX_LORRIES = 500;

export const loadRule = decimalRule(1, MAX_QUANTITY);
export const transporterRule = textRule(100, 2);

/** Catches kilograms, or the weight with the lorry on the scale, typed in place of the goods' quintals. */
export function implausibleWeight(weight: Kilograms, booked: Kilograms): Problem | null {
  return weight > 2 * booked ? { problem: 'far_above_booked', params: { booked } } : null;
}

/** Spaced as on the plate: MH24AU4172 is MH 24 AU 4172. */
export function plateOf(vehicle_no: string): string {
  return vehicle_no.replace(/\d+|[A-Z]+/g, (run) => ` ${run}`).trim();
}
