import { z } from 'zod';
import { BUSINESS_TYPES, ROLES } from '../rules/businesses';
import { MARKET_SORTS } from '../rules/lots';
import { GRADES } from '../rules/quality';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import { lotFacts, ownLot, proof, supplierRecord } from './lots';
import * as tell from './tell';

const marketLot = lotFacts.extend({
  gst_pct: tell.decimal,
  location: tell.place.pick({ district: true, state: true }),
  verified: z.literal(true).default(true),
  landed_price: tell.decimal.nullable().describe('Per quintal at the reader’s address, with freight and GST'),
});

const lotDetail = marketLot.extend({
  view: z.literal('market'),
  freight_rate: tell.decimal.nullable(),
  sale_within_state: z.boolean(),
  stock_confirmed_at: tell.moment,
  proofs: z.array(proof),
  supplier: z.object({
    legal_name: z.string(),
    type: z.enum(BUSINESS_TYPES),
    verified_at: tell.moment.nullable(),
  }),
  supplier_record: supplierRecord,
  actions: tell.actions(['request']),
});

const spread = z.object({ low: tell.decimal, middle: tell.decimal, high: tell.decimal, trades: z.int() });

export const marketEndpoints = {
  'GET /lots': {
    summary: 'The Market: live lots of verified suppliers',
    access: 'user',
    query: ask.page.extend({
      q: z.string().max(100).optional().describe('A commodity, district, state or variety, in any language'),
      commodity_id: ask.commodityId.optional(),
      grade: z.enum(GRADES).optional(),
      state: ask.state.optional(),
      min_qty: ask.weight.optional(),
      lab_report: ask.yesOrNo.optional().describe('Only lots with an approved lab report'),
      max_moisture: ask.percent.optional(),
      sort: z.enum(MARKET_SORTS).default('newest'),
    }),
    response: tell.page(marketLot),
  },
  'GET /lots/:id': {
    summary: 'A lot, as its owner or the Market sees it',
    access: 'user',
    query: z.object({ to_state: ask.state.optional().describe('Where to price delivery to') }),
    response: z.discriminatedUnion('view', [lotDetail, ownLot]),
  },
  'GET /commodities/:id/prices': {
    summary: 'Prices of completed trades, in the reader’s own terms',
    access: 'user',
    params: z.object({ id: ask.commodityId }),
    query: z.object({ side: z.enum(ROLES).default('buyer') }),
    response: z.object({
      recent: spread.nullable().describe('The last 30 days: tenth percentile, median and ninetieth'),
      trend: z.array(z.object({ month: z.string(), prices: spread.nullable() })),
      msp: tell.decimal.nullable(),
      msp_season: z.string().nullable(),
      /** For a supplier's form. */
      listing: z
        .object({ margin_pct: tell.decimal, price_low: tell.decimal, price_high: tell.decimal })
        .nullable(),
    }),
  },
} satisfies Endpoints;
