import type { Feature } from '../../base/feature';

export const delivery: Feature = {};
