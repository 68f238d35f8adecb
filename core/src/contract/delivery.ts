import { z } from 'zod';
import { CREDIT_CAUSES } from '../rules/delivery/credits';
import { LOGISTICS_STAGES, MAX_LORRIES } from '../rules/delivery/lorries';
import { ORDER_STATUSES } from '../rules/order-states';
import * as ask from './ask';
import { dispute, disputeEndpoints, disputeWithBearer, queuedOrder } from './disputes';
import type { Endpoints } from './endpoint';
import { shipment, shipmentEndpoints } from './shipments';
import * as tell from './tell';

const weights = z.object({
  loaded_qty: tell.decimal,
  received_qty: tell.decimal,
  undelivered_qty: tell.decimal,
  short_qty: tell.decimal,
  loss_qty: tell.decimal,
  loss_pct: tell.decimal,
  billed_qty: tell.decimal,
  held: z.boolean().describe('A large loss is waiting for staff to check the slips'),
  review_note: z.string().nullable(),
});

const progress = queuedOrder.omit({ total_amount: true }).extend({
  status: z.enum(ORDER_STATUSES),
  late: z.boolean(),
  unassigned_qty: tell.decimal,
  shipments: z.array(shipment),
  transit_loss_tolerance: tell.decimal,
  transit_loss_review: tell.decimal,
  weights: weights.nullable(),
  quality_due_at: tell.moment.nullable(),
  actions: tell.actions([
    'assign',
    'close_short',
    'fix_weights',
    'accept_quality',
    'dispute',
    'reply',
    'resolve',
  ]),
});

const refund = z
  .object({
    credits: z.array(z.object({ cause: z.enum(CREDIT_CAUSES), qty: tell.decimal, amount: tell.decimal })),
    amount: tell.decimal,
    net_cost: tell.decimal,
    state: z.enum(['held', 'sending', 'sent', 'off_credit']),
  })
  .nullable();

const purchase = z
  .object({
    qty: tell.decimal,
    supplier_price: tell.decimal,
    goods_amount: tell.decimal,
    deduction: tell.decimal,
    tax_amount: tell.decimal,
    amount: tell.decimal,
  })
  .nullable();

const forStaff = progress.extend({
  view: z.literal('staff'),
  pickup: tell.place,
  location: tell.place,
  dispute: disputeWithBearer.nullable(),
  refund,
  purchase,
});

const delivery = z.discriminatedUnion('view', [
  progress.extend({ view: z.literal('buyer'), dispute: dispute.nullable(), refund }),
  progress.extend({ view: z.literal('supplier'), dispute: disputeWithBearer.nullable(), purchase }),
  forStaff,
]);

const corrections = z.object({
  shipments: z
    .array(z.object({ id: ask.id, loaded_qty: ask.weight, received_qty: ask.weight }))
    .max(MAX_LORRIES)
    .default([])
    .describe('The lorries whose weights change'),
});

export const deliveryEndpoints = {
  ...shipmentEndpoints,
  ...disputeEndpoints,
  'GET /orders/:id/delivery': {
    summary: 'An order’s lorries, weights and dispute, with the reader’s own money',
    access: 'user',
    response: delivery,
  },
  'GET /ops/logistics': {
    summary: 'Paid orders at one stage of delivery, earliest promised date first',
    access: 'ops',
    query: ask.page.extend({ stage: z.enum(LOGISTICS_STAGES).default('to_assign') }),
    response: tell
      .page(queuedOrder.extend({ late: z.boolean(), unassigned_qty: tell.decimal }))
      .extend({ counts: z.record(z.enum(LOGISTICS_STAGES), z.int()) }),
  },
  'POST /ops/orders/:id/weights/preview': {
    summary: 'The settlement that the lorries which have arrived would give. It changes nothing',
    access: 'ops',
    body: corrections,
    response: z.object({ weights, refund, purchase }),
  },
  'POST /ops/orders/:id/weights': {
    summary: 'Fix the weights of an order held for a large loss, and settle it',
    access: 'ops',
    body: corrections.extend({ note: ask.reason }),
    response: delivery,
  },
  'POST /ops/orders/:id/close-short': {
    summary: 'Close an overdue order with what has arrived, and refund the rest',
    access: 'ops',
    body: z.object({ reason: ask.reason }),
    response: delivery,
  },
} satisfies Endpoints;
