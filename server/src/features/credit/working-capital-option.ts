import { DRAW_TENORS } from '@agri/core/rules/loans/terms';
import { and, eq } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { explain, found } from '../../base/refusal';
import { orders } from '../../base/tables/trade';
import { keyFactsOf, proposeDraw } from './key-facts';
import { availableOn, lineOf } from './lines';
import { whyNotDraw } from './why-not-draw';

export async function workingCapitalOption(ctx: Context, { business, language }: Member, orderId: string) {
  const order = found(
    await ctx.db
      .select()
      .from(orders)
      .where(and(eq(orders.id, orderId), eq(orders.buyer_id, business.id))),
  );
  const line = await lineOf(ctx, business.id);
  const inTheWay = await whyNotDraw(ctx, business, line, order);
  const proposals = inTheWay
    ? []
    : await Promise.all(DRAW_TENORS.map((tenor) => proposeDraw(ctx, order, tenor)));
  return {
    available: availableOn(line),
    needed: order.total_amount,
    blocked: inTheWay && { code: inTheWay.code, message: explain(language, inTheWay) },
    tenors: proposals.map(keyFactsOf),
  };
}
