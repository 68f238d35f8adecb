import type { Read } from '@agri/core/contract/index';
import { and, eq, gt, inArray, notInArray } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { keyset } from '../../base/paging';
import { found } from '../../base/refusal';
import { businesses } from '../../base/tables/accounts';
import { lots, qualityProofs, stockChanges } from '../../base/tables/lots';
import { orders } from '../../base/tables/trade';
import { ownedBy, ownLotRows } from './own-lots';
import { lotsMatching } from './search-lots';

export const stockToConfirm = and(eq(lots.status, 'live'), eq(lots.stock_to_confirm, true));

export const rejectedProofsOf = (ctx: Context, supplierId: string) =>
  ctx.db
    .select({ lot_id: qualityProofs.lot_id })
    .from(qualityProofs)
    .innerJoin(lots, eq(lots.id, qualityProofs.lot_id))
    .where(
      and(
        eq(qualityProofs.supplier_id, supplierId),
        eq(qualityProofs.status, 'rejected'),
        inArray(lots.status, ['live', 'draft']),
      ),
    );

export async function listOwnLots(
  ctx: Context,
  actor: Member,
  { q, status, commodity_id, ...query }: Read<'GET /my-lots', 'query'>,
) {
  const page = keyset(query, 'desc', lots.number);
  const narrowed =
    status === 'stock_to_confirm'
      ? stockToConfirm
      : status === 'proofs_to_replace'
        ? inArray(lots.id, rejectedProofsOf(ctx, actor.business.id))
        : status && eq(lots.status, status);
  const where = and(
    ownedBy(actor),
    narrowed,
    commodity_id ? eq(lots.commodity_id, commodity_id) : undefined,
    await lotsMatching(ctx, q ?? ''),
    page.where,
  );
  return page.pageOf(await ownLotRows(ctx, where, page.limit), (lot) => [lot.number]);
}

async function requireOwn(ctx: Context, actor: Member, id: string): Promise<void> {
  found(
    await ctx.db
      .select({ id: lots.id })
      .from(lots)
      .where(and(eq(lots.id, id), ownedBy(actor))),
  );
}

export async function listStockChanges(
  ctx: Context,
  actor: Member,
  id: string,
  query: Read<'GET /lots/:id/stock-changes', 'query'>,
) {
  await requireOwn(ctx, actor, id);
  const page = keyset(query, 'desc', stockChanges.number);
  const rows = await ctx.db
    .select({ change: stockChanges, order_number: orders.number })
    .from(stockChanges)
    .leftJoin(orders, eq(orders.id, stockChanges.order_id))
    .where(and(eq(stockChanges.lot_id, id), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(
    rows.map(({ change, order_number }) => ({ ...change, order_number })),
    (row) => [row.number],
  );
}

export async function listOrdersOfLot(
  ctx: Context,
  actor: Member,
  id: string,
  query: Read<'GET /lots/:id/orders', 'query'>,
) {
  await requireOwn(ctx, actor, id);
  const page = keyset(query, 'desc', orders.number);
  const stage =
    query.stage === 'sold'
      ? notInArray(orders.status, ['quoted', 'cancelled'])
      : and(eq(orders.status, 'quoted'), gt(orders.expires_at, ctx.now));
  const rows = await ctx.db
    .select({ order: orders, buyer_name: businesses.legal_name })
    .from(orders)
    .innerJoin(businesses, eq(businesses.id, orders.buyer_id))
    .where(and(eq(orders.lot_id, id), stage, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(
    rows.map(({ order, buyer_name }) => ({ ...order, buyer_name })),
    (row) => [row.number],
  );
}
