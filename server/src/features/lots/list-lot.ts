import type { Read } from '@agri/core/contract/index';
import { buyerPriceFor } from '@agri/core/rules/pricing';
import { type Member, requireRole } from '../../base/actor';
import type { Context } from '../../base/context';
import { only } from '../../base/rows';
import { lots } from '../../base/tables/lots';
import { holdCommodities, ownAddress, stockConfirmed } from './listing-terms';
import { readOwnLot } from './own-lots';
import { addProofs } from './proofs/add-proofs';
import { recordStockChange } from './stock';

export async function listLot(
  ctx: Context,
  actor: Member,
  { proofs, ...details }: Read<'POST /lots', 'body'>,
) {
  requireRole(actor, 'supplier');
  const commodityOf = await holdCommodities(ctx, [details.commodity_id]);
  const lot = only(
    await ctx.db
      .insert(lots)
      .values({
        ...details,
        ...(await stockConfirmed(ctx)),
        supplier_id: actor.business.id,
        location: details.location ?? ownAddress(actor.business),
        buyer_price: buyerPriceFor(details.ask_price, commodityOf(details.commodity_id).margin_pct),
        listed_at: ctx.now,
        created_at: ctx.now,
      })
      .returning(),
  );
  await recordStockChange(ctx, lot, { cause: 'listed', change: lot.qty_available });
  await addProofs(ctx, actor, lot, proofs);
  return readOwnLot(ctx, actor, lot.id);
}
