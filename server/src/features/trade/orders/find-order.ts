import { type Actor, holds } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { found, refuse } from '../../../base/refusal';
import { only, prepared, rowsById } from '../../../base/rows';
import { type Order, orders, type Quote, quotes } from '../../../base/tables/trade';
import { askedFor, oneVisible, sideOf } from '../parties';

export type { Side } from '../parties';

const readVisible = prepared((db) => db.select().from(orders).where(oneVisible(orders)));
const lockVisible = prepared((db) => db.select().from(orders).where(oneVisible(orders)).for('no key update'));
const quotesById = rowsById(quotes);

export async function findOrder(ctx: Context, actor: Actor, id: string) {
  const order = found(await readVisible(ctx.db, askedFor(actor, id)));
  return { order, side: sideOf(actor, order) };
}

/** For acting on an order. Any member of staff may read one, but only operations may move it. */
export async function lockOrder(ctx: Context, actor: Actor, id: string) {
  if (actor.user.staff && !holds(actor, 'ops')) refuse('not_found');
  const order = found(await lockVisible(ctx.db, askedFor(actor, id)));
  return { order, side: sideOf(actor, order) };
}

/** An order's lock covers its quote too. */
export async function quoteOf(ctx: Context, order: Order): Promise<Quote> {
  return only(await quotesById.read(ctx.db, order.quote_id));
}
