/** `wrong_amount` is money that arrived but did not match what was due, and `return` sends it back. */
export const TRANSFER_PURPOSES = [
  'order_payment',
  'repayment',
  'debt_repayment',
  'wrong_amount',
  'refund',
  'surplus',
  'return',
  'payout',
  'loan_payout',
] as const;

/** A payer may send the money first and report it later, up to this many days. */
export const MAX_DAYS_BEFORE_REPORTING = 30;
