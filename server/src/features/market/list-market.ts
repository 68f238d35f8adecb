import type { Read } from '@agri/core/contract/index';
import { STATE_CODES, type StateCode } from '@agri/core/rules/places';
import { and, eq, gte, isNotNull, lte, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import { keyset } from '../../base/paging';
import { refuseField } from '../../base/refusal';
import { businesses } from '../../base/tables/accounts';
import { commodities } from '../../base/tables/catalogue';
import { lots } from '../../base/tables/lots';
import { thumbnailOfLot } from '../lots/proof-copies';
import { lotsMatching } from '../lots/search-lots';
import { freightRate } from '../settings/sale-terms';
import { readSettings, type Settings } from '../settings/store';
import { deliveredTerms, destinationOf } from './delivered-terms';

type Query = Read<'GET /lots', 'query'>;

export const marketColumns = {
  id: lots.id,
  number: lots.number,
  commodity_id: lots.commodity_id,
  grade: lots.grade,
  variety: lots.variety,
  qty_available: lots.qty_available,
  buyer_price: lots.buyer_price,
  status: lots.status,
  proof_count: lots.proof_count,
  photo_path: lots.photo_path,
  location: lots.location,
  state: lots.state,
  gst_pct: commodities.gst_pct,
};

/** Within one commodity the tax rate is the same, so price plus freight sorts as the landed price does. */
function priceWithFreight(settings: Settings, to: StateCode | undefined): SQL<number> {
  const rates = Object.fromEntries(
    STATE_CODES.map((from) => [from, to ? freightRate(settings, from, to) : 0]),
  );
  return sql`(${lots.buyer_price} + (${JSON.stringify(rates)}::text::jsonb ->> ${lots.state})::bigint)`;
}

function filtersOf({ commodity_id, grade, state, min_qty, lab_report, max_moisture }: Query) {
  return and(
    commodity_id ? eq(lots.commodity_id, commodity_id) : undefined,
    grade && eq(lots.grade, grade),
    state && eq(lots.state, state),
    min_qty ? gte(lots.qty_available, min_qty) : undefined,
    lab_report ? isNotNull(lots.lab_tested_on) : undefined,
    max_moisture === undefined ? undefined : lte(lots.moisture_pct, max_moisture),
  );
}

export async function listMarket(ctx: Context, actor: Actor, query: Query) {
  const { sort, q } = query;
  if (sort === 'landed' && !query.commodity_id) refuseField('sort', 'landed_needs_commodity');
  const settings = await readSettings(ctx);
  const key =
    sort === 'newest'
      ? lots.listed_at
      : sort === 'price'
        ? lots.buyer_price
        : priceWithFreight(settings, destinationOf(actor, settings));
  const page = keyset(query, sort === 'newest' ? 'desc' : 'asc', key, lots.number);
  const rows = await ctx.db
    .select({ ...marketColumns, sorted_by: key })
    .from(lots)
    .innerJoin(businesses, eq(businesses.id, lots.supplier_id))
    .innerJoin(commodities, eq(commodities.id, lots.commodity_id))
    .where(
      and(
        sql`${lots.on_market}`,
        eq(businesses.status, 'verified'),
        filtersOf(query),
        q ? await lotsMatching(ctx, q) : undefined,
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const { items, next_cursor } = page.pageOf(rows, (lot) => [lot.sorted_by, lot.number]);
  return {
    next_cursor,
    items: items.map((lot) => ({
      ...lot,
      ...deliveredTerms(actor, settings, lot),
      thumbnail_url: thumbnailOfLot(ctx, lot),
    })),
  };
}
