import { z } from 'zod';
import { ASSET_CLASSES } from '../rules/loans/overdue';
import { BOOK_VIEWS, limitRule } from '../rules/loans/states';
import * as ask from './ask';
import type { Endpoints, Received } from './endpoint';
import { loan, loanSummary } from './loans';
import * as tell from './tell';

const borrower = z.object({
  id: tell.id,
  legal_name: z.string(),
  district: z.string(),
  state: tell.state.nullable(),
});

const deskLine = z.object({
  id: tell.id,
  borrower,
  limit: tell.decimal,
  used: tell.decimal,
  frozen_at: tell.moment.nullable(),
  freeze_reason: z.string().nullable(),
});
export type DeskLine = Received<typeof deskLine>;

const bookedLoan = loanSummary.extend({ borrower, write_off_asked: z.boolean() });
export type BookedLoan = Received<typeof bookedLoan>;

const deskLoan = loan.extend({
  borrower: borrower.extend({ phone: z.string().nullable() }),
  line: deskLine.nullable(),
  reversible: z.array(tell.id).describe('The transactions that could have bounced'),
  notes: z.array(
    z.object({
      id: z.int(),
      title: z.string(),
      text: z.string(),
      author: z.string(),
      created_at: tell.moment,
    }),
  ),
  actions: tell.actions(['waive', 'ask_write_off', 'approve_write_off', 'refuse_write_off']),
});
export type DeskLoan = Received<typeof deskLoan>;

const exposure = z.object({ count: z.int(), principal: tell.decimal, overdue: tell.decimal });
const search = ask.text(100).optional().describe('Part of a name, a GSTIN or a loan’s number');
const withReason = z.object({ reason: ask.reason });

export const creditDeskEndpoints = {
  'GET /ops/loan-book': {
    summary: 'Exposure and ageing',
    access: 'credit',
    response: z.object({
      limits: tell.decimal,
      draws: exposure,
      instant_loans: exposure,
      written_off: exposure,
      ageing: z.array(exposure.extend({ asset_class: z.enum(ASSET_CLASSES) })),
    }),
  },
  'GET /ops/loan-book/export': { summary: 'The loan book as CSV', access: 'credit', response: 'file' },
  'GET /ops/loans': {
    summary: 'Draws and loans; overdue ones come longest overdue first',
    access: 'credit',
    query: ask.page.extend({ view: z.enum(BOOK_VIEWS).default('owing'), search }),
    response: tell.page(bookedLoan),
  },
  'GET /ops/loans/:id': { summary: 'One account, with its notes', access: 'credit', response: deskLoan },
  'POST /ops/loans/:id/notes': {
    summary: 'Note a call or a promise to pay',
    access: 'credit',
    body: z.object({ text: ask.reason }),
    response: deskLoan,
  },
  'POST /ops/loans/:id/reversals': {
    summary: 'Reverse a repayment that bounced',
    access: 'credit',
    body: withReason.extend({ transaction_id: ask.id }),
    response: deskLoan,
  },
  'POST /ops/loans/:id/waivers': {
    summary: 'Waive late charges',
    access: 'credit',
    body: withReason.extend({ amount: ask.amount }),
    response: deskLoan,
  },
  'POST /ops/loans/:id/write-off': {
    summary: 'Propose a write-off',
    access: 'credit',
    body: withReason,
    response: deskLoan,
  },
  'POST /ops/loans/:id/write-off/approve': {
    summary: 'Approve a write-off that another member of staff proposed',
    access: 'credit',
    body: withReason,
    response: deskLoan,
  },
  'POST /ops/loans/:id/write-off/refuse': {
    summary: 'Refuse or withdraw a proposed write-off',
    access: 'credit',
    body: withReason,
    response: deskLoan,
  },
  'GET /ops/credit-lines': {
    summary: 'Approved credit lines, newest first',
    access: 'credit',
    query: ask.page.extend({ search }),
    response: tell.page(deskLine),
  },
  'POST /ops/credit-lines/:id/freeze': {
    summary: 'Stop new draws on a line',
    access: 'credit',
    body: withReason,
    response: deskLine,
  },
  'POST /ops/credit-lines/:id/unfreeze': {
    summary: 'Allow draws again',
    access: 'credit',
    body: withReason,
    response: deskLine,
  },
  'POST /ops/credit-lines/:id/cut': {
    summary: 'Lower a limit, at most to what is used',
    access: 'credit',
    body: withReason.extend({ limit: ask.field(limitRule) }),
    response: deskLine,
  },
} satisfies Endpoints;
