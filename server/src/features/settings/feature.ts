import type { Feature } from '../../base/feature';

export const settings: Feature = {};
