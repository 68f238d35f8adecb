import type { Read } from '@agri/core/contract/index';
import type { Role } from '@agri/core/rules/businesses';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { keyset } from '../../../base/paging';
import { shipments } from '../../../base/tables/delivery';
import { orders } from '../../../base/tables/trade';
import { stillToArrive } from './lorries';
import { presentLorry } from './present-lorry';

/** The lorries whose next step is this business's: to load them as a supplier, or to weigh them as a buyer. */
export function lorriesDue(ctx: Context, businessId: string, side: Role, where?: SQL) {
  const itsTurn = side === 'supplier' ? isNull(shipments.dispatched_at) : isNotNull(shipments.dispatched_at);
  return ctx.db
    .select({ lorry: shipments, order_number: orders.number, commodity_id: orders.commodity_id })
    .from(shipments)
    .innerJoin(orders, eq(orders.id, shipments.order_id))
    .where(and(stillToArrive, itsTurn, eq(orders[`${side}_id`], businessId), where));
}

export async function listLorriesDue(ctx: Context, actor: Member, query: Read<'GET /shipments', 'query'>) {
  const { side } = query;
  const soonest = side === 'supplier' ? 'pickup_on' : 'eta';
  const paging = keyset(query, 'asc', shipments[soonest], shipments.number);
  const rows = await lorriesDue(ctx, actor.business.id, side, paging.where)
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.pageOf(
    rows.map(({ lorry, ...order }) => ({ ...presentLorry(ctx, actor.language, side, lorry), ...order })),
    (lorry) => [lorry[soonest], lorry.number],
  );
}
