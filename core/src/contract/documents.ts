import { z } from 'zod';
import * as rules from '../rules/documents';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import * as tell from './tell';

const document = z.object({
  id: tell.id,
  order_id: tell.id,
  order_number: z.int(),
  kind: z.enum(rules.DOCUMENT_KINDS),
  number: z.string(),
  issued_on: tell.day,
  status: z.enum(rules.DOCUMENT_STATUSES),
  total: tell.decimal,
  vehicle_no: z.string().nullable(),
  portal_number: z.string().nullable().describe('The IRN or e-way bill number that staff recorded'),
  valid_until: tell.day.nullable(),
  created_at: tell.moment,
});

export const documentEndpoints = {
  'GET /documents': {
    summary: 'The business’s tax papers, newest first',
    access: 'business',
    query: ask.page,
    response: tell.page(document),
  },
  'GET /orders/:id/documents': {
    summary: 'The caller’s papers of an order, and what more can be made or why not',
    access: 'user',
    response: z.object({
      side: z.enum(['buyer', 'supplier', 'staff']),
      items: z.array(document.extend({ actions: tell.actions(['cancel']) })),
      actions: tell.actions(['e_invoice']),
      lorries: z.array(
        z.object({
          id: tell.id,
          vehicle_no: z.string(),
          actions: tell.actions(['e_waybill', 'delivery_challan']),
        }),
      ),
    }),
  },
  'POST /orders/:id/e-invoices': {
    summary: 'Prepare the invoice, and any credit notes, for the portal',
    access: 'user',
    response: tell.page(document),
  },
  'POST /shipments/:id/challan': {
    summary: 'Issue a delivery challan for a later lorry',
    access: 'user',
    response: document,
  },
  'POST /ops/shipments/:id/e-waybill': {
    summary: 'Prepare a lorry’s e-way bill for the portal',
    access: 'staff',
    body: z.object({ distance_km: ask.field(rules.distanceRule) }),
    response: document,
  },
  'POST /documents/:id/cancel': {
    summary: 'Cancel a challan, or an e-way bill that is not registered',
    access: 'user',
    body: z.object({ reason: ask.reason }),
    response: document,
  },
  'GET /documents/:id/pdf': { summary: 'A paper, as a PDF', access: 'user', response: 'file' },
  'GET /documents/:id/json': {
    summary: 'An e-invoice or e-way bill, as the portal takes it',
    access: 'user',
    response: 'file',
  },
  'GET /ops/documents': {
    summary: 'E-invoices and e-way bills',
    access: 'finance',
    query: ask.page.extend({ status: z.enum(['unregistered', 'registered']).default('unregistered') }),
    response: tell.page(document.extend({ buyer_name: z.string(), to_spell: z.array(z.string()) })),
  },
  'POST /ops/documents/:id/spellings': {
    summary: 'Give the Latin spelling of text that the portal would refuse',
    access: 'finance',
    body: z.object({ text: z.string().max(500), latin: ask.field(rules.spellingRule) }),
    response: document,
  },
  'POST /ops/documents/:id/irn': {
    summary: 'Record the portal’s answer to an e-invoice',
    access: 'finance',
    body: z.object({
      irn: ask.field(rules.irnRule),
      acknowledgement: ask.field(rules.acknowledgementRule),
      signed_qr: ask.field(rules.signedQrRule),
    }),
    response: document,
  },
  'POST /ops/documents/:id/waybill-number': {
    summary: 'Record the portal’s answer to an e-way bill',
    access: 'finance',
    body: z.object({ waybill_number: ask.field(rules.waybillNumberRule), generated_on: ask.day }),
    response: document,
  },
} satisfies Endpoints;
