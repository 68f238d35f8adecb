import { COVER_KINDS, COVER_STATUSES } from '@agri/core/rules/insurance';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businesses } from './accounts';
import { basisPoints, id, moment, paise, shortNumber } from './columns';
import { orders } from './trade';

export const insuranceCovers = pgTable(
  'insurance_covers',
  {
    id: id(),
    number: shortNumber(1),
    order_id: uuid()
      .notNull()
      .references(() => orders.id),
    business_id: uuid()
      .notNull()
      .references(() => businesses.id),
    kind: text({ enum: COVER_KINDS }).notNull(),
    insured_amount: paise().notNull(),
    rate_pct: basisPoints().notNull(),
    premium: paise().notNull(),
    status: text({ enum: COVER_STATUSES }).notNull(),
    insurer: text(),
    policy_number: text(),
    decline_reason: text(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.order_id),
    index().on(table.status, table.number),
    uniqueIndex('cover_asked_once')
      .on(table.order_id, table.business_id, table.kind)
      .where(sql`status <> 'declined'`),
    check('cover_has_a_policy', sql`${table.status} <> 'covered' or ${table.policy_number} is not null`),
  ],
);
