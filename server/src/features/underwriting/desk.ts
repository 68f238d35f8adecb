import type { Read } from '@agri/core/contract/index';
import { and, isNotNull, isNull } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import { keyset } from '../../base/paging';
import { explain, type Obstacle, obstacle } from '../../base/refusal';
import type { Business } from '../../base/tables/accounts';
import type { creditApplications, loanReviews } from '../../base/tables/underwriting';
import { borrowerMatching } from '../credit/desk/borrowers';
import { lineOf } from '../credit/lines';
import { presentScore } from './score/present-score';
import { scoreBusiness } from './score/score-business';

export type QueueQuery = Read<'GET /ops/credit-applications', 'query'>;

/** The paging and filter of either queue, for a query that joins `businesses`. */
export function queueOf(
  table: typeof creditApplications | typeof loanReviews,
  { view, search, ...page }: QueueQuery,
) {
  const paging = keyset(page, view === 'waiting' ? 'asc' : 'desc', table.number);
  const inView = view === 'waiting' ? isNull(table.decided_at) : isNotNull(table.decided_at);
  return { ...paging, where: and(inView, borrowerMatching(search), paging.where) };
}

export async function dossierOf(ctx: Context, { language }: Actor, business: Business) {
  const record = await scoreBusiness(ctx, business);
  const line = await lineOf(ctx, business.id);
  return {
    business,
    record,
    score: presentScore(language, record, ctx.today),
    line: line?.status === 'approved' ? line : null,
  };
}

/** What bars a borrower is worded to the borrower, so staff get it as a quotation. */
export function barredForStaff({ language }: Actor, [bar]: Obstacle[]): Obstacle | null {
  return bar ? obstacle('applicant_barred', { why: explain(language, bar) }) : null;
}
