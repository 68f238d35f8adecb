import type { Read } from '@agri/core/contract/index';
import { reference } from '@agri/core/rules/references';
import { and, eq, getTableColumns, not, type SQL } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import { logEvent } from '../../base/audit-log';
import type { Context } from '../../base/context';
import { keyset } from '../../base/paging';
import { found, refuse } from '../../base/refusal';
import { businesses } from '../../base/tables/accounts';
import { insuranceCovers } from '../../base/tables/insurance';
import { orders } from '../../base/tables/trade';
import { notify } from '../notifications/notify';

export const awaitingDecision = eq(insuranceCovers.status, 'requested');

export function coverRows(ctx: Context, where: SQL | undefined) {
  return ctx.db
    .select({
      ...getTableColumns(insuranceCovers),
      business_name: businesses.legal_name,
      order_number: orders.number,
    })
    .from(insuranceCovers)
    .innerJoin(businesses, eq(businesses.id, insuranceCovers.business_id))
    .innerJoin(orders, eq(orders.id, insuranceCovers.order_id))
    .where(where);
}

export async function listCovers(ctx: Context, query: Read<'GET /ops/insurance', 'query'>) {
  const waiting = query.stage === 'waiting';
  const page = keyset(query, waiting ? 'asc' : 'desc', insuranceCovers.number);
  const rows = await coverRows(ctx, and(waiting ? awaitingDecision : not(awaitingDecision), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows, (row) => [row.number]);
}

type Decision =
  | ({ status: 'covered' } & Read<'POST /ops/insurance/:id/policy', 'body'>)
  | { status: 'declined'; decline_reason: string };

export async function decideCover(ctx: Context, actor: Actor, id: string, decision: Decision) {
  const chosen = eq(insuranceCovers.id, id);
  const { order_id, order_number, business_id } = found(await coverRows(ctx, chosen));
  const [cover = refuse('already_decided')] = await ctx.db
    .update(insuranceCovers)
    .set(decision)
    .where(and(chosen, awaitingDecision))
    .returning();
  const kind = decision.status === 'covered' ? 'cover_recorded' : 'cover_declined';
  await notify(ctx, business_id, {
    kind,
    params: { order: reference('order', order_number) },
    opens: 'documents',
    subject_id: order_id,
  });
  await logEvent(ctx, actor, { event: kind, subject_id: order_id, reason: cover.decline_reason });
  return cover;
}
