import { eq } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { refuse } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { type Dispute, disputes } from '../../../base/tables/delivery';
import type { Order } from '../../../base/tables/trade';
import { disputeOf } from '../delivery-facts';

export async function requireOpenDispute(ctx: Context, order: Order): Promise<Dispute> {
  const dispute = (await disputeOf(ctx, order)) ?? refuse('no_open_dispute');
  return dispute.resolved_at ? refuse('already_decided') : dispute;
}

export async function amendDispute(
  ctx: Context,
  dispute: Dispute,
  changes: Partial<Dispute>,
): Promise<Dispute> {
  return only(await ctx.db.update(disputes).set(changes).where(eq(disputes.id, dispute.id)).returning());
}
