import { randomUUID } from 'node:crypto';
import type { Read } from '@agri/core/contract/index';
import { and, eq, ne, sql } from 'drizzle-orm';
import { type Member, requireRole } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { found, refuse, refuseField } from '../../../base/refusal';
import { prepared } from '../../../base/rows';
import { businesses } from '../../../base/tables/accounts';
import { commodities } from '../../../base/tables/catalogue';
import { lots } from '../../../base/tables/lots';
import { approvedProofs } from '../../lots/proof-copies';
import { deliveryPlace, requireFitToTrade } from '../parties';
import { submitQuote, termsOfSale } from '../quotes/quote-rows';
import { offerOf, tellOfOffer } from './negotiate';
import { openOrder } from './open-order';
import { requireOrderingOpen } from './ordering-pause';

const lotOnOffer = prepared((db) =>
  db
    .select({ lot: lots, supplier: businesses, commodity: commodities })
    .from(lots)
    .innerJoin(businesses, eq(businesses.id, lots.supplier_id))
    .innerJoin(commodities, eq(commodities.id, lots.commodity_id))
    .where(and(eq(lots.id, sql.placeholder('id')), ne(lots.status, 'draft')))
    .for('share', { of: lots }),
);

/** A live lot is its supplier's standing offer, so a request at its price needs no answer. */
export async function requestOrder(
  ctx: Context,
  actor: Member,
  input: Read<'POST /orders', 'body'>,
): Promise<string> {
  requireRole(actor, 'buyer');
  const { business: buyer } = actor;
  const { qty, offer_price } = input;
  const { lot, supplier, commodity } = found(await lotOnOffer(ctx.db, { id: input.lot_id }));
  if (lot.status === 'withdrawn') refuse('lot_off_market');
  requireFitToTrade(buyer, supplier);
  if (qty > lot.qty_available) refuseField('qty', 'above_available', { available: lot.qty_available });
  await requireOrderingOpen(ctx, buyer.id);

  const terms = await termsOfSale(
    ctx,
    buyer,
    commodity,
    lot.location,
    await deliveryPlace(ctx, buyer, input.location),
  );
  const listed = {
    buyer_price: lot.buyer_price,
    supplier_price: lot.ask_price,
    proposed_by: 'supplier',
    status: 'priced',
    round: 0,
  } as const;
  const quote = await submitQuote(ctx, {
    ...terms,
    ...(offer_price === undefined ? listed : offerOf(offer_price, { ...listed, ...terms })),
    order_id: randomUUID(),
    lot_id: lot.id,
    buyer_id: buyer.id,
    supplier_id: supplier.id,
    commodity_id: commodity.id,
    grade: lot.grade,
    variety: lot.variety,
    qty,
    proofs: lot.proof_count ? await approvedProofs(ctx, lot.id) : [],
  });
  const order = await openOrder(ctx, quote, { qty, supplier, gst_pct: commodity.gst_pct });
  if (offer_price !== undefined) await tellOfOffer(ctx, order);
  return order.id;
}
