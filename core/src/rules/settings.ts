import { decimalRule, type FieldRule, rupeesRule, textRule, wholeNumberRule } from './fields';
import { LAKH, RUPEE } from './money';

export interface Tunable {
  group: 'trade' | 'delivery' | 'credit' | 'insurance';
  unit: 'rupees' | 'percent' | 'whole';
  initial: number;
  rule: FieldRule<number>;
}

const kinds = (group: Tunable['group']) => ({
  whole: (initial: number, min: number, max: number): Tunable => ({
    group,
    unit: 'whole',
    initial,
    rule: wholeNumberRule(min, max),
  }),
  percent: (initial: number, max: number): Tunable => ({
    group,
    unit: 'percent',
    initial,
    rule: decimalRule(0, max),
  }),
  rupees: (initial: number, max: number): Tunable => ({
    group,
    unit: 'rupees',
    initial,
    rule: rupeesRule(0, max),
  }),
});
const trade = kinds('trade');
const delivery = kinds('delivery');
const credit = kinds('credit');
const insurance = kinds('insurance');

/** The numbers that staff can change, in paise, basis points or whole units. Records keep their own copy. */
export const TUNABLES = {
  lab_report_fresh_days: trade.whole(30, 1, 365),
  stock_check_days: trade.whole(14, 1, 365),
  auto_pricing_minutes: trade.whole(60, 0, 1440),
  payment_due_days: trade.whole(2, 0, 30),
  payment_grace_days: trade.whole(2, 0, 30),
  transfer_hold_days: trade.whole(3, 0, 30),
  max_unpaid_orders: trade.whole(5, 1, 1000),
  freight_within_state: delivery.rupees(60 * RUPEE, 10_000 * RUPEE),
  freight_between_states: delivery.rupees(150 * RUPEE, 10_000 * RUPEE),
  delivery_days: delivery.whole(7, 1, 90),
  transit_loss_tolerance: delivery.percent(50, 1000),
  transit_loss_review: delivery.percent(200, 5000),
  quality_check_hours: delivery.whole(72, 1, 720),
  draw_rate: credit.percent(1500, 6000),
  late_charge_rate: credit.percent(1200, 6000),
  second_approval_above: credit.rupees(25 * LAKH, 10_000 * LAKH),
  loan_fee: credit.percent(150, 1000),
  band_a_cap: credit.rupees(10 * LAKH, 1000 * LAKH),
  band_a_rate: credit.percent(1400, 6000),
  band_b_cap: credit.rupees(5 * LAKH, 1000 * LAKH),
  band_b_rate: credit.percent(1700, 6000),
  band_c_cap: credit.rupees(2 * LAKH, 1000 * LAKH),
  band_c_rate: credit.percent(2000, 6000),
  band_d_cap: credit.rupees(LAKH, 1000 * LAKH),
  band_d_rate: credit.percent(2200, 6000),
  shipment_cover_rate: insurance.percent(15, 1000),
  goods_cover_rate: insurance.percent(25, 1000),
  finance_cover_rate: insurance.percent(50, 1000),
};
export type TunableName = keyof typeof TUNABLES;

export const FLAGS = [
  'credit_score',
  'instant_loans',
  'e_invoice',
  'e_waybill',
  'delivery_challan',
  'insurance',
] as const;
export type Flag = (typeof FLAGS)[number];

export const TUNABLE_NAMES = Object.keys(TUNABLES) as TunableName[];

export const freightRateRule = TUNABLES.freight_between_states.rule;
export const grievanceContactRule = textRule(200, 5);
export const MAX_PORTS = 50;
