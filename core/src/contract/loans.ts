import { z } from 'zod';
import { ASSET_CLASSES } from '../rules/loans/overdue';
import { ENTRY_KINDS, LOAN_STATUSES } from '../rules/loans/states';
import { LOAN_KINDS } from '../rules/loans/terms';
import type { Received } from './endpoint';
import { plannedInstalment } from './key-facts';
import * as tell from './tell';

/** A draw on working capital, or an instant loan, as it stands today. */
export const loanSummary = z.object({
  id: tell.id,
  number: z.int(),
  kind: z.enum(LOAN_KINDS),
  status: z.enum(LOAN_STATUSES),
  order_id: tell.id.nullable(),
  order_number: z.int().nullable(),
  principal: tell.decimal,
  annual_rate_pct: tell.decimal,
  tenor: z.int(),
  disbursed_on: tell.day,
  closed_on: tell.day.nullable(),
  principal_outstanding: tell.decimal,
  interest_outstanding: tell.decimal,
  charges_outstanding: tell.decimal,
  payoff_amount: tell.decimal,
  overdue_amount: tell.decimal,
  days_overdue: z.int(),
  asset_class: z.enum(ASSET_CLASSES),
  next_due: z.object({ due_date: tell.day, amount: tell.decimal }).nullable(),
});
export type LoanSummary = Received<typeof loanSummary>;

const split = z.object({
  principal: tell.decimal,
  interest: tell.decimal,
  charges: tell.decimal,
  surplus: tell.decimal,
});

const loanEntry = split.extend({
  id: tell.id,
  kind: z.enum(ENTRY_KINDS),
  value_on: tell.day,
  amount: tell.decimal,
  principal_after: tell.decimal.nullable(),
  reversed: z.boolean(),
});

export const loan = loanSummary.extend({
  as_of: tell.day,
  emi: tell.decimal,
  late_rate_pct: tell.decimal,
  overpaid: tell.decimal.describe('All that was paid beyond what was owed'),
  owed_back: tell.decimal.describe('The part of that which has not reached the borrower yet'),
  recoverable: tell.decimal.describe('Handed back out of a payment that later bounced'),
  cooling_off_until: tell.day.nullable(),
  schedule: z.array(
    plannedInstalment.extend({
      charges: tell.decimal,
      unpaid: tell.decimal,
      settled_on: tell.day.nullable(),
      days_late: z.int(),
    }),
  ),
  transactions: z.array(loanEntry),
  awaited_transfer_ids: z.array(tell.id).describe('Repayments whose money has not arrived'),
  actions: tell.actions(['repay', 'cool_off', 'closing_letter']),
});
export type Loan = Received<typeof loan>;

export const repaymentPreview = split.extend({
  amount: tell.decimal,
  closes_loan: z.boolean(),
  principal_after: tell.decimal,
  overdue_after: tell.decimal,
  emi_after: tell.decimal,
  instalments_left: z.int(),
  next_due: loanSummary.shape.next_due,
  can_lower_instalment: z.boolean(),
});
export type RepaymentPreview = Received<typeof repaymentPreview>;

export const repayment = z.object({
  id: tell.id,
  loan_id: tell.id,
  transfer_id: tell.id,
  amount: tell.decimal,
  status: z.enum(['created', 'captured', 'failed']),
  value_on: tell.day.nullable(),
});
