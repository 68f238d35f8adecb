import { ROLES } from '@agri/core/rules/businesses';
import { ORDER_STATUSES } from '@agri/core/rules/order-states';
import { GRADES } from '@agri/core/rules/quality';
import {
  CANCEL_CAUSES,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  QUOTE_ENDINGS,
  QUOTE_STATUSES,
  REQUIREMENT_STATUSES,
} from '@agri/core/rules/trading';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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

/** What a sale costs besides the goods, as it stood when the quote was made. */
const saleTerms = () => ({
  variety: text(),
  pickup: place().notNull(),
  location: place().notNull(),
  freight_rate: paise().notNull(),
  /** The rate on the platform's sale: the commodity's, or none on an export. */
  gst_pct: basisPoints().notNull(),
  sale_within_state: boolean().notNull(),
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
    status: text({ enum: REQUIREMENT_STATUSES }).notNull(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.buyer_id, table.number),
    index('requirements_open')
      .on(table.commodity_id, table.number)
      .where(sql`status = 'open'`),
    index('requirements_closing')
      .on(table.window_end)
      .where(sql`status = 'open'`),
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
    /** Not a foreign key, since the order points back at its current quote. */
    order_id: uuid(),
    supplier_id: party(),
    buyer_id: party(),
    ...goods(),
    ...saleTerms(),
    proofs: jsonb().$type<ProofCopy[]>().notNull(),
    supplier_price: paise().notNull(),
    buyer_price: paise(),
    standing_margin: basisPoints().notNull(),
    proposed_by: text({ enum: ROLES }).notNull(),
    /** How many offers the buyer had made on the order by this quote. */
    round: integer().notNull().default(0),
    status: text({ enum: QUOTE_STATUSES }).notNull(),
    /** Why it was rejected. */
    ending: text({ enum: QUOTE_ENDINGS }),
    /** Set while it waits for staff: when the standing margin applies itself. */
    price_due_at: moment(),
    expires_at: moment().notNull(),
    withdrawn_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.requirement_id),
    index().on(table.lot_id),
    index().on(table.supplier_id, table.number),
    index().on(table.order_id),
    index('quotes_open')
      .on(table.expires_at)
      .where(sql`status in ('submitted', 'priced')`),
    index('quotes_open_to_buyer')
      .on(table.buyer_id)
      .where(sql`status in ('submitted', 'priced')`),
    index('quotes_open_by_supplier')
      .on(table.supplier_id)
      .where(sql`status in ('submitted', 'priced')`),
    index('quotes_to_price')
      .on(table.price_due_at, table.number)
      .where(sql`price_due_at is not null`),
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
    ...saleTerms(),
    buyer_price: paise().notNull(),
    supplier_price: paise().notNull(),
    margin_pct: basisPoints().notNull(),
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
    /** When its quote runs out, which cancels it if it is still `quoted`. */
    expires_at: moment().notNull(),
    confirmed_at: moment(),
    payment_due_date: day(),
    /** When it is cancelled if still unpaid. */
    lapses_at: moment(),
    /** How long a payment under way can put that off. It does so once, and this is then zero. */
    lapse_hold_days: integer().notNull().default(0),
    promised_date: day(),
    payment_method: text({ enum: PAYMENT_METHODS }),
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
    cancel_cause: text({ enum: CANCEL_CAUSES }),
    cancel_reason: text(),
    /** Set once it is accepted, cancelled or wholly rejected. */
    closed_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.buyer_id, table.number),
    index().on(table.supplier_id, table.number),
    index().on(table.lot_id),
    index().on(table.requirement_id),
    index('orders_active_of_buyer')
      .on(table.buyer_id, table.number)
      .where(sql`closed_at is null`),
    index('orders_active_of_supplier')
      .on(table.supplier_id, table.number)
      .where(sql`closed_at is null`),
    index('orders_completed')
      .on(table.commodity_id, table.quality_accepted_at, table.buyer_price, table.supplier_price)
      .where(sql`quality_accepted_at is not null`),
    index('orders_quoted')
      .on(table.expires_at)
      .where(sql`status = 'quoted'`),
    index('orders_under_way')
      .on(table.promised_date, table.number)
      .where(sql`status in ('paid', 'dispatched')`),
    index('orders_awaiting_quality')
      .on(table.quality_due_at)
      .where(sql`status = 'delivered'`),
    index('orders_unpaid')
      .on(table.lapses_at)
      .where(sql`status = 'confirmed'`),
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
    number: shortNumber(1),
    order_id: uuid()
      .notNull()
      .references(() => orders.id),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    transfer_id: uuid()
      .unique()
      .references(() => transfers.id),
    gateway_order_id: text(),
    amount: paise().notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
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

/** Each confirmed order that its buyer cancelled or left unpaid. */
export const orderingStrikes = pgTable(
  'ordering_strikes',
  {
    order_id: uuid()
      .primaryKey()
      .references(() => orders.id),
    buyer_id: party(),
    /** Whether this is the one that paused the buyer's ordering. */
    pauses: boolean().notNull(),
    cleared_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [index().on(table.buyer_id)],
);
