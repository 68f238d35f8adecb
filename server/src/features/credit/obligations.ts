import { addDays, type Day, dayOf } from '@agri/core/rules/dates';
import { daysLate, isDecided, type Obligation } from '@agri/core/rules/loans/history';
import { reference } from '@agri/core/rules/references';
import { and, eq, gte, isNull, ne, or } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { loans } from '../../base/tables/credit';
import { orders } from '../../base/tables/trade';
import { isOwing, referenceOf, replayAll, type Replayed } from './queries';

// A draw repaid at once still falls due up to this much later.
const LONGEST_WAIT_DAYS = 92;

interface Due extends Obligation {
  subject_id: string;
  reference: string;
  borrowed_on: Day | null;
  /** The order was cancelled, unpaid, after its due date. */
  missed: boolean;
}

/** Every draw and loan that is still owed, or can have had something fall due since `from`. */
export async function loansSince(ctx: Context, businessId: string, from: Day): Promise<Replayed[]> {
  const isRecent = or(isOwing, gte(loans.closed_on, addDays(from, -LONGEST_WAIT_DAYS)));
  return replayAll(
    ctx,
    await ctx.db
      .select()
      .from(loans)
      .where(and(eq(loans.business_id, businessId), isRecent)),
  );
}

function creditDues({ loan, position }: Replayed): Due[] {
  return position.schedule.map(({ amount, due_date, settled_on }) => ({
    kind: loan.kind === 'draw' ? 'draw' : 'instalment',
    subject_id: loan.id,
    reference: referenceOf(loan),
    amount,
    due_on: due_date,
    paid_on: settled_on,
    borrowed_on: loan.disbursed_on,
    missed: false,
  }));
}

async function cashDues(ctx: Context, businessId: string, from: Day): Promise<Due[]> {
  const { id, number, total_amount, payment_due_date, paid_on, cancelled_at, payment_method } = orders;
  const rows = await ctx.db
    .select({ id, number, amount: total_amount, due_on: payment_due_date, paid_on, cancelled_at })
    .from(orders)
    .where(
      and(
        eq(orders.buyer_id, businessId),
        gte(payment_due_date, from),
        or(isNull(payment_method), ne(payment_method, 'working_capital')),
      ),
    );
  return rows.flatMap(({ due_on, cancelled_at, ...order }) => {
    if (!due_on || (cancelled_at && dayOf(cancelled_at) <= due_on)) return [];
    const { amount, paid_on } = order;
    return {
      kind: 'cash_order' as const,
      subject_id: order.id,
      reference: reference('order', order.number),
      amount,
      due_on,
      paid_on,
      borrowed_on: null,
      missed: cancelled_at !== null && paid_on === null,
    };
  });
}

/** What a business has had to pay since `from`, and has either paid or let pass, in order of due date. */
export async function obligationsOf(ctx: Context, businessId: string, from: Day, borrowed: Replayed[]) {
  return [...(await cashDues(ctx, businessId, from)), ...borrowed.flatMap(creditDues)]
    .filter((due) => due.due_on >= from && isDecided(due, ctx.today))
    .map((due) => ({ ...due, days_late: daysLate(due, ctx.today) }))
    .sort((one, other) => one.due_on.localeCompare(other.due_on));
}
