import type { Feature } from '../../base/feature';

export const payouts: Feature = {};
