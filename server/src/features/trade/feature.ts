import type { Feature } from '../../base/feature';

export const trade: Feature = {};
