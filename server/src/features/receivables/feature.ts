import type { Feature } from '../../base/feature';

export const receivables: Feature = {};
