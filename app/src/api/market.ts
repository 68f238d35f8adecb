import type { Answer, Sent } from '@agri/core/contract/index';
import type { Role } from '@agri/core/rules/businesses';
import type { StateCode } from '@agri/core/rules/places';
import { type ItemOf, useAnswer, usePages } from './reads';

export type MarketQuery = Sent<'GET /lots', 'query'>;
export type MarketLot = ItemOf<'GET /lots'>;
export type LotDetail = Extract<Answer<'GET /lots/:id'>, { view: 'market' }>;
export type Proof = LotDetail['proofs'][number];
export type OpenPrices = Answer<'GET /commodities/:id/prices'>;

export const useMarket = (query: MarketQuery) => usePages('GET /lots', { query }, { keepPrevious: true });

export const useLot = (id: string, to_state?: StateCode) =>
  useAnswer('GET /lots/:id', { params: { id }, query: { to_state } }, { keepPrevious: true });

export const useOpenPrices = (id: string, side: Role) =>
  useAnswer(
    'GET /commodities/:id/prices',
    { params: { id }, query: { side } },
    { enabled: !!id, poll: false },
  );
