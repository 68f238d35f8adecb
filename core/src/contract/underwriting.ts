import { z } from 'zod';
import {
  APPLICATION_STATUSES,
  requestedLimitRule,
  REVIEW_STATUSES,
  turnoverRule,
} from '../rules/applications';
import { BUSINESS_STATUSES } from '../rules/businesses';
import { MAX_AMOUNT } from '../rules/money';
import { CEILINGS, FEWEST_MONTHS, loanAmountRule, MOST_MONTHS } from '../rules/score/offer';
import * as ask from './ask';
import { advice, band, creditScore, scoreWithHistory } from './credit-score';
import type { Endpoints, Received } from './endpoint';
import { expectedCost, keyFacts } from './key-facts';
import { loan } from './loans';
import * as tell from './tell';

const figure = tell.decimal.nullable().default(null);
const count = z.int().nullable().default(null);
const date = tell.day.nullable().default(null);

/** Every figure is null for a file that was not read. */
const statement = z.object({
  readable: z.boolean(),
  message: z.string().nullable().default(null).describe('Why it was not read'),
  rows: count,
  first_date: date,
  last_date: date,
  total_credits: figure,
  total_debits: figure,
  monthly_credits: figure,
  opening_balance: figure,
  closing_balance: figure,
  average_balance: figure,
  balance_adds_up: z.boolean().nullable().default(null),
  first_break_row: count,
  returned_items: count,
  months: z.array(z.object({ month: z.string(), credits: tell.decimal, debits: tell.decimal })).default([]),
});
export type Statement = Received<typeof statement>;

const application = z.object({
  id: tell.id,
  number: z.int(),
  annual_turnover: tell.decimal,
  requested_limit: tell.decimal,
  status: z.enum(APPLICATION_STATUSES),
  approved_limit: tell.decimal.nullable(),
  reason: z.string().nullable(),
  decided_at: tell.moment.nullable(),
  created_at: tell.moment,
});

const review = z.object({
  id: tell.id,
  amount: tell.decimal,
  months: z.int(),
  status: z.enum(REVIEW_STATUSES),
  approved_amount: tell.decimal.nullable(),
  reason: z.string().nullable(),
  valid_until: tell.day.nullable(),
  decided_at: tell.moment.nullable(),
  created_at: tell.moment,
});

const inQueue = { legal_name: z.string(), district: z.string(), score: z.int().nullable() };

/** What the credit desk knows of a business today. */
const dossier = z.object({
  business: z.object({
    id: tell.id,
    legal_name: z.string(),
    district: z.string(),
    state: tell.state.nullable(),
    status: z.enum(BUSINESS_STATUSES),
  }),
  score: creditScore,
  record: z.object({
    counted_trade: tell.decimal,
    counted_orders: z.int(),
    partners: z.int(),
    at_fault: z.int(),
    payments: z.int(),
    late_payments: z.int(),
    days_overdue: z.int(),
    months_verified: z.int(),
  }),
  line: z.object({ limit: tell.decimal, used: tell.decimal }).nullable(),
});
export type Dossier = Received<typeof dossier>;

const applicationFile = application.extend({
  ...dossier.shape,
  statement,
  statement_file: tell.file.nullable(),
  second_approval_above: tell.decimal,
  actions: tell.actions(['approve', 'confirm', 'decline']),
});
const reviewFile = review.extend({ ...dossier.shape, actions: tell.actions(['approve', 'decline']) });

const queueQuery = ask.page.extend({
  view: z.enum(['waiting', 'decided']).default('waiting'),
  search: ask.text(60).optional().describe('Part of a name, or a GSTIN'),
});
const refusing = z.object({ reason: ask.reason });
const loanAmount = ask.field(loanAmountRule(MAX_AMOUNT)).describe('Rupees');
const loanChoice = z.object({
  amount: loanAmount,
  months: z.coerce.number().int().min(FEWEST_MONTHS).max(MOST_MONTHS),
});

const instantLoan = z.object({
  offer: z
    .object({
      band,
      max_amount: tell.decimal,
      max_months: z.int(),
      annual_rate_pct: tell.decimal,
      fee_pct: tell.decimal,
      limited_by: z.enum([...CEILINGS, 'review']),
      needs_review: z.boolean(),
      bank_account_last4: z.string().nullable(),
    })
    .nullable(),
  missing: z.array(advice).describe('Everything in the way, when there is no offer'),
  review: review.nullable().describe('A staff review that is waiting or still stands'),
  open_loan_id: tell.id.nullable(),
});

export const underwritingEndpoints = {
  'POST /bank-statements': {
    summary: 'Read a bank statement, without keeping it',
    access: 'user',
    body: 'file',
    response: statement,
  },
  'GET /bank-statements/:file_path': {
    summary: 'Read a statement that you have uploaded',
    access: 'business',
    params: z.object({ file_path: ask.filePath }),
    response: statement,
  },
  'POST /credit-applications': {
    summary: 'Apply for working capital, or for a higher limit',
    access: 'verified',
    body: z.object({
      annual_turnover: ask.field(turnoverRule).describe('Rupees'),
      requested_limit: ask.field(requestedLimitRule).describe('Rupees: the whole limit, not the increase'),
      statement_path: ask.filePath,
    }),
    response: application,
  },
  'GET /credit-applications': {
    summary: 'Your applications, newest first',
    access: 'business',
    query: ask.page,
    response: tell
      .page(application)
      .extend({ current_limit: tell.decimal, actions: tell.actions(['apply']) }),
  },
  'GET /ops/credit-applications': {
    summary: 'Applications that wait, oldest first, or those decided, newest first',
    access: 'credit',
    query: queueQuery,
    response: tell.page(application.extend(inQueue)),
  },
  'GET /ops/credit-applications/:id': {
    summary: 'An application, with the statement, score and trade record',
    access: 'credit',
    response: applicationFile,
  },
  'POST /ops/credit-applications/:id/approve': {
    summary: 'Approve the limit requested, or less',
    access: 'credit',
    body: z.object({ limit: ask.field(requestedLimitRule).describe('Rupees'), reason: ask.reason }),
    response: application,
  },
  'POST /ops/credit-applications/:id/confirm': {
    summary: 'Give a large limit its second approval',
    access: 'credit',
    response: application,
  },
  'POST /ops/credit-applications/:id/decline': {
    summary: 'Decline an application',
    access: 'credit',
    body: refusing,
    response: application,
  },

  'GET /credit-score': {
    summary: 'Your score today, with its reasons and history',
    access: 'business',
    response: scoreWithHistory,
  },
  'GET /credit-score/report': { summary: 'Your score as a PDF', access: 'business', response: 'file' },

  'GET /instant-loans/offer': {
    summary: 'The instant loan on offer, or what is missing',
    access: 'business',
    response: instantLoan,
  },
  'GET /instant-loans/key-facts': {
    summary: 'The key facts of a loan within the offer',
    access: 'verified',
    query: loanChoice,
    response: keyFacts,
  },
  'POST /instant-loans': {
    summary: 'Accept an instant loan',
    access: 'verified',
    body: loanChoice.extend({
      accept_terms: z.literal(true),
      expected_cost: expectedCost,
    }),
    response: loan,
  },
  'POST /loan-reviews': {
    summary: 'Ask staff to review a loan in band D',
    access: 'verified',
    body: loanChoice,
    response: review,
  },
  'GET /ops/loan-reviews': {
    summary: 'Loans that wait for review, oldest first, or those decided, newest first',
    access: 'credit',
    query: queueQuery,
    response: tell.page(review.extend(inQueue)),
  },
  'GET /ops/loan-reviews/:id': {
    summary: 'A loan under review, with the score and trade record',
    access: 'credit',
    response: reviewFile,
  },
  'POST /ops/loan-reviews/:id/approve': {
    summary: 'Let the business borrow the amount requested, or less',
    access: 'credit',
    body: z.object({ amount: loanAmount, reason: ask.reason }),
    response: review,
  },
  'POST /ops/loan-reviews/:id/decline': {
    summary: 'Decline a loan',
    access: 'credit',
    body: refusing,
    response: review,
  },
} satisfies Endpoints;
