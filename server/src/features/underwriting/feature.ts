import { isNull } from 'drizzle-orm';
import type { Feature } from '../../base/feature';
import { creditApplications, loanReviews } from '../../base/tables/underwriting';
import { routes } from './routes';
import { scoreAtDaysEnd } from './score/score-at-days-end';

export const underwriting: Feature = {
  routes,
  jobs: [scoreAtDaysEnd],
  queues: {
    credit: ({ db }) =>
      db
        .select({ id: creditApplications.id })
        .from(creditApplications)
        .where(isNull(creditApplications.decided_at)),
    loan_reviews: ({ db }) =>
      db.select({ id: loanReviews.id }).from(loanReviews).where(isNull(loanReviews.decided_at)),
  },
};
