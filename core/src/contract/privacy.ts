import type { Endpoints } from './endpoint';

export const privacyEndpoints = {} satisfies Endpoints;
