import { addMonths, monthOf } from '@agri/core/rules/dates';
import { and, count, eq, gte, ne, sql, type SQLWrapper } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { explain } from '../../base/refusal';
import { only } from '../../base/rows';
import { lots } from '../../base/tables/lots';
import { receivables } from '../../base/tables/receivables';
import { showDebt } from './debt';
import { whyPayoutsHeld } from './request-early-payment';

const MONTHS_CHARTED = 6;

const total = (figure: SQLWrapper) => sql<number>`coalesce(sum(${figure}), 0)`;

export async function supplierOverview(ctx: Context, { business, language }: Member) {
  const own = eq(receivables.supplier_id, business.id);
  const firstDay = addMonths(`${monthOf(ctx.today)}-01`, 1 - MONTHS_CHARTED);
  const month = sql<string>`to_char(${receivables.delivered_on}, 'YYYY-MM')`;

  const stock = await ctx.db
    .select({ live_lots: count(), stock_on_offer: total(lots.qty_available) })
    .from(lots)
    .where(and(eq(lots.supplier_id, business.id), eq(lots.status, 'live')));
  const due = await ctx.db
    .select({ money_due: total(sql`${receivables.amount} - ${receivables.covered}`) })
    .from(receivables)
    .where(and(own, ne(receivables.status, 'paid')));
  const sales = await ctx.db
    .select({ month, amount: total(receivables.amount) })
    .from(receivables)
    .where(and(own, gte(receivables.delivered_on, firstDay)))
    .groupBy(month);

  const held = whyPayoutsHeld(business);
  return {
    ...only(stock),
    ...only(due),
    ...(await showDebt(ctx, business.id)),
    payouts_held: held && explain(language, held),
    monthly_sales: Array.from({ length: MONTHS_CHARTED }, (_, later) =>
      monthOf(addMonths(firstDay, later)),
    ).map((charted) => sales.find((sold) => sold.month === charted) ?? { month: charted, amount: 0 }),
  };
}
