/** What can be waiting for a business, most urgent first, and the role that it belongs to. */
export const OPEN_ACTIONS = {
  overdue_credit: 'any',
  payments_due: 'buyer',
  orders_to_confirm: 'buyer',
  quotes_to_answer: 'buyer',
  lorries_to_receive: 'buyer',
  quality_to_check: 'buyer',
  repayments_due: 'any',
  offers_to_answer: 'supplier',
  lorries_to_dispatch: 'supplier',
  requirements_to_quote: 'supplier',
  proofs_to_replace: 'supplier',
  stock_to_confirm: 'supplier',
  debt_to_repay: 'supplier',
} as const;
export type OpenAction = keyof typeof OPEN_ACTIONS;
