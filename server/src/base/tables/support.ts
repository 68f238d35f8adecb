import { CHAT_TOPICS } from '@agri/core/rules/support';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businesses, users } from './accounts';
import { id, moment, shortNumber } from './columns';
import { orders } from './trade';

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: id(),
    number: shortNumber(1),
    /** Whose thread it is in. */
    user_id: userId(),
    sender: text({ enum: ['user', 'bot', 'agent'] }).notNull(),
    text: text().notNull(),
    topic: text({ enum: CHAT_TOPICS }).notNull().default('other'),
    /** The bot did not understand the question. */
    missed: boolean().notNull().default(false),
    offers_ticket: boolean().notNull().default(false),
    created_at: moment().notNull(),
  },
  (table) => [index().on(table.user_id, table.number)],
);

export const tickets = pgTable(
  'tickets',
  {
    id: id(),
    number: shortNumber(101),
    user_id: userId(),
    business_id: uuid()
      .notNull()
      .references(() => businesses.id),
    order_id: uuid().references(() => orders.id),
    subject: text().notNull(),
    status: text({ enum: ['open', 'resolved'] }).notNull(),
    /** Set while it is the staff's turn. */
    waiting_since: moment(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.user_id, table.number),
    index().on(table.status, table.number),
    uniqueIndex('one_open_ticket')
      .on(table.user_id)
      .where(sql`status = 'open'`),
  ],
);
export type Ticket = typeof tickets.$inferSelect;
