import { useQuery } from '@tanstack/react-query';
import { answerQuery, useAnswer } from './reads';

export const useHome = () => useAnswer('GET /home');
export const useQueueCounts = () => useAnswer('GET /ops/queues');

export function useIsDemo(): boolean {
  const health = useQuery({
    ...answerQuery('GET /health'),
    // Asked until it is answered, and not again.
    refetchInterval: ({ state }) => (state.data ? false : 5000),
    staleTime: Infinity,
  });
  return health.data?.demo ?? false;
}
