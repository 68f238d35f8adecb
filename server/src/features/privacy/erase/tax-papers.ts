import type { Party } from '@agri/core/rules/documents';
import { eq, inArray, or } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import type { Business } from '../../../base/tables/accounts';
import { type TradeDocument, tradeDocuments } from '../../../base/tables/documents';
import { orders } from '../../../base/tables/trade';
import { ERASED, formerNameOf } from './blanks';

/** Its own papers, and its buyers', which say where the goods came from. */
export function taxPapersNaming({ db }: Context, { id }: Business): Promise<TradeDocument[]> {
  const sales = db.select({ id: orders.id }).from(orders).where(eq(orders.supplier_id, id));
  return db
    .select()
    .from(tradeDocuments)
    .where(or(eq(tradeDocuments.business_id, id), inArray(tradeDocuments.order_id, sales)))
    .orderBy(tradeDocuments.position)
    .for('no key update');
}

function rolesIn({ business_id, content }: TradeDocument, business: Business) {
  if (business_id !== business.id) return ['dispatch_from'] as const;
  // Only a purchase from a supplier has no place of dispatch.
  return content.dispatch_from ? (['buyer', 'ship_to'] as const) : (['seller'] as const);
}

/** The working copy keeps its number and figures, for the registers and for the other side. */
export async function anonymiseTaxPaper(
  ctx: Context,
  paper: TradeDocument,
  business: Business,
): Promise<void> {
  const content = { ...paper.content };
  const erased: string[] = [];
  for (const role of rolesIn(paper, business)) {
    const party = content[role];
    if (!party) continue;
    erased.push(party.name, party.line);
    const nameless: Party = {
      ...party,
      name: formerNameOf(business),
      gstin: null,
      tax_id: null,
      line: ERASED,
    };
    content[role] = nameless;
  }
  const own = paper.business_id === business.id;
  await ctx.db
    .update(tradeDocuments)
    .set({
      content,
      spellings: paper.spellings.filter(({ text }) => !erased.includes(text)),
      // The portal's token holds the buyer's GSTIN, and the portal takes no paper without one.
      ...(own && { signed_qr: null }),
      ...(own && paper.status === 'unregistered' && { status: 'cancelled' }),
    })
    .where(eq(tradeDocuments.id, paper.id));
}
