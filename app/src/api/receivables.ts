import type { Answer, Sent } from '@agri/core/contract/index';
import { useDownload } from './files';
import { type ItemOf, useAnswer, usePages } from './reads';
import { useWrite } from './writes';

export type Receivable = ItemOf<'GET /receivables'>;
export type ReceivableDetail = Answer<'GET /receivables/:id'>;
export type SupplierOverview = Answer<'GET /supplier-overview'>;

export const useReceivables = (query: Sent<'GET /receivables', 'query'>) =>
  usePages('GET /receivables', { query });
export const useReceivable = (id: string) => useAnswer('GET /receivables/:id', { params: { id } });
export const useSupplierOverview = () => useAnswer('GET /supplier-overview');
export const useTakeEarlyPayment = () => useWrite('POST /early-payment-requests', { durable: true });
export const useRepayDebt = () => useWrite('POST /supplier-debt/repayments', { durable: true });
export const usePayoutAdvice = () => useDownload('GET /receivables/:id/advice');
export const useSupplierStatement = () => useDownload('GET /supplier-statement');
