import type { Read } from '@agri/core/contract/index';
import { dayOf, daysBetween } from '@agri/core/rules/dates';
import { earlyPaymentOf } from '@agri/core/rules/receivables';
import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { keyset } from '../../base/paging';
import { found, offer } from '../../base/refusal';
import { earlyPaymentRequests, payouts, receivables } from '../../base/tables/receivables';
import { orders } from '../../base/tables/trade';
import { arrearsOf } from '../credit/arrears';
import { debtOf } from './debt';
import { canBeEarly, whyNotEarly } from './request-early-payment';
import { standingRequestOf } from './rows';

function ownRows(ctx: Context, actor: Member, where: SQL | undefined) {
  return ctx.db
    .select({
      receivable: receivables,
      order: {
        order_number: orders.number,
        commodity_id: orders.commodity_id,
        supplier_price: orders.supplier_price,
      },
      request: earlyPaymentRequests,
    })
    .from(receivables)
    .innerJoin(orders, eq(orders.id, receivables.order_id))
    .leftJoin(earlyPaymentRequests, standingRequestOf(receivables.id))
    .where(and(eq(receivables.supplier_id, actor.business.id), where));
}

function present(
  ctx: Context,
  actor: Member,
  { receivable, order, request }: Awaited<ReturnType<typeof ownRows>>[number],
) {
  const early = canBeEarly(ctx, receivable);
  const { days_early } = request ?? { days_early: early ? daysBetween(ctx.today, receivable.due_date) : 0 };
  const owed = receivable.amount - (early ? receivable.covered : 0);
  const { usual_fee, fee, net_amount } = request ?? earlyPaymentOf(owed, days_early, receivable.waived);
  return {
    ...receivable,
    ...order,
    pay_on: dayOf(receivable.pay_at),
    days_early,
    usual_fee,
    fee,
    net_amount,
    actions: offer(actor.language, { take_early: early && whyNotEarly(actor.business, receivable) }),
  };
}

const STAGES = { due: ne(receivables.status, 'paid'), paid: eq(receivables.status, 'paid') };

/** What is due comes soonest first, and anything else latest first. */
export async function listReceivables(ctx: Context, actor: Member, query: Read<'GET /receivables', 'query'>) {
  const page = keyset(
    query,
    query.stage === 'due' ? 'asc' : 'desc',
    receivables.due_date,
    receivables.number,
  );
  const ofOrder = query.order_id ? eq(receivables.order_id, query.order_id) : undefined;
  const rows = await ownRows(ctx, actor, and(ofOrder, query.stage && STAGES[query.stage], page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(
    rows.map((row) => present(ctx, actor, row)),
    (row) => [row.due_date, row.number],
  );
}

export async function showReceivable(ctx: Context, actor: Member, id: string) {
  const receivable = present(ctx, actor, found(await ownRows(ctx, actor, eq(receivables.id, id))));
  const supplierId = actor.business.id;
  const waiting = receivable.status !== 'paid' && !receivable.paying;
  return {
    ...receivable,
    to_set_off: waiting
      ? Math.min(receivable.net_amount, (await debtOf(ctx, supplierId)) + (await arrearsOf(ctx, supplierId)))
      : 0,
    payouts: await ctx.db
      .select()
      .from(payouts)
      .where(eq(payouts.receivable_id, id))
      .orderBy(desc(payouts.number)),
  };
}
