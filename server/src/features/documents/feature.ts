import type { Feature } from '../../base/feature';

export const documents: Feature = {};
