import type { Feature } from '../../base/feature';

export const notifications: Feature = {};
