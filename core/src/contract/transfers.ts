import type { Endpoints } from './endpoint';

export const transferEndpoints = {} satisfies Endpoints;
