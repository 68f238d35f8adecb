import { ROLES } from '@agri/core/rules/businesses';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, kilograms, moment, shortNumber } from './columns';
import { orders } from './trade';

export const shipments = pgTable(
  'shipments',
  {
    id: id(),
    number: shortNumber(1),
    order_id: uuid()
      .notNull()
      .references(() => orders.id),
    vehicle_no: text().notNull(),
    transporter: text().notNull(),
    driver_phone: text(),
    qty: kilograms().notNull(),
    eta: moment().notNull(),
    loaded_qty: kilograms(),
    dispatched_at: moment(),
    received_qty: kilograms(),
    delivered_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [index().on(table.order_id)],
);
export type Shipment = typeof shipments.$inferSelect;

export const disputes = pgTable('disputes', {
  id: id(),
  number: shortNumber(1),
  order_id: uuid()
    .notNull()
    .unique()
    .references(() => orders.id),
  reason: text().notNull(),
  outcome: text({ enum: ['refused', 'allowance', 'part_rejected', 'fully_rejected'] }),
  borne_by: text({ enum: ['supplier', 'platform'] }),
  /** The side that it counts against, in its record and its score. */
  lost_by: text({ enum: ROLES }),
  resolved_at: moment(),
  created_at: moment().notNull(),
});
export type Dispute = typeof disputes.$inferSelect;
