import type { Feature } from '../../base/feature';
import { settingRoutes } from './routes';

export const settings: Feature = { routes: settingRoutes };
