import { route } from '../../base/http/route';
import { orderingPausedAt } from '../trade/orders/ordering-pause';
import { findRecords } from './find-records';
import { latestOrdersOf } from './order-rows';
import { readHistory } from './read-history';

export const searchRoutes = [
  route('GET /ops/search', (ctx, { query }) => findRecords(ctx, query)),

  route('GET /ops/businesses/:id/trade', async (ctx, { params }) => ({
    orders: await latestOrdersOf(ctx, params.id),
    ordering_paused_at: await orderingPausedAt(ctx, params.id),
  })),

  route('GET /ops/history/:subject', (ctx, { params, query, language }) =>
    readHistory(ctx, language, params.subject, query),
  ),
];
