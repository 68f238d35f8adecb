import type { Read } from '@agri/core/contract/index';
import { and, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { keyset } from '../../../base/paging';
import { disputes } from '../../../base/tables/delivery';
import { orders } from '../../../base/tables/trade';
import { partyNames } from '../party-names';

export const unresolved = isNull(disputes.resolved_at);

export async function listDisputes(ctx: Context, query: Read<'GET /ops/disputes', 'query'>) {
  const open = query.status === 'open';
  const paging = keyset(query, open ? 'asc' : 'desc', disputes.number);
  const rows = await ctx.db
    .select({
      ...getTableColumns(orders),
      ...partyNames,
      dispute_number: disputes.number,
      kind: disputes.kind,
      outcome: disputes.outcome,
      disputed_at: disputes.created_at,
    })
    .from(disputes)
    .innerJoin(orders, eq(orders.id, disputes.order_id))
    .where(and(open ? unresolved : isNotNull(disputes.resolved_at), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.pageOf(rows, (row) => [row.dispute_number]);
}
