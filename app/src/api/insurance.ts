import type { Answer } from '@agri/core/contract/index';
import { type ItemOf, useAnswer, usePages } from './reads';
import { useWrite } from './writes';

export type Cover = Answer<'POST /orders/:id/insurance'>;
export type CoverQuote = Answer<'GET /orders/:id/insurance'>['quotes'][number];
export type DeskCover = ItemOf<'GET /ops/insurance'>;

export const useInsurance = (id: string) => useAnswer('GET /orders/:id/insurance', { params: { id } });
export const useRequestCover = () => useWrite('POST /orders/:id/insurance');
export const useDeskCovers = (stage: 'waiting' | 'decided') =>
  usePages('GET /ops/insurance', { query: { stage } });
export const useRecordPolicy = () => useWrite('POST /ops/insurance/:id/policy');
export const useDeclineCover = () => useWrite('POST /ops/insurance/:id/decline');
