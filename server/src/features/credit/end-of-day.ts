import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { addDays, clockTimeOf } from '@agri/core/rules/dates';
import { isReminderHour, nextReminderOn } from '@agri/core/rules/loans/overdue';
import { and, eq, lt, lte, sql } from 'drizzle-orm';
import { type Context, reading, transact } from '../../base/context';
import { deadline, type Job } from '../../base/jobs';
import { type Loan, loans } from '../../base/tables/credit';
import { bookLoans } from './book-loans';
import { nextDueOf } from './present-loan';
import { isOwing, replayAll, replayLoan } from './queries';
import { tellBorrower } from './record-event';

const BATCH = 250;

const unbooked = (ctx: Context) =>
  ctx.db
    .select()
    .from(loans)
    .where(and(isOwing, lt(loans.booked_on, ctx.today)));

async function accrueBatch(ctx: Context): Promise<number> {
  const batch = await unbooked(ctx).limit(BATCH).for('no key update', { skipLocked: true });
  await bookLoans(ctx, await replayAll(ctx, batch), { cause: 'accrual', value_date: addDays(ctx.today, -1) });
  return batch.length;
}

/** Books interest, charges and classes to the end of yesterday. It posts differences, so missed days catch up at once. */
export const accrueLoans: Job = {
  name: 'accrue loans',
  async run(services) {
    let more = (await unbooked(reading(services)).limit(1)).length > 0;
    while (more) {
      more = (await transact(services, accrueBatch)) === BATCH;
      await letRequestsIn();
    }
  },
};

async function remind(ctx: Context, loan: Loan): Promise<void> {
  const due = nextDueOf((await replayLoan(ctx, loan)).position);
  await ctx.db
    .update(loans)
    .set({ remind_on: due && nextReminderOn(due.due_date, ctx.today) })
    .where(eq(loans.id, loan.id));
  if (!due) return;
  const notYetLate = due.due_date === ctx.today ? 'repayment_due_today' : 'repayment_due_soon';
  await tellBorrower(
    ctx,
    loan,
    due.due_date < ctx.today ? 'repayment_overdue' : notYetLate,
    { amount: due.amount, on: due.due_date },
    true,
  );
}

/** A reminder that is sent late says what is true by then, and stands for any that were missed. */
export const remindBorrowers = deadline(
  'remind borrowers',
  loans,
  (ctx) => (isReminderHour(clockTimeOf(ctx.now)) ? lte(loans.remind_on, ctx.today) : sql`false`),
  remind,
);
