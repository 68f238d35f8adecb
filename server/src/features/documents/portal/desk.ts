import type { Read } from '@agri/core/contract/index';
import { type DocumentKind, lastDayOfWaybill, PORTAL_KINDS } from '@agri/core/rules/documents';
import { eq } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { refuse, refuseField } from '../../../base/refusal';
import { type TradeDocument, tradeDocuments } from '../../../base/tables/documents';
import { notify } from '../../notifications/notify';
import { listDocuments } from '../list-documents';
import { amend, type Amendment, lockDocument, present } from '../rows';
import { expectedIrn } from './json';
import { textsToSpell } from './latin';

export const standingAt = (status: TradeDocument['status']) => eq(tradeDocuments.status, status);

export async function listPortalPapers(ctx: Context, query: Read<'GET /ops/documents', 'query'>) {
  const page = await listDocuments(
    ctx,
    standingAt(query.status),
    query,
    query.status === 'unregistered' ? 'asc' : 'desc',
  );
  const items = page.items.map((paper) => ({
    ...paper,
    buyer_name: paper.content.buyer.name,
    to_spell: textsToSpell(paper),
  }));
  return { ...page, items };
}

async function lockUnregistered(ctx: Context, actor: Actor, id: string, kinds: readonly DocumentKind[]) {
  const paper = await lockDocument(ctx, actor, id);
  if (!kinds.includes(paper.kind)) refuse('not_found');
  if (paper.status !== 'unregistered') refuse('already_decided');
  return paper;
}

export async function giveSpelling(
  ctx: Context,
  actor: Actor,
  id: string,
  spelling: Read<'POST /ops/documents/:id/spellings', 'body'>,
) {
  const paper = await lockUnregistered(ctx, actor, id, PORTAL_KINDS);
  const others = paper.spellings.filter(({ text }) => text !== spelling.text);
  if (!textsToSpell({ ...paper, spellings: others }).includes(spelling.text))
    refuseField('text', 'not_a_choice');
  await logEvent(ctx, actor, {
    event: 'paper_spelt',
    subject_id: paper.order_id,
    details: { number: paper.number },
  });
  return present(await amend(ctx, paper, { spellings: [...others, spelling] }));
}

async function register(ctx: Context, actor: Actor, paper: TradeDocument, answer: Amendment) {
  const params = { number: paper.number };
  await logEvent(ctx, actor, { event: 'paper_registered', subject_id: paper.order_id, details: params });
  await notify(ctx, paper.business_id, {
    kind: 'paper_registered',
    params,
    opens: 'documents',
    subject_id: paper.order_id,
    role: 'buyer',
  });
  return present(await amend(ctx, paper, { ...answer, status: 'registered' }));
}

export async function recordIrn(
  ctx: Context,
  actor: Actor,
  id: string,
  { irn, ...answer }: Read<'POST /ops/documents/:id/irn', 'body'>,
) {
  const paper = await lockUnregistered(ctx, actor, id, ['e_invoice']);
  const portal_number = irn.toLowerCase();
  if (portal_number !== expectedIrn(paper.content.seller.gstin, paper)) refuseField('irn', 'wrong_irn');
  return register(ctx, actor, paper, { ...answer, portal_number });
}

export async function recordWaybillNumber(
  ctx: Context,
  actor: Actor,
  id: string,
  { waybill_number, generated_on }: Read<'POST /ops/documents/:id/waybill-number', 'body'>,
) {
  const paper = await lockUnregistered(ctx, actor, id, ['e_waybill']);
  if (generated_on < paper.issued_on) refuseField('generated_on', 'too_early', { earliest: paper.issued_on });
  if (generated_on > ctx.today) refuseField('generated_on', 'too_late', { latest: ctx.today });
  if (await ctx.db.$count(tradeDocuments, eq(tradeDocuments.portal_number, waybill_number)))
    refuseField('waybill_number', 'waybill_number_used');
  const valid_until = lastDayOfWaybill(generated_on, paper.content.lorry?.distance_km ?? 0);
  return register(ctx, actor, paper, { portal_number: waybill_number, valid_until });
}
