import type { Endpoints } from './endpoint';

export const underwritingEndpoints = {} satisfies Endpoints;
