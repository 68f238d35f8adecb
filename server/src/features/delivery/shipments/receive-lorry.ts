import type { Read } from '@agri/core/contract/index';
import { sum } from '@agri/core/rules/decimal';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { ensureClear, refuse, refuseField } from '../../../base/refusal';
import { requireUploads } from '../../uploads/require-uploads';
import { tellSide } from '../../trade/orders/tell-side';
import { completeDelivery } from '../weights/complete-delivery';
import { checkWeight } from './check-weight';
import { amendLorry, arrivedOf, lockLorry, whyLorryIsNot, wordsFor } from './lorries';
import { presentLorry } from './present-lorry';

export async function receiveLorry(
  ctx: Context,
  actor: Actor,
  id: string,
  { received_qty, slip }: Read<'POST /shipments/:id/deliver', 'body'>,
) {
  const { order, side, lorry, others } = await lockLorry(ctx, actor, id);
  if (side === 'supplier') refuse('not_yours_to_record', { context: 'deliver' });
  ensureClear(whyLorryIsNot(lorry, 'dispatched'));
  if (!received_qty && side !== 'staff') refuseField('received_qty', 'too_small', { min: '0.01' });
  checkWeight('received_qty', received_qty, lorry);
  await requireUploads(ctx, actor, 'slip', slip ? [slip] : []);

  const received = await amendLorry(ctx, lorry, {
    received_qty,
    weighbridge_slip: slip,
    delivered_at: ctx.now,
  });
  const params = wordsFor(lorry, received_qty);
  await logEvent(ctx, actor, { event: 'lorry_arrived', subject_id: order.id, details: params });
  await tellSide(ctx, order, 'supplier', { kind: 'lorry_arrived', params });

  const arrived = arrivedOf([...others, received]);
  if (sum(arrived.map(({ qty }) => qty)) === order.qty) await completeDelivery(ctx, actor, order, arrived);
  return presentLorry(ctx, actor.language, side, received);
}
