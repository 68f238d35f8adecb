import { SCOPES } from '@agri/core/contract/endpoint';
import type { Language } from '@agri/core/locales/languages';
import { BUSINESS_STATUSES, BUSINESS_TYPES, INDIA, ROLES } from '@agri/core/rules/businesses';
import { STATE_CODES } from '@agri/core/rules/places';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, moment, shortNumber } from './columns';

export const businesses = pgTable(
  'businesses',
  {
    id: id(),
    number: shortNumber(1),
    legal_name: text().notNull(),
    type: text({ enum: BUSINESS_TYPES }).notNull(),
    roles: text({ enum: ROLES }).array().notNull(),
    commodity_ids: text().array().notNull(),
    /** Null for a supplier that is not registered for GST, and for an overseas buyer. */
    gstin: text().unique(),
    /** An overseas buyer has a `tax_id` in place of a PAN, and no state, PIN or bank account. */
    pan: text(),
    country: text().notNull().default(INDIA),
    tax_id: text(),
    address_line: text().notNull(),
    district: text().notNull(),
    state: text({ enum: STATE_CODES }),
    pin: text(),
    status: text({ enum: BUSINESS_STATUSES }).notNull(),
    rejection_reason: text(),
    bank_ifsc: text(),
    bank_account_last4: text(),
    bank_account_sealed: text(),
    /** Equal for two businesses that share an account. */
    bank_account_digest: text(),
    /** Set while a change of account awaits approval, which holds payouts. */
    bank_change_requested_at: moment(),
    bank_changed_at: moment(),
    /** Set by suspension, until finance staff release the payouts. */
    payouts_held_at: moment(),
    borrowing_paused_until: moment(),
    submitted_at: moment().notNull(),
    verified_at: moment(),
    deletion_requested_at: moment(),
    deleted_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [index().on(table.status, table.submitted_at), index().on(table.pan)],
);
export type Business = typeof businesses.$inferSelect;

export const users = pgTable('users', {
  id: id(),
  phone: text().notNull().unique(),
  language: text().$type<Language>().notNull(),
  business_id: uuid()
    .unique()
    .references(() => businesses.id),
  staff: boolean().notNull().default(false),
  scopes: text({ enum: SCOPES }).array().notNull().default([]),
  created_at: moment().notNull(),
});
export type User = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    token_digest: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    created_at: moment().notNull(),
  },
  (table) => [index().on(table.user_id)],
);

/** Codes sent and not yet used. Phone, address and code are all keyed digests. */
export const smsCodes = pgTable(
  'sms_codes',
  {
    number: shortNumber(1),
    phone_digest: text().notNull(),
    address_digest: text().notNull(),
    code_digest: text().notNull(),
    tries: integer().notNull().default(0),
    created_at: moment().notNull(),
  },
  (table) => [index().on(table.phone_digest), index().on(table.address_digest)],
);
