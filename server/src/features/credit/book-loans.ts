import { addDays, type Day } from '@agri/core/rules/dates';
import { nextReminderOn } from '@agri/core/rules/loans/overdue';
import type { LoanStatus } from '@agri/core/rules/loans/states';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { only } from '../../base/rows';
import { creditLines, type Loan, loans } from '../../base/tables/credit';
import { type Entry, post } from '../ledger/post';
import { type Replayed, replayLoan, todayFor } from './queries';

interface Booking {
  cause: string;
  value_date?: Day;
}

/** The columns that follow from a replay. */
export function figuresOf(ctx: Pick<Context, 'today'>, { loan, position }: Replayed) {
  const next_due_on = position.nextDue?.due_date ?? null;
  const owing: LoanStatus = loan.written_off_on ? 'written_off' : 'open';
  const firstReminder = next_due_on && nextReminderOn(next_due_on, addDays(ctx.today, -1));
  return {
    status: position.closedOn ? 'closed' : owing,
    booked_on: todayFor(ctx, loan),
    principal_outstanding: position.owed.principal,
    interest_outstanding: position.owed.interest,
    charges_outstanding: position.owed.charges,
    interest_earned: position.earned.interest,
    charges_earned: position.earned.charges,
    recoverable: position.recoverable,
    overdue_amount: position.overdue,
    asset_class: position.assetClass,
    next_due_on,
    closed_on: position.closedOn,
    remind_on: next_due_on === loan.next_due_on ? loan.remind_on : firstReminder,
    write_off_asked_by: position.overdue ? loan.write_off_asked_by : null,
  } satisfies Partial<Loan>;
}

/** What the ledger holds for a loan, with debits positive. A written-off debt is a loss until it is repaid. */
export function balancesOf(loan: Loan) {
  const { principal_outstanding: principal, interest_outstanding: interest } = loan;
  const charges = loan.charges_outstanding + loan.recoverable;
  const isLost = loan.status === 'written_off';
  return {
    loan_principal: isLost ? 0 : principal,
    interest_receivable: isLost ? 0 : interest,
    charges_receivable: isLost ? 0 : charges,
    write_offs: isLost ? principal + interest + charges : 0,
    interest_income: -loan.interest_earned,
    charge_income: -loan.charges_earned,
  };
}

/** Whatever moved the balances, other than income, was money paid in or taken back. */
function differenceBetween(before: Loan, after: Loan, booking: Booking): Entry {
  const was = balancesOf(before);
  const debit = balancesOf(after);
  let repayments_to_apply = 0;
  for (const account of Object.keys(debit) as (keyof typeof debit)[]) {
    debit[account] -= was[account];
    repayments_to_apply += debit[account];
  }
  return {
    ...booking,
    subject_id: before.id,
    business_id: before.business_id,
    debit,
    credit: { repayments_to_apply },
  };
}

/** Brings locked loans and the ledger up to their replays, in two statements however many there are. */
export async function bookLoans(ctx: Context, replayed: Replayed[], booking: Booking): Promise<Loan[]> {
  const changes = replayed.map((each) => ({ before: each.loan, figures: figuresOf(ctx, each) }));
  const [first] = changes;
  if (!first) return [];

  const rows = JSON.stringify(changes.map(({ before, figures }) => ({ id: before.id, ...figures })));
  await ctx.db
    .update(loans)
    .set(
      Object.fromEntries(
        Object.keys(first.figures).map((name) => [name, sql`booked.${sql.identifier(name)}`]),
      ),
    )
    .from(sql`jsonb_populate_recordset(null::loans, ${rows}::text::jsonb) booked`)
    .where(sql`${loans.id} = booked.id`);

  await post(
    ctx,
    ...changes.map(({ before, figures }) => differenceBetween(before, { ...before, ...figures }, booking)),
  );
  return changes.map(({ before, figures }) => ({ ...before, ...figures }));
}

/** Books one locked loan after an event, and keeps its line's `used` in step. */
export async function rebook(ctx: Context, loan: Loan, booking: Booking, replayed?: Replayed): Promise<Loan> {
  const booked = only(await bookLoans(ctx, [replayed ?? (await replayLoan(ctx, loan))], booking));
  const change = booked.principal_outstanding - loan.principal_outstanding;
  if (loan.kind === 'draw' && change) {
    await ctx.db
      .update(creditLines)
      .set({ used: sql`${creditLines.used} + ${change}` })
      .where(eq(creditLines.buyer_id, loan.business_id));
  }
  return booked;
}
