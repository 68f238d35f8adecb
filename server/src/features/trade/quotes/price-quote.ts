import { type Paise, rupees } from '@agri/core/rules/money';
import { buyerPriceFor, marginOf } from '@agri/core/rules/pricing';
import { reference } from '@agri/core/rules/references';
import { and, eq, lte } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import { asAt, type Context } from '../../../base/context';
import { deadline } from '../../../base/jobs';
import { refuseField } from '../../../base/refusal';
import { type Quote, quotes, requirements } from '../../../base/tables/trade';
import { notify } from '../../notifications/notify';
import { amendOrder } from '../orders/move-order';
import { pricedBy } from '../orders/open-order';
import { tellSide } from '../orders/tell-side';
import { lockOpenQuote } from './find-quote';
import { amendQuote, undecided } from './quote-rows';

/** Pricing does not restart a quote's 48 hours. */
async function showToBuyer(ctx: Context, quote: Quote, buyer_price: Paise): Promise<void> {
  await amendQuote(ctx, quote.id, { buyer_price, status: 'priced', price_due_at: null });
  const [requirement] = quote.requirement_id
    ? await ctx.db.select().from(requirements).where(eq(requirements.id, quote.requirement_id))
    : [];
  if (!requirement) return;
  await notify(ctx, quote.buyer_id, {
    kind: 'quote_priced',
    params: { requirement: reference('requirement', requirement.number), price: buyer_price, qty: quote.qty },
    opens: 'requirement',
    subject_id: requirement.id,
    role: 'buyer',
    urgent: true,
  });
}

export async function priceQuote(ctx: Context, staff: Actor, id: string, buyer_price: Paise): Promise<void> {
  const { quote, ...parent } = await lockOpenQuote(ctx, staff, id);
  if (buyer_price < quote.supplier_price)
    refuseField('buyer_price', 'too_small', { min: rupees(quote.supplier_price) });
  const details = { buyer_price, margin_pct: marginOf(buyer_price, quote.supplier_price) };
  await logEvent(ctx, staff, { event: 'quote_priced', subject_id: quote.order_id ?? id, details });
  if (parent.requirement) return showToBuyer(ctx, quote, buyer_price);

  const order = await amendOrder(
    ctx,
    parent.order,
    pricedBy(await amendQuote(ctx, id, { buyer_price }), quote.qty),
  );
  await tellSide(ctx, order, 'buyer', { kind: 'order_repriced', params: { total: order.total_amount } });
}

export const applyStandingMargins = deadline(
  'price quotes',
  quotes,
  (ctx) => and(undecided, lte(quotes.price_due_at, ctx.now)),
  (ctx, quote) =>
    showToBuyer(
      asAt(ctx, quote.price_due_at ?? ctx.now),
      quote,
      buyerPriceFor(quote.supplier_price, quote.standing_margin),
    ),
);
