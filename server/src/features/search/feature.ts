import type { Feature } from '../../base/feature';

export const search: Feature = {};
