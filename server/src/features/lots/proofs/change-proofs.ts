import type { Read } from '@agri/core/contract/index';
import { and, eq, lt, ne } from 'drizzle-orm';
import type { Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { found } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { type Lot, qualityProofs } from '../../../base/tables/lots';
import { lockOwnLot } from '../own-lots';
import { showProof } from '../proof-copies';
import { addProofs } from './add-proofs';
import { summariseProofs } from './summarise-proofs';

/** The file stays, since a quote or an order may hold a copy of the proof. */
async function dropProof(ctx: Context, lot: Lot, id: string): Promise<void> {
  found(
    await ctx.db
      .delete(qualityProofs)
      .where(and(eq(qualityProofs.id, id), eq(qualityProofs.lot_id, lot.id)))
      .returning(),
  );
  await summariseProofs(ctx, lot.id);
}

export async function submitProof(
  ctx: Context,
  actor: Member,
  lotId: string,
  { replaces, ...proof }: Read<'POST /lots/:id/proofs', 'body'>,
) {
  const lot = await lockOwnLot(ctx, actor, lotId);
  if (replaces) await dropProof(ctx, lot, replaces);
  return showProof(ctx, only(await addProofs(ctx, actor, lot, [proof], () => '')));
}

export async function removeProof(ctx: Context, actor: Member, id: string) {
  const { lot_id } = found(await ctx.db.select().from(qualityProofs).where(eq(qualityProofs.id, id)));
  await dropProof(ctx, await lockOwnLot(ctx, actor, lot_id), id);
  return {};
}

/** Sends back to staff the proofs that no longer vouch for the lot: all of them if it now holds other goods. */
export async function recheckProofs(ctx: Context, lot: Lot, otherGoods: boolean): Promise<void> {
  const everHeld = lot.qty_available + lot.qty_sold;
  await ctx.db
    .update(qualityProofs)
    .set({ status: 'pending', covers_qty: everHeld, submitted_at: ctx.now })
    .where(
      and(
        eq(qualityProofs.lot_id, lot.id),
        ne(qualityProofs.status, 'rejected'),
        otherGoods ? undefined : lt(qualityProofs.covers_qty, everHeld),
      ),
    );
  await summariseProofs(ctx, lot.id);
}
