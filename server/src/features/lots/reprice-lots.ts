import type { Read } from '@agri/core/contract/index';
import type { BasisPoints } from '@agri/core/rules/money';
import { buyerPriceFor } from '@agri/core/rules/pricing';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Actor, Member } from '../../base/actor';
import { logEvent } from '../../base/audit-log';
import type { Context } from '../../base/context';
import { found } from '../../base/refusal';
import { commodities } from '../../base/tables/catalogue';
import { type Lot, lots } from '../../base/tables/lots';
import { holdCommodities } from './listing-terms';
import { lockOwnLots, ownedBy } from './own-lots';

async function savePrices(
  ctx: Context,
  asks: Pick<Lot, 'id' | 'ask_price'>[],
  marginOf: (id: string) => BasisPoints,
): Promise<void> {
  const priced = asks.map(({ id, ask_price }) => ({
    id,
    ask_price,
    buyer_price: buyerPriceFor(ask_price, marginOf(id)),
  }));
  await ctx.db.execute(sql`
    update ${lots} set ask_price = priced.ask_price, buyer_price = priced.buyer_price
    from json_to_recordset(${JSON.stringify(priced)}::text::json) as priced (id uuid, ask_price bigint, buyer_price bigint)
    where ${lots.id} = priced.id`);
}

export async function repriceLots(
  ctx: Context,
  actor: Member,
  { prices }: Read<'POST /lots/reprice', 'body'>,
) {
  const ids = prices.map(({ id }) => id);
  const crops = await ctx.db
    .selectDistinct({ id: lots.commodity_id })
    .from(lots)
    .where(and(inArray(lots.id, ids), ownedBy(actor)));
  const commodityOf = await holdCommodities(
    ctx,
    crops.map(({ id }) => id),
  );
  const own = await lockOwnLots(ctx, actor, ids);
  await savePrices(
    ctx,
    prices,
    (id) => commodityOf(found(own.filter((lot) => lot.id === id.toLowerCase())).commodity_id).margin_pct,
  );
  return { changed: own.length };
}

/** A withdrawn lot is priced afresh when it is relisted. Quotes and orders keep their prices. */
export async function setStandingMargin(
  ctx: Context,
  staff: Actor,
  commodity_id: string,
  margin_pct: BasisPoints,
) {
  const commodity = found(
    await ctx.db.update(commodities).set({ margin_pct }).where(eq(commodities.id, commodity_id)).returning(),
  );
  const asks = await ctx.db
    .select({ id: lots.id, ask_price: lots.ask_price })
    .from(lots)
    .where(and(eq(lots.commodity_id, commodity_id), ne(lots.status, 'withdrawn')))
    .orderBy(lots.id)
    .for('no key update');
  await savePrices(ctx, asks, () => margin_pct);
  await logEvent(ctx, staff, {
    event: 'margin_set',
    subject_id: commodity_id,
    details: { commodity_id, margin_pct },
  });
  return commodity;
}
