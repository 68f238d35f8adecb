import type { Answer, Sent } from '@agri/core/contract/index';
import { useDownload } from './files';
import { useAnswer, usePages } from './reads';
import { useWrite } from './writes';

export type DeskTransfer = Answer<'GET /ops/transfers/:id'>;
export type TransferStage = Sent<'GET /ops/transfers', 'query'>['stage'];

export const useTransfer = (id: string) => useAnswer('GET /transfers/:id', { params: { id } });
export const useReportUtr = () => useWrite('POST /transfers/:id/utr');
export const useAbandonTransfer = () => useWrite('POST /transfers/:id/abandon');

export const useDeskTransfers = (stage: TransferStage) =>
  usePages('GET /ops/transfers', { query: { stage } });
export const useDeskTransfer = (id: string) => useAnswer('GET /ops/transfers/:id', { params: { id } });
export const useConfirmTransfer = () => useWrite('POST /ops/transfers/:id/confirm');
export const useRejectTransfer = () => useWrite('POST /ops/transfers/:id/reject');
export const useBankFiles = () => usePages('GET /ops/bank-files');
export const useMakeBankFile = () => useWrite('POST /ops/bank-files', { durable: true });
export const useBankFileCsv = () => useDownload('GET /ops/bank-files/:id/csv');
