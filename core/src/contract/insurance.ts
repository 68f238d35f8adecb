import { z } from 'zod';
import { COVER_KINDS, COVER_STATUSES, insurerRule, policyNumberRule } from '../rules/insurance';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import * as tell from './tell';

const terms = z.object({
  kind: z.enum(COVER_KINDS),
  insured_amount: tell.decimal,
  rate_pct: tell.decimal,
  premium: tell.decimal,
});

const cover = terms.extend({
  id: tell.id,
  order_id: tell.id,
  status: z.enum(COVER_STATUSES),
  insurer: z.string().nullable(),
  policy_number: z.string().nullable(),
  decline_reason: z.string().nullable(),
  created_at: tell.moment,
});

export const insuranceEndpoints = {
  'GET /orders/:id/insurance': {
    summary: 'Indicative quotes for an order, and the cover asked for',
    access: 'business',
    response: z.object({
      quotes: z.array(terms.extend({ actions: tell.actions(['request']) })),
      covers: z.array(cover),
    }),
  },
  'POST /orders/:id/insurance': {
    summary: 'Ask for cover. Nothing is insured until staff record a policy',
    access: 'verified',
    body: z.object({ kind: z.enum(COVER_KINDS) }),
    response: cover,
  },
  'GET /ops/insurance': {
    summary: 'Requests for cover',
    access: 'ops',
    query: ask.page.extend({ stage: z.enum(['waiting', 'decided']).default('waiting') }),
    response: tell.page(cover.extend({ business_name: z.string(), order_number: z.int() })),
  },
  'POST /ops/insurance/:id/policy': {
    summary: 'Record the policy that the insurer issued',
    access: 'ops',
    body: z.object({
      insurer: ask.field(insurerRule),
      policy_number: ask.field(policyNumberRule),
      premium: ask.amount.optional(),
    }),
    response: cover,
  },
  'POST /ops/insurance/:id/decline': {
    summary: 'Decline cover',
    access: 'ops',
    body: z.object({ reason: ask.reason }),
    response: cover,
  },
} satisfies Endpoints;
