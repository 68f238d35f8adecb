import type { Read } from '@agri/core/contract/index';
import { SETTLED_STATUSES, UNSETTLED_STATUSES } from '@agri/core/rules/loans/states';
import { and, eq, inArray } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { keyset } from '../../base/paging';
import { loans } from '../../base/tables/credit';
import { loanColumns, summaryOf } from './present-loan';
import { replayAll } from './queries';

export async function listLoans(
  ctx: Context,
  actor: Member,
  { order_id, kind, view, ...query }: Read<'GET /loans', 'query'>,
) {
  const paging = keyset(query, 'desc', loans.number);
  const rows = await ctx.db
    .select(loanColumns)
    .from(loans)
    .where(
      and(
        eq(loans.business_id, actor.business.id),
        order_id ? eq(loans.order_id, order_id) : undefined,
        kind && eq(loans.kind, kind),
        view && inArray(loans.status, view === 'open' ? UNSETTLED_STATUSES : SETTLED_STATUSES),
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const { items, next_cursor } = paging.pageOf(rows, (loan) => [loan.number]);
  return { items: (await replayAll(ctx, items)).map(summaryOf), next_cursor };
}
