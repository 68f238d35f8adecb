import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns';

/** One row that says whose data this is. */
export const installation = pgTable('installation', {
  id: text().primaryKey().default('this'),
  mode: text({ enum: ['demo', 'serve'] }).notNull(),
  secret_fingerprint: text().notNull(),
  /** Where the demo's clock stopped. Null until the demo's data is complete. */
  demo_time: moment(),
});

export const settings = pgTable('settings', {
  name: text().primaryKey(),
  /** Wrapped, since the drivers differ over a bare JSON string or null. */
  value: jsonb().$type<{ is: unknown }>().notNull(),
});

export const firstAnswers = pgTable(
  'first_answers',
  {
    user_id: uuid().notNull(),
    key: text().notNull(),
    request_digest: text().notNull(),
    answer: text().notNull(),
    created_at: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.user_id, table.key] }), index().on(table.created_at)],
);

export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    event: text().notNull(),
    subject_id: text().notNull(),
    /** Null when a deadline or a settling transfer did it. */
    user_id: uuid(),
    details: jsonb().$type<Record<string, string | number | boolean | null>>().notNull(),
    created_at: moment().notNull(),
  },
  (table) => [index().on(table.subject_id, table.id)],
);

/** Typed words may name a person, so they stand apart from the log, which can never be changed. */
export const auditReasons = pgTable('audit_reasons', {
  audit_id: bigint({ mode: 'number' })
    .primaryKey()
    .references(() => auditLog.id),
  reason: text().notNull(),
});
