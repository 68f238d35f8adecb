import type { Endpoints } from './endpoint';

export const receivableEndpoints = {} satisfies Endpoints;
