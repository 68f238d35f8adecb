import { addDays, dayOf } from '@agri/core/rules/dates';
import type { Context } from '../../../base/context';
import { refuseField } from '../../../base/refusal';
import type { Shipment } from '../../../base/tables/delivery';
import type { Order } from '../../../base/tables/trade';
import { unassignedQty } from './lorries';

const FURTHEST_ETA_DAYS = 365;

/** A time may be past, since staff also record trips after the event, but not before the order existed. */
export function checkBooking(
  ctx: Context,
  order: Order,
  others: Shipment[],
  { qty, pickup_on, eta }: Pick<Shipment, 'qty' | 'pickup_on' | 'eta'>,
): void {
  const left = unassignedQty(order, others);
  if (qty > left) refuseField('qty', 'above_unassigned', { left });

  const earliest = dayOf(order.created_at);
  const latest = addDays(ctx.today, FURTHEST_ETA_DAYS);
  const arrival = dayOf(eta);
  if (arrival < earliest) refuseField('eta', 'too_early', { earliest });
  if (arrival > latest) refuseField('eta', 'too_late', { latest });
  if (pickup_on < earliest) refuseField('pickup_on', 'too_early', { earliest });
  if (pickup_on > arrival) refuseField('eta', 'too_early', { earliest: pickup_on });
}
