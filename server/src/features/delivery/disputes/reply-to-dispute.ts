import type { Read } from '@agri/core/contract/index';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { refuse } from '../../../base/refusal';
import { lockOrder } from '../../trade/orders/find-order';
import { requireUploads } from '../../uploads/require-uploads';
import { amendDispute, requireOpenDispute } from './dispute-rows';
import { presentDispute } from './present-dispute';

export async function replyToDispute(
  ctx: Context,
  actor: Actor,
  orderId: string,
  { reply, files }: Read<'POST /orders/:id/dispute/reply', 'body'>,
) {
  const { order, side } = await lockOrder(ctx, actor, orderId);
  if (side !== 'supplier') refuse('supplier_replies');
  const dispute = await requireOpenDispute(ctx, order);
  if (dispute.reply) refuse('already_replied');
  await requireUploads(ctx, actor, 'files', files);
  await logEvent(ctx, actor, { event: 'dispute_replied', subject_id: order.id });
  return presentDispute(ctx, await amendDispute(ctx, dispute, { reply, reply_files: files }));
}
