import { ROLES } from '@agri/core/rules/businesses';
import { CREDIT_CAUSES } from '@agri/core/rules/delivery/credits';
import { BEARERS, DISPUTE_KINDS, OUTCOMES } from '@agri/core/rules/delivery/disputes';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { day, id, kilograms, moment, paise, shortNumber } from './columns';
import { orders } from './trade';

const order = () =>
  uuid()
    .notNull()
    .references(() => orders.id);

const files = () => text().array().notNull().default([]);

/** One lorry of an order. */
export const shipments = pgTable(
  'shipments',
  {
    id: id(),
    number: shortNumber(1),
    order_id: order(),
    vehicle_no: text().notNull(),
    transporter: text().notNull(),
    driver_phone: text(),
    qty: kilograms().notNull(),
    pickup_on: day().notNull(),
    eta: moment().notNull(),
    /** The ETA first given, once it has changed. */
    first_eta: moment(),
    /** Set when the parties are told that it has missed its ETA, and cleared by a new ETA. */
    late_noticed_at: moment(),
    loaded_qty: kilograms(),
    loading_slip: text(),
    dispatched_at: moment(),
    received_qty: kilograms(),
    weighbridge_slip: text(),
    delivered_at: moment(),
    /** Taken off the order before loading, or given up when the order was closed short or never arrived. */
    called_off_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.order_id),
    index('shipments_under_way')
      .on(table.eta)
      .where(sql`delivered_at is null and called_off_at is null`),
    check(
      'shipment_carries_goods',
      sql`${table.qty} > 0 and ${table.loaded_qty} >= 0 and ${table.received_qty} >= 0`,
    ),
    check(
      'shipment_leaves_before_it_arrives',
      sql`${table.delivered_at} is null or (${table.dispatched_at} is not null and ${table.called_off_at} is null)`,
    ),
  ],
);
export type Shipment = typeof shipments.$inferSelect;

/** The weights of a delivered order, summed over its lorries and capped at its quantity. */
export const weightSettlements = pgTable(
  'weight_settlements',
  {
    order_id: order().primaryKey(),
    loaded_qty: kilograms().notNull(),
    received_qty: kilograms().notNull(),
    undelivered_qty: kilograms().notNull(),
    billed_qty: kilograms().notNull(),
    /** Empty while a large loss waits for staff to check the slips. */
    settled_at: moment(),
    /** Why staff fixed the weights as they did. */
    review_note: text(),
  },
  (table) => [
    index('weights_held')
      .on(table.order_id)
      .where(sql`settled_at is null`),
    check('billed_within_loaded', sql`${table.billed_qty} between 0 and ${table.loaded_qty}`),
  ],
);
export type WeightSettlement = typeof weightSettlements.$inferSelect;

/** Everything that a buyer was given back on an order, line by line. */
export const buyerCredits = pgTable(
  'buyer_credits',
  {
    id: id(),
    number: shortNumber(1),
    order_id: order(),
    cause: text({ enum: CREDIT_CAUSES }).notNull(),
    qty: kilograms().notNull(),
    taxable_amount: paise().notNull(),
    tax_amount: paise().notNull(),
    created_at: moment().notNull(),
  },
  (table) => [
    unique('credited_once').on(table.order_id, table.cause),
    check('credit_is_not_a_charge', sql`${table.taxable_amount} >= 0 and ${table.tax_amount} >= 0`),
  ],
);
export type BuyerCredit = typeof buyerCredits.$inferSelect;

export const disputes = pgTable(
  'disputes',
  {
    id: id(),
    number: shortNumber(1),
    order_id: order().unique(),
    kind: text({ enum: DISPUTE_KINDS }).notNull(),
    reason: text().notNull(),
    photos: files(),
    lab_report: text(),
    /** The supplier's side of it. */
    reply: text(),
    reply_files: files(),
    outcome: text({ enum: OUTCOMES }),
    /** Per quintal. */
    allowance: paise(),
    rejected_qty: kilograms(),
    borne_by: text({ enum: BEARERS }),
    /** Off the supplier's goods, before GST. */
    deduction: paise().notNull().default(0),
    /** The side that it counts against, in its record and its score. */
    lost_by: text({ enum: ROLES }),
    resolution_note: text(),
    resolved_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [
    index('disputes_open')
      .on(table.number)
      .where(sql`resolved_at is null`),
  ],
);
export type Dispute = typeof disputes.$inferSelect;
