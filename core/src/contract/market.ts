import type { Endpoints } from './endpoint';

export const marketEndpoints = {} satisfies Endpoints;
