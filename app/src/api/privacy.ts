import type { Answer } from '@agri/core/contract/index';
import { useDownload } from './files';
import { useAnswer, usePages } from './reads';
import { useWrite } from './writes';

export type Deletion = Answer<'GET /deletion-requests'>;

export const useDeletion = () => useAnswer('GET /deletion-requests');
export const useRequestDeletion = () => useWrite('POST /deletion-requests');
export const useUndoDeletion = () => useWrite('DELETE /deletion-requests');
export const useArchive = (search?: string) => usePages('GET /ops/archive', { query: { search } });
export const useArchivedPdf = () => useDownload('POST /ops/archive/:id/open');
