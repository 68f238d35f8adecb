import { type Day, daysBetween } from '../dates';
import { sum } from '../decimal';
import type { Paise } from '../money';
import {
  type Account,
  accrue,
  billInstalment,
  close,
  lowerInstalment,
  oldestUnpaidOn,
  openAccount,
  owedOf,
  type Parts,
  pay,
  type Split,
  totalOf,
  waive,
} from './account';
import { type AssetClass, assetClassOf, NPA_AFTER_DAYS } from './overdue';
import { comingInstalments, type Instalment, pastInstalments } from './schedule';
import type { LoanTerms } from './terms';

/** Money paid in, charges forgiven, or a surplus handed back to the borrower. */
export const EVENT_KINDS = ['payment', 'waiver', 'handed_back'] as const;

export interface LoanEvent {
  kind: (typeof EVENT_KINDS)[number];
  value_on: Day;
  amount: Paise;
  /** A prepayment shortens the loan, unless the borrower asked for this. */
  lowers_instalment?: boolean;
}

export interface Position<Event extends LoanEvent = LoanEvent> {
  owed: Parts;
  payoff: Paise;
  /** Paid beyond what was owed, and not yet handed back. */
  owedBack: Paise;
  /** Handed back out of a payment that later bounced. It earns nothing, and is the last thing repaid. */
  recoverable: Paise;
  /** The unpaid part of instalments whose date has passed. */
  overdue: Paise;
  daysOverdue: number;
  assetClass: AssetClass;
  emi: Paise;
  schedule: Instalment[];
  nextDue: Instalment | undefined;
  /** All interest and charges since disbursal, paid or not, less waivers. */
  earned: Account['earned'];
  closedOn: Day | null;
  /** Payments and waivers in the order of their dates, each with how it was applied. */
  applied: { event: Event; split: Split; principalAfter: Paise }[];
}

function daysOverdueOn(account: Account, day: Day): number {
  return daysBetween(oldestUnpaidOn(account) ?? day, day);
}

function apply(account: Account, { kind, value_on, amount }: LoanEvent): Split {
  if (kind === 'waiver') {
    return { principal: 0, interest: 0, charges: waive(account, value_on, amount), surplus: 0 };
  }
  accrue(account, value_on);
  return pay(account, value_on, amount);
}

/** Walks through every due date and event up to `today`. On one day: the bill, then waivers, then payments. */
function walk<Event extends LoanEvent>(terms: LoanTerms, events: Event[], today: Day) {
  const account = openAccount(terms);
  const applied: Position<Event>['applied'] = [];
  let closedOn: Day | null = null;
  let isNpa = false;
  let lowerAsked = false;

  const dueDates = new Set(terms.due_dates);
  const days = [...new Set([...dueDates, ...events.map((event) => event.value_on)])];
  for (const day of days.filter((each) => each <= today).sort()) {
    isNpa ||= daysOverdueOn(account, day) > NPA_AFTER_DAYS;
    const fallsDue = dueDates.has(day) && !account.matured;
    if (fallsDue) {
      accrue(account, day);
      billInstalment(account, day);
    }
    for (const kind of ['waiver', 'payment']) {
      for (const event of events.filter((each) => each.value_on === day && each.kind === kind)) {
        applied.push({ event, split: apply(account, event), principalAfter: owedOf(account).principal });
        lowerAsked ||= Boolean(event.lowers_instalment);
      }
    }
    if (fallsDue && lowerAsked) {
      lowerInstalment(account);
      lowerAsked = false;
    }
    if (!closedOn && !totalOf(owedOf(account))) {
      closedOn = day;
      close(account, day);
    }
    isNpa &&= daysOverdueOn(account, day) > 0;
  }
  return { account, applied, closedOn, isNpa, lowerAsked };
}

/**
 * Where a draw or a loan stands during `today`: with that day's payments, and with interest and days overdue
 * to the end of the day before. It depends on the events' dates and never on the order of their entry.
 */
export function replay<Event extends LoanEvent>(
  terms: LoanTerms,
  events: Event[],
  today: Day,
): Position<Event> {
  const { account, applied, closedOn, isNpa, lowerAsked } = walk(terms, events, today);
  const { coming, emi } = comingInstalments(account, today, lowerAsked);
  accrue(account, today);

  const schedule = [...pastInstalments(account), ...coming];
  const handedBack = events.filter((event) => event.kind === 'handed_back' && event.value_on <= today);
  const surplus =
    sum(applied.map(({ split }) => split.surplus)) - sum(handedBack.map(({ amount }) => amount));
  const recoverable = Math.max(0, -surplus);
  const owed = owedOf(account);
  const daysOverdue = daysOverdueOn(account, today);
  return {
    owed,
    payoff: totalOf(owed) + recoverable,
    owedBack: Math.max(0, surplus),
    recoverable,
    overdue: sum(schedule.filter((row) => row.due_date < today).map((row) => row.unpaid)),
    daysOverdue,
    assetClass: isNpa ? 'npa' : assetClassOf(daysOverdue),
    emi,
    schedule,
    nextDue: schedule.find((row) => row.unpaid > 0),
    earned: account.earned,
    closedOn: recoverable ? null : closedOn,
    applied,
  };
}
