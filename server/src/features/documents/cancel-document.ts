import type { Actor } from '../../base/actor';
import { logEvent } from '../../base/audit-log';
import type { Context } from '../../base/context';
import { ensureClear, type Obstacle, obstacle } from '../../base/refusal';
import type { Shipment } from '../../base/tables/delivery';
import type { TradeDocument } from '../../base/tables/documents';
import { carriedBy } from './lorry-papers';
import { lockOrderFile, lorriesOf } from './order-file';
import { amend, findDocument, lockDocument, present } from './rows';

export function whyNotCancel(
  actor: Actor,
  paper: TradeDocument,
  papers: TradeDocument[],
  lorries: Shipment[],
): Obstacle | null {
  if (paper.kind === 'e_waybill' && paper.status === 'unregistered' && actor.user.staff) return null;
  if (paper.kind !== 'delivery_challan' || paper.status === 'cancelled') return obstacle('paper_is_final');
  if (lorries.some((lorry) => lorry.id === paper.shipment_id && lorry.delivered_at))
    return obstacle('challan_was_used');
  return carriedBy(papers, paper.shipment_id, ['e_waybill']).length ? obstacle('challan_has_waybill') : null;
}

/** A cancelled challan keeps its number, so the series has no gap. */
export async function cancelDocument(ctx: Context, actor: Actor, id: string, reason: string) {
  const { order, papers } = await lockOrderFile(ctx, actor, (await findDocument(ctx, actor, id)).order_id);
  const paper = await lockDocument(ctx, actor, id);
  ensureClear(whyNotCancel(actor, paper, papers, await lorriesOf(ctx, order.id)));
  await logEvent(ctx, actor, {
    event: 'paper_cancelled',
    subject_id: order.id,
    reason,
    details: { kind: paper.kind, number: paper.number },
  });
  return present(await amend(ctx, paper, { status: 'cancelled' }));
}
