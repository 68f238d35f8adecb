import { sum } from '../decimal';
import { type BasisPoints, HUNDRED_PERCENT, type Paise } from '../money';
import { replay } from './replay';
import { type Agreement, termsOf } from './terms';

const HALVINGS = 100;

/** The internal rate of return per period, times the periods in a year. It is not compounded. */
export function aprOf(netPayout: Paise, payments: Paise[], periodsPerYear: number): BasisPoints {
  const worthAt = (rate: number) =>
    payments.reduceRight((later, payment) => (later + payment) / (1 + rate), 0);
  let [low, high] = [0, sum(payments) / netPayout];
  for (let step = 0; step < HALVINGS; step++) {
    const middle = (low + high) / 2;
    if (worthAt(middle) > netPayout) low = middle;
    else high = middle;
  }
  return Math.round(low * periodsPerYear * HUNDRED_PERCENT);
}

/** What borrowing costs if every instalment is paid on its date. The fee is taken from the payout. */
export function costOf(agreement: Agreement & { fee: Paise }, terms = termsOf(agreement)) {
  const { schedule } = replay(terms, [], terms.disbursed_on);
  const payments = schedule.map((row) => row.amount);
  const net_payout = agreement.principal - agreement.fee;
  const total_repayable = sum(payments);
  return {
    net_payout,
    emi: terms.instalment,
    schedule,
    total_interest: total_repayable - agreement.principal,
    total_cost: total_repayable - net_payout,
    total_repayable,
    apr_pct: aprOf(net_payout, payments, agreement.kind === 'draw' ? 365 / agreement.tenor : 12),
  };
}
