import type { Read } from '@agri/core/contract/index';
import type { Flag } from '@agri/core/rules/settings';
import { and, type SQL } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import { keyset } from '../../base/paging';
import { type Obstacle, obstacle, offer } from '../../base/refusal';
import { tradeDocuments } from '../../base/tables/documents';
import { flagsOf, readSettings } from '../settings/store';
import { whyNotCancel } from './cancel-document';
import { whyNoEInvoice } from './create-e-invoices';
import { whyNoChallan, whyNoWaybill } from './lorry-papers';
import { lorriesOf, readOrderFile, whyNotMaker } from './order-file';
import { present } from './rows';

export async function listDocuments(
  ctx: Context,
  which: SQL | undefined,
  query: Read<'GET /documents', 'query'>,
  direction: 'asc' | 'desc' = 'desc',
) {
  const page = keyset(query, direction, tradeDocuments.position);
  const rows = await ctx.db
    .select()
    .from(tradeDocuments)
    .where(and(which, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows.map(present), (row) => [row.position]);
}

export async function showOrderDocuments(ctx: Context, actor: Actor, id: string) {
  const { order, papers } = await readOrderFile(ctx, actor, id);
  const ownSide = order.buyer_id === actor.business?.id ? ('buyer' as const) : ('supplier' as const);
  const side = actor.user.staff ? ('staff' as const) : ownSide;
  const lorries = side === 'supplier' ? [] : await lorriesOf(ctx, id);
  const flags = flagsOf(await readSettings(ctx));
  const making = (flag: Flag, inTheWay: Obstacle | null) =>
    side !== 'supplier' && flags[flag] && (inTheWay ?? whyNotMaker(actor));
  const staffOnly = side === 'staff' ? null : obstacle('waybill_by_staff');
  return {
    side,
    items: papers.map((paper) => ({
      ...present(paper),
      actions: offer(actor.language, {
        cancel: !whyNotCancel(actor, paper, papers, lorries) && whyNotMaker(actor),
      }),
    })),
    actions: offer(actor.language, { e_invoice: making('e_invoice', whyNoEInvoice(papers)) }),
    lorries: lorries.map((lorry) => ({
      ...lorry,
      actions: offer(actor.language, {
        e_waybill: making('e_waybill', whyNoWaybill(papers, lorry) ?? staffOnly),
        delivery_challan: making('delivery_challan', whyNoChallan(papers, lorry)),
      }),
    })),
  };
}
