import type { Feature } from '../../base/feature';
import { route } from '../../base/http/route';
import { awaitingDecision, coverRows, decideCover, listCovers } from './desk';
import { requestCover, showInsurance } from './request-cover';

export const insurance: Feature = {
  routes: [
    route('GET /orders/:id/insurance', (ctx, { actor, params }) => showInsurance(ctx, actor, params.id)),
    route('POST /orders/:id/insurance', (ctx, { actor, params, body }) =>
      requestCover(ctx, actor, params.id, body.kind),
    ),
    route('GET /ops/insurance', (ctx, { query }) => listCovers(ctx, query)),
    route('POST /ops/insurance/:id/policy', (ctx, { actor, params, body }) =>
      decideCover(ctx, actor, params.id, { status: 'covered', ...body }),
    ),
    route('POST /ops/insurance/:id/decline', (ctx, { actor, params, body }) =>
      decideCover(ctx, actor, params.id, { status: 'declined', decline_reason: body.reason }),
    ),
  ],
  queues: { insurance: (ctx) => coverRows(ctx, awaitingDecision) },
};
