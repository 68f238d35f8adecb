import type { CancelCause } from '@agri/core/rules/trading';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { ensureClear } from '../../../base/refusal';
import { type Order, orders, quotes } from '../../../base/tables/trade';
import { returnStock } from '../../lots/stock';
import { sideOf } from '../parties';
import { endQuotes } from '../quotes/quote-rows';
import { giveBackPart } from '../requirements/filling';
import { lockOrder } from './find-order';
import { moveOrder, orderAsOfNow, whyNotMove } from './move-order';
import { strikeBuyer } from './ordering-pause';
import { tellSide } from './tell-side';

/** Cancels a locked, unpaid order, and gives back whatever its confirmation took. */
export async function callOff(
  ctx: Context,
  actor: Actor | null,
  order: Order,
  cause: CancelCause,
  reason?: string,
): Promise<void> {
  const changes = { cancelled_at: ctx.now, closed_at: ctx.now, cancel_cause: cause, cancel_reason: reason };
  await moveOrder(ctx, actor, order, 'cancelled', changes, reason);
  const confirmed = order.status === 'confirmed';
  if (confirmed) {
    if (cause === 'buyer' || cause === 'missed_payment') await strikeBuyer(ctx, order);
    if (order.requirement_id) await giveBackPart(ctx, order.requirement_id, order.qty);
    if (order.lot_id) await returnStock(ctx, order.lot_id, order.qty, order.id);
  } else {
    const ending =
      cause === 'offer_declined'
        ? 'declined'
        : cause === 'supplier' || cause === 'lot_withdrawn'
          ? 'withdrawn'
          : 'order_cancelled';
    await endQuotes(ctx, eq(quotes.id, order.quote_id), ending);
  }

  const canceller = actor && sideOf(actor, order);
  const news = { kind: 'order_cancelled', params: { context: cause }, urgent: confirmed } as const;
  if (canceller !== 'buyer') await tellSide(ctx, order, 'buyer', news);
  if (canceller !== 'supplier' && confirmed) await tellSide(ctx, order, 'supplier', news);
}

export async function cancelOrder(ctx: Context, actor: Actor, id: string, reason: string): Promise<void> {
  const { order, side } = await lockOrder(ctx, actor, id);
  ensureClear(whyNotMove(orderAsOfNow(ctx, order), 'cancelled', side));
  await callOff(ctx, actor, order, side, reason);
}

export async function callOffAll(ctx: Context, which: SQL | undefined, cause: CancelCause): Promise<void> {
  const unpaid = await ctx.db.select().from(orders).where(which).orderBy(orders.number).for('no key update');
  for (const order of unpaid) await callOff(ctx, null, order, cause);
}

/** Quotes on requirements that named the lot go with it. */
export async function cancelQuotedOrdersOfLot(ctx: Context, lotId: string): Promise<void> {
  await callOffAll(ctx, and(eq(orders.lot_id, lotId), eq(orders.status, 'quoted')), 'lot_withdrawn');
  await endQuotes(ctx, eq(quotes.lot_id, lotId), 'withdrawn');
}
