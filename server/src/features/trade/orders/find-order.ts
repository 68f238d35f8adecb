import { eq } from 'drizzle-orm';
import { type Actor, holds } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { found, refuse } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { type Order, orders, type Quote, quotes } from '../../../base/tables/trade';
import { sideOf, visibleTo } from '../parties';

export type { Side } from '../parties';

const select = (ctx: Context, actor: Actor, id: string) =>
  ctx.db
    .select()
    .from(orders)
    .where(visibleTo(actor, orders, id));

export async function findOrder(ctx: Context, actor: Actor, id: string) {
  const order = found(await select(ctx, actor, id));
  return { order, side: sideOf(actor, order) };
}

/** For acting on an order. Any member of staff may read one, but only operations may move it. */
export async function lockOrder(ctx: Context, actor: Actor, id: string) {
  if (actor.user.staff && !holds(actor, 'ops')) refuse('not_found');
  const order = found(await select(ctx, actor, id).for('no key update'));
  return { order, side: sideOf(actor, order) };
}

/** An order's lock covers its quote too. */
export async function quoteOf(ctx: Context, order: Order): Promise<Quote> {
  return only(await ctx.db.select().from(quotes).where(eq(quotes.id, order.quote_id)));
}
