import type { Feature } from '../../base/feature';
import { preparedRoute, route } from '../../base/http/route';
import { clearArchive, handOver, listArchive, renderArchived } from './archive';
import { carryOutDeletions } from './carry-out';
import { requestDeletion, showDeletion, undoDeletion } from './requests';

export const privacy: Feature = {
  routes: [
    route('GET /deletion-requests', (ctx, { actor }) => showDeletion(ctx, actor)),
    route('POST /deletion-requests', (ctx, { actor }) => requestDeletion(ctx, actor)),
    route('DELETE /deletion-requests', (ctx, { actor }) => undoDeletion(ctx, actor)),
    route('GET /ops/archive', (ctx, { query }) => listArchive(ctx, query)),
    preparedRoute(
      'POST /ops/archive/:id/open',
      (ctx, { params }) => renderArchived(ctx, params.id),
      (ctx, { actor }, archived) => handOver(ctx, actor, archived),
    ),
  ],
  jobs: [carryOutDeletions, clearArchive],
};
