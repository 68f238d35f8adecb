import type { Feature } from '../../base/feature';
import { routes } from './routes';

export const lots: Feature = { routes };
