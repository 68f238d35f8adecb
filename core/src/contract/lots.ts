import type { Endpoints } from './endpoint';

export const lotEndpoints = {} satisfies Endpoints;
