import { z } from 'zod';
import { rupeesRule } from '../rules/fields';
import { OBLIGATION_KINDS } from '../rules/loans/history';
import { LINE_STATUSES } from '../rules/loans/states';
import { LOAN_KINDS } from '../rules/loans/terms';
import { LAKH, MAX_AMOUNT, RUPEE } from '../rules/money';
import * as ask from './ask';
import { creditDeskEndpoints } from './credit-desk';
import type { Endpoints, Received } from './endpoint';
import { borrowingCost, workingCapitalOption } from './key-facts';
import { loan, loanSummary, repayment, repaymentPreview } from './loans';
import * as tell from './tell';

const MAX_MONTHS = 480;

const creditLine = z.object({
  status: z.enum(LINE_STATUSES).nullable().describe('Null if the business has never applied'),
  limit: tell.decimal,
  used: tell.decimal,
  available: tell.decimal,
  annual_turnover: tell.decimal.nullable(),
  frozen_at: tell.moment.nullable(),
  blocked: z.string().nullable().describe('Why an approved line cannot be drawn on'),
  next_due: z.object({ loan_id: tell.id, due_date: tell.day, amount: tell.decimal }).nullable(),
});
export type CreditLine = Received<typeof creditLine>;

const historyMonth = z.object({
  month: z.string(),
  due: z.int(),
  on_time: z.int(),
  on_time_pct: tell.decimal.nullable().describe('Null if nothing was due'),
  payments: z.array(
    z.object({
      kind: z.enum(OBLIGATION_KINDS),
      subject_id: tell.id.describe('The order or the loan'),
      reference: z.string(),
      amount: tell.decimal,
      due_on: tell.day,
      paid_on: tell.day.nullable(),
      days_late: z.int(),
      missed: z.boolean(),
    }),
  ),
});
export type HistoryMonth = Received<typeof historyMonth>;

const format = z.enum(['pdf', 'csv']).default('pdf');

export const creditEndpoints = {
  'GET /credit-line': { summary: 'The working capital line', access: 'business', response: creditLine },
  'GET /credit-history': {
    summary: 'The share of payments made on time in each of the last 12 months',
    access: 'business',
    response: tell.page(historyMonth),
  },
  'GET /credit-statement': {
    summary: 'The transactions of every draw and loan, by default for the last 12 months',
    access: 'business',
    query: z.object({ format, from: ask.day.optional(), to: ask.day.optional() }),
    response: 'file',
  },
  'GET /orders/:id/working-capital': {
    summary: 'Whether working capital can pay this order, and the key facts of each tenor',
    access: 'business',
    response: workingCapitalOption,
  },
  'GET /loans': {
    summary: 'Draws and instant loans, newest first',
    access: 'business',
    query: ask.page.extend({
      order_id: ask.id.optional(),
      kind: z.enum(LOAN_KINDS).optional(),
      view: z.enum(['open', 'closed']).optional(),
    }),
    response: tell.page(loanSummary),
  },
  'POST /loans/calculate': {
    summary: 'The instalments and the cost of any sum, rate and term',
    access: 'user',
    body: z.object({
      principal: ask.field(rupeesRule(RUPEE, 1_000_000 * LAKH)),
      annual_rate_pct: ask.percent,
      months: z.int().min(1).max(MAX_MONTHS),
      disbursed_on: ask.day,
      fee: ask.field(rupeesRule(0, MAX_AMOUNT)).optional(),
      instalment: ask.amount.optional().describe('In place of the EMI'),
    }),
    response: borrowingCost,
  },
  'GET /loans/:id': {
    summary: 'A draw or loan, with its schedule and transactions',
    access: 'business',
    response: loan,
  },
  'GET /loans/:id/repayment-preview': {
    summary: 'How a repayment made today would be applied',
    access: 'business',
    query: z.object({ amount: ask.amount, lower_instalment: ask.yesOrNo.default(false) }),
    response: repaymentPreview,
  },
  'POST /loans/:id/repayments': {
    summary: 'Repay in part or in full',
    access: 'business',
    body: z.object({ amount: ask.amount, lower_instalment: z.boolean().default(false) }),
    response: repayment,
  },
  'GET /loans/:id/key-facts': {
    summary: 'The key facts as they were accepted, as a PDF',
    access: 'business',
    response: 'file',
  },
  'GET /loans/:id/statement': {
    summary: 'The transactions of one draw or loan',
    access: 'business',
    query: z.object({ format }),
    response: 'file',
  },
  'GET /loans/:id/closing-letter': {
    summary: 'A letter that says nothing more is owed, as a PDF',
    access: 'business',
    response: 'file',
  },
  ...creditDeskEndpoints,
} satisfies Endpoints;
