import type { Endpoints } from './endpoint';

export const creditEndpoints = {} satisfies Endpoints;
