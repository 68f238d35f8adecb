import type { Feature } from '../../base/feature';

export const suspension: Feature = {};
