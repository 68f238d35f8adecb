import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businesses } from './accounts';
import { day, id, kilograms, moment, paise, shortNumber } from './columns';
import { orders } from './trade';
import { transfers } from './transfers';

export const receivables = pgTable(
  'receivables',
  {
    id: id(),
    number: shortNumber(1),
    order_id: uuid()
      .notNull()
      .unique()
      .references(() => orders.id),
    supplier_id: uuid()
      .notNull()
      .references(() => businesses.id),
    qty: kilograms().notNull(),
    goods_amount: paise().notNull(),
    deduction: paise().notNull(),
    tax_amount: paise().notNull(),
    amount: paise().notNull(),
    /** How much of the amount is met: by payout, by fee, or by being set off against debt and arrears. */
    covered: paise().notNull().default(0),
    waived: boolean().notNull(),
    status: text({ enum: ['open', 'early_requested', 'paid'] }).notNull(),
    held_for: text({ enum: ['dispute', 'weight_review'] }),
    /** True while a payout is under way. */
    paying: boolean().notNull().default(false),
    delivered_on: day().notNull(),
    due_date: day().notNull(),
    due_date_final: boolean().notNull().default(false),
    /** When its payout starts: on the due date, on the early day, or some time after a failure. */
    pay_at: moment().notNull(),
    paid_on: day(),
  },
  (table) => [
    index().on(table.supplier_id, table.due_date, table.number),
    index('receivables_unpaid')
      .on(table.supplier_id, table.due_date, table.number)
      .where(sql`status <> 'paid'`),
    index('receivables_to_pay')
      .on(table.pay_at)
      .where(sql`status <> 'paid'`),
    index().on(table.supplier_id, table.delivered_on),
    check(
      'receivable_adds_up',
      sql`${table.amount} = ${table.goods_amount} - ${table.deduction} + ${table.tax_amount} and ${table.amount} >= 0`,
    ),
  ],
);
export type Receivable = typeof receivables.$inferSelect;

const receivableId = () =>
  uuid()
    .notNull()
    .references(() => receivables.id);

export const earlyPaymentRequests = pgTable(
  'early_payment_requests',
  {
    id: id(),
    receivable_id: receivableId(),
    pay_on: day().notNull(),
    days_early: integer().notNull(),
    waived: boolean().notNull(),
    usual_fee: paise().notNull(),
    fee: paise().notNull(),
    net_amount: paise().notNull(),
    status: text({ enum: ['requested', 'disbursed', 'failed'] }).notNull(),
    /** Set where it was called off, rather than refused by the bank. */
    voided_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [
    uniqueIndex('one_early_request')
      .on(table.receivable_id)
      .where(sql`status <> 'failed'`),
  ],
);

/** One attempt to pay a receivable, as its advice shows it. */
export const payouts = pgTable(
  'payouts',
  {
    id: id(),
    number: shortNumber(1),
    receivable_id: receivableId(),
    /** Null where debt and arrears took all of it. */
    transfer_id: uuid()
      .unique()
      .references(() => transfers.id),
    /** The part of the receivable that was still to be met. */
    amount: paise().notNull(),
    fee: paise().notNull(),
    debt_cleared: paise().notNull(),
    arrears_cleared: paise().notNull(),
    net_amount: paise().notNull(),
    status: text({ enum: ['created', 'paid', 'failed'] }).notNull(),
    bank_account_last4: text(),
    bank_reference: text(),
    paid_on: day(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.receivable_id),
    uniqueIndex('receivable_paid_once')
      .on(table.receivable_id)
      .where(sql`status <> 'failed'`),
    check(
      'payout_adds_up',
      sql`${table.net_amount} = ${table.amount} - ${table.fee} - ${table.debt_cleared} - ${table.arrears_cleared} and ${table.net_amount} >= 0`,
    ),
  ],
);
export type Payout = typeof payouts.$inferSelect;
