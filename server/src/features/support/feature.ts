import type { Feature } from '../../base/feature';

export const support: Feature = {};
