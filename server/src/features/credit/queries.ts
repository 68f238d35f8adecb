import type { Day } from '@agri/core/rules/dates';
import { type LoanEvent, type Position, replay } from '@agri/core/rules/loans/replay';
import { OWING_STATUSES } from '@agri/core/rules/loans/states';
import { termsOf } from '@agri/core/rules/loans/terms';
import { reference } from '@agri/core/rules/references';
import { and, eq, inArray, lt, type SQL, sql } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { found } from '../../base/refusal';
import { only } from '../../base/rows';
import { type Loan, type LoanEventRow, loanEvents, loans } from '../../base/tables/credit';
import { lockBusiness } from '../accounts/business/rows';

type DatedEvent = LoanEventRow & LoanEvent;

/** A loan with all that ever happened to it, and where that leaves it today. */
export interface Replayed {
  loan: Loan;
  events: LoanEventRow[];
  position: Position<DatedEvent>;
}

export const isOwing = inArray(loans.status, OWING_STATUSES);
export const isOverdue = (ctx: Context) => lt(loans.next_due_on, ctx.today);
export const ownedBy = (actor: Member, id: string) =>
  and(eq(loans.id, id), eq(loans.business_id, actor.business.id));
export const referenceOf = (loan: Pick<Loan, 'number'>) => reference('loan', loan.number);

export const orderNumber = sql<number | null>`(select number from orders where orders.id = loans.order_id)`;

export function countedEvents(events: LoanEventRow[]): DatedEvent[] {
  return events.filter((event): event is DatedEvent => event.value_on !== null && !event.reversed_at);
}

/** Another server's clock may already have booked the next day. */
export function todayFor(ctx: Pick<Context, 'today'>, loan: Loan): Day {
  return loan.booked_on > ctx.today ? loan.booked_on : ctx.today;
}

function replayOne(loan: Loan, events: LoanEventRow[], today: Day): Replayed {
  // Nothing runs on money that has not left.
  const isLent = loan.status !== 'paying_out' && loan.status !== 'cancelled';
  return {
    loan,
    events,
    position: replay(termsOf(loan), countedEvents(events), isLent ? today : loan.disbursed_on),
  };
}

/** Replays any number of loans with one query. */
export async function replayAll<Row extends Loan>(
  ctx: Pick<Context, 'db' | 'today'>,
  rows: Row[],
  dayFor = (loan: Loan) => todayFor(ctx, loan),
): Promise<(Replayed & { loan: Row })[]> {
  if (!rows.length) return [];
  const events = new Map(rows.map((loan) => [loan.id, [] as LoanEventRow[]]));
  const all = await ctx.db
    .select()
    .from(loanEvents)
    .where(inArray(loanEvents.loan_id, [...events.keys()]))
    .orderBy(loanEvents.number);
  for (const event of all) events.get(event.loan_id)?.push(event);
  return rows.map((loan) => ({ ...replayOne(loan, events.get(loan.id) ?? [], dayFor(loan)), loan }));
}

export async function replayLoan(ctx: Context, loan: Loan): Promise<Replayed> {
  return only(await replayAll(ctx, [loan]));
}

export async function findLoan(ctx: Context, where: SQL | undefined): Promise<Loan> {
  return found(await ctx.db.select().from(loans).where(where));
}

/** Locks the borrower and then the loan, which is the order that everything keeps. */
export async function lockLoan(ctx: Context, where: SQL | undefined): Promise<Loan> {
  const { id, business_id } = await findLoan(ctx, where);
  await lockBusiness(ctx, business_id);
  return only(await ctx.db.select().from(loans).where(eq(loans.id, id)).for('no key update'));
}
