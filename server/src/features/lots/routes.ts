import { route } from '../../base/http/route';
import { listLot } from './list-lot';
import { removeProof, submitProof } from './proofs/change-proofs';
import { decideProof } from './proofs/decide-proof';

export const routes = [
  route('POST /lots', (ctx, { actor, body }) => listLot(ctx, actor, body)),
  route('POST /lots/:id/proofs', (ctx, { actor, params, body }) => submitProof(ctx, actor, params.id, body)),
  route('DELETE /proofs/:id', (ctx, { actor, params }) => removeProof(ctx, actor, params.id)),
  route('POST /ops/proofs/:id/approve', (ctx, { actor, params }) =>
    decideProof(ctx, actor, params.id, { status: 'approved' }),
  ),
  route('POST /ops/proofs/:id/reject', (ctx, { actor, params, body }) =>
    decideProof(ctx, actor, params.id, { status: 'rejected', reason: body.reason }),
  ),
];
