import type { Day } from '../dates';
import { sum } from '../decimal';
import type { Paise } from '../money';
import {
  type Account,
  accrue,
  type Bill,
  billInstalment,
  copyOf,
  lowerInstalment,
  type Parts,
  pay,
  totalOf,
  unpaidOf,
} from './account';

export interface Instalment extends Parts {
  number: number;
  due_date: Day;
  amount: Paise;
  unpaid: Paise;
  /** The principal left once this instalment is paid. */
  balance: Paise;
  settled_on: Day | null;
}

function instalmentOf(account: Account, bill: Bill): Instalment {
  const isLast = account.matured && bill === account.bills.at(-1);
  const joined = isLast ? account.unbilled : { principal: 0, interest: 0, charges: 0 };
  const unpaid = unpaidOf(bill) + totalOf(joined);
  return {
    number: account.bills.indexOf(bill) + 1,
    due_date: bill.dueOn,
    principal: bill.principal,
    interest: bill.interest + joined.interest,
    charges: bill.charges + joined.charges,
    amount: totalOf(bill) + totalOf(joined),
    unpaid,
    balance: bill.balanceAfter,
    settled_on: unpaid ? null : bill.settledOn,
  };
}

/** The instalments that have fallen due, from an account that is accrued to the day in question. */
export function pastInstalments(account: Account): Instalment[] {
  return account.bills.map((bill) => instalmentOf(account, bill));
}

/** The instalments still to come, if arrears are cleared `today` and each is then paid on its date. */
export function comingInstalments(actual: Account, today: Day, lowerAsked: boolean) {
  const account = copyOf(actual);
  const arrears = sum(account.bills.map(unpaidOf));
  if (arrears) {
    accrue(account, today);
    pay(account, today, arrears);
  }

  const coming: Instalment[] = [];
  for (const dueOn of account.terms.due_dates.slice(account.bills.length)) {
    if (account.matured) break;
    accrue(account, dueOn);
    const bill = billInstalment(account, dueOn);
    coming.push(instalmentOf(account, bill));
    pay(account, dueOn, unpaidOf(bill));
    if (lowerAsked && coming.length === 1) lowerInstalment(account);
  }
  return { coming, emi: account.instalment };
}
