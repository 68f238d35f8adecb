import { z } from 'zod';
import { QUOTE_ENDINGS, QUOTE_STATUSES } from '../rules/trading';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import { proof, supplierRecord } from './lots';
import { area, expectedTotal, goods, order, party } from './orders';
import * as tell from './tell';

const facts = z.object({
  id: tell.id,
  ...goods,
  variety: z.string().nullable(),
  requirement_id: tell.id.nullable(),
  requirement_number: z.int().nullable(),
  lot_id: tell.id.nullable(),
  order_id: tell.id.nullable(),
  order_number: z.int().nullable(),
  status: z.enum(QUOTE_STATUSES),
  ending: z.enum(QUOTE_ENDINGS).nullable(),
  pickup: area,
  location: area,
  buyer: party,
  supplier: party,
  proofs: z.array(proof),
  expires_at: tell.moment,
  created_at: tell.moment,
  actions: tell.actions(['accept', 'decline', 'revise', 'withdraw', 'price']),
});

// A price is null while the quote is being priced.
const buyersFigures = {
  buyer_price: tell.decimal.nullable(),
  landed_price: tell.decimal.nullable(),
  freight_rate: tell.decimal,
  gst_pct: tell.decimal,
  sale_within_state: z.boolean(),
  supplier_record: supplierRecord,
};

const suppliersFigures = { supplier_price: tell.decimal, waived: z.boolean() };

const quote = z.discriminatedUnion('view', [
  facts.extend({ view: z.literal('buyer'), ...buyersFigures }),
  facts.extend({ view: z.literal('supplier'), ...suppliersFigures }),
  facts.extend({
    view: z.literal('staff'),
    ...buyersFigures,
    ...suppliersFigures,
    margin_pct: tell.decimal.nullable(),
    standing_margin: tell.decimal,
    target_price: tell.decimal.nullable(),
    price_due_at: tell.moment.nullable(),
  }),
]);

const terms = z.object({ supplier_price: ask.price, qty: ask.bulkQuantity });

export const quoteEndpoints = {
  'GET /quotes': {
    summary: 'A requirement’s quotes, or else this supplier’s own on every requirement',
    access: 'business',
    query: ask.page.extend({ requirement_id: ask.id.optional() }),
    response: tell.page(quote),
  },
  'POST /quotes': {
    summary: 'Quote on a requirement',
    access: 'verified',
    body: terms.extend({ requirement_id: ask.id, lot_id: ask.id.optional() }),
    response: quote,
  },
  'GET /quotes/:id': {
    summary: 'A quote, as its buyer, its supplier or staff see it',
    access: 'user',
    response: quote,
  },
  'PATCH /quotes/:id': {
    summary: 'Revise a quote. The answer is the new quote that replaces it',
    access: 'verified',
    body: terms.partial(),
    response: quote,
  },
  'DELETE /quotes/:id': { summary: 'Withdraw a quote', access: 'business', response: quote },
  'POST /quotes/:id/decline': { summary: 'Decline a quote', access: 'business', response: quote },
  'POST /quotes/:id/accept': {
    summary: 'Accept a quote, or part of it, which confirms an order',
    access: 'verified',
    body: z.object({ qty: ask.bulkQuantity.optional(), expected_total: expectedTotal }),
    response: order,
  },
  'GET /ops/quotes': {
    summary: 'Quotes that wait for a price, or open ones that have one; soonest deadline first',
    access: 'ops',
    query: ask.page.extend({ stage: z.enum(['to_price', 'priced']).default('to_price') }),
    response: tell.page(quote),
  },
  'POST /ops/quotes/:id/price': {
    summary: 'Set an open quote’s buyer price',
    access: 'ops',
    body: z.object({ buyer_price: ask.price }),
    response: quote,
  },
} satisfies Endpoints;
