import type { Endpoints } from './endpoint';

export const requirementEndpoints = {} satisfies Endpoints;
