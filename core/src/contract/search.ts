import { z } from 'zod';
import { ORDER_STATUSES } from '../rules/order-states';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import { businessRow } from './staff';
import * as tell from './tell';

const orderRow = z.object({
  id: tell.id,
  number: z.int(),
  status: z.enum(ORDER_STATUSES),
  commodity_id: z.string(),
  qty: tell.decimal,
  total_amount: tell.decimal,
  buyer_id: tell.id,
  buyer_name: z.string(),
  supplier_id: tell.id,
  supplier_name: z.string(),
  created_at: tell.moment,
});

export const searchEndpoints = {
  'GET /ops/search': {
    summary: 'Find a business by name, phone, GSTIN or PAN, or an order by its number',
    access: 'ops',
    query: ask.page.extend({ q: z.string().max(100).default('') }),
    response: tell.page(
      z.discriminatedUnion('kind', [
        businessRow.extend({ kind: z.literal('business') }),
        orderRow.extend({ kind: z.literal('order') }),
      ]),
    ),
  },
  'GET /ops/businesses/:id/trade': {
    summary: 'A business’s latest orders on either side, and whether its ordering is paused',
    access: 'ops',
    response: z.object({ orders: z.array(orderRow), ordering_paused_at: tell.moment.nullable() }),
  },
  'GET /ops/history/:subject': {
    summary: 'Who did what to a record, or to the settings, when and why: newest first',
    access: 'staff',
    params: z.object({ subject: z.union([ask.id, z.literal('settings')]) }),
    query: ask.page,
    response: tell.page(
      z.object({
        id: z.int().transform(String).pipe(z.string()),
        text: z.string(),
        reason: z.string().nullable(),
        /** Both are null for what the system did by itself. */
        business_name: z.string().nullable(),
        staff_phone: z.string().nullable(),
        created_at: tell.moment,
      }),
    ),
  },
} satisfies Endpoints;
