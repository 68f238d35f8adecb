import { type Day, momentOf } from '@agri/core/rules/dates';
import { sum } from '@agri/core/rules/decimal';
import type { Paise } from '@agri/core/rules/money';
import { and, eq, gte, or, sql } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { type Business, businesses } from '../../../base/tables/accounts';
import { disputes } from '../../../base/tables/delivery';
import { orders } from '../../../base/tables/trade';
import { areRelated } from '../../trade/parties';

/** One row for each partner and month, from the orders that have run their course since `from`. */
function dealingsOf(ctx: Context, { id }: Business, from: Day) {
  const bought = eq(orders.buyer_id, id);
  const side = sql`case when ${bought} then 'buyer' else 'supplier' end`;
  const accepted = sql`${orders.status} = 'quality_accepted'`;
  const counted = sql`${accepted} and ${orders.refunded_amount} < ${orders.total_amount}`;
  const atFault = sql`${disputes.lost_by} = ${side} or (${orders.cancel_cause} = ${side} and ${orders.confirmed_at} is not null)`;
  // Each side's own price, so that no figure gives away the other's.
  const goods = sql`case when ${bought} then ${orders.goods_amount} else -round(${orders.supplier_price}::numeric * ${orders.qty} / 100) end`;
  const kept = sql`trunc(${goods} * (${orders.total_amount} - ${orders.refunded_amount}) / ${orders.total_amount})`;
  const month = sql<string>`to_char(${orders.closed_at} at time zone interval '05:30', 'YYYY-MM')`;
  return ctx.db
    .select({
      partner: {
        id: businesses.id,
        pan: businesses.pan,
        bank_account_digest: businesses.bank_account_digest,
      },
      month,
      counted: sql<number>`count(*) filter (where ${counted})`,
      net_bought: sql<Paise>`coalesce(sum(${kept}) filter (where ${counted}), 0)`,
      ended: sql<number>`count(*) filter (where ${accepted} or ${atFault})`,
      at_fault: sql<number>`count(*) filter (where ${atFault})`,
    })
    .from(orders)
    .innerJoin(
      businesses,
      eq(businesses.id, sql`case when ${bought} then ${orders.supplier_id} else ${orders.buyer_id} end`),
    )
    .leftJoin(disputes, eq(disputes.order_id, orders.id))
    .where(and(or(bought, eq(orders.supplier_id, id)), gte(orders.closed_at, momentOf(from))))
    .groupBy(businesses.id, month);
}

/** What a business's orders say about it. Goods passed back and forth between one pair count only for the difference. */
export async function tradeRecordOf(ctx: Context, business: Business, from: Day) {
  const dealings = await dealingsOf(ctx, business, from);
  const counted = dealings.filter((dealing) => dealing.counted > 0 && !areRelated(business, dealing.partner));
  const netWith = new Map<string, Paise>();
  for (const { partner, net_bought } of counted)
    netWith.set(partner.id, (netWith.get(partner.id) ?? 0) + net_bought);
  return {
    counted_trade: sum([...netWith.values()].map(Math.abs)),
    counted_orders: sum(counted.map((dealing) => dealing.counted)),
    active_months: new Set(counted.map(({ month }) => month)).size,
    partners: netWith.size,
    orders: sum(dealings.map(({ ended }) => ended)),
    at_fault: sum(dealings.map(({ at_fault }) => at_fault)),
  };
}
