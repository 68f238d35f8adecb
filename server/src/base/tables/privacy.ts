import { ARCHIVE_KINDS } from '@agri/core/rules/privacy';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Paper } from '../pdf/paper';
import { businesses, users } from './accounts';
import { day, id, moment, shortNumber } from './columns';

/** Only those that wait. The audit log tells of the ones that were undone or carried out. */
export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: id(),
    user_id: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    due_at: moment().notNull(),
    /** The due time at first, and a day later each time that something is in the way. */
    try_at: moment().notNull(),
    created_at: moment().notNull(),
  },
  (table) => [index().on(table.try_at)],
);
export type DeletionRequest = typeof deletionRequests.$inferSelect;

/** The papers that must by law keep naming a business whose data was deleted. */
export const archivedPapers = pgTable(
  'archived_papers',
  {
    id: id(),
    number: shortNumber(1),
    business_id: uuid()
      .notNull()
      .references(() => businesses.id),
    party_name: text().notNull(),
    party_gstin: text(),
    /** The tax paper that it is the original of. */
    document_id: uuid(),
    kind: text({ enum: ARCHIVE_KINDS }).notNull(),
    reference: text().notNull(),
    issued_on: day().notNull(),
    paper: jsonb().$type<Paper>().notNull(),
    kept_until: day().notNull(),
  },
  (table) => [index().on(table.reference), index().on(table.document_id), index().on(table.kept_until)],
);
