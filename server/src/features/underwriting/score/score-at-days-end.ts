import { addDays, type Day, momentOf } from '@agri/core/rules/dates';
import { OWING_STATUSES } from '@agri/core/rules/loans/states';
import { DAYS_TO_SCORE } from '@agri/core/rules/score/score';
import { and, eq, exists, gt, inArray, isNull, lt, notExists, or, type SQL, sql } from 'drizzle-orm';
import { type Context, reading } from '../../../base/context';
import { deadline, type Job } from '../../../base/jobs';
import { businesses } from '../../../base/tables/accounts';
import { loans } from '../../../base/tables/credit';
import { creditScores, scoreRounds } from '../../../base/tables/underwriting';
import { scoreBusiness } from './score-business';

/** Without a debt a score only drifts, and it is worked out afresh whenever it is read. */
const DAYS_BETWEEN_CHECKS = 28;

function isDue({ db, today }: Context) {
  const uncheckedSince = (day: Day | SQL) =>
    notExists(
      db
        .select()
        .from(creditScores)
        .where(and(eq(creditScores.business_id, businesses.id), gt(creditScores.checked_on, day))),
    );
  // A debt calls for a look every day, and one more after it is cleared.
  const debtUnchecked = db
    .select()
    .from(loans)
    .where(
      and(
        eq(loans.business_id, businesses.id),
        inArray(loans.status, [...OWING_STATUSES, 'closed']),
        uncheckedSince(sql`least(${loans.closed_on}, ${addDays(today, -1)})`),
      ),
    );
  return and(
    lt(businesses.verified_at, momentOf(addDays(today, 1 - DAYS_TO_SCORE))),
    isNull(businesses.deleted_at),
    or(uncheckedSince(addDays(today, -DAYS_BETWEEN_CHECKS)), exists(debtUnchecked)),
  );
}

const round = deadline('score businesses', businesses, isDue, scoreBusiness);

/** Goes through the businesses once a day, and otherwise costs one look at a key. */
export const scoreAtDaysEnd: Job = {
  name: round.name,
  async run(services) {
    const { db, today } = reading(services);
    if (await db.$count(scoreRounds, eq(scoreRounds.done_on, today))) return;
    await round.run(services);
    await db.insert(scoreRounds).values({ done_on: today }).onConflictDoNothing();
  },
};
