import type { Feature } from '../../base/feature';
import { preparedRoute, route } from '../../base/http/route';
import { followLink, linkTo } from './links';
import { prepareUpload } from './prepare-upload';
import { storeUpload } from './store-upload';

export const uploads: Feature = {
  routes: [
    preparedRoute(
      'POST /uploads',
      (_ctx, { body }) => prepareUpload(body.bytes),
      async (ctx, { actor }, file) => linkTo(ctx, await storeUpload(ctx, actor, file)),
    ),
    route('GET /files/:file_path', (ctx, { params, query }) => followLink(ctx, params.file_path, query)),
  ],
};
