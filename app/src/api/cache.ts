import type { Call } from '@agri/core/contract/index';
import { DAY } from '@agri/core/rules/dates';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from '@/context/store';

export const CACHE_LIFETIME = 7 * DAY;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, gcTime: CACHE_LIFETIME, staleTime: 2000 },
    // A write is never queued for later: the price may have changed by then.
    mutations: { networkMode: 'always' },
  },
});

// The demo's controls still answer while they hold the rest of the server down.
queryClient.setQueryDefaults(['GET /demo/faults' satisfies Call], { networkMode: 'always' });

export function queryKeyOf(call: Call, request: unknown = {}, shape: 'answer' | 'pages' = 'answer') {
  return [call, request, shape] as const;
}

const UNCHANGING: unknown[] = ['GET /commodities', 'GET /health'] satisfies Call[];

/** Refetches what is on screen, and everything else when it is next shown. */
export function refreshAnswers(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => !UNCHANGING.includes(queryKey[0]) });
}

/** How far the server's clock is ahead of the phone's, from the latest answer that told the time. */
export const serverClockOffset = createStore(0);

const CLOCK_TOLERANCE = 5000;
let lastTold = 0;

queryClient.getQueryCache().subscribe(({ query: { state } }) => {
  const now = (state.data as { now?: unknown } | undefined)?.now;
  if (typeof now !== 'string' || state.dataUpdatedAt <= lastTold) return;
  lastTold = state.dataUpdatedAt;
  const offset = Date.parse(now) - lastTold;
  if (Math.abs(offset - serverClockOffset.get()) > CLOCK_TOLERANCE) serverClockOffset.set(offset);
});
