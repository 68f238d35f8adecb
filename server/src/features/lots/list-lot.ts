import type { Read } from '@agri/core/contract/index';
import { buyerPriceFor } from '@agri/core/rules/pricing';
import { type Member, requireRole } from '../../base/actor';
import type { Context } from '../../base/context';
import { refuse } from '../../base/refusal';
import { only } from '../../base/rows';
import { type Lot, lots, stockChanges } from '../../base/tables/lots';
import { holdCommodities, ownAddress, stockConfirmed } from './listing-terms';
import { readOwnLot } from './own-lots';
import { addProofs } from './proofs/add-proofs';

type Listing = Read<'POST /lots', 'body'>;

/** Two statements, however many lots there are. */
export async function listLots(
  ctx: Context,
  actor: Member,
  listings: Omit<Listing, 'proofs'>[],
): Promise<Lot[]> {
  requireRole(actor, 'supplier');
  const { business } = actor;
  if (business.deletion_requested_at) refuse('party_not_trading');
  const commodityOf = await holdCommodities(
    ctx,
    listings.map(({ commodity_id }) => commodity_id),
  );
  const fresh = {
    ...(await stockConfirmed(ctx)),
    supplier_id: business.id,
    listed_at: ctx.now,
    created_at: ctx.now,
  };
  const listed = await ctx.db
    .insert(lots)
    .values(
      listings.map((listing) => ({
        ...listing,
        ...fresh,
        location: listing.location ?? ownAddress(business),
        buyer_price: buyerPriceFor(listing.ask_price, commodityOf(listing.commodity_id).margin_pct),
      })),
    )
    .onConflictDoNothing({ target: lots.id })
    .returning();
  if (listed.length < listings.length) refuse('lot_already_listed');
  await ctx.db.insert(stockChanges).values(
    listed.map(({ id, qty_available: qty }) => ({
      lot_id: id,
      cause: 'listed' as const,
      change: qty,
      qty_after: qty,
      created_at: ctx.now,
    })),
  );
  return listed;
}

export async function listLot(ctx: Context, actor: Member, { proofs, ...listing }: Listing) {
  const lot = only(await listLots(ctx, actor, [listing]));
  await addProofs(ctx, actor, lot, proofs);
  return readOwnLot(ctx, actor, lot.id);
}
