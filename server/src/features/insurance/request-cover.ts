import type { CoverKind } from '@agri/core/rules/insurance';
import { percentOf } from '@agri/core/rules/money';
import { purchaseOf } from '@agri/core/rules/receivables';
import { and, eq } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { ensureClear, type Obstacle, obstacle, offer, refuse } from '../../base/refusal';
import { insuranceCovers } from '../../base/tables/insurance';
import type { Order } from '../../base/tables/trade';
import { readSettings, requireFlag } from '../settings/store';
import { findOrder } from '../trade/orders/find-order';

/** What this side of the order stands to lose, in its own prices. */
function amountsAtRisk(order: Order, buying: boolean): [CoverKind, number][] {
  const purchase = purchaseOf(order.qty, order);
  const amounts: [CoverKind, number][] = [
    ['shipment', buying ? order.total_amount : purchase.amount],
    ['goods', buying ? order.goods_amount : purchase.goods_amount],
  ];
  return buying ? [...amounts, ['finance', order.total_amount]] : amounts;
}

function whyNotCover(order: Order, kind: CoverKind): Obstacle | null {
  if (order.status === 'quoted') return obstacle('cover_unavailable', { context: 'unconfirmed' });
  if (kind === 'finance' && order.payment_method !== 'working_capital')
    return obstacle('cover_unavailable', { context: 'unfinanced' });
  if (kind === 'shipment' && order.dispatched_at)
    return obstacle('cover_unavailable', { context: 'dispatched' });
  return order.closed_at || order.disputed_at ? obstacle('cover_unavailable') : null;
}

async function quotesFor(ctx: Context, actor: Member, orderId: string) {
  await requireFlag(ctx, 'insurance');
  const { order, side } = await findOrder(ctx, actor, orderId);
  const settings = await readSettings(ctx);
  return amountsAtRisk(order, side === 'buyer').map(([kind, insured_amount]) => {
    const rate_pct = settings[`${kind}_cover_rate`];
    return {
      kind,
      insured_amount,
      rate_pct,
      premium: percentOf(insured_amount, rate_pct),
      inTheWay: whyNotCover(order, kind),
    };
  });
}

export async function showInsurance(ctx: Context, actor: Member, orderId: string) {
  const quotes = await quotesFor(ctx, actor, orderId);
  const covers = await ctx.db
    .select()
    .from(insuranceCovers)
    .where(and(eq(insuranceCovers.order_id, orderId), eq(insuranceCovers.business_id, actor.business.id)))
    .orderBy(insuranceCovers.number);
  return {
    covers,
    quotes: quotes
      .filter(({ kind }) => !covers.some((cover) => cover.kind === kind && cover.status !== 'declined'))
      .map((quote) => ({ ...quote, actions: offer(actor.language, { request: quote.inTheWay }) })),
  };
}

export async function requestCover(ctx: Context, actor: Member, order_id: string, kind: CoverKind) {
  const quote = (await quotesFor(ctx, actor, order_id)).find((quoted) => quoted.kind === kind);
  const { inTheWay, ...terms } = quote ?? refuse('wrong_role', { context: 'buyer' });
  ensureClear(inTheWay);
  const [cover = refuse('cover_already_requested')] = await ctx.db
    .insert(insuranceCovers)
    .values({ ...terms, order_id, business_id: actor.business.id, status: 'requested', created_at: ctx.now })
    .onConflictDoNothing()
    .returning();
  return cover;
}
