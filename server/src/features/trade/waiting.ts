import { and, eq, isNotNull, isNull, notExists, type SQL } from 'drizzle-orm';
import type { Context, OpenActions, Queues } from '../../base/context';
import { orders, payments, quotes } from '../../base/tables/trade';
import { transfers } from '../../base/tables/transfers';
import { stillOpen } from './quotes/quote-rows';
import { toPrice } from './quotes/show-quotes';
import { requirementsToQuote } from './requirements/show-requirements';

const openQuotes = (ctx: Context, ...conditions: (SQL | undefined)[]) =>
  ctx.db
    .select({ id: quotes.id })
    .from(quotes)
    .where(and(stillOpen(ctx), ...conditions));

const priced = eq(quotes.status, 'priced');
const fromLot = isNull(quotes.requirement_id);

/** A buyer who has reported its bank transfer has nothing left to do. */
const reportedTransfers = (ctx: Context) =>
  ctx.db
    .select({ id: payments.id })
    .from(payments)
    .innerJoin(transfers, eq(transfers.id, payments.transfer_id))
    .where(and(eq(payments.order_id, orders.id), eq(payments.status, 'created'), isNotNull(transfers.utr)));

export const tradeActions: OpenActions = {
  payments_due: (ctx, { id }) =>
    ctx.db
      .select({ id: orders.id })
      .from(orders)
      .where(
        and(
          eq(orders.buyer_id, id),
          isNull(orders.closed_at),
          eq(orders.status, 'confirmed'),
          notExists(reportedTransfers(ctx)),
        ),
      ),
  orders_to_confirm: (ctx, { id }) => openQuotes(ctx, eq(quotes.buyer_id, id), priced, fromLot),
  quotes_to_answer: (ctx, { id }) =>
    openQuotes(ctx, eq(quotes.buyer_id, id), priced, isNotNull(quotes.requirement_id)),
  offers_to_answer: (ctx, { id }) =>
    openQuotes(ctx, eq(quotes.supplier_id, id), eq(quotes.status, 'submitted'), fromLot),
  requirements_to_quote: requirementsToQuote,
};

export const tradeQueues: Queues = { pricing: (ctx) => openQuotes(ctx, toPrice(ctx)) };
