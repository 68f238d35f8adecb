import { z } from 'zod';
import { BUSINESS_TYPES, ROLES } from '../rules/businesses';
import { DRAW_TENORS } from '../rules/loans/terms';
import { ORDER_STATUSES } from '../rules/order-states';
import { GRADES } from '../rules/quality';
import { CANCEL_CAUSES, PAYMENT_METHODS, PAYMENT_STATUSES } from '../rules/trading';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import { expectedCost } from './key-facts';
import { proof, supplierRecord } from './lots';
import * as tell from './tell';

/** All that one side may know of the other. */
export const party = z.object({ legal_name: z.string(), type: z.enum(BUSINESS_TYPES), district: z.string() });
export const area = tell.place.pick({ district: true, state: true });

export const goods = { commodity_id: z.string(), grade: z.enum(GRADES), qty: tell.decimal };

const when = tell.moment.nullable();

const summary = z.object({
  id: tell.id,
  number: z.int(),
  ...goods,
  variety: z.string().nullable(),
  status: z.enum(ORDER_STATUSES),
  quote_id: tell.id,
  lot_id: tell.id.nullable(),
  /** Who must answer next, while the price is being agreed. */
  waiting_for: z.enum(ROLES).nullable(),
  expires_at: tell.moment,
  payment_due_date: tell.day.nullable(),
  promised_date: tell.day.nullable(),
  closed_at: when,
  created_at: tell.moment,
  buyer: party,
  supplier: party,
});

const buyersFigures = {
  buyer_price: tell.decimal,
  freight_rate: tell.decimal,
  gst_pct: tell.decimal,
  goods_amount: tell.decimal,
  freight_amount: tell.decimal,
  tax_amount: tell.decimal,
  total_amount: tell.decimal,
  refunded_amount: tell.decimal,
};

const suppliersFigures = {
  supplier_price: tell.decimal,
  supplier_gst_pct: tell.decimal,
  /** For the whole quantity, before any weighing. */
  purchase: z.object({ goods_amount: tell.decimal, tax_amount: tell.decimal, amount: tell.decimal }),
  supplier_due_date: tell.day.nullable(),
  waived: z.boolean(),
};

const payment = z.object({
  id: tell.id,
  order_id: tell.id,
  method: z.enum(PAYMENT_METHODS),
  gateway_order_id: z.string().nullable(),
  transfer_id: tell.id.nullable(),
  amount: tell.decimal,
  status: z.enum(PAYMENT_STATUSES),
  created_at: tell.moment,
});

const detail = summary.extend({
  requirement_id: tell.id.nullable(),
  proofs: z.array(proof),
  supplier_record: supplierRecord,
  /** Who named the present price, and how many offers the buyer has made. */
  proposed_by: z.enum(ROLES),
  round: z.int(),
  confirmed_at: when,
  paid_at: when,
  paid_on: tell.day.nullable(),
  dispatched_at: when,
  delivered_at: when,
  quality_accepted_at: when,
  disputed_at: when,
  cancelled_at: when,
  cancel_cause: z.enum(CANCEL_CAUSES).nullable(),
  cancel_reason: z.string().nullable(),
  actions: tell.actions(['confirm', 'offer', 'answer_offer', 'pay', 'cancel']),
});

const paying = { payment: payment.nullable(), lapses_at: when };

export const order = z.discriminatedUnion('view', [
  detail.extend({
    view: z.literal('buyer'),
    ...buyersFigures,
    ...paying,
    pickup: area,
    location: tell.place,
  }),
  detail.extend({ view: z.literal('supplier'), ...suppliersFigures, pickup: tell.place, location: area }),
  detail.extend({
    view: z.literal('staff'),
    ...buyersFigures,
    ...suppliersFigures,
    ...paying,
    margin_pct: tell.decimal,
    buyer_id: tell.id,
    supplier_id: tell.id,
    pickup: tell.place,
    location: tell.place,
  }),
]);

export const expectedTotal = ask.amount.optional().describe('Refused if the total is now another');

export const orderEndpoints = {
  'GET /ports': {
    summary: 'Where an overseas buyer can take delivery',
    access: 'user',
    response: tell.page(tell.place),
  },
  'GET /orders': {
    summary: 'This business’s orders, newest first',
    access: 'business',
    query: ask.page.extend({
      side: z.enum(ROLES).optional(),
      stage: z.enum(['active', 'closed']).optional(),
    }),
    response: tell.page(
      z.discriminatedUnion('view', [
        summary.extend({ view: z.literal('buyer'), ...buyersFigures }),
        summary.extend({ view: z.literal('supplier'), ...suppliersFigures }),
      ]),
    ),
  },
  'POST /orders': {
    summary: 'Request an order from a lot, at its price or with a lower offer',
    access: 'verified',
    body: z.object({
      lot_id: ask.id,
      qty: ask.bulkQuantity,
      offer_price: ask.price.optional(),
      location: ask.place.optional(),
    }),
    response: order,
  },
  'GET /orders/:id': {
    summary: 'An order, as its buyer, its supplier or staff see it',
    access: 'user',
    response: order,
  },
  'POST /orders/:id/offer': {
    summary: 'Name a lower price (buyer)',
    access: 'verified',
    body: z.object({ offer_price: ask.price }),
    response: order,
  },
  'POST /orders/:id/offer/accept': {
    summary: 'Accept the buyer’s offer (supplier)',
    access: 'verified',
    body: z.object({ expected_price: ask.price.optional().describe('Refused if the offer is now another') }),
    response: order,
  },
  'POST /orders/:id/offer/counter': {
    summary: 'Answer the buyer’s offer with a price (supplier)',
    access: 'verified',
    body: z.object({ supplier_price: ask.price }),
    response: order,
  },
  'POST /orders/:id/offer/decline': {
    summary: 'Decline the buyer’s offer, which cancels the order (supplier)',
    access: 'business',
    response: order,
  },
  'POST /orders/:id/confirm': {
    summary: 'Confirm an order, which takes its stock',
    access: 'verified',
    body: z.object({ expected_total: expectedTotal }),
    response: order,
  },
  'POST /orders/:id/cancel': {
    summary: 'Cancel an order that is not yet paid',
    access: 'user',
    body: z.object({ reason: ask.reason }),
    response: order,
  },
  'POST /orders/:id/payments': {
    summary: 'Pay for an order, in full',
    access: 'business',
    body: z.object({
      method: z.enum(PAYMENT_METHODS),
      tenor_days: z.literal(DRAW_TENORS).optional(),
      accept_terms: z.boolean().optional(),
      expected_cost: expectedCost,
    }),
    response: payment,
  },
  'POST /ops/businesses/:id/resume-ordering': {
    summary: 'End a buyer’s ordering pause',
    access: 'ops',
    body: z.object({ reason: ask.reason }),
    response: tell.done,
  },
} satisfies Endpoints;
