import { z } from 'zod';
import { rupeesRule } from '../rules/fields';
import { LOAN_KINDS } from '../rules/loans/terms';
import { MAX_AMOUNT } from '../rules/money';
import * as ask from './ask';
import type { Received } from './endpoint';
import * as tell from './tell';

export const expectedCost = ask
  .field(rupeesRule(0, MAX_AMOUNT))
  .optional()
  .describe('The `total_cost` that the key facts showed');

export const plannedInstalment = z.object({
  number: z.int(),
  due_date: tell.day,
  principal: tell.decimal,
  interest: tell.decimal,
  amount: tell.decimal,
  balance: tell.decimal,
});

export const borrowingCost = z.object({
  net_payout: tell.decimal,
  emi: tell.decimal,
  apr_pct: tell.decimal,
  total_interest: tell.decimal,
  total_cost: tell.decimal,
  total_repayable: tell.decimal,
  schedule: z.array(plannedInstalment),
});

/** What a borrower is told before every draw and loan. */
export const keyFacts = borrowingCost.extend({
  proposal_number: z.string(),
  lender: z.string(),
  grievance_contact: z.string(),
  kind: z.enum(LOAN_KINDS),
  tenor: z.int().describe('Days for a draw, months for an instant loan'),
  principal: tell.decimal,
  fee: tell.decimal,
  annual_rate_pct: tell.decimal,
  late_rate_pct: tell.decimal,
  disbursed_on: tell.day,
  cooling_off_until: tell.day,
});
export type KeyFacts = Received<typeof keyFacts>;

/** Paying one order with working capital: why it cannot be done, or the key facts of each tenor. */
export const workingCapitalOption = z.object({
  available: tell.decimal,
  needed: tell.decimal,
  blocked: z.object({ code: z.string(), message: z.string() }).nullable(),
  tenors: z.array(keyFacts),
});
export type WorkingCapitalOption = Received<typeof workingCapitalOption>;
