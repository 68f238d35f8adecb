import { PORTAL_KINDS } from '@agri/core/rules/documents';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import { renderPdf } from '../../base/pdf';
import { refuse } from '../../base/refusal';
import type { TradeDocument } from '../../base/tables/documents';
import { layOut } from './layout';
import { eInvoiceJson, waybillJson } from './portal/json';
import { findDocument, isOneOf } from './rows';

const nameOf = ({ kind, number }: TradeDocument) => `${kind}-${number}`.replace(/[_/]/g, '-');

export async function downloadPdf(ctx: Context, actor: Actor, id: string) {
  const paper = await findDocument(ctx, actor, id);
  return { name: `${nameOf(paper)}.pdf`, bytes: await renderPdf(layOut(paper, actor.language)) };
}

export async function downloadJson(ctx: Context, actor: Actor, id: string) {
  const paper = await findDocument(ctx, actor, id);
  if (!isOneOf(PORTAL_KINDS)(paper) || paper.status === 'cancelled') refuse('not_found');
  const json = paper.kind === 'e_invoice' ? eInvoiceJson(paper) : waybillJson(paper);
  return { name: `${nameOf(paper)}.json`, bytes: Buffer.from(JSON.stringify(json, null, 2)) };
}
