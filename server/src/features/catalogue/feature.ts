import type { Feature } from '../../base/feature';
import { route } from '../../base/http/route';
import { wholeList } from '../../base/paging';
import { listCommodities } from './queries';

export const catalogue: Feature = {
  routes: [route('GET /commodities', async (ctx) => wholeList(await listCommodities(ctx)))],
};
