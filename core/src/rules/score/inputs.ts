import { addMonths, type Day } from '../dates';
import { sum } from '../decimal';
import type { AssetClass } from '../loans/overdue';
import { type BasisPoints, LAKH, type Paise } from '../money';

export const SCORED_MONTHS = 12;
export const BRIEF_CREDIT_DAYS = 7;

/** Everything that a score is worked out from. It is stored beside the score. */
export interface ScoreInputs extends PaymentRecord {
  /** Days. Null for a business that has never borrowed. */
  worst_delay: number | null;
  /** The mean share of the limit in use. Null without a line. */
  usage: BasisPoints | null;
  counted_trade: Paise;
  counted_orders: number;
  active_months: number;
  orders: number;
  at_fault: number;
  partners: number;
  days_verified: number;
  months_verified: number;
  days_overdue: number;
  asset_class: AssetClass;
  /** In the last 24 months. */
  written_off: boolean;
}

/** A payment that was made, or is past its date. */
export interface Due {
  amount: Paise;
  due_on: Day;
  /** Null for a payment that was missed altogether. */
  days_late: number | null;
  /** A cash order, or credit held under a week: little was trusted, so it proves little. */
  slight: boolean;
}

interface PaymentRecord {
  payments: number;
  late_payments: number;
  /** The sum of the payments' weights. A recent ₹1 lakh on credit weighs `WEIGHT_OF_A_LAKH`. */
  payment_weight: number;
  /** The same, with each weight cut for lateness. */
  timely_weight: number;
}

// Large enough that halving, quartering and taking a percentage all leave whole numbers.
const PARTS_OF_A_PAISA = 160;
export const WEIGHT_OF_A_LAKH = LAKH * PARTS_OF_A_PAISA;
const HEAVIEST_PAYMENT = 5 * LAKH;
const RECENT_MONTHS = 6;
/** Up to this many days late, this many twentieths of the weight count. */
const CREDIT_FOR_DELAY = [
  [0, 20],
  [7, 16],
  [30, 10],
  [60, 3],
] as const;

export function paymentRecordOf(dues: Due[], today: Day): PaymentRecord {
  const recentFrom = addMonths(today, -RECENT_MONTHS);
  const weightOf = ({ amount, due_on, slight }: Due) =>
    (Math.min(amount, HEAVIEST_PAYMENT) * PARTS_OF_A_PAISA) /
    (due_on < recentFrom ? 2 : 1) /
    (slight ? 4 : 1);
  const twentieths = ({ days_late }: Due) =>
    CREDIT_FOR_DELAY.find(([days]) => days_late !== null && days_late <= days)?.[1] ?? 0;
  return {
    payments: dues.length,
    late_payments: dues.filter(({ days_late }) => days_late !== 0).length,
    payment_weight: sum(dues.map(weightOf)),
    timely_weight: sum(dues.map((due) => (weightOf(due) / 20) * twentieths(due))),
  };
}

/** Completed months: 31 January to 28 February is one. */
export function monthsBetween(from: Day, to: Day): number {
  const count = (day: Day) => 12 * Number(day.slice(0, 4)) + Number(day.slice(5, 7));
  const months = count(to) - count(from);
  return Math.max(0, addMonths(from, months) > to ? months - 1 : months);
}
