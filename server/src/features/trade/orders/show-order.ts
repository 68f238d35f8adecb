import type { Read } from '@agri/core/contract/index';
import { canMove } from '@agri/core/rules/order-states';
import { feeWaived } from '@agri/core/rules/pricing';
import { purchaseOf } from '@agri/core/rules/receivables';
import { and, desc, eq, gt, isNull, ne, not, type SQL, sql } from 'drizzle-orm';
import { type Actor, holds, type Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import type { Db } from '../../../base/database/database';
import { keyset } from '../../../base/paging';
import { found, obstacle, offer } from '../../../base/refusal';
import { prepared } from '../../../base/rows';
import { supplierTallies } from '../../../base/tables/lots';
import { orders, payments, quotes } from '../../../base/tables/trade';
import { showProofs } from '../../lots/proof-copies';
import { recordFrom } from '../../lots/supplier-records';
import { askedFor, buyers, oneVisible, partyColumns, sideOf, suppliers } from '../parties';
import { orderAsOfNow } from './move-order';
import { whyNotOffer } from './negotiate';

function orderRows(db: Db, where: SQL | undefined) {
  const { status, proposed_by, round, proofs } = quotes;
  return db
    .select({
      order: orders,
      quote: { status, proposed_by, round, proofs },
      ...partyColumns,
      tally: supplierTallies,
    })
    .from(orders)
    .innerJoin(quotes, eq(quotes.id, orders.quote_id))
    .innerJoin(buyers, eq(buyers.id, orders.buyer_id))
    .innerJoin(suppliers, eq(suppliers.id, orders.supplier_id))
    .leftJoin(supplierTallies, eq(supplierTallies.supplier_id, orders.supplier_id))
    .where(where);
}

function summarise(
  ctx: Context,
  { order: stored, quote, buyer, supplier }: Awaited<ReturnType<typeof orderRows>>[number],
) {
  const order = orderAsOfNow(ctx, stored);
  const speaker = quote.status === 'submitted' ? ('supplier' as const) : ('buyer' as const);
  return {
    ...order,
    buyer,
    supplier,
    waiting_for: order.status === 'quoted' ? speaker : null,
    purchase: purchaseOf(order.qty, order),
    waived: feeWaived(order.buyer_price, order.supplier_price),
  };
}

const activeOrders = (ctx: Context) =>
  sql`(${isNull(orders.closed_at)} and (${ne(orders.status, 'quoted')} or ${gt(orders.expires_at, ctx.now)}))`;

export async function listOrders(ctx: Context, { business }: Member, query: Read<'GET /orders', 'query'>) {
  const view = query.side ?? (business.roles.includes('buyer') ? 'buyer' : 'supplier');
  const page = keyset(query, 'desc', orders.number);
  const stage = query.stage && (query.stage === 'active' ? activeOrders(ctx) : not(activeOrders(ctx)));
  const rows = await orderRows(ctx.db, and(eq(orders[`${view}_id`], business.id), stage, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(
    rows.map((row) => ({ ...summarise(ctx, row), view })),
    (row) => [row.number],
  );
}

const visibleOrder = prepared((db) => orderRows(db, oneVisible(orders)));
const lastPayment = prepared((db) =>
  db
    .select()
    .from(payments)
    .where(eq(payments.order_id, sql.placeholder('id')))
    .orderBy(desc(payments.number))
    .limit(1),
);

export async function showOrder(ctx: Context, actor: Actor, id: string) {
  const row = found(await visibleOrder(ctx.db, askedFor(actor, id)));
  const order = summarise(ctx, row);
  const view = sideOf(actor, order);
  const { status, waiting_for } = order;
  const [payment = null] =
    view === 'supplier' || !order.confirmed_at ? [] : await lastPayment(ctx.db, { id });

  const buying = view === 'buyer';
  return {
    ...row.quote,
    ...order,
    view,
    payment,
    proofs: await showProofs(ctx, row.quote.proofs),
    supplier_record: recordFrom(row.tally),
    actions: offer(actor.language, {
      confirm:
        buying && status === 'quoted' && (waiting_for === 'supplier' ? obstacle('offer_unanswered') : null),
      offer: buying && waiting_for === 'buyer' && whyNotOffer(row.quote),
      answer_offer: view === 'supplier' && waiting_for === 'supplier' && null,
      pay:
        buying &&
        status === 'confirmed' &&
        (payment?.status === 'created' ? obstacle('payment_under_way') : null),
      cancel: canMove(status, 'cancelled', view) && (view !== 'staff' || holds(actor, 'ops')) && null,
    }),
  };
}
