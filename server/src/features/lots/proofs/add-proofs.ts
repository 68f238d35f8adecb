import type { Read } from '@agri/core/contract/index';
import { eq } from 'drizzle-orm';
import type { Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { ensureClear, refuseField } from '../../../base/refusal';
import type { Commodity } from '../../../base/tables/catalogue';
import { type Lot, type QualityProof, qualityProofs } from '../../../base/tables/lots';
import { readCommodity } from '../../catalogue/queries';
import { requireUploads } from '../../uploads/require-uploads';
import { whyNoMoreProofs } from '../own-lots';

type NewProof = Omit<Read<'POST /lots/:id/proofs', 'body'>, 'replaces'>;

function labFindings(
  ctx: Context,
  commodity: Commodity,
  { type, params = {}, tested_on }: NewProof,
  at: string,
) {
  if (type !== 'lab_report') return { params: {}, tested_on: null };
  if (!tested_on) refuseField(`${at}tested_on`, 'required');
  if (tested_on > ctx.today) refuseField(`${at}tested_on`, 'too_late', { latest: ctx.today });
  const tests = Object.keys(params);
  if (!tests.length) refuseField(`${at}params`, 'no_lab_values');
  const unsuited = tests.find((name) => !commodity.quality_limits.some(({ test }) => test === name));
  if (unsuited) refuseField(`${at}params.${unsuited}`, 'unsuited_lab_test');
  return { params, tested_on };
}

/** The lot must be locked. `pathOf` gives the start of each proof's field names in the request. */
export async function addProofs(
  ctx: Context,
  actor: Member,
  lot: Lot,
  proofs: NewProof[] = [],
  pathOf = (place: number) => `proofs.${place}.`,
): Promise<QualityProof[]> {
  if (!proofs.length) return [];
  const present = await ctx.db.$count(qualityProofs, eq(qualityProofs.lot_id, lot.id));
  ensureClear(whyNoMoreProofs(present + proofs.length));
  const commodity = await readCommodity(ctx, lot.commodity_id);

  const rows = [];
  for (const [place, proof] of proofs.entries()) {
    const { type, file_path } = proof;
    const kinds = type === 'photo' ? (['image'] as const) : undefined;
    await requireUploads(ctx, actor, `${pathOf(place)}file_path`, [file_path], kinds);
    rows.push({
      ...labFindings(ctx, commodity, proof, pathOf(place)),
      type,
      file_path,
      lot_id: lot.id,
      supplier_id: lot.supplier_id,
      covers_qty: lot.qty_available + lot.qty_sold,
      status: 'pending' as const,
      submitted_at: ctx.now,
      created_at: ctx.now,
    });
  }
  return ctx.db.insert(qualityProofs).values(rows).returning();
}
