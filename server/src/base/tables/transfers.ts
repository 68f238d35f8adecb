import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from './accounts';
import { day, id, moment, paise, shortNumber } from './columns';

/** Every movement of money into or out of the platform's bank account. */
export const transfers = pgTable(
  'transfers',
  {
    id: id(),
    number: shortNumber(10_001),
    direction: text({ enum: ['in', 'out'] }).notNull(),
    purpose: text({
      enum: ['order_payment', 'repayment', 'debt_repayment', 'refund', 'surplus', 'payout', 'loan_payout'],
    }).notNull(),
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
    voided_at: moment(),
    settled_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.subject_id),
    index().on(table.business_id, table.number),
    index('transfers_waiting')
      .on(table.direction, table.number)
      .where(sql`status = 'created'`),
    check('transfer_moves_money', sql`${table.amount} > 0`),
  ],
);
export type Transfer = typeof transfers.$inferSelect;
