import { z } from 'zod';
import { GRADES } from '../rules/quality';
import { REQUIREMENT_STATUSES } from '../rules/trading';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import { area, goods, party } from './orders';
import * as tell from './tell';

const facts = z.object({
  id: tell.id,
  number: z.int(),
  ...goods,
  qty_filled: tell.decimal,
  window_start: tell.day,
  window_end: tell.day,
  /** Before freight and GST. A supplier sees it net of the margin. */
  target_price: tell.decimal.nullable(),
  status: z.enum(REQUIREMENT_STATUSES),
  /** For a supplier, only its own. */
  all_quotes: z.int().describe('The reader’s own quotes on it, made or received, however they ended'),
  open_quotes: z.int(),
  created_at: tell.moment,
  actions: tell.actions(['edit', 'close', 'quote']),
});

const requirement = z.discriminatedUnion('view', [
  facts.extend({ view: z.literal('buyer'), location: tell.place }),
  facts.extend({ view: z.literal('supplier'), location: area, buyer: party }),
]);

const wanted = z.object({
  commodity_id: ask.commodityId,
  grade: z.enum(GRADES),
  qty: ask.bulkQuantity,
  window_start: ask.day,
  window_end: ask.day,
  target_price: ask.price.nullish(),
  location: ask.place.optional(),
});

export const requirementEndpoints = {
  'GET /requirements': {
    summary: 'A buyer’s own requirements, or the open ones that match a supplier',
    access: 'business',
    query: ask.page.extend({ side: z.enum(['buyer', 'supplier']).optional() }),
    response: tell.page(requirement),
  },
  'POST /requirements': {
    summary: 'Post a requirement, and tell matching suppliers',
    access: 'verified',
    body: wanted,
    response: requirement,
  },
  'GET /requirements/:id': {
    summary: 'A requirement, as its buyer or a matching supplier sees it',
    access: 'business',
    response: requirement,
  },
  'PATCH /requirements/:id': {
    summary: 'Change an open requirement',
    access: 'verified',
    body: wanted.partial(),
    response: requirement,
  },
  'DELETE /requirements/:id': {
    summary: 'Remove a requirement, or close it if it has been quoted',
    access: 'business',
    response: requirement,
  },
} satisfies Endpoints;
