import type { Read } from '@agri/core/contract/index';
import { type BookView, SETTLED_STATUSES, UNSETTLED_STATUSES } from '@agri/core/rules/loans/states';
import { and, eq, inArray, isNotNull, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { keyset } from '../../../base/paging';
import { businesses } from '../../../base/tables/accounts';
import { loans } from '../../../base/tables/credit';
import { loanColumns, summaryOf } from '../present-loan';
import { isOverdue, replayAll } from '../queries';
import { borrower, borrowerMatching } from './borrowers';

const LOAN_NUMBER = /^(?:LN-?)?(\d{1,9})$/i;

export function inView(ctx: Context, view: BookView): SQL | undefined {
  return {
    overdue: and(isOverdue(ctx), eq(loans.status, 'open')),
    write_off: and(isOverdue(ctx), or(isNotNull(loans.write_off_asked_by), eq(loans.status, 'written_off'))),
    owing: inArray(loans.status, UNSETTLED_STATUSES),
    closed: inArray(loans.status, SETTLED_STATUSES),
  }[view];
}

export async function listAccounts(
  ctx: Context,
  { view, search, ...query }: Read<'GET /ops/loans', 'query'>,
) {
  const byAge = view === 'overdue' || view === 'write_off';
  const paging = byAge
    ? keyset(query, 'asc', loans.next_due_on, loans.number)
    : keyset(query, 'desc', loans.number);
  const number = LOAN_NUMBER.exec(search ?? '')?.[1];
  const rows = await ctx.db
    .select({ ...loanColumns, borrower })
    .from(loans)
    .innerJoin(businesses, eq(businesses.id, loans.business_id))
    .where(
      and(
        inView(ctx, view),
        number ? eq(loans.number, Number(number)) : borrowerMatching(search),
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const { items, next_cursor } = paging.pageOf(rows, (loan) =>
    byAge ? [loan.next_due_on ?? '', loan.number] : [loan.number],
  );
  const accounts = (await replayAll(ctx, items)).map(summaryOf);
  return {
    items: accounts.map((account) => ({ ...account, write_off_asked: account.write_off_asked_by !== null })),
    next_cursor,
  };
}
