import { SCOPES } from '@agri/core/contract/endpoint';
import type { Language } from '@agri/core/locales/languages';
import {
  BANK_CHANGE_STATUSES,
  BUSINESS_STATUSES,
  BUSINESS_TYPES,
  INDIA,
  ROLES,
} from '@agri/core/rules/businesses';
import { SMS_TOPICS } from '@agri/core/rules/notifications';
import { STATE_CODES } from '@agri/core/rules/places';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { id, moment, shortNumber } from './columns';

/** The words of a business's name, which staff search by. Punctuation parts them, as in "M/s A.B. Traders". */
export const NAME_WORDS = sql`to_tsvector('simple', translate(legal_name, './-@', '    '))`;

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
    gstin: text(),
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
    /** The uploads that staff check the details against. */
    paper_paths: text().array().notNull().default([]),
    bank_ifsc: text(),
    bank_account_last4: text(),
    bank_account_sealed: text(),
    /** Equal for two businesses that share an account. */
    bank_account_digest: text(),
    /** Set while a change of account awaits approval, which holds payouts. */
    bank_change_requested_at: moment(),
    bank_changed_at: moment(),
    /** The status that reinstating restores. */
    suspended_from: text({ enum: BUSINESS_STATUSES }),
    /** Set by suspension, until finance staff release the payouts. */
    payouts_held_at: moment(),
    borrowing_paused_until: moment(),
    submitted_at: moment().notNull(),
    verified_at: moment(),
    deletion_requested_at: moment(),
    deleted_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.status, table.submitted_at, table.number),
    index().on(table.pan),
    index().on(table.bank_account_digest),
    index('businesses_name_words').using('gin', NAME_WORDS),
    index('businesses_payouts_held')
      .on(table.payouts_held_at, table.number)
      .where(sql`payouts_held_at is not null`),
    // A claim that staff turned down must not keep the real holder out.
    uniqueIndex('businesses_gstin_unique')
      .on(table.gstin)
      .where(sql`status <> 'rejected' or verified_at is not null`),
  ],
);
export type Business = typeof businesses.$inferSelect;

export const bankChanges = pgTable(
  'bank_changes',
  {
    id: id(),
    number: shortNumber(1),
    business_id: uuid()
      .notNull()
      .references(() => businesses.id),
    bank_ifsc: text().notNull(),
    bank_account_last4: text().notNull(),
    bank_account_sealed: text().notNull(),
    bank_account_digest: text().notNull(),
    /** A cancelled cheque or a page of the passbook. */
    paper_paths: text().array().notNull(),
    status: text({ enum: BANK_CHANGE_STATUSES }).notNull(),
    rejection_reason: text(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.business_id, table.number),
    uniqueIndex('bank_changes_one_pending')
      .on(table.business_id)
      .where(sql`status = 'pending'`),
  ],
);
export type BankChange = typeof bankChanges.$inferSelect;

export const users = pgTable(
  'users',
  {
    id: id(),
    phone: text().notNull().unique(),
    language: text().$type<Language>().notNull(),
    business_id: uuid()
      .unique()
      .references(() => businesses.id),
    staff: boolean().notNull().default(false),
    scopes: text({ enum: SCOPES }).array().notNull().default([]),
    /** What this user wants no SMS about. */
    muted_topics: text({ enum: SMS_TOPICS }).array().notNull().default([]),
    created_at: moment().notNull(),
  },
  (table) => [
    index('users_staff')
      .on(table.created_at)
      .where(sql`staff`),
  ],
);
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
