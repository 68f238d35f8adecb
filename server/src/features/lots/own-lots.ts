import { feeWaived } from '@agri/core/rules/pricing';
import { MIN_ORDER } from '@agri/core/rules/weight';
import { and, eq, exists, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import { type Member, whyUnverified } from '../../base/actor';
import type { Context } from '../../base/context';
import { found, type Obstacle, obstacle, offer, refuse } from '../../base/refusal';
import { type Lot, lots, type QualityProof, qualityProofs } from '../../base/tables/lots';
import { orders, quotes } from '../../base/tables/trade';
import { MAX_PROOFS } from '@agri/core/rules/lots';
import { showProofs, thumbnailOfLot } from './proof-copies';

export const ownedBy = (actor: Member) => eq(lots.supplier_id, actor.business.id);

/** Refuses the whole request if any of the lots is someone else's. */
export async function lockOwnLots(ctx: Context, actor: Member, ids: string[]): Promise<Lot[]> {
  const own = await ctx.db
    .select()
    .from(lots)
    .where(and(inArray(lots.id, ids), ownedBy(actor)))
    .orderBy(lots.id)
    .for('no key update');
  return own.length < new Set(ids).size ? refuse('not_found') : own;
}

export async function lockOwnLot(ctx: Context, actor: Member, id: string): Promise<Lot> {
  return found(await lockOwnLots(ctx, actor, [id]));
}

const quotesOf = (ctx: Context, lotId: string | typeof lots.id) =>
  ctx.db.select({ id: quotes.id }).from(quotes).where(eq(quotes.lot_id, lotId));

export async function wasQuoted(ctx: Context, lot: Lot): Promise<boolean> {
  const some = await quotesOf(ctx, lot.id).limit(1);
  return some.length > 0;
}

export function whyNotPublish({ qty_available }: Pick<Lot, 'qty_available'>): Obstacle | null {
  return qty_available < MIN_ORDER ? obstacle('lot_below_bulk', { min: MIN_ORDER }) : null;
}

export function whyNoMoreProofs(count: number): Obstacle | null {
  return count > MAX_PROOFS ? obstacle('lot_has_enough_proofs', { max: MAX_PROOFS }) : null;
}

const proofsThatAre = (ctx: Context, status: QualityProof['status']) =>
  ctx.db.$count(qualityProofs, and(eq(qualityProofs.lot_id, lots.id), eq(qualityProofs.status, status)));

export async function ownLotRows(ctx: Context, where: SQL | undefined, limit = 1) {
  const openRequests = sql`${orders.lot_id} = ${lots.id} and ${orders.status} = 'quoted' and exists (
    select from ${quotes} where ${quotes.id} = ${orders.quote_id} and ${quotes.expires_at} > ${ctx.now})`;
  const rows = await ctx.db
    .select({
      ...getTableColumns(lots),
      quoted: exists(quotesOf(ctx, lots.id)).mapWith(Boolean),
      proofs_pending: proofsThatAre(ctx, 'pending'),
      proofs_rejected: proofsThatAre(ctx, 'rejected'),
      open_requests: ctx.db.$count(orders, openRequests),
    })
    .from(lots)
    .where(where)
    .orderBy(sql`${lots.number} desc`)
    .limit(limit);
  return rows.map((lot) => ({
    ...lot,
    thumbnail_url: thumbnailOfLot(ctx, lot),
    fee_waived: feeWaived(lot.buyer_price, lot.ask_price),
    stock_to_confirm: lot.stock_to_confirm && lot.status === 'live',
  }));
}

export async function readOwnLot(ctx: Context, actor: Member, id: string) {
  const lot = found(await ownLotRows(ctx, and(eq(lots.id, id), ownedBy(actor))));
  const proofs = await ctx.db
    .select()
    .from(qualityProofs)
    .where(eq(qualityProofs.lot_id, id))
    .orderBy(qualityProofs.number);
  const unverified = whyUnverified(actor.business);
  const listed = lot.status === 'live' || lot.status === 'sold_out';
  return {
    ...lot,
    view: 'owner' as const,
    proofs: await showProofs(ctx, proofs),
    actions: offer(actor.language, {
      edit: unverified,
      publish: !listed && (unverified ?? whyNotPublish(lot)),
      confirm_stock: lot.status === 'live' && null,
      add_proof: unverified ?? whyNoMoreProofs(proofs.length + 1),
      withdraw: listed && null,
      delete: !lot.quoted && null,
    }),
  };
}
