import { ORDER_STATUSES } from '@agri/core/rules/order-states';
import { GRADES } from '@agri/core/rules/quality';
import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businesses } from './accounts';
import { commodities } from './catalogue';
import { basisPoints, day, id, kilograms, moment, paise, place, shortNumber } from './columns';
import { lots, type ProofCopy } from './lots';
import { transfers } from './transfers';

const party = () =>
  uuid()
    .notNull()
    .references(() => businesses.id);

const goods = () => ({
  commodity_id: text()
    .notNull()
    .references(() => commodities.id),
  grade: text({ enum: GRADES }).notNull(),
  qty: kilograms().notNull(),
});

export const requirements = pgTable(
  'requirements',
  {
    id: id(),
    number: shortNumber(301),
    buyer_id: party(),
    ...goods(),
    qty_filled: kilograms().notNull().default(0),
    location: place().notNull(),
    window_start: day().notNull(),
    window_end: day().notNull(),
    target_price: paise(),
    status: text({ enum: ['open', 'filled', 'closed'] }).notNull(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.buyer_id, table.number),
    check('requirement_not_overfilled', sql`${table.qty_filled} between 0 and ${table.qty}`),
  ],
);
export type Requirement = typeof requirements.$inferSelect;

export const quotes = pgTable(
  'quotes',
  {
    id: id(),
    number: shortNumber(1),
    requirement_id: uuid().references(() => requirements.id),
    lot_id: uuid().references(() => lots.id),
    supplier_id: party(),
    buyer_id: party(),
    ...goods(),
    variety: text(),
    pickup: place().notNull(),
    proofs: jsonb().$type<ProofCopy[]>().notNull(),
    supplier_price: paise().notNull(),
    buyer_price: paise(),
    status: text({ enum: ['submitted', 'priced', 'accepted', 'rejected', 'expired'] }).notNull(),
    expires_at: moment().notNull(),
    withdrawn_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.requirement_id),
    index().on(table.lot_id),
    index().on(table.supplier_id, table.number),
    check('quote_not_below_cost', sql`${table.buyer_price} >= ${table.supplier_price}`),
  ],
);
export type Quote = typeof quotes.$inferSelect;

export const orders = pgTable(
  'orders',
  {
    id: id(),
    number: shortNumber(1001),
    buyer_id: party(),
    supplier_id: party(),
    quote_id: uuid()
      .notNull()
      .unique()
      .references(() => quotes.id),
    lot_id: uuid().references(() => lots.id),
    requirement_id: uuid().references(() => requirements.id),
    ...goods(),
    variety: text(),
    pickup: place().notNull(),
    location: place().notNull(),
    buyer_price: paise().notNull(),
    supplier_price: paise().notNull(),
    margin_pct: basisPoints().notNull(),
    freight_rate: paise().notNull(),
    /** The rate on the platform's sale: the commodity's, or none on an export. */
    gst_pct: basisPoints().notNull(),
    sale_within_state: boolean().notNull(),
    /** The rate that the supplier charges the platform: the commodity's if registered, else none. */
    supplier_gst_pct: basisPoints().notNull(),
    purchase_within_state: boolean().notNull(),
    goods_amount: paise().notNull(),
    freight_amount: paise().notNull(),
    tax_amount: paise().notNull(),
    total_amount: paise().notNull(),
    /** The delivery settings as they stood at confirmation. */
    delivery_terms: jsonb().$type<{
      transit_loss_tolerance: number;
      transit_loss_review: number;
      quality_check_hours: number;
    }>(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    confirmed_at: moment(),
    payment_due_date: day(),
    promised_date: day(),
    payment_method: text({ enum: ['gateway', 'working_capital'] }),
    /** The day that the money arrived, which for a bank transfer may be before `paid_at`. */
    paid_on: day(),
    paid_at: moment(),
    refunded_amount: paise().notNull().default(0),
    dispatched_at: moment(),
    delivered_at: moment(),
    /** When silence becomes acceptance. */
    quality_due_at: moment(),
    quality_accepted_at: moment(),
    disputed_at: moment(),
    supplier_due_date: day(),
    cancelled_at: moment(),
    cancel_cause: text({
      enum: ['buyer', 'supplier', 'staff', 'quote_expired', 'lot_withdrawn', 'missed_payment', 'suspension'],
    }),
    cancel_reason: text(),
    /** Set once it is accepted, cancelled or wholly rejected. */
    closed_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.buyer_id, table.number),
    index().on(table.supplier_id, table.number),
    index().on(table.lot_id),
    check(
      'order_total_adds_up',
      sql`${table.total_amount} = ${table.goods_amount} + ${table.freight_amount} + ${table.tax_amount}`,
    ),
    check('order_refund_within_total', sql`${table.refunded_amount} between 0 and ${table.total_amount}`),
  ],
);
export type Order = typeof orders.$inferSelect;

export const payments = pgTable(
  'payments',
  {
    id: id(),
    order_id: uuid()
      .notNull()
      .references(() => orders.id),
    method: text({ enum: ['gateway', 'working_capital'] }).notNull(),
    transfer_id: uuid()
      .unique()
      .references(() => transfers.id),
    gateway_order_id: text(),
    amount: paise().notNull(),
    status: text({ enum: ['created', 'captured', 'failed', 'refunded'] }).notNull(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.order_id),
    uniqueIndex('order_paid_once')
      .on(table.order_id)
      .where(sql`status <> 'failed'`),
  ],
);
export type Payment = typeof payments.$inferSelect;
