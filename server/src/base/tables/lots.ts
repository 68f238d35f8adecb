import { LOT_STATUSES, PROOF_STATUSES, PROOF_TYPES, STOCK_CAUSES } from '@agri/core/rules/lots';
import { STATE_CODES } from '@agri/core/rules/places';
import { GRADES } from '@agri/core/rules/quality';
import { MIN_ORDER } from '@agri/core/rules/weight';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  type PgColumn,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { businesses } from './accounts';
import { commodities } from './catalogue';
import { basisPoints, day, id, kilograms, moment, paise, place, shortNumber } from './columns';

/** What a search looks through, besides the commodity and the state. */
export const lotWords = sql`to_tsvector('simple', (location ->> 'district') || ' ' || coalesce(variety, ''))`;

const marketIndex = (name: string, ...columns: [PgColumn, ...PgColumn[]]) =>
  index(`market_${name}`)
    .on(...columns)
    .where(sql`on_market`);

export const lots = pgTable(
  'lots',
  {
    id: id(),
    number: shortNumber(2001),
    supplier_id: uuid()
      .notNull()
      .references(() => businesses.id),
    commodity_id: text()
      .notNull()
      .references(() => commodities.id),
    grade: text({ enum: GRADES }).notNull(),
    variety: text(),
    qty_available: kilograms().notNull(),
    /** What confirmed orders have taken, less what cancellations gave back. */
    qty_sold: kilograms().notNull().default(0),
    ask_price: paise().notNull(),
    /** The ask with the commodity's standing margin, stored so that the Market sorts on an index. */
    buyer_price: paise().notNull(),
    location: place().notNull(),
    state: text({ enum: STATE_CODES })
      .notNull()
      .generatedAlwaysAs(sql`location ->> 'state'`),
    status: text({ enum: LOT_STATUSES }).notNull(),
    /** The Market's indexes depend on this, not on the quantity, so that an ordinary sale touches none of them. */
    on_market: boolean()
      .notNull()
      .generatedAlwaysAs(sql.raw(`status = 'live' and qty_available >= ${MIN_ORDER}`)),
    /** Rises with each change of stock, so that a stale form cannot bring back what was sold. */
    version: integer().notNull().default(1),
    // Summaries of the approved proofs, so that a Market page needs no join to them.
    proof_count: integer().notNull().default(0),
    photo_path: text(),
    lab_tested_on: day(),
    moisture_pct: basisPoints(),
    stock_confirmed_at: moment().notNull(),
    /** When the supplier is next asked to confirm the stock, and whether an answer is awaited now. */
    stock_check_at: moment().notNull(),
    stock_to_confirm: boolean().notNull().default(false),
    /** When it last went live. */
    listed_at: moment().notNull(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.supplier_id, table.number),
    index().on(table.supplier_id, table.status, table.number),
    index('lots_stock_check')
      .on(table.stock_check_at)
      .where(sql`status = 'live'`),
    marketIndex('newest', table.listed_at, table.number),
    marketIndex('cheapest', table.buyer_price, table.number),
    marketIndex('commodity_newest', table.commodity_id, table.listed_at, table.number),
    marketIndex('commodity_cheapest', table.commodity_id, table.buyer_price, table.number),
    marketIndex('state_newest', table.state, table.listed_at, table.number),
    marketIndex('state_cheapest', table.state, table.buyer_price, table.number),
    marketIndex('commodity_state_cheapest', table.commodity_id, table.state, table.buyer_price, table.number),
    index('market_words')
      .using('gin', lotWords)
      .where(sql`on_market`),
    check('lot_stock_not_negative', sql`${table.qty_available} >= 0 and ${table.qty_sold} >= 0`),
    check('lot_priced', sql`${table.ask_price} > 0 and ${table.buyer_price} >= ${table.ask_price}`),
  ],
);
export type Lot = typeof lots.$inferSelect;

const ofLot = () =>
  uuid()
    .notNull()
    .references(() => lots.id, { onDelete: 'cascade' });

export const stockChanges = pgTable(
  'stock_changes',
  {
    id: id(),
    number: shortNumber(1),
    lot_id: ofLot(),
    cause: text({ enum: STOCK_CAUSES }).notNull(),
    change: kilograms().notNull(),
    qty_after: kilograms().notNull(),
    order_id: uuid(),
    created_at: moment().notNull(),
  },
  (table) => [index().on(table.lot_id, table.number)],
);

export const qualityProofs = pgTable(
  'quality_proofs',
  {
    id: id(),
    number: shortNumber(1),
    lot_id: ofLot(),
    supplier_id: uuid()
      .notNull()
      .references(() => businesses.id),
    type: text({ enum: PROOF_TYPES }).notNull(),
    file_path: text().notNull(),
    /** Lab values by test, in hundredths. */
    params: jsonb().$type<Record<string, number>>().notNull(),
    tested_on: day(),
    /** All that the lot had held when this was submitted, sold or not. It vouches for no more. */
    covers_qty: kilograms().notNull(),
    status: text({ enum: PROOF_STATUSES }).notNull(),
    rejection_reason: text(),
    decided_at: moment(),
    submitted_at: moment().notNull(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.lot_id),
    index('proofs_waiting')
      .on(table.submitted_at, table.number)
      .where(sql`status = 'pending'`),
    index('proofs_rejected')
      .on(table.supplier_id)
      .where(sql`status = 'rejected'`),
  ],
);
export type QualityProof = typeof qualityProofs.$inferSelect;

/** An approved proof as a quote and its order keep it, whatever happens to the lot later. */
export type ProofCopy = Pick<QualityProof, 'id' | 'type' | 'file_path' | 'params' | 'tested_on'>;

/** Counted afresh when one of the supplier's orders finishes, so that showing it costs one row. */
export const supplierTallies = pgTable('supplier_tallies', {
  supplier_id: uuid()
    .primaryKey()
    .references(() => businesses.id),
  orders_completed: integer().notNull().default(0),
  on_time_pct: basisPoints(),
  weight_accuracy_pct: basisPoints(),
  disputes_lost: integer().notNull().default(0),
});
export type SupplierTally = typeof supplierTallies.$inferSelect;
