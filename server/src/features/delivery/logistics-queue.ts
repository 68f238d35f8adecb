import type { Read } from '@agri/core/contract/index';
import { addDays } from '@agri/core/rules/dates';
import { type LogisticsStage, OVERDUE_AFTER_DAYS } from '@agri/core/rules/delivery/lorries';
import { and, eq, getTableColumns, gt, inArray, isNull, lt, lte, or, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { keyset } from '../../base/paging';
import { only } from '../../base/rows';
import { shipments, weightSettlements } from '../../base/tables/delivery';
import { orders } from '../../base/tables/trade';
import { UNDER_WAY } from './delivery-facts';
import { partyNames } from './party-names';
import { stillToArrive } from './shipments/lorries';

const underWay = inArray(orders.status, UNDER_WAY);
const itsLorries = eq(shipments.order_id, orders.id);
const hasLorry = (where: SQL | undefined) =>
  sql`exists (select from ${shipments} where ${and(itsLorries, where)})`;

const assigned = sql`(select coalesce(sum(${shipments.qty}), 0) from ${shipments}
  where ${and(itsLorries, isNull(shipments.called_off_at))})`;

const weightsHeld = sql`${orders.id} in (select ${weightSettlements.order_id} from ${weightSettlements}
  where ${isNull(weightSettlements.settled_at)})`;

const missedItsEta = (ctx: Context) => hasLorry(and(stillToArrive, lt(shipments.eta, ctx.now)));

/** An order can be at several at once: one lorry late, and another still to assign. */
function stagesAt(ctx: Context): Record<LogisticsStage, SQL | undefined> {
  return {
    to_assign: and(underWay, gt(orders.qty, assigned)),
    on_the_way: and(underWay, hasLorry(stillToArrive)),
    late: and(underWay, or(lt(orders.promised_date, ctx.today), missedItsEta(ctx))),
    weights: weightsHeld,
  };
}

/** The orders on which staff have something to do. One that is simply on its way is not among them. */
export function needingLogistics(ctx: Context) {
  const idsOf = (where: SQL | undefined) => ctx.db.select({ id: orders.id }).from(orders).where(where);
  const overdue = lte(orders.promised_date, addDays(ctx.today, -OVERDUE_AFTER_DAYS));
  return idsOf(and(underWay, or(gt(orders.qty, assigned), overdue, missedItsEta(ctx)))).unionAll(
    idsOf(weightsHeld),
  );
}

export async function listLogistics(ctx: Context, query: Read<'GET /ops/logistics', 'query'>) {
  const stages = stagesAt(ctx);
  const paging = keyset(query, 'asc', orders.promised_date, orders.number);
  const rows = await ctx.db
    .select({
      ...getTableColumns(orders),
      ...partyNames,
      late: sql<boolean>`${stages.late}`,
      assigned: sql<number>`${assigned}`,
    })
    .from(orders)
    .where(and(stages[query.stage], paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);

  const counting = Object.entries(stages).map(
    ([stage, where]) => sql`(select count(*) from ${orders} where ${where}) as ${sql.identifier(stage)}`,
  );
  const counted = await ctx.db.execute<Record<LogisticsStage, number>>(
    sql`select ${sql.join(counting, sql`, `)}`,
  );
  const items = rows.map((row) => ({
    ...row,
    unassigned_qty: UNDER_WAY.includes(row.status) ? row.qty - row.assigned : 0,
  }));
  return {
    ...paging.pageOf(items, (row) => [row.promised_date ?? ctx.today, row.number]),
    counts: only(counted.rows),
  };
}
