import type { BookView } from '@agri/core/rules/loans/states';
import { useAnswer, usePages } from './reads';
import { useWrite } from './writes';

export const useLoanBook = () => useAnswer('GET /ops/loan-book');
export const useBookedLoans = (view: BookView, search: string) =>
  usePages('GET /ops/loans', { query: { view, search: search || undefined } });
export const useAccount = (id: string) => useAnswer('GET /ops/loans/:id', { params: { id } });
export const useDeskLines = (search: string) =>
  usePages('GET /ops/credit-lines', { query: { search: search || undefined } });

export const useAddNote = () => useWrite('POST /ops/loans/:id/notes');
export const useReverseRepayment = () => useWrite('POST /ops/loans/:id/reversals');
export const useWaiveCharges = () => useWrite('POST /ops/loans/:id/waivers', { durable: true });
export const useCutLimit = () => useWrite('POST /ops/credit-lines/:id/cut');
export const useFreeze = (step: 'freeze' | 'unfreeze') => useWrite(`POST /ops/credit-lines/:id/${step}`);

const WRITE_OFF_STEPS = {
  ask_write_off: 'POST /ops/loans/:id/write-off',
  approve_write_off: 'POST /ops/loans/:id/write-off/approve',
  refuse_write_off: 'POST /ops/loans/:id/write-off/refuse',
} as const;
export type WriteOffStep = keyof typeof WRITE_OFF_STEPS;
export const useWriteOff = (step: WriteOffStep) => useWrite(WRITE_OFF_STEPS[step]);
