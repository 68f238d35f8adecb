import { route } from '../../../base/http/route';
import { showOrder } from '../orders/show-order';
import { acceptQuote, dropQuote } from './decide-quote';
import { priceQuote } from './price-quote';
import { quoteOnRequirement, reviseQuote } from './quote-on-requirement';
import { listForPricing, listQuotes, showQuote } from './show-quotes';

export const quoteRoutes = [
  route('GET /quotes', (ctx, { actor, query }) => listQuotes(ctx, actor, query)),
  route('GET /quotes/:id', (ctx, { actor, params }) => showQuote(ctx, actor, params.id)),
  route('POST /quotes', async (ctx, { actor, body }) =>
    showQuote(ctx, actor, await quoteOnRequirement(ctx, actor, body)),
  ),
  route('PATCH /quotes/:id', async (ctx, { actor, params, body }) =>
    showQuote(ctx, actor, await reviseQuote(ctx, actor, params.id, body)),
  ),
  route('DELETE /quotes/:id', async (ctx, { actor, params }) => {
    await dropQuote(ctx, actor, params.id, 'supplier');
    return showQuote(ctx, actor, params.id);
  }),
  route('POST /quotes/:id/decline', async (ctx, { actor, params }) => {
    await dropQuote(ctx, actor, params.id, 'buyer');
    return showQuote(ctx, actor, params.id);
  }),
  route('POST /quotes/:id/accept', async (ctx, { actor, params, body }) =>
    showOrder(ctx, actor, await acceptQuote(ctx, actor, params.id, body)),
  ),
  route('GET /ops/quotes', (ctx, { actor, query }) => listForPricing(ctx, actor, query)),
  route('POST /ops/quotes/:id/price', async (ctx, { actor, params, body }) => {
    await priceQuote(ctx, actor, params.id, body.buyer_price);
    return showQuote(ctx, actor, params.id);
  }),
];
