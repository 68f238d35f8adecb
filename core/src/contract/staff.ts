import type { Endpoints } from './endpoint';

export const staffEndpoints = {} satisfies Endpoints;
