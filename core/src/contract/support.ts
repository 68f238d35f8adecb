import type { Endpoints } from './endpoint';

export const supportEndpoints = {} satisfies Endpoints;
