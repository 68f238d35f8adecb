import { reference } from '@agri/core/rules/references';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { found, refuse } from '../../../base/refusal';
import { lots, qualityProofs } from '../../../base/tables/lots';
import { notify } from '../../notifications/notify';
import { showProof } from '../proof-copies';
import { summariseProofs } from './summarise-proofs';

type Decision = { status: 'approved'; reason?: never } | { status: 'rejected'; reason: string };

export async function decideProof(ctx: Context, staff: Actor, id: string, { status, reason }: Decision) {
  const { lot } = found(
    await ctx.db
      .select({ lot: lots })
      .from(lots)
      .innerJoin(qualityProofs, eq(qualityProofs.lot_id, lots.id))
      .where(eq(qualityProofs.id, id))
      .for('no key update', { of: lots }),
  );
  const [proof] = await ctx.db
    .update(qualityProofs)
    .set({ status, rejection_reason: reason ?? null, decided_at: ctx.now })
    .where(and(eq(qualityProofs.id, id), eq(qualityProofs.status, 'pending')))
    .returning();
  if (!proof) refuse('already_decided');

  await summariseProofs(ctx, lot.id);
  const params = { lot: reference('lot', lot.number) };
  await logEvent(ctx, staff, {
    event: `proof_${status}`,
    subject_id: lot.supplier_id,
    reason,
    details: params,
  });
  await notify(ctx, lot.supplier_id, {
    kind: `proof_${status}`,
    params,
    opens: 'lot',
    subject_id: lot.id,
    role: 'supplier',
  });
  return showProof(ctx, proof);
}
