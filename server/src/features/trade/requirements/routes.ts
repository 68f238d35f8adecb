import { route } from '../../../base/http/route';
import { closeRequirement, editRequirement, postRequirement, removeIfNeverQuoted } from './post-requirement';
import { listRequirements, showRequirement } from './show-requirements';

export const requirementRoutes = [
  route('GET /requirements', (ctx, { actor, query }) => listRequirements(ctx, actor, query)),
  route('GET /requirements/:id', (ctx, { actor, params }) => showRequirement(ctx, actor, params.id)),
  route('POST /requirements', async (ctx, { actor, body }) =>
    showRequirement(ctx, actor, await postRequirement(ctx, actor, body)),
  ),
  route('PATCH /requirements/:id', async (ctx, { actor, params, body }) => {
    await editRequirement(ctx, actor, params.id, body);
    return showRequirement(ctx, actor, params.id);
  }),
  route('DELETE /requirements/:id', async (ctx, { actor, params }) => {
    await closeRequirement(ctx, actor, params.id);
    const closed = await showRequirement(ctx, actor, params.id);
    await removeIfNeverQuoted(ctx, params.id);
    return closed;
  }),
];
