import { type Day, daysBetween } from '../dates';
import { sum } from '../decimal';
import { type Paise, simpleInterest } from '../money';
import { emiOf, type LoanTerms } from './terms';

// The steps of a replay. Each changes an account that never leaves the replay that opened it.

export interface Parts {
  principal: Paise;
  interest: Paise;
  charges: Paise;
}

/** How a payment was applied. `surplus` is what the loan had no use for. */
export interface Split extends Parts {
  surplus: Paise;
}

/** An instalment. Its parts hold all that counts towards it, whether paid before its date or billed on it. */
export interface Bill extends Parts {
  dueOn: Day;
  unpaidInterest: Paise;
  unpaidPrincipal: Paise;
  balanceAfter: Paise;
  settledOn: Day | null;
}

export interface Account {
  terms: LoanTerms;
  instalment: Paise;
  accruedTo: Day;
  /** Principal and interest that no instalment has asked for yet, and all unpaid charges. */
  unbilled: Parts;
  bills: Bill[];
  /** Paid since the last due date, and the day on which that first made up a whole instalment. */
  ahead: Parts & { coveredOn: Day | null };
  /** The last instalment has been billed, so whatever else is owed joins it. */
  matured: boolean;
  earned: { interest: Paise; charges: Paise };
}

const NOTHING_AHEAD = { principal: 0, interest: 0, charges: 0, coveredOn: null };

export const totalOf = (parts: Parts): Paise => parts.principal + parts.interest + parts.charges;
export const unpaidOf = (bill: Bill): Paise => bill.unpaidInterest + bill.unpaidPrincipal;

export function openAccount(terms: LoanTerms): Account {
  return {
    terms,
    instalment: terms.instalment,
    accruedTo: terms.disbursed_on,
    unbilled: { principal: terms.principal, interest: 0, charges: 0 },
    bills: [],
    ahead: { ...NOTHING_AHEAD },
    matured: false,
    earned: { interest: 0, charges: 0 },
  };
}

export function copyOf(account: Account): Account {
  return {
    ...account,
    unbilled: { ...account.unbilled },
    bills: account.bills.map((bill) => ({ ...bill })),
    ahead: { ...account.ahead },
    earned: { ...account.earned },
  };
}

export function owedOf({ unbilled, bills }: Account): Parts {
  return {
    principal: unbilled.principal + sum(bills.map((bill) => bill.unpaidPrincipal)),
    interest: unbilled.interest + sum(bills.map((bill) => bill.unpaidInterest)),
    charges: unbilled.charges,
  };
}

function lateChargeUntil(account: Account, day: Day): Paise {
  const overdue = sum(account.bills.map(unpaidOf));
  return simpleInterest(overdue, account.terms.late_rate_pct, daysBetween(account.accruedTo, day));
}

/** Ends a stretch. Its interest and its late charge are each rounded here, once. */
export function accrue(account: Account, day: Day): void {
  const days = daysBetween(account.accruedTo, day);
  const interest = simpleInterest(owedOf(account).principal, account.terms.annual_rate_pct, days);
  const charges = lateChargeUntil(account, day);
  account.unbilled.interest += interest;
  account.unbilled.charges += charges;
  account.earned.interest += interest;
  account.earned.charges += charges;
  account.accruedTo = day;
}

/** Bills the instalment due on `dueOn`, less what was paid ahead. The last one clears the balance. */
export function billInstalment(account: Account, dueOn: Day): Bill {
  const { unbilled, ahead } = account;
  const isLast = dueOn === account.terms.due_dates.at(-1);
  const asked = isLast ? Infinity : Math.max(0, account.instalment - totalOf(ahead));
  const interest = Math.min(unbilled.interest, asked);
  const principal = Math.min(unbilled.principal, asked - interest);
  unbilled.interest -= interest;
  unbilled.principal -= principal;

  const bill = {
    dueOn,
    principal: ahead.principal + principal,
    interest: ahead.interest + interest,
    charges: ahead.charges,
    unpaidInterest: interest,
    unpaidPrincipal: principal,
    balanceAfter: unbilled.principal,
    settledOn: interest + principal ? null : ahead.coveredOn,
  };
  account.bills.push(bill);
  account.ahead = { ...NOTHING_AHEAD };
  account.matured = unbilled.principal === 0;
  return bill;
}

/** Clears the instalments that are due, oldest first, then charges, accrued interest and principal in advance. */
export function pay(account: Account, day: Day, amount: Paise): Split {
  const split = { principal: 0, interest: 0, charges: 0, surplus: amount };
  const take = (part: keyof Parts, owed: Paise) => {
    const taken = Math.min(owed, split.surplus);
    split[part] += taken;
    split.surplus -= taken;
    return taken;
  };

  for (const bill of account.bills.filter(unpaidOf)) {
    bill.unpaidInterest -= take('interest', bill.unpaidInterest);
    bill.unpaidPrincipal -= take('principal', bill.unpaidPrincipal);
    if (!unpaidOf(bill)) bill.settledOn = day;
  }

  // Extra paid on a due date belongs to that instalment. Extra paid after it counts towards the next.
  const latest = account.bills.at(-1);
  const current = latest && (account.matured || latest.dueOn === day) ? latest : undefined;
  for (const part of ['charges', 'interest', 'principal'] as const) {
    const taken = take(part, account.unbilled[part]);
    account.unbilled[part] -= taken;
    (current ?? account.ahead)[part] += taken;
  }
  if (current) current.balanceAfter = account.unbilled.principal;
  else if (totalOf(account.ahead) >= account.instalment) account.ahead.coveredOn ??= day;
  return split;
}

/** Forgives charges, at most those run up by `day`. It ends no stretch, so it moves no rounding. */
export function waive(account: Account, day: Day, amount: Paise): Paise {
  const waived = Math.min(amount, account.unbilled.charges + lateChargeUntil(account, day));
  account.unbilled.charges -= waived;
  account.earned.charges -= waived;
  return waived;
}

/** Spreads what is left over the due dates that remain. */
export function lowerInstalment(account: Account): void {
  const { terms, unbilled } = account;
  const months = terms.due_dates.length - account.bills.length;
  if (!months) return;
  const spread = emiOf(unbilled.principal + unbilled.interest, terms.annual_rate_pct, months);
  account.instalment = Math.min(account.instalment, spread);
}

/** Ends the schedule of a loan that owes nothing more. An early pay-off becomes its last instalment. */
export function close(account: Account, day: Day): void {
  const nextDue = account.terms.due_dates[account.bills.length];
  if (nextDue && totalOf(account.ahead)) billInstalment(account, nextDue);
  account.matured = true;
  const last = account.bills.at(-1);
  if (last) last.settledOn = day;
}

/** The due date of the oldest instalment that is not paid in full. */
export function oldestUnpaidOn(account: Account): Day | undefined {
  const owesAfterMaturity = account.matured && totalOf(owedOf(account)) > 0;
  return (account.bills.find(unpaidOf) ?? (owesAfterMaturity ? account.bills.at(-1) : undefined))?.dueOn;
}
