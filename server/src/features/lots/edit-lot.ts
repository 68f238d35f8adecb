import { isDeepStrictEqual } from 'node:util';
import type { Read } from '@agri/core/contract/index';
import { buyerPriceFor } from '@agri/core/rules/pricing';
import { and, eq } from 'drizzle-orm';
import { type Member, requireRole } from '../../base/actor';
import type { Context } from '../../base/context';
import { ensureClear, found, refuse, refuseField } from '../../base/refusal';
import { only } from '../../base/rows';
import { type Lot, lots } from '../../base/tables/lots';
import { holdCommodities, stockConfirmed } from './listing-terms';
import { lockOwnLot, ownedBy, readOwnLot, wasQuoted, whyNotPublish } from './own-lots';
import { addProofs } from './proofs/add-proofs';
import { recheckProofs } from './proofs/change-proofs';
import { recordStockChange } from './stock';

/** Quotes and orders keep their own copy of what an edit changes. */
export async function editLot(
  ctx: Context,
  actor: Member,
  id: string,
  { proofs, version, status, ...changes }: Read<'PATCH /lots/:id', 'body'>,
) {
  requireRole(actor, 'supplier');
  const { commodity_id } = found(
    await ctx.db
      .select()
      .from(lots)
      .where(and(eq(lots.id, id), ownedBy(actor))),
  );
  const commodityOf = await holdCommodities(ctx, [commodity_id, changes.commodity_id ?? commodity_id]);
  const before = await lockOwnLot(ctx, actor, id);
  const edited: Lot = { ...before, ...changes };
  const differs = (detail: keyof Lot) => !isDeepStrictEqual(before[detail], edited[detail]);

  const counted = changes.qty_available !== undefined;
  if (counted && version === undefined) refuseField('version', 'required');
  if (counted && version !== before.version) refuse('lot_stock_moved', { available: before.qty_available });
  if (differs('commodity_id') && (await wasQuoted(ctx, before))) refuse('lot_commodity_locked');
  // Topping up a lot that had sold out puts it back on sale.
  const goesLive =
    before.status !== 'live' && (status === 'live' || (counted && before.status === 'sold_out'));
  if (goesLive && actor.business.deletion_requested_at) refuse('party_not_trading');
  if (goesLive) ensureClear(whyNotPublish(edited));

  const repriced = differs('ask_price') || differs('commodity_id') || goesLive;
  const lot = only(
    await ctx.db
      .update(lots)
      .set({
        ...changes,
        ...((counted || goesLive) && (await stockConfirmed(ctx))),
        ...(goesLive && { status: 'live', listed_at: ctx.now }),
        buyer_price: repriced
          ? buyerPriceFor(edited.ask_price, commodityOf(edited.commodity_id).margin_pct)
          : before.buyer_price,
        version: before.version + Number(differs('qty_available')),
      })
      .where(eq(lots.id, id))
      .returning(),
  );
  if (differs('qty_available'))
    await recordStockChange(ctx, lot, { cause: 'edited', change: lot.qty_available - before.qty_available });
  await recheckProofs(ctx, lot, differs('commodity_id') || differs('grade') || differs('location'));
  await addProofs(ctx, actor, lot, proofs);
  return readOwnLot(ctx, actor, id);
}
