import type { Endpoints } from './endpoint';

export const insuranceEndpoints = {} satisfies Endpoints;
