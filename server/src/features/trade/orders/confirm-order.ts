import { addDays, type Day, endOf } from '@agri/core/rules/dates';
import type { Paise } from '@agri/core/rules/money';
import { and, eq, isNull } from 'drizzle-orm';
import type { Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { ensureClear, refuse } from '../../../base/refusal';
import type { Business } from '../../../base/tables/accounts';
import { type Order, orders } from '../../../base/tables/trade';
import { lockBusiness, readBusiness } from '../../accounts/business/rows';
import { takeStock } from '../../lots/stock';
import { readSettings } from '../../settings/store';
import { requireFitToTrade, requireSide } from '../parties';
import { amendQuote, whyNotOpen } from '../quotes/quote-rows';
import { lockOrder, quoteOf } from './find-order';
import { moveOrder, whyNotMove } from './move-order';
import { requireOrderingOpen } from './ordering-pause';
import { tellSide } from './tell-side';

interface Confirmation {
  /** Locked, so that two of its confirmations cannot both pass the limit on unpaid orders. */
  buyer: Business;
  supplier: Business;
  expected_total: Paise | undefined;
  promised_date?: Day;
}

/** Freezes a quoted order's total and terms, and takes its stock. */
export async function sealOrder(
  ctx: Context,
  actor: Member,
  order: Order,
  { buyer, supplier, expected_total, promised_date }: Confirmation,
): Promise<void> {
  requireFitToTrade(buyer, supplier);
  if (expected_total !== undefined && expected_total !== order.total_amount)
    refuse('total_changed', { total: order.total_amount });
  await requireOrderingOpen(ctx, buyer.id);
  const settings = await readSettings(ctx);
  const { max_unpaid_orders, transit_loss_tolerance, transit_loss_review, quality_check_hours } = settings;
  const unpaid = await ctx.db.$count(
    orders,
    and(eq(orders.buyer_id, buyer.id), eq(orders.status, 'confirmed'), isNull(orders.closed_at)),
  );
  if (unpaid >= max_unpaid_orders) refuse('too_many_unpaid', { max: max_unpaid_orders });

  const payment_due_date = addDays(ctx.today, settings.payment_due_days);
  await amendQuote(ctx, order.quote_id, { status: 'accepted', order_id: order.id });
  await moveOrder(ctx, actor, order, 'confirmed', {
    confirmed_at: ctx.now,
    payment_due_date,
    lapses_at: endOf(addDays(payment_due_date, settings.payment_grace_days)),
    lapse_hold_days: settings.transfer_hold_days,
    promised_date: promised_date ?? addDays(ctx.today, settings.delivery_days),
    delivery_terms: { transit_loss_tolerance, transit_loss_review, quality_check_hours },
  });
  await tellSide(ctx, order, 'supplier', {
    kind: 'order_confirmed',
    params: { qty: order.qty, commodity_id: order.commodity_id },
  });
  // Last, so that other buyers of the lot wait as briefly as they can.
  if (order.lot_id) await takeStock(ctx, order.lot_id, order.qty, order.id);
}

export async function confirmOrder(
  ctx: Context,
  actor: Member,
  id: string,
  expected_total: Paise | undefined,
): Promise<void> {
  const buyer = await lockBusiness(ctx, actor.business.id);
  const { order, side } = await lockOrder(ctx, actor, id);
  requireSide(side, 'buyer');
  if (order.cancel_cause === 'quote_expired') refuse('quote_expired');
  ensureClear(whyNotMove(order, 'confirmed', side));
  const quote = await quoteOf(ctx, order);
  ensureClear(whyNotOpen(ctx, quote));
  if (quote.status === 'submitted') refuse('offer_unanswered');
  await sealOrder(ctx, actor, order, {
    buyer,
    supplier: await readBusiness(ctx, order.supplier_id),
    expected_total,
  });
}
