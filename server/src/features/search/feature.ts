import type { Feature } from '../../base/feature';
import { searchRoutes } from './routes';

export const search: Feature = { routes: searchRoutes };
