import type { Feature } from '../../base/feature';

export const lots: Feature = {};
