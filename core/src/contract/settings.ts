import type { Endpoints } from './endpoint';

export const settingEndpoints = {} satisfies Endpoints;
