import { eq } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { lots, type ProofCopy } from '../../../base/tables/lots';
import { approvedProofs } from '../proof-copies';

const byTestDate = (one: ProofCopy, other: ProofCopy) =>
  (one.tested_on ?? '').localeCompare(other.tested_on ?? '');

/** Brings what the Market shows and filters by up to date with the approved proofs. The lot must be locked. */
export async function summariseProofs(ctx: Context, lotId: string): Promise<void> {
  const approved = await approvedProofs(ctx, lotId);
  const latestReport = approved
    .filter(({ type }) => type === 'lab_report')
    .sort(byTestDate)
    .at(-1);
  await ctx.db
    .update(lots)
    .set({
      proof_count: approved.length,
      photo_path: approved.find(({ type }) => type === 'photo')?.file_path ?? null,
      lab_tested_on: latestReport?.tested_on ?? null,
      moisture_pct: latestReport?.params.moisture_pct ?? null,
    })
    .where(eq(lots.id, lotId));
}
