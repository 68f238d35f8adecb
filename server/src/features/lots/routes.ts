import { preparedRoute, route } from '../../base/http/route';
import { wholeList } from '../../base/paging';
import { listCommodities } from '../catalogue/queries';
import { editLot } from './edit-lot';
import { importLots, importTemplate, readLotsFile } from './import/import-lots';
import { listLot } from './list-lot';
import { listOrdersOfLot, listOwnLots, listStockChanges } from './list-own-lots';
import { removeProof, submitProof } from './proofs/change-proofs';
import { decideProof } from './proofs/decide-proof';
import { listProofsToCheck } from './proofs/proof-queue';
import { repriceLots, setStandingMargin } from './reprice-lots';
import { confirmStock } from './stock-checks';

export const lotRoutes = [
  route('POST /lots', (ctx, { actor, body }) => listLot(ctx, actor, body)),
  route('PATCH /lots/:id', (ctx, { actor, params, body }) => editLot(ctx, actor, params.id, body)),
  route('POST /lots/reprice', (ctx, { actor, body }) => repriceLots(ctx, actor, body)),
  route('POST /lots/confirm-stock', (ctx, { actor, body }) => confirmStock(ctx, actor, body.ids)),
  preparedRoute(
    'POST /lots/import',
    (ctx, { actor, body }) => readLotsFile(ctx, actor, body.bytes),
    (ctx, { actor, query }, file) => importLots(ctx, actor, query, file),
  ),
  route('GET /lots/import/template', (_ctx, { language }) => importTemplate(language)),

  route('GET /my-lots', (ctx, { actor, query }) => listOwnLots(ctx, actor, query)),
  route('GET /lots/:id/stock-changes', (ctx, { actor, params, query }) =>
    listStockChanges(ctx, actor, params.id, query),
  ),
  route('GET /lots/:id/orders', (ctx, { actor, params, query }) =>
    listOrdersOfLot(ctx, actor, params.id, query),
  ),

  route('POST /lots/:id/proofs', (ctx, { actor, params, body }) => submitProof(ctx, actor, params.id, body)),
  route('DELETE /proofs/:id', (ctx, { actor, params }) => removeProof(ctx, actor, params.id)),
  route('GET /ops/proofs', (ctx, { query }) => listProofsToCheck(ctx, query)),
  route('POST /ops/proofs/:id/approve', (ctx, { actor, params }) =>
    decideProof(ctx, actor, params.id, { status: 'approved' }),
  ),
  route('POST /ops/proofs/:id/reject', (ctx, { actor, params, body }) =>
    decideProof(ctx, actor, params.id, { status: 'rejected', reason: body.reason }),
  ),

  route('GET /ops/margins', async (ctx) => wholeList(await listCommodities(ctx))),
  route('PUT /ops/margins/:id', (ctx, { actor, params, body }) =>
    setStandingMargin(ctx, actor, params.id, body.margin_pct),
  ),
];
