import type { Answer, Sent } from '@agri/core/contract/index';
import type { Role } from '@agri/core/rules/businesses';
import { useAnswer, usePages } from './reads';
import { useWrite } from './writes';

export type Requirement = Answer<'GET /requirements/:id'>;
export type Quote = Answer<'GET /quotes/:id'>;
export type QuoteFor<View> = Extract<Quote, { view: View }>;
export type PricingStage = NonNullable<Sent<'GET /ops/quotes', 'query'>['stage']>;

export const useRequirements = (side: Role) => usePages('GET /requirements', { query: { side } });
export const useRequirement = (id: string) => useAnswer('GET /requirements/:id', { params: { id } });
export const usePostRequirement = () => useWrite('POST /requirements', { durable: true });
export const useEditRequirement = () => useWrite('PATCH /requirements/:id');
export const useCloseRequirement = () => useWrite('DELETE /requirements/:id');

export const useQuotesOn = (requirement_id: string) =>
  usePages('GET /quotes', { query: { requirement_id, limit: 100 } });
export const useOwnQuotes = () => usePages('GET /quotes');
export const useLotsToQuote = (commodity_id: string) =>
  usePages('GET /my-lots', { query: { commodity_id, status: 'live' } });
export const useSendQuote = () => useWrite('POST /quotes');
export const useReviseQuote = () => useWrite('PATCH /quotes/:id');
export const useWithdrawQuote = () => useWrite('DELETE /quotes/:id');
export const useAcceptQuote = () => useWrite('POST /quotes/:id/accept');
export const useDeclineQuote = () => useWrite('POST /quotes/:id/decline');

export const useQuotesToPrice = (stage: PricingStage) => usePages('GET /ops/quotes', { query: { stage } });
export const usePriceQuote = () => useWrite('POST /ops/quotes/:id/price');
