import type { Language } from '@agri/core/locales/languages';
import { addDays } from '@agri/core/rules/dates';
import { sum } from '@agri/core/rules/decimal';
import { daysLate } from '@agri/core/rules/loans/history';
import type { Position } from '@agri/core/rules/loans/replay';
import { COOLING_OFF_DAYS } from '@agri/core/rules/loans/terms';
import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { found, offer } from '../../base/refusal';
import { only } from '../../base/rows';
import { loans } from '../../base/tables/credit';
import { transfers } from '../../base/tables/transfers';
import { orderNumber, ownedBy, replayAll, type Replayed } from './queries';
import { whyNotRepay } from './repay-loan';
import { transactionsOf } from './transactions';

export const loanColumns = { ...getTableColumns(loans), order_number: orderNumber };

/** All that is overdue, from its oldest date, or else the next instalment. */
export function nextDueOf({ nextDue, overdue }: Position) {
  return nextDue ? { due_date: nextDue.due_date, amount: overdue || nextDue.unpaid } : null;
}

export function summaryOf<Row extends Replayed['loan']>({ loan, position }: Replayed & { loan: Row }) {
  const row: Row = loan;
  if (loan.status === 'cancelled' || loan.status === 'paying_out')
    return { ...row, payoff_amount: 0, days_overdue: 0, next_due: null };
  return {
    ...row,
    principal_outstanding: position.owed.principal,
    interest_outstanding: position.owed.interest,
    charges_outstanding: position.owed.charges,
    payoff_amount: position.payoff,
    overdue_amount: position.overdue,
    days_overdue: position.daysOverdue,
    asset_class: position.assetClass,
    next_due: nextDueOf(position),
  };
}

export async function loanInFull(ctx: Context, language: Language, where: SQL | undefined) {
  const row = found(await ctx.db.select(loanColumns).from(loans).where(where));
  const replayed = only(await replayAll(ctx, [row]));
  const { position } = replayed;
  const awaited = await ctx.db
    .select()
    .from(transfers)
    .where(
      and(inArray(transfers.subject_id, [row.id, row.order_id ?? row.id]), eq(transfers.status, 'created')),
    )
    .orderBy(transfers.number);

  const lastDayToLeave = addDays(row.disbursed_on, COOLING_OFF_DAYS);
  const canLeave = row.status === 'open' && ctx.today <= lastDayToLeave;
  return {
    ...summaryOf(replayed),
    as_of: ctx.today,
    emi: position.emi,
    overpaid: sum(position.applied.map(({ split }) => split.surplus)),
    owed_back: sum(awaited.filter(({ purpose }) => purpose === 'surplus').map(({ amount }) => amount)),
    cooling_off_until: canLeave ? lastDayToLeave : null,
    schedule: (row.status === 'cancelled' ? [] : position.schedule).map((instalment) => ({
      ...instalment,
      days_late:
        row.status === 'paying_out'
          ? 0
          : daysLate({ due_on: instalment.due_date, paid_on: instalment.settled_on }, ctx.today),
    })),
    transactions: transactionsOf(replayed),
    awaited_transfer_ids: awaited.filter(({ purpose }) => purpose === 'repayment').map(({ id }) => id),
    actions: offer(language, {
      repay: !whyNotRepay(row) && null,
      cool_off: canLeave && null,
      closing_letter: row.status === 'closed' && null,
    }),
  };
}

export function readLoan(ctx: Context, actor: Member, id: string) {
  return loanInFull(ctx, actor.language, ownedBy(actor, id));
}
