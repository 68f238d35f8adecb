import { DOCUMENT_KINDS, DOCUMENT_STATUSES, type DocumentContent } from '@agri/core/rules/documents';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businesses } from './accounts';
import { day, id, moment, shortNumber } from './columns';
import { shipments } from './delivery';
import { orders } from './trade';

/** The last number used. A row, unlike a sequence, gives a number back when its transaction fails. */
export const documentSeries = pgTable(
  'document_series',
  { series: text().notNull(), financial_year: text().notNull(), last: integer().notNull() },
  (table) => [primaryKey({ columns: [table.series, table.financial_year] })],
);

export const tradeDocuments = pgTable(
  'trade_documents',
  {
    id: id(),
    position: shortNumber(1),
    order_id: uuid()
      .notNull()
      .references(() => orders.id),
    /** The one business that may see it. */
    business_id: uuid()
      .notNull()
      .references(() => businesses.id),
    shipment_id: uuid().references(() => shipments.id),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    number: text().notNull(),
    issued_on: day().notNull(),
    content: jsonb().$type<DocumentContent>().notNull(),
    status: text({ enum: DOCUMENT_STATUSES }).notNull(),
    /** For the portal: Latin spellings that staff gave for text that it would refuse. */
    spellings: jsonb().$type<{ text: string; latin: string }[]>().notNull().default([]),
    /** The IRN, or the e-way bill's number. */
    portal_number: text(),
    acknowledgement: text(),
    signed_qr: text(),
    valid_until: day(),
    created_at: moment().notNull(),
  },
  (table) => [
    uniqueIndex('document_numbered_once')
      .on(table.kind, table.number)
      .where(sql`status <> 'cancelled'`),
    uniqueIndex('portal_number_recorded_once').on(table.portal_number),
    index().on(table.order_id),
    index().on(table.business_id, table.position),
    index().on(table.status, table.position),
    index().on(table.issued_on),
  ],
);
export type TradeDocument = typeof tradeDocuments.$inferSelect;
