import { weightCredits } from '@agri/core/rules/delivery/credits';
import { eq } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { refuse } from '../../../base/refusal';
import { weightSettlements } from '../../../base/tables/delivery';
import { issuePurchaseStatement } from '../../documents/follow-order';
import { recountSupplierRecord } from '../../lots/supplier-records';
import { reweighReceivable } from '../../receivables/follow-order';
import { lockOrder } from '../../trade/orders/find-order';
import { creditBuyer } from '../credit-buyer';
import { lorriesOf, settlementOf } from '../delivery-facts';
import { amendLorry, wordsFor } from '../shipments/lorries';
import { tellBothSides } from '../../trade/orders/tell-side';
import { applyCorrections, type Corrections } from './apply-corrections';
import { weighOrder } from './weigh-order';

/** Staff have seen the slips. The weights that they fix are final, however large the loss. */
export async function fixWeights(
  ctx: Context,
  actor: Actor,
  orderId: string,
  { shipments, note }: { shipments: Corrections; note: string },
): Promise<void> {
  const { order } = await lockOrder(ctx, actor, orderId);
  const settlement = await settlementOf(ctx, order);
  if (!settlement || settlement.settled_at) refuse('weights_not_held');
  const lorries = applyCorrections(await lorriesOf(ctx, order), shipments);

  for (const { recorded, loaded_qty, received_qty } of lorries) {
    if (loaded_qty === recorded.loaded_qty && received_qty === recorded.received_qty) continue;
    await amendLorry(ctx, recorded, { loaded_qty, received_qty });
    await logEvent(ctx, actor, {
      event: 'lorry_reweighed',
      subject_id: order.id,
      details: {
        vehicle: wordsFor(recorded).vehicle,
        was_loaded: recorded.loaded_qty,
        was_received: recorded.received_qty,
        loaded: loaded_qty,
        received: received_qty,
      },
    });
  }

  const { weights } = weighOrder(order, lorries);
  await ctx.db
    .update(weightSettlements)
    .set({ ...weights, settled_at: ctx.now, review_note: note })
    .where(eq(weightSettlements.order_id, order.id));
  await logEvent(ctx, actor, { event: 'weights_fixed', subject_id: order.id, reason: note });
  await tellBothSides(ctx, order, {
    kind: 'weights_fixed',
    params: { loaded: weights.loaded_qty, received: weights.received_qty },
  });
  await reweighReceivable(ctx, order, weights.loaded_qty);
  await creditBuyer(ctx, order, weightCredits(order, weights));
  if (order.closed_at) await recountSupplierRecord(ctx, order.supplier_id);
  await issuePurchaseStatement(ctx, order);
}
