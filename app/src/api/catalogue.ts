import { HOUR } from '@agri/core/rules/dates';
import { type ItemOf, useAnswer } from './reads';

export type Commodity = ItemOf<'GET /commodities'>;

const NONE: Commodity[] = [];

export function useCommodities(): Commodity[] {
  return useAnswer('GET /commodities', {}, { poll: false, staleTime: HOUR }).data?.items ?? NONE;
}
