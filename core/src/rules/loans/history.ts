import { addMonths, type Day, daysBetween, monthOf } from '../dates';
import { ratio } from '../decimal';
import { HUNDRED_PERCENT, type Paise } from '../money';

export const OBLIGATION_KINDS = ['cash_order', 'draw', 'instalment'] as const;
const HISTORY_MONTHS = 12;

/** Something that a business had to pay by a date. */
export interface Obligation {
  kind: (typeof OBLIGATION_KINDS)[number];
  amount: Paise;
  due_on: Day;
  /** The day on which it was paid in full. */
  paid_on: Day | null;
}

/** 0 if it was paid by its due date. While it is unpaid, the count runs to the last completed day. */
export function daysLate({ due_on, paid_on }: Pick<Obligation, 'due_on' | 'paid_on'>, today: Day): number {
  return Math.max(0, daysBetween(due_on, paid_on ?? today));
}

/** What is neither paid nor past its date says nothing about the payer yet. */
export function isDecided({ due_on, paid_on }: Obligation, today: Day): boolean {
  return paid_on !== null || due_on < today;
}

/** The first day of the twelve calendar months that end with this one. */
export function historyStart(today: Day): Day {
  return addMonths(`${monthOf(today)}-01`, 1 - HISTORY_MONTHS);
}

/** Each obligation counts once, in the month in which it fell due. A month with none has no rate. */
export function monthlyHistory<Due extends Obligation>(obligations: Due[], today: Day) {
  const decided = obligations.filter((obligation) => isDecided(obligation, today));
  return Array.from({ length: HISTORY_MONTHS }, (_, index) => {
    const month = monthOf(addMonths(historyStart(today), index));
    const payments = decided.filter((obligation) => monthOf(obligation.due_on) === month);
    const on_time = payments.filter((obligation) => daysLate(obligation, today) === 0).length;
    const on_time_pct = payments.length ? ratio([on_time, HUNDRED_PERCENT], payments.length) : null;
    return { month, due: payments.length, on_time, on_time_pct, payments };
  });
}
