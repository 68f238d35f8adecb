import type { Endpoints } from './endpoint';

export const businessEndpoints = {} satisfies Endpoints;
