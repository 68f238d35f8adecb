import type { Feature } from '../../base/feature';

export const underwriting: Feature = {};
