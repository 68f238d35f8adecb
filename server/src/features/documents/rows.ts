import { financialYearOf } from '@agri/core/rules/dates';
import { documentNumber, type DocumentKind, SERIES } from '@agri/core/rules/documents';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import { found, refuse } from '../../base/refusal';
import { only } from '../../base/rows';
import { documentSeries, type TradeDocument, tradeDocuments } from '../../base/tables/documents';

type Draft = Pick<typeof tradeDocuments.$inferInsert, 'order_id' | 'business_id' | 'shipment_id' | 'content'>;

export const isOneOf = (kinds: readonly DocumentKind[]) => (paper: TradeDocument) =>
  kinds.includes(paper.kind);

/** The series' row stays locked until the commit, so numbers have no gaps however many servers issue them. */
export async function issue(ctx: Context, kind: keyof typeof SERIES, draft: Draft): Promise<TradeDocument> {
  const { series, financial_year, last } = only(
    await ctx.db
      .insert(documentSeries)
      .values({ series: SERIES[kind], financial_year: financialYearOf(ctx.today), last: 1 })
      .onConflictDoUpdate({
        target: [documentSeries.series, documentSeries.financial_year],
        set: { last: sql`${documentSeries.last} + 1` },
      })
      .returning(),
  );
  const number = documentNumber(series, financial_year, last);
  return save(ctx, { ...draft, kind, number, issued_on: ctx.today, status: 'issued' });
}

/** Restates an issued paper for the portal, under the same number and date. */
export function restate(
  ctx: Context,
  kind: 'e_invoice' | 'e_waybill',
  source: TradeDocument,
  content = source.content,
) {
  const { order_id, business_id, shipment_id, number, issued_on } = source;
  return save(ctx, {
    order_id,
    business_id,
    shipment_id,
    number,
    issued_on,
    kind,
    content,
    status: 'unregistered',
  });
}

async function save(ctx: Context, row: Omit<typeof tradeDocuments.$inferInsert, 'created_at'>) {
  return only(
    await ctx.db
      .insert(tradeDocuments)
      .values({ ...row, created_at: ctx.now })
      .returning(),
  );
}

/** What a paper says never changes: only its standing, and what the portal made of it. */
export type Amendment = Partial<
  Pick<
    TradeDocument,
    'status' | 'spellings' | 'portal_number' | 'acknowledgement' | 'signed_qr' | 'valid_until'
  >
>;

export async function amend(ctx: Context, { id }: TradeDocument, changes: Amendment) {
  return only(await ctx.db.update(tradeDocuments).set(changes).where(eq(tradeDocuments.id, id)).returning());
}

export function visibleTo({ user, business }: Actor): SQL | undefined {
  return user.staff ? undefined : eq(tradeDocuments.business_id, business?.id ?? refuse('not_found'));
}

export function papersOf(ctx: Context, orderId: string, visible?: SQL): Promise<TradeDocument[]> {
  return ctx.db
    .select()
    .from(tradeDocuments)
    .where(and(eq(tradeDocuments.order_id, orderId), visible))
    .orderBy(tradeDocuments.position);
}

const select = (ctx: Context, actor: Actor, id: string) =>
  ctx.db
    .select()
    .from(tradeDocuments)
    .where(and(eq(tradeDocuments.id, id), visibleTo(actor)));

export async function findDocument(ctx: Context, actor: Actor, id: string) {
  return found(await select(ctx, actor, id));
}

export async function lockDocument(ctx: Context, actor: Actor, id: string) {
  return found(await select(ctx, actor, id).for('no key update'));
}

export function present(paper: TradeDocument) {
  const { order_number, total, lorry } = paper.content;
  return { ...paper, order_number, total, vehicle_no: lorry?.vehicle_no ?? null };
}
