import { ROLES } from '@agri/core/rules/businesses';
import { NOTICE_TARGETS } from '@agri/core/rules/notifications';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from './accounts';
import { id, moment, shortNumber } from './columns';

export const notifications = pgTable(
  'notifications',
  {
    id: id(),
    number: shortNumber(1),
    business_id: uuid()
      .notNull()
      .references(() => businesses.id),
    /** A key of the language files' `notices`, which are filled in from `params` when read. */
    kind: text().notNull(),
    params: jsonb().$type<Record<string, string | number>>().notNull(),
    opens: text({ enum: NOTICE_TARGETS }).notNull(),
    subject_id: uuid(),
    role: text({ enum: ROLES }),
    /** Set while an SMS is still to be sent. */
    sms_due_at: moment(),
    read_at: moment(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.business_id, table.number),
    index('notifications_unread')
      .on(table.business_id)
      .where(sql`read_at is null`),
    index('notifications_sms_due')
      .on(table.sms_due_at)
      .where(sql`sms_due_at is not null`),
  ],
);
