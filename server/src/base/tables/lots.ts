import { GRADES } from '@agri/core/rules/quality';
import { STATE_CODES } from '@agri/core/rules/places';
import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from './accounts';
import { commodities } from './catalogue';
import { basisPoints, day, id, kilograms, moment, paise, place, shortNumber } from './columns';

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
    ask_price: paise().notNull(),
    /** The ask with the commodity's standing margin, stored so that the Market sorts on an index. */
    buyer_price: paise().notNull(),
    location: place().notNull(),
    state: text({ enum: STATE_CODES })
      .notNull()
      .generatedAlwaysAs(sql`location ->> 'state'`),
    status: text({ enum: ['draft', 'live', 'sold_out', 'withdrawn'] }).notNull(),
    /** Rises with each change of stock, so that a stale form cannot bring back what was sold. */
    version: integer().notNull().default(1),
    // Summaries of the approved proofs, so that a Market page needs no join to them.
    proof_count: integer().notNull().default(0),
    photo_path: text(),
    lab_tested_on: day(),
    moisture_pct: basisPoints(),
    stock_confirmed_at: moment().notNull(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.supplier_id, table.number),
    check('lot_stock_not_negative', sql`${table.qty_available} >= 0`),
    check('lot_priced', sql`${table.ask_price} > 0 and ${table.buyer_price} >= ${table.ask_price}`),
  ],
);
export type Lot = typeof lots.$inferSelect;

export const qualityProofs = pgTable(
  'quality_proofs',
  {
    id: id(),
    number: shortNumber(1),
    lot_id: uuid()
      .notNull()
      .references(() => lots.id),
    type: text({ enum: ['lab_report', 'photo', 'certificate'] }).notNull(),
    file_path: text().notNull(),
    /** Lab values by test, in hundredths. */
    params: jsonb().$type<Record<string, number>>().notNull(),
    tested_on: day(),
    status: text({ enum: ['pending', 'approved', 'rejected'] }).notNull(),
    rejection_reason: text(),
    created_at: moment().notNull(),
  },
  (table) => [index().on(table.lot_id)],
);
export type QualityProof = typeof qualityProofs.$inferSelect;

/** An approved proof as a quote and its order keep it, whatever happens to the lot later. */
export type ProofCopy = Pick<QualityProof, 'id' | 'type' | 'file_path' | 'params' | 'tested_on'>;
