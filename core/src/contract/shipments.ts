import { z } from 'zod';
import { ROLES } from '../rules/businesses';
import { loadRule, LORRY_STATUSES, transporterRule } from '../rules/delivery/lorries';
import { phoneRule, vehicleRule } from '../rules/identifiers';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import * as tell from './tell';

export const shipment = z.object({
  id: tell.id,
  order_id: tell.id,
  status: z.enum(LORRY_STATUSES),
  vehicle_no: z.string(),
  transporter: z.string(),
  driver_phone_last4: z.string().nullable(),
  qty: tell.decimal,
  pickup_on: tell.day,
  eta: tell.moment,
  first_eta: tell.moment.nullable(),
  late: z.boolean(),
  loaded_qty: tell.decimal.nullable(),
  loading_slip: tell.file.nullable(),
  dispatched_at: tell.moment.nullable(),
  received_qty: tell.decimal.nullable(),
  weighbridge_slip: tell.file.nullable(),
  delivered_at: tell.moment.nullable(),
  actions: tell.actions(['dispatch', 'deliver', 'change', 'call_off']),
});

const load = ask.field(loadRule).describe('Quintals');

const booking = z.object({
  vehicle_no: ask.field(vehicleRule),
  transporter: ask.field(transporterRule),
  driver_phone: ask.field(phoneRule).optional(),
  qty: load,
  pickup_on: ask.day.optional().describe('The day that it loads: today unless given'),
  eta: ask.moment,
});

export const shipmentEndpoints = {
  'POST /orders/:id/shipments': {
    summary: 'Assign a lorry to a paid order',
    access: 'ops',
    body: booking,
    response: shipment,
  },
  'PATCH /shipments/:id': {
    summary: 'Change a lorry’s ETA, vehicle or driver, and its load until it leaves',
    access: 'ops',
    body: booking.partial(),
    response: shipment,
  },
  'DELETE /shipments/:id': {
    summary: 'Take a lorry off its order before it is loaded',
    access: 'ops',
    response: shipment,
  },
  'POST /shipments/:id/dispatch': {
    summary: 'Record that a lorry has left, with its loaded weight (supplier or staff)',
    access: 'user',
    body: z.object({ loaded_qty: load, slip: ask.filePath.optional() }),
    response: shipment,
  },
  'POST /shipments/:id/deliver': {
    summary: 'Record that a lorry has arrived, with its weighbridge weight (buyer or staff)',
    access: 'user',
    body: z.object({
      received_qty: ask.weight.describe('Quintals. Only staff may record 0, for a load that was lost'),
      slip: ask.filePath.optional(),
    }),
    response: shipment,
  },
  'GET /shipments': {
    summary: 'The lorries that this business has to dispatch, or to receive, soonest first',
    access: 'business',
    query: ask.page.extend({ side: z.enum(ROLES) }),
    response: tell.page(shipment.extend({ order_number: z.int(), commodity_id: z.string() })),
  },
} satisfies Endpoints;
