import { daysBetween } from '@agri/core/rules/dates';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { prepared } from '../../base/rows';
import { type ProofCopy, qualityProofs } from '../../base/tables/lots';
import { readSettings } from '../settings/store';
import { lastingLinkTo, linkTo } from '../uploads/links';

const approvedOfLot = prepared((db) => {
  const { id, type, file_path, params, tested_on } = qualityProofs;
  return db
    .select({ id, type, file_path, params, tested_on })
    .from(qualityProofs)
    .where(and(eq(qualityProofs.lot_id, sql.placeholder('lotId')), eq(qualityProofs.status, 'approved')))
    .orderBy(qualityProofs.number);
});

export function approvedProofs(ctx: Context, lotId: string): Promise<ProofCopy[]> {
  return approvedOfLot(ctx.db, { lotId });
}

/** A copy has no status, since only approved proofs are copied. */
export async function showProof<Proof extends ProofCopy & { status?: string }>(ctx: Context, proof: Proof) {
  const { type, file_path, tested_on, status = 'approved' } = proof;
  const link = type === 'photo' && status === 'approved' ? lastingLinkTo : linkTo;
  const old =
    tested_on !== null && daysBetween(tested_on, ctx.today) > (await readSettings(ctx)).lab_report_fresh_days;
  return { ...proof, file: link(ctx, file_path), old };
}

export function showProofs<Proof extends ProofCopy>(ctx: Context, proofs: Proof[]) {
  return Promise.all(proofs.map((proof) => showProof(ctx, proof)));
}

export function thumbnailOfLot(ctx: Context, { photo_path }: { photo_path: string | null }): string | null {
  return photo_path && lastingLinkTo(ctx, photo_path).thumbnail_url;
}
