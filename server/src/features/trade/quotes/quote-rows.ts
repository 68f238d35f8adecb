import { INDIA } from '@agri/core/rules/businesses';
import { after, HOUR } from '@agri/core/rules/dates';
import type { Place } from '@agri/core/rules/places';
import { QUOTE_HOURS, type QuoteEnding } from '@agri/core/rules/trading';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { type Obstacle, obstacle } from '../../../base/refusal';
import { only } from '../../../base/rows';
import type { Business } from '../../../base/tables/accounts';
import type { Commodity } from '../../../base/tables/catalogue';
import { type Quote, quotes } from '../../../base/tables/trade';
import { saleTerms } from '../../settings/sale-terms';
import { readSettings, requirePlatform } from '../../settings/store';

export const undecided = inArray(quotes.status, ['submitted', 'priced']);

export const stillOpen = (ctx: Context) => and(undecided, gt(quotes.expires_at, ctx.now));

/** Expiry holds on every read, whether or not its job has run. */
export function quoteAsOfNow(ctx: Context, quote: Quote): Quote {
  const lapsed = (quote.status === 'submitted' || quote.status === 'priced') && quote.expires_at <= ctx.now;
  return lapsed ? { ...quote, status: 'expired', price_due_at: null } : quote;
}

export function whyNotOpen(ctx: Context, quote: Quote): Obstacle | null {
  const { status } = quoteAsOfNow(ctx, quote);
  if (status === 'expired') return obstacle('quote_expired');
  return status === 'accepted' || status === 'rejected' ? obstacle('quote_closed') : null;
}

/** What the sale costs besides the goods. The quote keeps it, so a later change of rates cannot reach it. */
export async function termsOfSale(
  ctx: Context,
  buyer: Business,
  commodity: Commodity,
  pickup: Place,
  location: Place,
) {
  const settings = await readSettings(ctx);
  requirePlatform(settings);
  const { freight_rate, gst_pct, sale_within_state } = saleTerms(settings, {
    buyer_price: 0,
    gst_pct: commodity.gst_pct,
    from: pickup.state,
    to: location.state,
    exported: buyer.country !== INDIA,
  });
  return {
    pickup,
    location,
    freight_rate,
    gst_pct,
    sale_within_state,
    standing_margin: commodity.margin_pct,
  };
}

type NewQuote = Omit<typeof quotes.$inferInsert, 'id' | 'number' | 'expires_at' | 'created_at'>;

export async function submitQuote(ctx: Context, quote: NewQuote): Promise<Quote> {
  const fresh = {
    id: undefined,
    number: undefined,
    expires_at: after(ctx.now, QUOTE_HOURS * HOUR),
    created_at: ctx.now,
  };
  return only(
    await ctx.db
      .insert(quotes)
      .values({ ...quote, ...fresh })
      .returning(),
  );
}

export async function amendQuote(ctx: Context, id: string, changes: Partial<Quote>): Promise<Quote> {
  return only(await ctx.db.update(quotes).set(changes).where(eq(quotes.id, id)).returning());
}

export async function endQuotes(ctx: Context, which: SQL | undefined, ending: QuoteEnding): Promise<void> {
  await ctx.db
    .update(quotes)
    .set({
      status: 'rejected',
      ending,
      price_due_at: null,
      withdrawn_at: ending === 'withdrawn' ? ctx.now : null,
    })
    .where(and(which, stillOpen(ctx)));
}
