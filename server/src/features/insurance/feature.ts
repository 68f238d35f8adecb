import type { Feature } from '../../base/feature';

export const insurance: Feature = {};
