import { desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../base/context';
import { businesses } from '../../base/tables/accounts';
import { orders } from '../../base/tables/trade';

const LATEST = 10;

const buyer = alias(businesses, 'buyer');
const supplier = alias(businesses, 'supplier');

export function latestOrders(ctx: Context, where: SQL) {
  return ctx.db
    .select({ ...getTableColumns(orders), buyer_name: buyer.legal_name, supplier_name: supplier.legal_name })
    .from(orders)
    .innerJoin(buyer, eq(buyer.id, orders.buyer_id))
    .innerJoin(supplier, eq(supplier.id, orders.supplier_id))
    .where(where)
    .orderBy(desc(orders.number))
    .limit(LATEST);
}

/** Asks for each side by itself, so that both are read in order from an index. */
export async function latestOrdersOf(ctx: Context, businessId: string) {
  const bought = await latestOrders(ctx, eq(orders.buyer_id, businessId));
  const sold = await latestOrders(ctx, eq(orders.supplier_id, businessId));
  return [...bought, ...sold].sort((one, other) => other.number - one.number).slice(0, LATEST);
}
