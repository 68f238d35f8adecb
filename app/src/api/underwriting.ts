import type { Answer, Sent } from '@agri/core/contract/index';
import { useDownload } from './files';
import { type ItemOf, useAnswer, usePages } from './reads';
import { useWrite } from './writes';

export type Application = ItemOf<'GET /credit-applications'>;
export type ApplicationFile = Answer<'GET /ops/credit-applications/:id'>;
export type ScoreWithHistory = Answer<'GET /credit-score'>;
export type InstantLoan = Answer<'GET /instant-loans/offer'>;
export type LoanOffer = NonNullable<InstantLoan['offer']>;
export type LoanChoice = { amount: string; months: number };
export type QueueQuery = Sent<'GET /ops/credit-applications', 'query'>;

export const useApplications = () => usePages('GET /credit-applications', { query: {} });
export const useApply = () => useWrite('POST /credit-applications');
export const useStatementReading = (file_path: string) =>
  useAnswer(
    'GET /bank-statements/:file_path',
    { params: { file_path } },
    { poll: false, staleTime: Infinity },
  );

// A score and an offer move only when the business acts or a day ends, so neither is polled.
export const useCreditScore = () => useAnswer('GET /credit-score', {}, { poll: false });
export const useScoreReport = () => useDownload('GET /credit-score/report');
export const useInstantLoan = () => useAnswer('GET /instant-loans/offer', {}, { poll: false });
export const useLoanKeyFacts = (query: LoanChoice) =>
  useAnswer('GET /instant-loans/key-facts', { query }, { poll: false });
export const useAcceptLoan = () => useWrite('POST /instant-loans', { durable: true });
export const useAskForReview = () => useWrite('POST /loan-reviews');

export const useApplicationQueue = (query: QueueQuery) =>
  usePages('GET /ops/credit-applications', { query }, { keepPrevious: true });
export const useApplicationFile = (id: string) =>
  useAnswer('GET /ops/credit-applications/:id', { params: { id } });
export const useApproveApplication = () => useWrite('POST /ops/credit-applications/:id/approve');
export const useConfirmApplication = () => useWrite('POST /ops/credit-applications/:id/confirm');
export const useDeclineApplication = () => useWrite('POST /ops/credit-applications/:id/decline');

export const useReviewQueue = (query: QueueQuery) =>
  usePages('GET /ops/loan-reviews', { query }, { keepPrevious: true });
export const useReviewFile = (id: string) => useAnswer('GET /ops/loan-reviews/:id', { params: { id } });
export const useApproveReview = () => useWrite('POST /ops/loan-reviews/:id/approve');
export const useDeclineReview = () => useWrite('POST /ops/loan-reviews/:id/decline');
