import { TRANSFER_PURPOSES } from '@agri/core/rules/transfers';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businesses } from './accounts';
import { day, id, moment, paise, shortNumber } from './columns';

/** One upload to the bank. A transfer is in at most one. */
export const bankFiles = pgTable('bank_files', {
  id: id(),
  number: shortNumber(1),
  transfers: integer().notNull(),
  total: paise().notNull(),
  created_at: moment().notNull(),
});

/** Every movement of money into or out of the platform's bank account. */
export const transfers = pgTable(
  'transfers',
  {
    id: id(),
    number: shortNumber(10_001),
    direction: text({ enum: ['in', 'out'] }).notNull(),
    purpose: text({ enum: TRANSFER_PURPOSES }).notNull(),
    /** The order, loan or receivable that it is for. */
    subject_id: uuid().notNull(),
    business_id: uuid()
      .notNull()
      .references(() => businesses.id),
    amount: paise().notNull(),
    status: text({ enum: ['created', 'captured', 'failed'] }).notNull(),
    provider: text({ enum: ['local', 'bank_transfer'] }).notNull(),
    provider_reference: text(),
    utr: text(),
    /** When it left our hands, to the provider or in a bank file. From then on it cannot be voided. */
    sent_at: moment(),
    /** The day that the money moved, from which it counts everywhere. */
    value_date: day(),
    failure_reason: text(),
    bank_file_id: uuid().references(() => bankFiles.id),
    /** Set on a failed refund until another transfer has taken its place. */
    retry_at: moment(),
    voided_at: moment(),
    /** Set when money that had arrived bounced. */
    reversed_at: moment(),
    settled_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.subject_id),
    index().on(table.business_id, table.number),
    index('transfers_waiting')
      .on(table.direction, table.number)
      .where(sql`status = 'created'`),
    index().on(table.direction, table.number),
    index().on(table.bank_file_id),
    index('transfers_to_retry')
      .on(table.retry_at)
      .where(sql`retry_at is not null`),
    uniqueIndex('utr_used_once')
      .on(table.utr)
      .where(sql`status <> 'failed'`),
    check('transfer_moves_money', sql`${table.amount} > 0`),
  ],
);
export type Transfer = typeof transfers.$inferSelect;
