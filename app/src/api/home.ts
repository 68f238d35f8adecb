import { useQuery } from '@tanstack/react-query';
import { answerQuery, useAnswer } from './reads';

export const useHome = () => useAnswer('GET /home');
export const useQueueCounts = () => useAnswer('GET /ops/queues');

export function useIsDemo(): boolean {
  return (
    useQuery({ ...answerQuery('GET /health'), refetchInterval: false, staleTime: Infinity }).data?.demo ??
    false
  );
}
