import type { Read } from '@agri/core/contract/index';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { ensureClear, refuse } from '../../../base/refusal';
import type { Order } from '../../../base/tables/trade';
import { issueForDispatch } from '../../documents/follow-order';
import { post } from '../../ledger/post';
import { moveOrder } from '../../trade/orders/move-order';
import { requireUploads } from '../../uploads/require-uploads';
import { tellSide } from '../../trade/orders/tell-side';
import { checkWeight } from './check-weight';
import { amendLorry, lockLorry, whyLorryIsNot, wordsFor } from './lorries';
import { presentLorry } from './present-lorry';

/** The buyer's advance becomes a sale when the goods first move. */
function bookSale(ctx: Context, order: Order): Promise<void> {
  return post(ctx, {
    cause: 'sale',
    subject_id: order.id,
    business_id: order.buyer_id,
    debit: { buyer_advances: order.total_amount },
    credit: { sales: order.goods_amount + order.freight_amount, gst_output: order.tax_amount },
  });
}

export async function dispatchLorry(
  ctx: Context,
  actor: Actor,
  id: string,
  { loaded_qty, slip }: Read<'POST /shipments/:id/dispatch', 'body'>,
) {
  const { order, side, lorry } = await lockLorry(ctx, actor, id);
  if (side === 'buyer') refuse('not_yours_to_record', { context: 'dispatch' });
  ensureClear(whyLorryIsNot(lorry, 'assigned'));
  checkWeight('loaded_qty', loaded_qty, lorry);
  await requireUploads(ctx, actor, 'slip', slip ? [slip] : []);

  const loaded = await amendLorry(ctx, lorry, { loaded_qty, loading_slip: slip, dispatched_at: ctx.now });
  const params = wordsFor(lorry, loaded_qty);
  await logEvent(ctx, actor, { event: 'lorry_left', subject_id: order.id, details: params });
  if (order.status === 'paid')
    await bookSale(ctx, await moveOrder(ctx, actor, order, 'dispatched', { dispatched_at: ctx.now }));
  await issueForDispatch(ctx, order, loaded);
  await tellSide(ctx, order, 'buyer', { kind: 'lorry_left', params, urgent: true });
  return presentLorry(ctx, actor.language, side, loaded);
}
