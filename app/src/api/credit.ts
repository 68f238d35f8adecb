import type { Sent } from '@agri/core/contract/index';
import { useAnswer, usePages } from './reads';
import { useWrite } from './writes';

export const useCreditLine = () => useAnswer('GET /credit-line');
export const useCreditHistory = () => useAnswer('GET /credit-history');
export const useWorkingCapital = (id: string) =>
  useAnswer('GET /orders/:id/working-capital', { params: { id } });
export const useLoans = (query: Sent<'GET /loans', 'query'>) => usePages('GET /loans', { query });
export const useLoan = (id: string) => useAnswer('GET /loans/:id', { params: { id } });
export const useRepay = () => useWrite('POST /loans/:id/repayments', { durable: true });

export const useRepaymentPreview = (id: string, amount: string | null, lower: boolean) =>
  useAnswer(
    'GET /loans/:id/repayment-preview',
    { params: { id }, query: { amount: amount ?? '', lower_instalment: String(lower) } },
    { enabled: amount !== null, keepPrevious: true, poll: false },
  );
