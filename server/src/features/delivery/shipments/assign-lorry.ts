import type { Read } from '@agri/core/contract/index';
import { dayOf } from '@agri/core/rules/dates';
import { MAX_LORRIES } from '@agri/core/rules/delivery/lorries';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { refuse } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { shipments } from '../../../base/tables/delivery';
import { lockOrder } from '../../trade/orders/find-order';
import { lorriesOf, UNDER_WAY } from '../delivery-facts';
import { tellSide } from '../../trade/orders/tell-side';
import { checkBooking } from './check-booking';
import { wordsFor } from './lorries';
import { presentLorry } from './present-lorry';

export async function assignLorry(
  ctx: Context,
  actor: Actor,
  orderId: string,
  asked: Read<'POST /orders/:id/shipments', 'body'>,
) {
  const { order, side } = await lockOrder(ctx, actor, orderId);
  if (!UNDER_WAY.includes(order.status)) refuse('not_awaiting_lorries');
  const others = await lorriesOf(ctx, order);
  if (others.length >= MAX_LORRIES) refuse('too_many_lorries', { max: MAX_LORRIES });
  const booking = {
    ...asked,
    pickup_on: asked.pickup_on ?? (asked.eta < ctx.now ? dayOf(asked.eta) : ctx.today),
  };
  checkBooking(ctx, order, others, booking);

  const lorry = only(
    await ctx.db
      .insert(shipments)
      .values({ ...booking, order_id: order.id, created_at: ctx.now })
      .returning(),
  );
  const params = wordsFor(lorry);
  await logEvent(ctx, actor, { event: 'lorry_assigned', subject_id: order.id, details: params });
  await tellSide(ctx, order, 'supplier', { kind: 'lorry_to_load', params, urgent: true });
  await tellSide(ctx, order, 'buyer', { kind: 'lorry_assigned', params });
  return presentLorry(ctx, actor.language, side, lorry);
}
