import { APPLICATION_STATUSES, REVIEW_STATUSES } from '@agri/core/rules/applications';
import type { ScoreInputs } from '@agri/core/rules/score/inputs';
import type { StatementReading } from '@agri/core/rules/statements';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { businesses, users } from './accounts';
import { day, id, moment, paise, shortNumber } from './columns';
import { loans } from './credit';

const business = () =>
  uuid()
    .notNull()
    .references(() => businesses.id);

const decision = () => ({
  /** The score when it was asked for, which the queue shows. */
  score: integer(),
  /** Staff's words to the business. */
  reason: text(),
  decided_at: moment(),
  created_at: moment().notNull(),
});

export const creditApplications = pgTable(
  'credit_applications',
  {
    id: id(),
    number: shortNumber(141),
    business_id: business(),
    annual_turnover: paise().notNull(),
    requested_limit: paise().notNull(),
    /** Both are null once the business's data has been deleted. */
    statement_path: text(),
    statement: jsonb().$type<StatementReading>(),
    status: text({ enum: APPLICATION_STATUSES }).notNull(),
    approved_limit: paise(),
    first_approved_by: uuid().references(() => users.id),
    ...decision(),
  },
  (table) => [
    index().on(table.business_id, table.number),
    index('applications_waiting')
      .on(table.number)
      .where(sql`decided_at is null`),
    uniqueIndex('one_application_at_a_time')
      .on(table.business_id)
      .where(sql`decided_at is null`),
    check('limit_within_request', sql`${table.approved_limit} <= ${table.requested_limit}`),
  ],
);
export type Application = typeof creditApplications.$inferSelect;

/** Instant loans in the band that staff must look at first. */
export const loanReviews = pgTable(
  'loan_reviews',
  {
    id: id(),
    number: shortNumber(1),
    business_id: business(),
    amount: paise().notNull(),
    months: integer().notNull(),
    status: text({ enum: REVIEW_STATUSES }).notNull(),
    approved_amount: paise(),
    valid_until: day(),
    /** An approval is good for one loan. */
    loan_id: uuid().references(() => loans.id),
    ...decision(),
  },
  (table) => [
    index().on(table.business_id, table.number),
    index('reviews_waiting')
      .on(table.number)
      .where(sql`decided_at is null`),
    uniqueIndex('one_review_at_a_time')
      .on(table.business_id)
      .where(sql`decided_at is null`),
    check('loan_within_request', sql`${table.approved_amount} <= ${table.amount}`),
  ],
);
export type LoanReview = typeof loanReviews.$inferSelect;

/** A row for each day on which a business's score changed. */
export const creditScores = pgTable(
  'credit_scores',
  {
    business_id: business(),
    scored_on: day().notNull(),
    /** The last day on which it was worked out again and had not moved. */
    checked_on: day().notNull(),
    score: integer(),
    inputs: jsonb().$type<ScoreInputs>().notNull(),
    rule_version: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.business_id, table.scored_on] })],
);

/** The days on which day's end has been through the scores. */
export const scoreRounds = pgTable('score_rounds', { done_on: day().primaryKey() });
