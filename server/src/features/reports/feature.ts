import type { Feature } from '../../base/feature';

export const reports: Feature = {};
