import { z } from 'zod';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import * as tell from './tell';
import { transfer } from './transfers';

const receivable = z.object({
  id: tell.id,
  order_id: tell.id,
  order_number: z.int(),
  commodity_id: z.string(),
  qty: tell.decimal,
  amount: tell.decimal,
  due_date: tell.day,
  /** False until the buyer has accepted the goods. */
  due_date_final: z.boolean(),
  status: z.enum(['open', 'early_requested', 'paid']),
  held_for: z.enum(['dispute', 'weight_review']).nullable(),
  /** True while its payout is with the bank. */
  paying: z.boolean(),
  pay_on: tell.day,
  paid_on: tell.day.nullable(),
  waived: z.boolean(),
  // As frozen by an early request, or else as they would be if it were made today.
  days_early: z.int(),
  usual_fee: tell.decimal,
  fee: tell.decimal,
  net_amount: tell.decimal,
  actions: tell.actions(['take_early']),
});

const payout = z.object({
  id: tell.id,
  status: z.enum(['created', 'paid', 'failed']),
  amount: tell.decimal,
  fee: tell.decimal,
  debt_cleared: tell.decimal,
  arrears_cleared: tell.decimal,
  net_amount: tell.decimal,
  bank_account_last4: z.string().nullable(),
  bank_reference: z.string().nullable(),
  paid_on: tell.day.nullable(),
  created_at: tell.moment,
});

const earlyPaymentRequest = z.object({
  id: tell.id,
  receivable_id: tell.id,
  pay_on: tell.day,
  days_early: z.int(),
  fee: tell.decimal,
  waived: z.boolean(),
  net_amount: tell.decimal,
  status: z.enum(['requested', 'disbursed', 'failed']),
});

export const receivableEndpoints = {
  'GET /receivables': {
    summary: 'What the platform owes this supplier, or has paid',
    access: 'business',
    query: ask.page.extend({ order_id: ask.id.optional(), stage: z.enum(['due', 'paid']).optional() }),
    response: tell.page(receivable),
  },
  'GET /receivables/:id': {
    summary: 'A receivable line by line, with its payouts',
    access: 'business',
    response: receivable.extend({
      supplier_price: tell.decimal,
      goods_amount: tell.decimal,
      deduction: tell.decimal,
      tax_amount: tell.decimal,
      /** What its payout would first put towards the supplier's own debt and arrears. */
      to_set_off: tell.decimal,
      payouts: z.array(payout),
    }),
  },
  'GET /receivables/:id/advice': {
    summary: 'The payout advice, as a PDF',
    access: 'business',
    response: 'file',
  },
  'POST /early-payment-requests': {
    summary: 'Be paid before the due date: today, unless a day is given',
    access: 'business',
    body: z.object({
      receivable_id: ask.id,
      days_early: z.int().min(1).max(366).optional(),
      pay_on: ask.day.optional(),
      expected_net: ask.amount.optional().describe('Refused if the net amount is now another'),
    }),
    response: earlyPaymentRequest,
  },
  'POST /supplier-debt/repayments': {
    summary: 'Repay a deduction that came after its payout',
    access: 'business',
    body: z.object({ amount: ask.amount }),
    response: transfer,
  },
  'GET /supplier-overview': {
    summary: 'Stock, sales and money due',
    access: 'business',
    response: z.object({
      debt: tell.decimal,
      /** A repayment of the debt that waits for the bank. */
      transfer_id: tell.id.nullable(),
      live_lots: z.int(),
      stock_on_offer: tell.decimal,
      money_due: tell.decimal,
      payouts_held: z.string().nullable(),
      /** The last six months, oldest first, by the day of delivery. */
      monthly_sales: z.array(z.object({ month: z.string(), amount: tell.decimal })),
    }),
  },
  'GET /supplier-statement': {
    summary: 'The supplier’s account with the platform for a period',
    access: 'business',
    query: z.object({ from: ask.day, to: ask.day, format: z.enum(['pdf', 'csv']).default('pdf') }),
    response: 'file',
  },
} satisfies Endpoints;
