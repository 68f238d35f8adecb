import { z } from 'zod';
import { utrRule } from '../rules/identifiers';
import { TRANSFER_PURPOSES } from '../rules/transfers';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import * as tell from './tell';

const utr = ask.field(utrRule);

export const transfer = z.object({
  id: tell.id,
  number: z.int(),
  direction: z.enum(['in', 'out']),
  purpose: z.enum(TRANSFER_PURPOSES),
  amount: tell.decimal,
  status: z.enum(['created', 'captured', 'failed']),
  provider: z.enum(['local', 'bank_transfer']),
  utr: z.string().nullable(),
  value_date: tell.day.nullable(),
  failure_reason: z.string().nullable(),
  created_at: tell.moment,
});

const ownTransfer = transfer.extend({
  /** The platform's account, while it waits for the payer's money. */
  pay_to: z.object({ legal_name: z.string(), bank_ifsc: z.string(), bank_account: z.string() }).nullable(),
});

const deskTransfer = transfer.extend({
  business_id: tell.id,
  business_name: z.string(),
  bank_ifsc: z.string().nullable(),
  bank_account_last4: z.string().nullable(),
  order: z.object({ id: tell.id, number: z.int() }).nullable(),
  sent_at: tell.moment.nullable(),
  held: z.boolean(),
  actions: tell.actions(['confirm', 'reject']),
});

const bankFile = z.object({
  id: tell.id,
  number: z.int(),
  transfers: z.int(),
  total: tell.decimal,
  created_at: tell.moment,
});

export const transferEndpoints = {
  'GET /transfers/:id': {
    summary: 'A transfer, with where to pay it',
    access: 'business',
    response: ownTransfer,
  },
  'POST /transfers/:id/utr': {
    summary: 'Report, or correct, the UTR of a bank transfer',
    access: 'business',
    body: z.object({ utr }),
    response: ownTransfer,
  },
  'POST /transfers/:id/abandon': {
    summary: 'Give up a bank transfer that was never made',
    access: 'business',
    response: ownTransfer,
  },

  'GET /ops/transfers': {
    summary: 'Money in or out, by stage',
    access: 'finance',
    query: ask.page.extend({
      stage: z.enum(['reported', 'unreported', 'received', 'to_export', 'exported', 'held', 'paid_out']),
    }),
    response: tell.page(deskTransfer),
  },
  'GET /ops/transfers/:id': { summary: 'One transfer', access: 'finance', response: deskTransfer },
  'POST /ops/transfers/:id/confirm': {
    summary: 'Record that the bank moved the money',
    access: 'finance',
    body: z.object({
      value_date: ask.day,
      utr: utr.optional().describe('Needed unless the payer gave it'),
      amount: ask.amount
        .optional()
        .describe('What arrived. Any other amount than was due is rejected and returned'),
    }),
    response: deskTransfer,
  },
  'POST /ops/transfers/:id/reject': {
    summary: 'Record that the money did not arrive, or that the bank did not pay it',
    access: 'finance',
    body: z.object({ reason: ask.reason }),
    response: deskTransfer,
  },
  'GET /ops/bank-files': {
    summary: 'The files made for the bank, and what the next would hold',
    access: 'finance',
    query: ask.page,
    response: tell.page(bankFile).extend({ next: bankFile.pick({ transfers: true, total: true }) }),
  },
  'POST /ops/bank-files': {
    summary: 'Put every waiting payout and refund into a file for the bank',
    access: 'finance',
    response: bankFile,
  },
  'GET /ops/bank-files/:id/csv': {
    summary: 'A bank file’s transfers that are not yet settled',
    access: 'finance',
    response: 'file',
  },
} satisfies Endpoints;
