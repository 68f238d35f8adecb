import { MAX_PRICE, type Paise, RUPEE, rupees } from '@agri/core/rules/money';
import { buyerPriceFor, supplierPriceFor } from '@agri/core/rules/pricing';
import { OFFER_ROUNDS } from '@agri/core/rules/trading';
import { eq } from 'drizzle-orm';
import type { Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { ensureClear, type Obstacle, obstacle, refuse, refuseField } from '../../../base/refusal';
import { type Order, type Quote, quotes } from '../../../base/tables/trade';
import { requireSide } from '../parties';
import { amendQuote, endQuotes, submitQuote, whyNotOpen } from '../quotes/quote-rows';
import { callOff } from './call-off';
import { lockOrder, quoteOf } from './find-order';
import { amendOrder } from './move-order';
import { pricedBy } from './open-order';
import { tellSide } from './tell-side';

/** A buyer's offer waits as `submitted`, and is `priced` once the supplier has accepted it. */
export function offerOf(
  price: Paise,
  against: Pick<Quote, 'standing_margin' | 'round'> & { buyer_price: Paise },
) {
  if (price >= against.buyer_price)
    refuseField('offer_price', 'offer_not_lower', { price: against.buyer_price });
  const supplier_price = supplierPriceFor(price, against.standing_margin);
  if (!supplier_price)
    refuseField('offer_price', 'too_small', { min: rupees(buyerPriceFor(RUPEE, against.standing_margin)) });
  return {
    buyer_price: price,
    supplier_price,
    proposed_by: 'buyer',
    status: 'submitted',
    round: against.round + 1,
  } as const;
}

export function tellOfOffer(ctx: Context, order: Order): Promise<void> {
  return tellSide(ctx, order, 'supplier', {
    kind: 'offer_made',
    params: { price: order.supplier_price, qty: order.qty },
    urgent: true,
  });
}

export function whyNotOffer({ round }: Pick<Quote, 'round'>): Obstacle | null {
  return round < OFFER_ROUNDS ? null : obstacle('no_offers_left');
}

async function takeTurn(ctx: Context, actor: Member, id: string, speaker: 'buyer' | 'supplier') {
  const { order, side } = await lockOrder(ctx, actor, id);
  requireSide(side, speaker);
  const quote = await quoteOf(ctx, order);
  ensureClear(whyNotOpen(ctx, quote));
  if (speaker === 'buyer' && quote.status === 'submitted') refuse('offer_unanswered');
  if (speaker === 'supplier' && quote.status !== 'submitted') refuse('no_offer_waiting');
  return { order, quote };
}

/** Each new price is a new quote on the same order. */
async function requote(ctx: Context, order: Order, old: Quote, changes: Partial<Quote>): Promise<Order> {
  await endQuotes(ctx, eq(quotes.id, old.id), 'replaced');
  return amendOrder(ctx, order, pricedBy(await submitQuote(ctx, { ...old, ...changes }), order.qty));
}

export async function makeOffer(ctx: Context, actor: Member, id: string, price: Paise): Promise<void> {
  const { order, quote } = await takeTurn(ctx, actor, id, 'buyer');
  ensureClear(whyNotOffer(quote));
  await tellOfOffer(
    ctx,
    await requote(ctx, order, quote, offerOf(price, { ...quote, buyer_price: order.buyer_price })),
  );
}

export async function acceptOffer(
  ctx: Context,
  actor: Member,
  id: string,
  expected: Paise | undefined,
): Promise<void> {
  const { order, quote } = await takeTurn(ctx, actor, id, 'supplier');
  if (expected !== undefined && expected !== quote.supplier_price)
    refuse('offer_changed', { price: quote.supplier_price });
  await amendQuote(ctx, quote.id, { status: 'priced' });
  await tellSide(ctx, order, 'buyer', {
    kind: 'offer_accepted',
    params: { price: order.buyer_price },
    urgent: true,
  });
}

export async function counterOffer(
  ctx: Context,
  actor: Member,
  id: string,
  supplier_price: Paise,
): Promise<void> {
  const { order, quote } = await takeTurn(ctx, actor, id, 'supplier');
  if (supplier_price <= quote.supplier_price)
    refuseField('supplier_price', 'counter_not_higher', { price: quote.supplier_price });
  const buyer_price = buyerPriceFor(supplier_price, quote.standing_margin);
  if (buyer_price > MAX_PRICE)
    refuseField('supplier_price', 'too_big', {
      max: rupees(supplierPriceFor(MAX_PRICE, quote.standing_margin)),
    });
  await requote(ctx, order, quote, {
    supplier_price,
    buyer_price,
    proposed_by: 'supplier',
    status: 'priced',
  });
  await tellSide(ctx, order, 'buyer', {
    kind: 'offer_countered',
    params: { price: buyer_price },
    urgent: true,
  });
}

export async function declineOffer(ctx: Context, actor: Member, id: string): Promise<void> {
  const { order } = await takeTurn(ctx, actor, id, 'supplier');
  await callOff(ctx, actor, order, 'offer_declined');
}
