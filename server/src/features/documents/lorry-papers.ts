import { type DocumentKind, INVOICE_KINDS, WAYBILL_THRESHOLD } from '@agri/core/rules/documents';
import type { Actor } from '../../base/actor';
import { logEvent } from '../../base/audit-log';
import type { Context } from '../../base/context';
import { ensureClear, type Obstacle, obstacle } from '../../base/refusal';
import { only } from '../../base/rows';
import type { Shipment } from '../../base/tables/delivery';
import type { TradeDocument } from '../../base/tables/documents';
import type { Order } from '../../base/tables/trade';
import { requireFlag } from '../settings/store';
import { lorryContent } from './contents';
import { lockLorryFile } from './order-file';
import { isOneOf, issue, present, restate } from './rows';

const WAY_PAPERS = [...INVOICE_KINDS, 'delivery_challan'] as const;

/** The papers of these kinds that stand for a lorry. */
export function carriedBy(papers: TradeDocument[], lorryId: string | null, kinds: readonly DocumentKind[]) {
  return papers
    .filter(isOneOf(kinds))
    .filter((paper) => paper.shipment_id === lorryId && paper.status !== 'cancelled');
}

export function whyNoChallan(papers: TradeDocument[], lorry: Shipment): Obstacle | null {
  const invoice = papers.find(isOneOf(INVOICE_KINDS));
  if (!invoice) return obstacle('not_invoiced_yet');
  if (invoice.shipment_id === lorry.id) return obstacle('travels_on_invoice');
  return carriedBy(papers, lorry.id, ['delivery_challan']).length ? obstacle('paper_already_made') : null;
}

export function whyNoWaybill(papers: TradeDocument[], lorry: Shipment): Obstacle | null {
  const invoice = papers.find(isOneOf(INVOICE_KINDS));
  if (!invoice) return obstacle('not_invoiced_yet');
  if (invoice.content.goods.exempt) return obstacle('goods_are_exempt');
  if (invoice.content.total <= WAYBILL_THRESHOLD)
    return obstacle('below_waybill_threshold', { threshold: WAYBILL_THRESHOLD });
  if (carriedBy(papers, lorry.id, ['e_waybill']).length) return obstacle('paper_already_made');
  return carriedBy(papers, lorry.id, WAY_PAPERS).length ? null : obstacle('challan_needed');
}

export function issueChallan(ctx: Context, order: Order, papers: TradeDocument[], lorry: Shipment) {
  const content = lorryContent(order, only(papers.filter(isOneOf(INVOICE_KINDS))), lorry);
  return issue(ctx, 'delivery_challan', {
    order_id: order.id,
    business_id: order.buyer_id,
    shipment_id: lorry.id,
    content,
  });
}

export async function logMade(ctx: Context, actor: Actor, paper: TradeDocument) {
  await logEvent(ctx, actor, {
    event: 'paper_made',
    subject_id: paper.order_id,
    details: { kind: paper.kind, number: paper.number },
  });
  return present(paper);
}

export async function createChallan(ctx: Context, actor: Actor, lorryId: string) {
  await requireFlag(ctx, 'delivery_challan');
  const { order, papers, lorry } = await lockLorryFile(ctx, actor, lorryId);
  ensureClear(whyNoChallan(papers, lorry));
  return logMade(ctx, actor, await issueChallan(ctx, order, papers, lorry));
}

export async function createWaybill(ctx: Context, actor: Actor, lorryId: string, distance_km: number) {
  await requireFlag(ctx, 'e_waybill');
  const { order, papers, lorry } = await lockLorryFile(ctx, actor, lorryId);
  ensureClear(whyNoWaybill(papers, lorry));
  const source = only(carriedBy(papers, lorry.id, WAY_PAPERS));
  const load = source.kind === 'delivery_challan' ? source.content : lorryContent(order, source, lorry);
  const { vehicle_no, transporter } = lorry;
  const content = { ...load, lorry: { vehicle_no, transporter, distance_km } };
  return logMade(ctx, actor, await restate(ctx, 'e_waybill', source, content));
}
