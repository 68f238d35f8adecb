import { z } from 'zod';
import * as rules from '../rules/lots';
import { GRADES } from '../rules/quality';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import * as tell from './tell';

/** An approved proof, as a buyer sees it on a lot, a quote or an order. */
export const proof = z.object({
  id: tell.id,
  type: z.enum(rules.PROOF_TYPES),
  file: tell.file,
  params: z.record(z.string(), tell.decimal).describe('Lab values by test'),
  tested_on: tell.day.nullable(),
  old: z.boolean(),
});

const ownProof = proof.extend({
  status: z.enum(rules.PROOF_STATUSES),
  rejection_reason: z.string().nullable(),
  created_at: tell.moment,
});

/** From the supplier's own finished orders. With none it is `new`, and its shares are null. */
export const supplierRecord = z.object({
  new: z.boolean(),
  orders_completed: z.int(),
  on_time_pct: tell.decimal.nullable(),
  weight_accuracy_pct: tell.decimal.nullable(),
  disputes_lost: z.int(),
});

/** What every audience may know of a lot. */
export const lotFacts = z.object({
  id: tell.id,
  number: z.int(),
  commodity_id: z.string(),
  grade: z.enum(GRADES),
  variety: z.string().nullable(),
  qty_available: tell.decimal,
  buyer_price: tell.decimal,
  status: z.enum(rules.LOT_STATUSES),
  proof_count: z.int().describe('Approved proofs'),
  thumbnail_url: z.string().nullable(),
});

const ownLotRow = lotFacts.extend({
  ask_price: tell.decimal,
  qty_sold: tell.decimal,
  location: tell.place,
  version: z.int(),
  fee_waived: z.boolean(),
  quoted: z.boolean().describe('Once it is, the commodity is locked and deleting only withdraws it'),
  proofs_pending: z.int(),
  proofs_rejected: z.int(),
  open_requests: z.int(),
  stock_to_confirm: z.boolean(),
  stock_confirmed_at: tell.moment,
  listed_at: tell.moment,
  created_at: tell.moment,
});

export const ownLot = ownLotRow.extend({
  view: z.literal('owner'),
  supplier_id: tell.id,
  proofs: z.array(ownProof),
  actions: tell.actions(['edit', 'publish', 'confirm_stock', 'add_proof', 'withdraw', 'delete']),
});

const newProof = z.object({
  type: z.enum(rules.PROOF_TYPES),
  file_path: ask.filePath,
  params: z
    .record(z.string().regex(/^[a-z_]{1,40}$/), ask.field(rules.labValueRule))
    .optional()
    .describe('A lab report’s values, by the commodity’s tests'),
  tested_on: ask.day.optional(),
});

const lotDetails = z.object({
  commodity_id: ask.commodityId,
  grade: z.enum(GRADES),
  variety: ask.field(rules.varietyRule).nullish(),
  qty_available: ask.bulkQuantity,
  ask_price: ask.price,
  location: ask.place.optional(),
  proofs: z.array(newProof).max(rules.MAX_PROOFS).optional().describe('Added to the lot, for staff to check'),
});

const lotIds = z.array(ask.id).min(1).max(rules.MAX_LOTS_AT_ONCE);
const changedLots = z.object({ changed: z.int() });

const importedLot = z.object({
  row: z.int(),
  commodity_id: z.string(),
  grade: z.enum(GRADES),
  variety: z.string().optional(),
  qty_available: tell.decimal,
  ask_price: tell.decimal,
  location: tell.place.optional(),
  far_off: z.enum(['low', 'high']).nullable().describe('Whether the price is far from the usual'),
  on_sale: z.boolean().describe('Whether the supplier already has a live lot just like it'),
  id: tell.id.optional().describe('Once listed'),
});

const proofToCheck = ownProof.extend({
  lot: lotFacts.extend({ location: tell.place }),
  supplier: z.object({ id: tell.id, legal_name: z.string() }),
  submitted_at: tell.moment,
  checked_before: z.boolean().describe('Approved once, and sent back by a change to the lot'),
});

const standingMargin = z.object({ id: z.string(), margin_pct: tell.decimal });

export const lotEndpoints = {
  'POST /lots': {
    summary: 'List a lot, or save it as a draft',
    access: 'verified',
    body: lotDetails.extend({
      status: z.enum(['live', 'draft']).default('live'),
      id: ask.id
        .optional()
        .describe('Chosen by the sender, so that a form lists once however it is sent again'),
    }),
    response: ownLot,
  },
  'PATCH /lots/:id': {
    summary: 'Change a lot, publish a draft, or relist a withdrawn lot',
    access: 'verified',
    body: lotDetails.partial().extend({
      status: z.literal('live').optional(),
      version: z.int32().optional().describe('Needed with qty_available'),
    }),
    response: ownLot,
  },
  'DELETE /lots/:id': {
    summary: 'Remove a lot that was never quoted, or else withdraw it',
    access: 'business',
    response: z.object({ id: tell.id, status: z.literal('withdrawn'), removed: z.boolean() }),
  },
  'POST /lots/withdraw': {
    summary: 'Take lots off the Market, and cancel their open requests',
    access: 'business',
    body: z.object({ ids: lotIds }),
    response: changedLots,
  },
  'POST /lots/reprice': {
    summary: 'Give several lots new ask prices',
    access: 'verified',
    body: z.object({
      prices: z
        .array(z.object({ id: ask.id, ask_price: ask.price }))
        .min(1)
        .max(rules.MAX_LOTS_AT_ONCE),
    }),
    response: changedLots,
  },
  'POST /lots/confirm-stock': {
    summary: 'Say that the lots’ stock is still there',
    access: 'business',
    body: z.object({ ids: lotIds }),
    response: changedLots,
  },
  'POST /lots/import': {
    summary: 'List the lots of a CSV or XLSX file, or with dry_run only read them',
    access: 'verified',
    query: z.object({
      dry_run: ask.yesOrNo.default(false),
      skip_errors: ask.yesOrNo.default(false).describe('List the good rows of a file that has bad ones'),
    }),
    body: 'file',
    response: z.object({
      items: z.array(importedLot),
      errors: z.array(z.object({ row: z.int(), message: z.string() })),
    }),
  },
  'GET /lots/import/template': { summary: 'A spreadsheet to fill in', access: 'user', response: 'file' },
  'GET /my-lots': {
    summary: 'The supplier’s own lots, newest first',
    access: 'business',
    query: ask.page.extend({
      q: z.string().max(100).optional(),
      status: z.enum(rules.OWN_LOT_FILTERS).optional(),
      commodity_id: ask.commodityId.optional(),
    }),
    response: tell.page(ownLotRow),
  },
  'GET /lots/:id/stock-changes': {
    summary: 'Each change of the lot’s stock, newest first',
    access: 'business',
    query: ask.page,
    response: tell.page(
      z.object({
        id: tell.id,
        cause: z.enum(rules.STOCK_CAUSES),
        change: tell.decimal,
        qty_after: tell.decimal,
        order_id: tell.id.nullable(),
        order_number: z.int().nullable(),
        created_at: tell.moment,
      }),
    ),
  },
  'GET /lots/:id/orders': {
    summary: 'The lot’s open requests or its sales, newest first',
    access: 'business',
    query: ask.page.extend({ stage: z.enum(['requested', 'sold']) }),
    response: tell.page(
      z.object({
        id: tell.id,
        number: z.int(),
        buyer_name: z.string(),
        qty: tell.decimal,
        supplier_price: tell.decimal,
        created_at: tell.moment,
      }),
    ),
  },
  'POST /lots/:id/proofs': {
    summary: 'Add a proof to a lot, for staff to check',
    access: 'verified',
    body: newProof.extend({ replaces: ask.id.optional().describe('A proof of this lot, which is removed') }),
    response: ownProof,
  },
  'DELETE /proofs/:id': {
    summary: 'Take a proof off its lot. Quotes and orders keep their copy',
    access: 'business',
    response: tell.done,
  },
  'GET /ops/proofs': {
    summary: 'Proofs that wait to be checked, oldest first',
    access: 'ops',
    query: ask.page,
    response: tell.page(proofToCheck),
  },
  'POST /ops/proofs/:id/approve': { summary: 'Approve a proof', access: 'ops', response: ownProof },
  'POST /ops/proofs/:id/reject': {
    summary: 'Reject a proof, with a reason for the supplier',
    access: 'ops',
    body: z.object({ reason: ask.reason }),
    response: ownProof,
  },
  'GET /ops/margins': {
    summary: 'Each commodity’s standing margin',
    access: 'staff',
    response: tell.page(standingMargin),
  },
  'PUT /ops/margins/:id': {
    summary: 'Set a commodity’s standing margin, and reprice its lots',
    access: 'admin',
    params: z.object({ id: ask.commodityId }),
    body: z.object({ margin_pct: ask.field(rules.standingMarginRule) }),
    response: standingMargin,
  },
} satisfies Endpoints;
