import type { Read } from '@agri/core/contract/index';
import { STATE_CODES, type StateCode } from '@agri/core/rules/places';
import { and, eq, gte, isNotNull, lte, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import type { Db } from '../../base/database/database';
import { keyset } from '../../base/paging';
import { refuseField } from '../../base/refusal';
import { prepared } from '../../base/rows';
import { businesses } from '../../base/tables/accounts';
import { commodities } from '../../base/tables/catalogue';
import { lots } from '../../base/tables/lots';
import { thumbnailOfLot } from '../lots/proof-copies';
import { lotsMatching } from '../lots/search-lots';
import { freightRate } from '../settings/sale-terms';
import { readSettings, type Settings } from '../settings/store';
import { deliveredTerms, destinationOf } from './delivered-terms';

type Query = Read<'GET /lots', 'query'>;
type Page = ReturnType<typeof keyset>;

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
  district: sql<string>`${lots.location} ->> 'district'`,
  state: lots.state,
  gst_pct: commodities.gst_pct,
};

const given = sql.placeholder;

const SORT_KEYS = {
  newest: lots.listed_at,
  price: lots.buyer_price,
  // Within one commodity the tax rate is the same, so price plus freight sorts as the landed price does.
  landed: sql<number>`(${lots.buyer_price} + (${given('freight')}::text::jsonb ->> ${lots.state})::bigint)`,
};

const FILTERS = {
  commodity_id: eq(lots.commodity_id, given('commodity_id')),
  grade: eq(lots.grade, given('grade')),
  state: eq(lots.state, given('state')),
  min_qty: gte(lots.qty_available, given('min_qty')),
  lab_report: isNotNull(lots.lab_tested_on),
  max_moisture: lte(lots.moisture_pct, given('max_moisture')),
};
type Filter = keyof typeof FILTERS;

function marketPage(db: Db, sort: Query['sort'], filters: Filter[], page: Page, search?: SQL) {
  const chosen = filters.map((filter) => FILTERS[filter]);
  return db
    .select({ ...marketColumns, sorted_by: SORT_KEYS[sort] })
    .from(lots)
    .innerJoin(businesses, eq(businesses.id, lots.supplier_id))
    .innerJoin(commodities, eq(commodities.id, lots.commodity_id))
    .where(
      and(
        sql`${lots.on_market}`,
        eq(businesses.status, 'verified'),
        ...chosen,
        search,
        page.beyond([given('key'), given('number')]),
      ),
    )
    .orderBy(...page.orderBy)
    .limit(given('limit'));
}

/** One prepared query for each mix of sort and filters that has been asked for. There are a few hundred at most. */
const pagesByMix = new Map<
  string,
  (db: Db, values: Record<string, unknown>) => Promise<Awaited<ReturnType<typeof marketPage>>>
>();

function freightTo(settings: Settings, to: StateCode | undefined): string {
  return JSON.stringify(
    Object.fromEntries(STATE_CODES.map((from) => [from, to ? freightRate(settings, from, to) : 0])),
  );
}

export async function listMarket(ctx: Context, actor: Actor, query: Query) {
  const { sort, q } = query;
  if (sort === 'landed' && !query.commodity_id) refuseField('sort', 'landed_needs_commodity');
  const settings = await readSettings(ctx);
  const page = keyset(query, sort === 'newest' ? 'desc' : 'asc', SORT_KEYS[sort], lots.number);
  const filters = (Object.keys(FILTERS) as Filter[]).filter(
    (filter) => query[filter] !== undefined && query[filter] !== false,
  );
  const [key, number] = page.from ?? [];
  const values = {
    ...query,
    key,
    number,
    limit: page.limit,
    freight: sort === 'landed' && freightTo(settings, destinationOf(actor, settings)),
  };

  const mix = [sort, ...filters, !!page.from].join();
  const unsearched = pagesByMix.get(mix) ?? prepared((db) => marketPage(db, sort, filters, page));
  pagesByMix.set(mix, unsearched);
  const rows = await (q
    ? marketPage(ctx.db, sort, filters, page, await lotsMatching(ctx, q)).execute(values)
    : unsearched(ctx.db, values));

  const { items, next_cursor } = page.pageOf(rows, (lot) => [lot.sorted_by, lot.number]);
  return {
    next_cursor,
    items: items.map((lot) =>
      Object.assign(lot, deliveredTerms(actor, settings, lot), {
        location: lot,
        thumbnail_url: thumbnailOfLot(ctx, lot),
      }),
    ),
  };
}
