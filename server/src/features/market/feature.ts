import type { Feature } from '../../base/feature';

export const market: Feature = {};
