import { addDays } from '@agri/core/rules/dates';
import { NOTICE_DAYS } from '@agri/core/rules/loans/overdue';
import { and, between, eq } from 'drizzle-orm';
import type { Feature } from '../../base/feature';
import { loans } from '../../base/tables/credit';
import { overdueLoansOf } from './arrears';
import { inView } from './desk/list-accounts';
import { deskRoutes } from './desk/routes';
import { accrueLoans, remindBorrowers } from './end-of-day';
import { invariants } from './invariants';
import { settleLoanPayout } from './open-instant-loan';
import { borrowerRoutes } from './routes';
import { settleRepayment } from './settle-repayment';

export const credit: Feature = {
  routes: [...borrowerRoutes, ...deskRoutes],
  jobs: [accrueLoans, remindBorrowers],
  settlements: { repayment: settleRepayment, loan_payout: settleLoanPayout },
  openActions: {
    overdue_credit: (ctx, business) => overdueLoansOf(ctx, business.id),
    repayments_due: (ctx, business) =>
      ctx.db
        .select({ id: loans.id })
        .from(loans)
        .where(
          and(
            eq(loans.business_id, business.id),
            between(loans.next_due_on, ctx.today, addDays(ctx.today, NOTICE_DAYS)),
          ),
        ),
  },
  queues: {
    overdue: (ctx) => ctx.db.select({ id: loans.id }).from(loans).where(inView(ctx, 'overdue')),
  },
  invariants,
};
