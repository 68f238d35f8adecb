import type { Context, OpenActions, Queues, Settlements } from './context';
import type { Route } from './http/route';
import type { Job } from './jobs';

/** What a feature hands to the composition root. */
export interface Feature {
  routes?: Route[];
  jobs?: Job[];
  settlements?: Settlements;
  openActions?: OpenActions;
  queues?: Queues;
  /** What must always hold, each with a way to list the records, by `id`, for which it does not. */
  invariants?: Record<string, (ctx: Pick<Context, 'db' | 'now' | 'today'>) => PromiseLike<{ id: string }[]>>;
}
