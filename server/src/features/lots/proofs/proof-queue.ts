import type { Read } from '@agri/core/contract/index';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { keyset } from '../../../base/paging';
import { businesses } from '../../../base/tables/accounts';
import { lots, qualityProofs } from '../../../base/tables/lots';
import { showProof, thumbnailOfLot } from '../proof-copies';

const waiting = (where?: SQL) =>
  and(eq(qualityProofs.status, 'pending'), ne(lots.status, 'withdrawn'), where);
const ofLot = eq(lots.id, qualityProofs.lot_id);

export const proofsToCheck = (ctx: Context) =>
  ctx.db.select({ id: qualityProofs.id }).from(qualityProofs).innerJoin(lots, ofLot).where(waiting());

export async function listProofsToCheck(ctx: Context, query: Read<'GET /ops/proofs', 'query'>) {
  const page = keyset(query, 'asc', qualityProofs.submitted_at, qualityProofs.number);
  const rows = await ctx.db
    .select({
      proof: qualityProofs,
      lot: lots,
      supplier: { id: businesses.id, legal_name: businesses.legal_name },
    })
    .from(qualityProofs)
    .innerJoin(lots, ofLot)
    .innerJoin(businesses, eq(businesses.id, lots.supplier_id))
    .where(waiting(page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const items = await Promise.all(
    rows.map(async ({ proof, lot, supplier }) => ({
      ...(await showProof(ctx, proof)),
      lot: { ...lot, thumbnail_url: thumbnailOfLot(ctx, lot) },
      supplier,
      checked_before: proof.decided_at !== null,
    })),
  );
  return page.pageOf(items, (item) => [item.submitted_at, item.number]);
}
