import { addDays, momentOf } from '@agri/core/rules/dates';
import { OWING_STATUSES } from '@agri/core/rules/loans/states';
import { DAYS_TO_SCORE } from '@agri/core/rules/score/score';
import { and, eq, exists, gt, inArray, isNull, lt, notExists, or } from 'drizzle-orm';
import { type Context, reading } from '../../../base/context';
import { deadline, type Job } from '../../../base/jobs';
import { businesses } from '../../../base/tables/accounts';
import { loans } from '../../../base/tables/credit';
import { creditScores, scoreRounds } from '../../../base/tables/underwriting';
import { scoreBusiness } from './score-business';

/** Without a debt a score only drifts, and it is worked out afresh whenever it is read. */
const DAYS_BETWEEN_CHECKS = 28;

function isDue({ db, today }: Context) {
  const uncheckedFor = (days: number) =>
    notExists(
      db
        .select()
        .from(creditScores)
        .where(
          and(
            eq(creditScores.business_id, businesses.id),
            gt(creditScores.checked_on, addDays(today, -days)),
          ),
        ),
    );
  const owes = exists(
    db
      .select()
      .from(loans)
      .where(and(eq(loans.business_id, businesses.id), inArray(loans.status, OWING_STATUSES))),
  );
  return and(
    lt(businesses.verified_at, momentOf(addDays(today, 1 - DAYS_TO_SCORE))),
    isNull(businesses.deleted_at),
    or(uncheckedFor(DAYS_BETWEEN_CHECKS), and(owes, uncheckedFor(1))),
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
