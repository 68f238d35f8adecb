import type { Read } from '@agri/core/contract/index';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { ensureClear } from '../../../base/refusal';
import { tellSide } from '../../trade/orders/tell-side';
import { checkBooking } from './check-booking';
import { amendLorry, lockLorry, whyLorryIsNot, wordsFor } from './lorries';
import { presentLorry } from './present-lorry';

/** On the road the ETA, vehicle and driver can still change, as after a breakdown, but the load cannot. */
export async function rebookLorry(
  ctx: Context,
  actor: Actor,
  id: string,
  changes: Read<'PATCH /shipments/:id', 'body'>,
) {
  const { order, side, lorry, others } = await lockLorry(ctx, actor, id);
  const wanted = { ...lorry, ...changes };
  const reloaded = wanted.qty !== lorry.qty || wanted.pickup_on !== lorry.pickup_on;
  ensureClear(reloaded ? whyLorryIsNot(lorry, 'assigned') : whyLorryIsNot(lorry, 'assigned', 'dispatched'));
  checkBooking(ctx, order, others, wanted);

  const retimed = wanted.eta.getTime() !== lorry.eta.getTime();
  const rebooked = await amendLorry(ctx, lorry, {
    ...changes,
    first_eta: lorry.first_eta ?? (retimed ? lorry.eta : null),
    late_noticed_at: retimed ? null : lorry.late_noticed_at,
  });
  const params = wordsFor(rebooked);
  await logEvent(ctx, actor, { event: 'lorry_rebooked', subject_id: order.id, details: params });

  const replaced = rebooked.vehicle_no !== lorry.vehicle_no;
  if (retimed || replaced) await tellSide(ctx, order, 'buyer', { kind: 'lorry_rebooked', params });
  if (!lorry.dispatched_at && (reloaded || replaced))
    await tellSide(ctx, order, 'supplier', { kind: 'lorry_to_load', params, urgent: true });
  return presentLorry(ctx, actor.language, side, rebooked);
}
