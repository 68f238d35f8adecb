import { after, DAY, endOf } from '@agri/core/rules/dates';
import { and, eq, lt, lte } from 'drizzle-orm';
import { asAt, type Context } from '../../base/context';
import { deadline } from '../../base/jobs';
import { type Order, orders, quotes, requirements } from '../../base/tables/trade';
import { callOff } from './orders/call-off';
import { amendOrder } from './orders/move-order';
import { paymentUnderWay } from './payments/pay-order';
import { applyStandingMargins } from './quotes/price-quote';
import { amendQuote, undecided } from './quotes/quote-rows';
import { amendRequirement } from './requirements/filling';

/** A payment that is under way holds the cancellation off, once. */
async function lapse(ctx: Context, order: Order): Promise<unknown> {
  const held = order.lapse_hold_days && (await paymentUnderWay(ctx, order)) ? order.lapse_hold_days : 0;
  const lapses_at = after(order.lapses_at ?? ctx.now, held * DAY);
  if (lapses_at > ctx.now) return amendOrder(ctx, order, { lapses_at, lapse_hold_days: 0 });
  return callOff(asAt(ctx, lapses_at), null, order, 'missed_payment');
}

export const tradeDeadlines = [
  applyStandingMargins,
  deadline(
    'close requirements',
    requirements,
    (ctx) => and(eq(requirements.status, 'open'), lt(requirements.window_end, ctx.today)),
    (ctx, requirement) =>
      amendRequirement(asAt(ctx, endOf(requirement.window_end)), requirement, { status: 'closed' }),
  ),
  deadline(
    'expire quotes',
    quotes,
    (ctx) => and(undecided, lte(quotes.expires_at, ctx.now)),
    (ctx, quote) => amendQuote(ctx, quote.id, { status: 'expired', price_due_at: null }),
  ),
  deadline(
    'cancel orders whose quotes expired',
    orders,
    (ctx) => and(eq(orders.status, 'quoted'), lte(orders.expires_at, ctx.now)),
    (ctx, order) => callOff(asAt(ctx, order.expires_at), null, order, 'quote_expired'),
  ),
  deadline(
    'cancel unpaid orders',
    orders,
    (ctx) => and(eq(orders.status, 'confirmed'), lte(orders.lapses_at, ctx.now)),
    lapse,
  ),
];
