import { route } from '../../../base/http/route';
import { wholeList } from '../../../base/paging';
import { appointStaff, changeScopes, listStaff, removeStaff } from './manage-staff';

export const staffRoutes = [
  route('GET /ops/staff', async (ctx) => wholeList(await listStaff(ctx))),

  route('POST /ops/staff', (ctx, { actor, body }) => appointStaff(ctx, actor, body)),

  route('PATCH /ops/staff/:id', (ctx, { actor, params, body }) =>
    changeScopes(ctx, actor, params.id, body.scopes),
  ),

  route('DELETE /ops/staff/:id', async (ctx, { actor, params }) => {
    await removeStaff(ctx, actor, params.id);
    return {};
  }),
];
