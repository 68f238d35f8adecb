import type { Language } from '@agri/core/locales/languages';
import { ASSET_CLASSES } from '@agri/core/rules/loans/overdue';
import { EVENT_KINDS } from '@agri/core/rules/loans/replay';
import { LINE_STATUSES, LOAN_STATUSES, PAYMENT_SOURCES } from '@agri/core/rules/loans/states';
import { LOAN_KINDS } from '@agri/core/rules/loans/terms';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { businesses, users } from './accounts';
import { basisPoints, day, id, moment, paise, shortNumber } from './columns';
import { orders } from './trade';
import { transfers } from './transfers';

const figure = () => paise().notNull().default(0);

export const creditLines = pgTable(
  'credit_lines',
  {
    id: id(),
    number: shortNumber(1),
    buyer_id: uuid()
      .notNull()
      .unique()
      .references(() => businesses.id),
    limit: figure(),
    /** The draws' outstanding principal. Only a reversed repayment can take it past the limit. */
    used: figure(),
    status: text({ enum: LINE_STATUSES }).notNull(),
    annual_turnover: paise().notNull(),
    frozen_at: moment(),
    freeze_reason: text(),
    created_at: moment().notNull(),
  },
  (table) => [check('line_not_negative', sql`${table.limit} >= 0 and ${table.used} >= 0`)],
);
export type CreditLine = typeof creditLines.$inferSelect;

/** Each limit that a line has had, for its usage over time. */
export const creditLimits = pgTable(
  'credit_limits',
  {
    line_id: uuid()
      .notNull()
      .references(() => creditLines.id),
    from_on: day().notNull(),
    limit: paise().notNull(),
  },
  (table) => [primaryKey({ columns: [table.line_id, table.from_on] })],
);

/** Draws on working capital, and instant loans. */
export const loans = pgTable(
  'loans',
  {
    id: id(),
    number: shortNumber(201),
    business_id: uuid()
      .notNull()
      .references(() => businesses.id),
    kind: text({ enum: LOAN_KINDS }).notNull(),
    order_id: uuid()
      .unique()
      .references(() => orders.id),
    status: text({ enum: LOAN_STATUSES }).notNull(),

    // What was accepted. Only `disbursed_on` can change, to the day on which a payout really left.
    principal: paise().notNull(),
    fee: paise().notNull(),
    annual_rate_pct: basisPoints().notNull(),
    late_rate_pct: basisPoints().notNull(),
    tenor: integer().notNull(),
    disbursed_on: day().notNull(),
    proposal_number: text().notNull(),
    lender: text().notNull(),
    grievance_contact: text().notNull(),
    language: text().$type<Language>().notNull(),
    accepted_at: moment().notNull(),

    // What the last replay gave, on `booked_on`. The ledger holds these same figures.
    booked_on: day().notNull(),
    principal_outstanding: figure(),
    interest_outstanding: figure(),
    charges_outstanding: figure(),
    interest_earned: figure(),
    charges_earned: figure(),
    recoverable: figure(),
    overdue_amount: figure(),
    asset_class: text({ enum: ASSET_CLASSES }).notNull().default('standard'),
    /** The oldest unpaid instalment. Time alone never moves it, so it tells who is overdue even before day's end. */
    next_due_on: day(),
    closed_on: day(),

    remind_on: day(),
    write_off_asked_by: uuid().references(() => users.id),
    written_off_on: day(),
  },
  (table) => [
    index().on(table.business_id, table.number),
    index('loans_to_book')
      .on(table.booked_on)
      .where(sql`status in ('open', 'written_off')`),
    index('loans_falling_due')
      .on(table.next_due_on, table.number)
      .where(sql`next_due_on is not null`),
    index('loans_to_remind')
      .on(table.remind_on)
      .where(sql`remind_on is not null`),
    check('loan_within_principal', sql`${table.principal_outstanding} between 0 and ${table.principal}`),
    check('draw_has_order', sql`(${table.kind} = 'draw') = (${table.order_id} is not null)`),
  ],
);
export type Loan = typeof loans.$inferSelect;

export const loanEvents = pgTable(
  'loan_events',
  {
    id: id(),
    number: shortNumber(1),
    loan_id: uuid()
      .notNull()
      .references(() => loans.id),
    kind: text({ enum: EVENT_KINDS }).notNull(),
    source: text({ enum: PAYMENT_SOURCES }),
    amount: paise().notNull(),
    /** Null while the money of a repayment has not arrived. */
    value_on: day(),
    lowers_instalment: boolean().notNull().default(false),
    transfer_id: uuid()
      .unique()
      .references(() => transfers.id),
    reversed_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.loan_id, table.number),
    check('loan_event_moves_money', sql`${table.amount} > 0`),
  ],
);
export type LoanEventRow = typeof loanEvents.$inferSelect;
