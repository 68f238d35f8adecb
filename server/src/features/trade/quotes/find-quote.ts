import type { Actor } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { ensureClear, found, refuse } from '../../../base/refusal';
import { quotes } from '../../../base/tables/trade';
import { lockOrder } from '../orders/find-order';
import { askedFor, oneVisible, sideOf } from '../parties';
import { lockRequirement } from '../requirements/filling';
import { whyNotOpen } from './quote-rows';

/** Locks an open quote after whatever it hangs on: its requirement, or else its order. */
export async function lockOpenQuote(ctx: Context, actor: Actor, id: string) {
  const select = () => ctx.db.select().from(quotes).where(oneVisible(quotes));
  const { requirement_id, order_id } = found(await select().execute(askedFor(actor, id)));
  const parent = requirement_id
    ? { requirement: await lockRequirement(ctx, requirement_id) }
    : await lockOrder(ctx, actor, order_id ?? refuse('not_found')).then(({ order }) => ({
        order,
        requirement: undefined,
      }));
  const quote = found(await select().for('no key update').execute(askedFor(actor, id)));
  ensureClear(whyNotOpen(ctx, quote));
  return { ...parent, quote, side: sideOf(actor, quote) };
}
