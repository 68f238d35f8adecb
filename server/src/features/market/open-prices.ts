import type { Role } from '@agri/core/rules/businesses';
import { addMonths, after, DAY, momentOf, monthOf } from '@agri/core/rules/dates';
import { FEWEST_TRADES, RECENT_PRICE_DAYS } from '@agri/core/rules/lots';
import { and, count, eq, gte, sql } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import { found, refuse } from '../../base/refusal';
import { commodities } from '../../base/tables/catalogue';
import { orders } from '../../base/tables/trade';

const MONTHS_OF_TREND = 6;

export async function openPrices(ctx: Context, { business, user }: Actor, commodityId: string, side: Role) {
  if (side === 'supplier' && !user.staff && !business?.roles.includes('supplier'))
    refuse('wrong_role', { context: side });
  const commodity = found(await ctx.db.select().from(commodities).where(eq(commodities.id, commodityId)));

  // Percentiles rather than extremes, to the rupee, so that no one trade can be read off.
  const percentile = (share: '0.1' | '0.5' | '0.9') =>
    sql<number>`round(percentile_cont(${sql.raw(share)}) within group (order by ${orders[`${side}_price`]}) / 100)::bigint * 100`;
  const spread = {
    low: percentile('0.1'),
    middle: percentile('0.5'),
    high: percentile('0.9'),
    trades: count(),
  };
  const completedSince = (moment: Date) =>
    and(eq(orders.commodity_id, commodityId), gte(orders.quality_accepted_at, moment));
  const enough = gte(count(), FEWEST_TRADES);

  const [recent = null] = await ctx.db
    .select(spread)
    .from(orders)
    .where(completedSince(after(ctx.now, -RECENT_PRICE_DAYS * DAY)))
    .having(enough);
  const firstDay = addMonths(`${monthOf(ctx.today)}-01`, 1 - MONTHS_OF_TREND);
  const month = sql<string>`to_char(${orders.quality_accepted_at} at time zone interval '05:30', 'YYYY-MM')`;
  const monthly = await ctx.db
    .select({ ...spread, month })
    .from(orders)
    .where(completedSince(momentOf(firstDay)))
    .groupBy(month)
    .having(enough);

  return {
    ...commodity,
    recent,
    trend: Array.from({ length: MONTHS_OF_TREND }, (_, later) => monthOf(addMonths(firstDay, later))).map(
      (charted) => ({
        month: charted,
        prices: monthly.find((prices) => prices.month === charted) ?? null,
      }),
    ),
    listing: side === 'supplier' ? commodity : null,
  };
}
