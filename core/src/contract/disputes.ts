import { z } from 'zod';
import { BEARERS, DISPUTE_KINDS, MAX_EVIDENCE_FILES, OUTCOMES } from '../rules/delivery/disputes';
import { loadRule } from '../rules/delivery/lorries';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import { area, goods, order } from './orders';
import * as tell from './tell';

export const dispute = z.object({
  id: tell.id,
  order_id: tell.id,
  kind: z.enum(DISPUTE_KINDS),
  reason: z.string(),
  photos: z.array(tell.file),
  lab_report: tell.file.nullable(),
  reply: z.string().nullable(),
  reply_files: z.array(tell.file),
  outcome: z.enum(OUTCOMES).nullable(),
  allowance: tell.decimal.nullable(),
  rejected_qty: tell.decimal.nullable(),
  resolution_note: z.string().nullable(),
  resolved_at: tell.moment.nullable(),
  created_at: tell.moment,
});

/** Who bore the cost is between the platform and the supplier. */
export const disputeWithBearer = dispute.extend({ borne_by: z.enum(BEARERS).nullable() });

/** What the staff's queues show of an order. */
export const queuedOrder = z.object({
  id: tell.id,
  number: z.int(),
  buyer_name: z.string(),
  supplier_name: z.string(),
  ...goods,
  total_amount: tell.decimal,
  pickup: area,
  location: area,
  promised_date: tell.day.nullable(),
});

const evidence = z.array(ask.filePath).max(MAX_EVIDENCE_FILES).default([]);
const borne_by = z.enum(BEARERS);

const ruling = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('refused') }),
  z.object({ outcome: z.literal('allowance'), borne_by, allowance: ask.price }),
  z.object({ outcome: z.literal('part_rejected'), borne_by, rejected_qty: ask.field(loadRule) }),
  z.object({ outcome: z.literal('fully_rejected'), borne_by }),
]);

export const disputeEndpoints = {
  'POST /orders/:id/accept-quality': {
    summary: 'Accept the quality of delivered goods (buyer)',
    access: 'user',
    response: order,
  },
  'POST /orders/:id/dispute': {
    summary: 'Dispute the quality of delivered goods (buyer), or an order that never arrived (staff)',
    access: 'user',
    body: z.object({ reason: ask.reason, photos: evidence, lab_report: ask.filePath.optional() }),
    response: order,
  },
  'POST /orders/:id/dispute/reply': {
    summary: 'Give the supplier’s side of an open dispute',
    access: 'business',
    body: z.object({ reply: ask.reason, files: evidence }),
    response: disputeWithBearer,
  },
  'GET /ops/disputes': {
    summary: 'Open disputes, oldest first, or resolved ones, newest first',
    access: 'ops',
    query: ask.page.extend({ status: z.enum(['open', 'resolved']).default('open') }),
    response: tell.page(
      queuedOrder.extend({
        kind: z.enum(DISPUTE_KINDS),
        outcome: z.enum(OUTCOMES).nullable(),
        disputed_at: tell.moment,
      }),
    ),
  },
  'POST /ops/orders/:id/resolution/preview': {
    summary: 'What a ruling would do to each side’s money. It changes nothing',
    access: 'ops',
    body: ruling,
    response: z.object({
      buyer_refund: tell.decimal,
      supplier_before: tell.decimal,
      supplier_after: tell.decimal,
      supplier_debt: tell.decimal.describe('What it would owe, having been paid already'),
      platform_cost: tell.decimal.describe('Before GST'),
    }),
  },
  'POST /ops/orders/:id/resolution': {
    summary: 'Resolve an order’s dispute',
    access: 'ops',
    body: ruling.and(z.object({ note: ask.reason })),
    response: disputeWithBearer,
  },
} satisfies Endpoints;
