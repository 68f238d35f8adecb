import type { Credit } from '@agri/core/rules/delivery/credits';
import { INVOICE_KINDS } from '@agri/core/rules/documents';
import { eq } from 'drizzle-orm';
import type { Context } from '../../base/context';
import type { Shipment } from '../../base/tables/delivery';
import { receivables } from '../../base/tables/receivables';
import type { Order } from '../../base/tables/trade';
import { flagsOf, readSettings } from '../settings/store';
import { creditContent, invoiceContent, particularsOf, purchaseContent } from './contents';
import { issueChallan, whyNoChallan } from './lorry-papers';
import { isOneOf, issue, papersOf, restate } from './rows';

// What delivery tells the papers about an order, which it has locked. Nothing here depends on the portal.

/** The first lorry brings the invoice, and each later one a challan unless it has one. */
export async function issueForDispatch(ctx: Context, order: Order, lorry: Shipment): Promise<void> {
  const papers = await papersOf(ctx, order.id);
  if (papers.some(isOneOf(INVOICE_KINDS))) {
    const challansOn = flagsOf(await readSettings(ctx)).delivery_challan;
    if (challansOn && !whyNoChallan(papers, lorry)) await issueChallan(ctx, order, papers, lorry);
    return;
  }
  const content = invoiceContent(order, await particularsOf(ctx, order));
  const atHome = content.gst_pct ? 'tax_invoice' : 'bill_of_supply';
  await issue(ctx, content.place_of_supply ? atHome : 'export_invoice', {
    order_id: order.id,
    business_id: order.buyer_id,
    shipment_id: lorry.id,
    content,
  });
}

/** Money given back before the first lorry leaves was never invoiced, and needs no note. */
export async function issueCreditNote(ctx: Context, order: Order, credits: Credit[]): Promise<void> {
  const papers = await papersOf(ctx, order.id);
  const invoice = papers.find(isOneOf(INVOICE_KINDS));
  if (!invoice) return;
  const note = await issue(ctx, 'credit_note', {
    order_id: order.id,
    business_id: order.buyer_id,
    content: creditContent(invoice, credits),
  });
  if (papers.some(isOneOf(['e_invoice']))) await restate(ctx, 'e_invoice', note);
}

/** Waits until the order is closed and its weights are settled, since an issued paper never changes. */
export async function issuePurchaseStatement(ctx: Context, order: Order): Promise<void> {
  if (!order.closed_at) return;
  const [receivable] = await ctx.db.select().from(receivables).where(eq(receivables.order_id, order.id));
  if (!receivable || receivable.held_for === 'weight_review') return;
  const particulars = await particularsOf(ctx, order);
  await issue(ctx, particulars.reverse_charge_pct ? 'self_invoice' : 'purchase_statement', {
    order_id: order.id,
    business_id: order.supplier_id,
    content: purchaseContent(order, particulars, receivable),
  });
}
