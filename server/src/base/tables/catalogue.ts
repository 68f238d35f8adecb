import type { QualityLimit } from '@agri/core/rules/quality';
import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { basisPoints, paise } from './columns';

export const commodities = pgTable('commodities', {
  id: text().primaryKey(),
  position: integer().notNull(),
  category: text().notNull(),
  name_en: text().notNull(),
  name_hi: text().notNull(),
  aliases: text().array().notNull(),
  hsn_code: text().notNull(),
  gst_pct: basisPoints().notNull(),
  reverse_charge_from_farmer: boolean().notNull(),
  quality_limits: jsonb().$type<QualityLimit[]>().notNull(),
  /** A rough band, for soft warnings only. */
  price_low: paise().notNull(),
  price_high: paise().notNull(),
  msp: paise(),
  msp_season: text(),
  /** The standing margin, which staff set. */
  margin_pct: basisPoints().notNull().default(300),
});
export type Commodity = typeof commodities.$inferSelect;
