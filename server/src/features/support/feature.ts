import type { Feature } from '../../base/feature';
import { STAGES } from './desk';
import { supportRoutes } from './routes';
import { ticketRows } from './tickets';

export const support: Feature = {
  routes: supportRoutes,
  queues: { tickets: (ctx) => ticketRows(ctx, STAGES.waiting) },
};
