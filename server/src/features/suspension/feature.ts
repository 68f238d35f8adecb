import type { Feature } from '../../base/feature';
import { suspensionRoutes } from './routes';

export const suspension: Feature = { routes: suspensionRoutes };
