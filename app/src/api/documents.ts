import type { Answer } from '@agri/core/contract/index';
import { useDownload } from './files';
import { type ItemOf, useAnswer, usePages } from './reads';
import { useWrite } from './writes';

export type TradeDocument = ItemOf<'GET /documents'>;
export type OrderDocuments = Answer<'GET /orders/:id/documents'>;
export type PortalDocument = ItemOf<'GET /ops/documents'>;

export const useDocuments = () => usePages('GET /documents', { query: {} });
export const useOrderDocuments = (id: string) => useAnswer('GET /orders/:id/documents', { params: { id } });
export const useDocumentPdf = () => useDownload('GET /documents/:id/pdf');
export const usePortalJson = () => useDownload('GET /documents/:id/json');
export const useCreateEInvoices = () => useWrite('POST /orders/:id/e-invoices');
export const useCreateChallan = () => useWrite('POST /shipments/:id/challan');
export const useCreateWaybill = () => useWrite('POST /ops/shipments/:id/e-waybill');
export const useCancelDocument = () => useWrite('POST /documents/:id/cancel');

export const usePortalDocuments = (status: 'unregistered' | 'registered') =>
  usePages('GET /ops/documents', { query: { status } });
export const useGiveSpelling = () => useWrite('POST /ops/documents/:id/spellings');
export const useRecordIrn = () => useWrite('POST /ops/documents/:id/irn');
export const useRecordWaybillNumber = () => useWrite('POST /ops/documents/:id/waybill-number');
export const useReport = () => useDownload('GET /ops/reports/:name');
