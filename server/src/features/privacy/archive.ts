import type { Read } from '@agri/core/contract/index';
import type { Language } from '@agri/core/locales/languages';
import { addMonths, dayOf } from '@agri/core/rules/dates';
import { ARCHIVE_YEARS } from '@agri/core/rules/privacy';
import { reference } from '@agri/core/rules/references';
import { and, eq, getTableColumns, lt } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import { logEvent } from '../../base/audit-log';
import type { Context } from '../../base/context';
import { deadline } from '../../base/jobs';
import { keyset } from '../../base/paging';
import { renderPdf } from '../../base/pdf';
import { found } from '../../base/refusal';
import type { Business } from '../../base/tables/accounts';
import { loans } from '../../base/tables/credit';
import { archivedPapers } from '../../base/tables/privacy';
import { keyFactsPaper } from '../credit/papers/key-facts-paper';
import { layOut } from '../documents/layout';
import { anonymiseTaxPaper, taxPapersNaming } from './erase/tax-papers';

async function loanAgreementsOf(ctx: Context, business: Business) {
  const theirs = await ctx.db
    .select()
    .from(loans)
    .where(eq(loans.business_id, business.id))
    .orderBy(loans.number);
  return theirs.map((loan) => ({
    kind: 'loan_agreement' as const,
    reference: reference('loan', loan.number),
    issued_on: dayOf(loan.accepted_at),
    paper: keyFactsPaper(loan, business),
  }));
}

export async function archivePapersOf(ctx: Context, business: Business, language: Language): Promise<void> {
  const keeping = {
    business_id: business.id,
    party_name: business.legal_name,
    party_gstin: business.gstin,
    kept_until: addMonths(ctx.today, 12 * ARCHIVE_YEARS),
  };
  for (const paper of await loanAgreementsOf(ctx, business))
    await ctx.db.insert(archivedPapers).values({ ...paper, ...keeping });
  for (const issued of await taxPapersNaming(ctx, business)) {
    const { id: document_id, number, issued_on } = issued;
    const paper = layOut(issued, language);
    await ctx.db
      .insert(archivedPapers)
      .values({ kind: 'tax_paper', document_id, reference: number, issued_on, paper, ...keeping });
    await anonymiseTaxPaper(ctx, issued, business);
  }
}

export async function listArchive(ctx: Context, query: Read<'GET /ops/archive', 'query'>) {
  const { paper: _paper, ...summary } = getTableColumns(archivedPapers);
  const paging = keyset(query, 'desc', archivedPapers.number);
  const numbered = query.search ? eq(archivedPapers.reference, query.search.toUpperCase()) : undefined;
  const rows = await ctx.db
    .select(summary)
    .from(archivedPapers)
    .where(and(numbered, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.pageOf(rows, (row) => [row.number]);
}

export async function renderArchived(ctx: Context, id: string) {
  const archived = found(await ctx.db.select().from(archivedPapers).where(eq(archivedPapers.id, id)));
  return { ...archived, bytes: await renderPdf(archived.paper) };
}

export async function handOver(
  ctx: Context,
  staff: Actor,
  archived: Awaited<ReturnType<typeof renderArchived>>,
) {
  const details = { paper: archived.reference };
  await logEvent(ctx, staff, { event: 'archive_opened', subject_id: archived.business_id, details });
  return { name: `${archived.reference}.pdf`, bytes: archived.bytes };
}

export const clearArchive = deadline(
  'clear the archive',
  archivedPapers,
  ({ today }) => lt(archivedPapers.kept_until, today),
  (ctx, { id }) => ctx.db.delete(archivedPapers).where(eq(archivedPapers.id, id)),
);
