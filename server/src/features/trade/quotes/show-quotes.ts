import type { Read } from '@agri/core/contract/index';
import { buyerPriceFor, feeWaived, landedPrice, marginOf } from '@agri/core/rules/pricing';
import { and, eq, isNotNull, isNull, ne, or, type SQL } from 'drizzle-orm';
import type { Actor, Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { keyset } from '../../../base/paging';
import { found, obstacle, offer } from '../../../base/refusal';
import { orders, quotes, requirements } from '../../../base/tables/trade';
import { showProofs } from '../../lots/proof-copies';
import { supplierRecords } from '../../lots/supplier-records';
import { askedFor, buyers, oneVisible, partyColumns, sideOf, suppliers } from '../parties';
import { quoteAsOfNow, stillOpen, whyNotOpen } from './quote-rows';

function quoteRows(ctx: Context, where: SQL | undefined) {
  return ctx.db
    .select({
      quote: quotes,
      ...partyColumns,
      requirement_number: requirements.number,
      target_price: requirements.target_price,
      order_number: orders.number,
    })
    .from(quotes)
    .innerJoin(buyers, eq(buyers.id, quotes.buyer_id))
    .innerJoin(suppliers, eq(suppliers.id, quotes.supplier_id))
    .leftJoin(requirements, eq(requirements.id, quotes.requirement_id))
    .leftJoin(orders, eq(orders.id, quotes.order_id))
    .where(where);
}

async function present(ctx: Context, actor: Actor, rows: Awaited<ReturnType<typeof quoteRows>>) {
  const recordOf = await supplierRecords(
    ctx,
    rows.map(({ quote }) => quote.supplier_id),
  );
  return Promise.all(
    rows.map(async ({ quote: stored, ...row }) => {
      const quote = quoteAsOfNow(ctx, stored);
      const { buyer_price, supplier_price, status, requirement_id } = quote;
      const view = sideOf(actor, quote);
      const open = !whyNotOpen(ctx, quote);
      const unready =
        status === 'submitted' ? obstacle(requirement_id ? 'quote_being_priced' : 'offer_unanswered') : null;
      return {
        ...quote,
        ...row,
        view,
        proofs: await showProofs(ctx, quote.proofs),
        supplier_record: recordOf(quote.supplier_id),
        landed_price: buyer_price && landedPrice({ ...quote, buyer_price }),
        margin_pct: buyer_price && marginOf(buyer_price, supplier_price),
        waived: feeWaived(
          buyer_price ?? buyerPriceFor(supplier_price, quote.standing_margin),
          supplier_price,
        ),
        actions: offer(actor.language, {
          accept: view === 'buyer' && (open ? unready : status === 'expired' && obstacle('quote_expired')),
          decline: view === 'buyer' && open && null,
          revise: view === 'supplier' && open && !!requirement_id && null,
          withdraw: view === 'supplier' && open && null,
          price: view === 'staff' && open && null,
        }),
      };
    }),
  );
}

export async function showQuote(ctx: Context, actor: Actor, id: string) {
  return found(
    await present(ctx, actor, await quoteRows(ctx, oneVisible(quotes)).execute(askedFor(actor, id))),
  );
}

async function listBy(
  ctx: Context,
  actor: Actor,
  where: SQL | undefined,
  query: { cursor?: string; limit: number },
  direction: 'asc' | 'desc',
) {
  const page = keyset(query, direction, quotes.number);
  const rows = await quoteRows(ctx, and(where, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(await present(ctx, actor, rows), (row) => [row.number]);
}

export function listQuotes(ctx: Context, actor: Member, query: Read<'GET /quotes', 'query'>) {
  const own = eq(quotes.supplier_id, actor.business.id);
  const current = or(isNull(quotes.ending), ne(quotes.ending, 'replaced'));
  const chosen = query.requirement_id
    ? and(eq(quotes.requirement_id, query.requirement_id), or(own, eq(quotes.buyer_id, actor.business.id)))
    : and(own, isNotNull(quotes.requirement_id));
  return listBy(ctx, actor, and(chosen, current), query, 'desc');
}

export const toPrice = (ctx: Context) => and(isNotNull(quotes.price_due_at), stillOpen(ctx));

/** Every quote has the same 48 hours, so the oldest has the nearest deadline. */
export function listForPricing(ctx: Context, staff: Actor, query: Read<'GET /ops/quotes', 'query'>) {
  return listBy(
    ctx,
    staff,
    query.stage === 'to_price' ? toPrice(ctx) : and(eq(quotes.status, 'priced'), stillOpen(ctx)),
    query,
    'asc',
  );
}
