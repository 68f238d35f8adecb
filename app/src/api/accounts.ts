import type { Answer } from '@agri/core/contract/index';
import { type ItemOf, useAnswer, usePages } from './reads';

export type BusinessProfile = Answer<'GET /business'>;
export type BusinessFile = Answer<'GET /ops/businesses/:id'>;
export type BankChangeFile = Answer<'GET /ops/bank-changes/:id'>;
export type SearchResult = ItemOf<'GET /ops/search'>;
export type StaffMember = ItemOf<'GET /ops/staff'>;

export const useBusinessProfile = () => useAnswer('GET /business', {});
export const useCountries = () => useAnswer('GET /countries', {}, { poll: false }).data?.items ?? [];

export const useVerifications = () => usePages('GET /ops/verifications', {});
export const useBusinessFile = (id: string) => useAnswer('GET /ops/businesses/:id', { params: { id } });
export const useBusinessTrade = (id: string) =>
  useAnswer('GET /ops/businesses/:id/trade', { params: { id } });
export const useBankChanges = () => usePages('GET /ops/bank-changes', {});
export const useBankChange = (id: string) => useAnswer('GET /ops/bank-changes/:id', { params: { id } });
export const usePayoutHolds = () => usePages('GET /ops/payout-holds', {});
export const useSearch = (q: string) => usePages('GET /ops/search', { query: { q } });
export const useHistory = (subject: string) => usePages('GET /ops/history/:subject', { params: { subject } });
export const useStaff = () => usePages('GET /ops/staff', {});
