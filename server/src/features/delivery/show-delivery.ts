import { weightCredits } from '@agri/core/rules/delivery/credits';
import { and, eq, sql } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import { offer } from '../../base/refusal';
import { only } from '../../base/rows';
import type { Dispute, Shipment, WeightSettlement } from '../../base/tables/delivery';
import { type Order, orders } from '../../base/tables/trade';
import { transfers } from '../../base/tables/transfers';
import { readSettings } from '../settings/store';
import { findOrder, type Side } from '../trade/orders/find-order';
import { creditsOf, disputeOf, lorriesOf, settlementOf, UNDER_WAY } from './delivery-facts';
import { whyNotJudgeQuality } from './disputes/accept-quality';
import { whyNotDispute } from './disputes/open-dispute';
import { presentDispute } from './disputes/present-dispute';
import { lostOnTheWay, whyNotResolve } from './disputes/weigh-ruling';
import { partyNames } from './party-names';
import { arrivedOf, isLate, unassignedQty } from './shipments/lorries';
import { presentLorry } from './shipments/present-lorry';
import { whyNotCloseShort } from './weights/close-short';
import { presentPurchase, presentRefund, presentWeights } from './weights/present-settlement';

interface Delivery {
  order: Order;
  lorries: Shipment[];
  settlement: WeightSettlement | undefined;
  dispute: Dispute | undefined;
}

function actionsFor(ctx: Context, side: Side, { order, lorries, settlement, dispute }: Delivery) {
  const staff = side === 'staff';
  const awaited = staff && UNDER_WAY.includes(order.status);
  const partlyArrived = arrivedOf(lorries).length > 0;
  const judging = !whyNotJudgeQuality(order, side);
  const inDispute = !!dispute && !dispute.resolved_at;
  return {
    assign: awaited && unassignedQty(order, lorries) > 0 && null,
    close_short: awaited && partlyArrived && whyNotCloseShort(order, lorries, ctx.today),
    fix_weights: staff && settlement?.settled_at === null && null,
    accept_quality: judging && null,
    dispute: (judging || (awaited && !partlyArrived)) && whyNotDispute(order, side, lorries, ctx.now),
    reply: side === 'supplier' && inDispute && !dispute.reply && null,
    resolve: staff && inDispute && whyNotResolve(settlement),
  };
}

async function refundOf(ctx: Context, { order, settlement }: Delivery) {
  if (settlement && !settlement.settled_at)
    return presentRefund(order, weightCredits(order, settlement), 'held');
  const credits = await creditsOf(ctx, order);
  if (!credits.length) return null;
  if (order.payment_method === 'working_capital') return presentRefund(order, credits, 'off_credit');
  const { sent } = only(
    await ctx.db
      .select({ sent: sql<number>`coalesce(sum(${transfers.amount}), 0)` })
      .from(transfers)
      .where(
        and(
          eq(transfers.subject_id, order.id),
          eq(transfers.purpose, 'refund'),
          eq(transfers.status, 'captured'),
        ),
      ),
  );
  return presentRefund(order, credits, sent < order.refunded_amount ? 'sending' : 'sent');
}

function purchaseFrom({ order, lorries, settlement, dispute }: Delivery) {
  if (settlement) return presentPurchase(order, settlement.loaded_qty, dispute?.deduction);
  const lost = dispute?.borne_by === 'platform' && lostOnTheWay(order, lorries);
  return lost ? presentPurchase(order, lost) : null;
}

/** All that has happened to an order since it was paid. Each side's schema keeps only its own money. */
export async function showDelivery(ctx: Context, actor: Actor, orderId: string) {
  const { order, side } = await findOrder(ctx, actor, orderId);
  const lorries = await lorriesOf(ctx, order);
  const settlement = await settlementOf(ctx, order);
  const dispute = await disputeOf(ctx, order);
  const delivery = { order, lorries, settlement, dispute };
  const underWay = UNDER_WAY.includes(order.status);
  const pastPromise = !!order.promised_date && order.promised_date < ctx.today;
  const { transit_loss_tolerance, transit_loss_review } = order.delivery_terms ?? (await readSettings(ctx));

  return {
    ...order,
    ...only(await ctx.db.select(partyNames).from(orders).where(eq(orders.id, order.id))),
    view: side,
    late: underWay && (pastPromise || lorries.some((lorry) => isLate(lorry, ctx.now))),
    unassigned_qty: underWay ? unassignedQty(order, lorries) : 0,
    shipments: lorries
      // One that was called off before loading was never part of the journey.
      .filter((lorry) => lorry.dispatched_at ?? !lorry.called_off_at)
      .map((lorry) => presentLorry(ctx, actor.language, side, lorry)),
    transit_loss_tolerance,
    transit_loss_review,
    weights: settlement
      ? presentWeights(order, settlement, !settlement.settled_at, settlement.review_note)
      : null,
    dispute: dispute ? presentDispute(ctx, dispute) : null,
    refund: side === 'supplier' ? null : await refundOf(ctx, delivery),
    purchase: purchaseFrom(delivery),
    actions: offer(actor.language, actionsFor(ctx, side, delivery)),
  };
}
