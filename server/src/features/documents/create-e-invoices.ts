import { INVOICE_KINDS } from '@agri/core/rules/documents';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import { wholeList } from '../../base/paging';
import { ensureClear, type Obstacle, obstacle } from '../../base/refusal';
import type { TradeDocument } from '../../base/tables/documents';
import { requireFlag } from '../settings/store';
import { logMade } from './lorry-papers';
import { lockOrderFile } from './order-file';
import { isOneOf, restate } from './rows';

export function whyNoEInvoice(papers: TradeDocument[]): Obstacle | null {
  const invoice = papers.find(isOneOf(INVOICE_KINDS));
  if (!invoice) return obstacle('not_invoiced_yet');
  if (invoice.content.goods.exempt) return obstacle('goods_are_exempt');
  if (invoice.kind !== 'export_invoice' && !invoice.content.buyer.gstin)
    return obstacle('buyer_has_no_gstin');
  return papers.some(isOneOf(['e_invoice'])) ? obstacle('paper_already_made') : null;
}

/** The invoice and its credit notes so far. Later notes follow by themselves. */
export async function createEInvoices(ctx: Context, actor: Actor, orderId: string) {
  await requireFlag(ctx, 'e_invoice');
  const { papers } = await lockOrderFile(ctx, actor, orderId);
  ensureClear(whyNoEInvoice(papers));
  const made = [];
  for (const paper of papers.filter(isOneOf([...INVOICE_KINDS, 'credit_note'])))
    made.push(await logMade(ctx, actor, await restate(ctx, 'e_invoice', paper)));
  return wholeList(made);
}
