import type { Answer, Sent } from '@agri/core/contract/index';
import { callServer } from './client';
import { useDownload, useUpload } from './files';
import { type ItemOf, usePages } from './reads';
import { newKey, useWrite } from './writes';

export type OwnLotRow = ItemOf<'GET /my-lots'>;
export type OwnLotDetail = Answer<'POST /lots'>;
export type OwnProof = OwnLotDetail['proofs'][number];
export type NewProof = Omit<Sent<'POST /lots/:id/proofs', 'body'>, 'replaces'>;
export type LotFilter = Sent<'GET /my-lots', 'query'>['status'];
export type LotsFile = Answer<'POST /lots/import'>;
export type ProofToCheck = ItemOf<'GET /ops/proofs'>;

// A harvest's lots fit in one page, so that all of them can be selected at once.
const LOTS_PER_PAGE = 50;

export const useOwnLots = (q: string, status: LotFilter) =>
  usePages('GET /my-lots', { query: { q, status, limit: LOTS_PER_PAGE } }, { keepPrevious: true });
export const useStockChanges = (id: string) => usePages('GET /lots/:id/stock-changes', { params: { id } });
export const useOrdersOfLot = (id: string, stage: 'requested' | 'sold') =>
  usePages('GET /lots/:id/orders', { params: { id }, query: { stage } });

export async function stockVersionOf(id: string): Promise<number | undefined> {
  const lot = await callServer('GET /lots/:id', { params: { id }, query: {} });
  return lot.view === 'owner' ? lot.version : undefined;
}

export const newLotId = () => newKey().replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

export const useListLot = () => useWrite('POST /lots', { durable: true });
export const useEditLot = () => useWrite('PATCH /lots/:id');
export const useDeleteLot = () => useWrite('DELETE /lots/:id');
export const useWithdrawLots = () => useWrite('POST /lots/withdraw');
export const useRepriceLots = () => useWrite('POST /lots/reprice');
export const useConfirmStock = () => useWrite('POST /lots/confirm-stock');

export const useImportLots = (key?: string) => useUpload('POST /lots/import', key);
export const useImportTemplate = () => useDownload('GET /lots/import/template');

export const useReplaceProof = () => useWrite('POST /lots/:id/proofs');
export const useRemoveProof = () => useWrite('DELETE /proofs/:id');
export const useProofsToCheck = () => usePages('GET /ops/proofs', { query: {} });
export const useApproveProof = () => useWrite('POST /ops/proofs/:id/approve');
export const useRejectProof = () => useWrite('POST /ops/proofs/:id/reject');
