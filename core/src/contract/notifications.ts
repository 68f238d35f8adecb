import type { Endpoints } from './endpoint';

export const notificationEndpoints = {} satisfies Endpoints;
