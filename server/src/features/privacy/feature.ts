import type { Feature } from '../../base/feature';

export const privacy: Feature = {};
