import { HUNDRED_PERCENT } from '@agri/core/rules/money';
import { and, eq, inArray, isNotNull, ne, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { only } from '../../base/rows';
import { disputes, shipments } from '../../base/tables/delivery';
import { supplierTallies, type SupplierTally } from '../../base/tables/lots';
import { orders } from '../../base/tables/trade';

const NO_TRADES = { orders_completed: 0, on_time_pct: null, weight_accuracy_pct: null, disputes_lost: 0 };

export function recordFrom(tally: Omit<SupplierTally, 'supplier_id'> | null | undefined) {
  const figures = tally ?? NO_TRADES;
  return { ...figures, new: figures.orders_completed + figures.disputes_lost === 0 };
}

/** One query for any number of suppliers. Gives a function from a supplier's id to its record. */
export async function supplierRecords(ctx: Context, supplierIds: string[]) {
  const tallies = await ctx.db
    .select()
    .from(supplierTallies)
    .where(inArray(supplierTallies.supplier_id, supplierIds));
  return (supplierId: string) => recordFrom(tallies.find(({ supplier_id }) => supplier_id === supplierId));
}

/** Rounded down, so that 100% means every time. */
const share = (part: SQL, whole: SQL) =>
  sql<number | null>`floor(${sql.raw(String(HUNDRED_PERCENT))}::numeric * ${part} / nullif(${whole}, 0))`;

/** For whoever closes a paid order, after that order and its dispute are saved. */
export async function recountSupplierRecord(ctx: Context, supplier_id: string): Promise<void> {
  // Taking the row first lets the count below see an order that closed at the same moment.
  await ctx.db
    .insert(supplierTallies)
    .values({ supplier_id })
    .onConflictDoUpdate({ target: supplierTallies.supplier_id, set: { supplier_id } });

  const arrived = sql`(select coalesce(sum(${shipments.received_qty}), 0) from ${shipments}
    where ${shipments.order_id} = ${orders.id})`;
  const onTime = sql`(${orders.delivered_at} at time zone interval '05:30')::date <= ${orders.promised_date}`;
  const tally = only(
    await ctx.db
      .select({
        orders_completed: sql<number>`count(${orders.quality_accepted_at})`,
        on_time_pct: share(sql`count(*) filter (where ${onTime})`, sql`count(*)`),
        weight_accuracy_pct: share(sql`sum(least(${arrived}, ${orders.qty}))`, sql`sum(${orders.qty})`),
        disputes_lost: sql<number>`count(*) filter (where ${disputes.lost_by} = 'supplier')`,
      })
      .from(orders)
      .leftJoin(disputes, eq(disputes.order_id, orders.id))
      .where(
        and(eq(orders.supplier_id, supplier_id), isNotNull(orders.closed_at), ne(orders.status, 'cancelled')),
      ),
  );
  await ctx.db.update(supplierTallies).set(tally).where(eq(supplierTallies.supplier_id, supplier_id));
}
