import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { moment } from './columns';

export const uploads = pgTable(
  'uploads',
  {
    file_path: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    bytes: integer().notNull(),
    created_at: moment().notNull(),
  },
  (table) => [index().on(table.user_id, table.created_at)],
);
