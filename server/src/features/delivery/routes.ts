import { route } from '../../base/http/route';
import { showOrder } from '../trade/orders/show-order';
import { acceptQuality } from './disputes/accept-quality';
import { listDisputes } from './disputes/list-disputes';
import { openDispute } from './disputes/open-dispute';
import { previewRuling } from './disputes/preview-ruling';
import { replyToDispute } from './disputes/reply-to-dispute';
import { resolveDispute } from './disputes/resolve-dispute';
import { listLogistics } from './logistics-queue';
import { assignLorry } from './shipments/assign-lorry';
import { callOffLorry } from './shipments/call-off-lorry';
import { dispatchLorry } from './shipments/dispatch-lorry';
import { listLorriesDue } from './shipments/lorries-due';
import { rebookLorry } from './shipments/rebook-lorry';
import { receiveLorry } from './shipments/receive-lorry';
import { showDelivery } from './show-delivery';
import { closeShort } from './weights/close-short';
import { fixWeights } from './weights/fix-weights';
import { previewWeights } from './weights/preview-weights';

export const routes = [
  route('GET /orders/:id/delivery', (ctx, { actor, params }) => showDelivery(ctx, actor, params.id)),
  route('GET /ops/logistics', (ctx, { query }) => listLogistics(ctx, query)),
  route('GET /ops/disputes', (ctx, { query }) => listDisputes(ctx, query)),

  route('GET /shipments', (ctx, { actor, query }) => listLorriesDue(ctx, actor, query)),
  route('POST /orders/:id/shipments', (ctx, { actor, params, body }) =>
    assignLorry(ctx, actor, params.id, body),
  ),
  route('PATCH /shipments/:id', (ctx, { actor, params, body }) => rebookLorry(ctx, actor, params.id, body)),
  route('DELETE /shipments/:id', (ctx, { actor, params }) => callOffLorry(ctx, actor, params.id)),
  route('POST /shipments/:id/dispatch', (ctx, { actor, params, body }) =>
    dispatchLorry(ctx, actor, params.id, body),
  ),
  route('POST /shipments/:id/deliver', (ctx, { actor, params, body }) =>
    receiveLorry(ctx, actor, params.id, body),
  ),

  route('POST /ops/orders/:id/weights/preview', (ctx, { actor, params, body }) =>
    previewWeights(ctx, actor, params.id, body.shipments),
  ),
  route('POST /ops/orders/:id/weights', async (ctx, { actor, params, body }) => {
    await fixWeights(ctx, actor, params.id, body);
    return (later) => showDelivery(later, actor, params.id);
  }),
  route('POST /ops/orders/:id/close-short', async (ctx, { actor, params, body }) => {
    await closeShort(ctx, actor, params.id, body.reason);
    return (later) => showDelivery(later, actor, params.id);
  }),

  route('POST /orders/:id/accept-quality', async (ctx, { actor, params }) => {
    await acceptQuality(ctx, actor, params.id);
    return showOrder(ctx, actor, params.id);
  }),
  route('POST /orders/:id/dispute', async (ctx, { actor, params, body }) => {
    await openDispute(ctx, actor, params.id, body);
    return showOrder(ctx, actor, params.id);
  }),
  route('POST /orders/:id/dispute/reply', (ctx, { actor, params, body }) =>
    replyToDispute(ctx, actor, params.id, body),
  ),
  route('POST /ops/orders/:id/resolution/preview', (ctx, { actor, params, body }) =>
    previewRuling(ctx, actor, params.id, body),
  ),
  route('POST /ops/orders/:id/resolution', (ctx, { actor, params, body }) =>
    resolveDispute(ctx, actor, params.id, body),
  ),
];
