import { route } from '../../../base/http/route';
import { wholeList } from '../../../base/paging';
import { readSettings } from '../../settings/store';
import { payOrder, readPayment } from '../payments/pay-order';
import { cancelOrder } from './call-off';
import { confirmOrder } from './confirm-order';
import { acceptOffer, counterOffer, declineOffer, makeOffer } from './negotiate';
import { resumeOrdering } from './ordering-pause';
import { requestOrder } from './request-order';
import { listOrders, showOrder } from './show-order';

export const orderRoutes = [
  route('GET /ports', async (ctx) => wholeList((await readSettings(ctx)).ports)),
  route('GET /orders', (ctx, { actor, query }) => listOrders(ctx, actor, query)),
  route('GET /orders/:id', (ctx, { actor, params }) => showOrder(ctx, actor, params.id)),
  route('POST /orders', async (ctx, { actor, body }) =>
    showOrder(ctx, actor, await requestOrder(ctx, actor, body)),
  ),
  route('POST /orders/:id/offer', async (ctx, { actor, params, body }) => {
    await makeOffer(ctx, actor, params.id, body.offer_price);
    return showOrder(ctx, actor, params.id);
  }),
  route('POST /orders/:id/offer/accept', async (ctx, { actor, params, body }) => {
    await acceptOffer(ctx, actor, params.id, body.expected_price);
    return showOrder(ctx, actor, params.id);
  }),
  route('POST /orders/:id/offer/counter', async (ctx, { actor, params, body }) => {
    await counterOffer(ctx, actor, params.id, body.supplier_price);
    return showOrder(ctx, actor, params.id);
  }),
  route('POST /orders/:id/offer/decline', async (ctx, { actor, params }) => {
    await declineOffer(ctx, actor, params.id);
    return showOrder(ctx, actor, params.id);
  }),
  route('POST /orders/:id/confirm', async (ctx, { actor, params, body }) => {
    await confirmOrder(ctx, actor, params.id, body.expected_total);
    return showOrder(ctx, actor, params.id);
  }),
  route('POST /orders/:id/cancel', async (ctx, { actor, params, body }) => {
    await cancelOrder(ctx, actor, params.id, body.reason);
    return showOrder(ctx, actor, params.id);
  }),
  route('POST /orders/:id/payments', async (ctx, { actor, params, body }) => {
    const id = await payOrder(ctx, actor, params.id, body);
    return (later) => readPayment(later, id);
  }),
  route('POST /ops/businesses/:id/resume-ordering', async (ctx, { actor, params, body }) => {
    await resumeOrdering(ctx, actor, params.id, body.reason);
    return {};
  }),
];
