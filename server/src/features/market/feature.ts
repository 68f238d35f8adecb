import type { Feature } from '../../base/feature';
import { route } from '../../base/http/route';
import { listMarket } from './list-market';
import { openPrices } from './open-prices';
import { showLot } from './show-lot';

export const market: Feature = {
  routes: [
    route('GET /lots', (ctx, { actor, query }) => listMarket(ctx, actor, query)),
    route('GET /lots/:id', (ctx, { actor, params, query }) => showLot(ctx, actor, params.id, query.to_state)),
    route('GET /commodities/:id/prices', (ctx, { actor, params, query }) =>
      openPrices(ctx, actor, params.id, query.side),
    ),
  ],
};
