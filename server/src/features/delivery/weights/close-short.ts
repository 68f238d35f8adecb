import { addDays, type Day } from '@agri/core/rules/dates';
import { OVERDUE_AFTER_DAYS } from '@agri/core/rules/delivery/lorries';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { ensureClear, type Obstacle, obstacle } from '../../../base/refusal';
import type { Shipment } from '../../../base/tables/delivery';
import type { Order } from '../../../base/tables/trade';
import { lockOrder } from '../../trade/orders/find-order';
import { lorriesOf, UNDER_WAY } from '../delivery-facts';
import { arrivedOf, callOffTheRest } from '../shipments/lorries';
import { completeDelivery } from './complete-delivery';

export function whyNotCloseShort(order: Order, lorries: Shipment[], today: Day): Obstacle | null {
  if (!UNDER_WAY.includes(order.status) || !order.promised_date) return obstacle('not_under_way');
  if (!arrivedOf(lorries).length) return obstacle('nothing_arrived');
  const from = addDays(order.promised_date, OVERDUE_AFTER_DAYS);
  return today < from ? obstacle('not_overdue_yet', { from }) : null;
}

export async function closeShort(ctx: Context, actor: Actor, orderId: string, reason: string): Promise<void> {
  const { order } = await lockOrder(ctx, actor, orderId);
  const lorries = await lorriesOf(ctx, order);
  ensureClear(whyNotCloseShort(order, lorries, ctx.today));
  await callOffTheRest(ctx, order);
  await logEvent(ctx, actor, { event: 'closed_short', subject_id: order.id, reason });
  await completeDelivery(ctx, actor, order, arrivedOf(lorries));
}
