import { and, eq } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { route } from '../../base/http/route';
import { found } from '../../base/refusal';
import { type Lot, lots } from '../../base/tables/lots';
import { lockOwnLots, ownedBy, wasQuoted } from '../lots/own-lots';
import { markWithdrawn, removeLot } from '../lots/take-down';
import { cancelQuotedOrdersOfLot } from './orders/call-off';

/** Confirmed orders stand. */
async function withdraw(ctx: Context, locked: Lot[]): Promise<number> {
  const listed = locked
    .filter(({ status }) => status === 'live' || status === 'sold_out')
    .map(({ id }) => id);
  await markWithdrawn(ctx, listed);
  for (const id of listed) await cancelQuotedOrdersOfLot(ctx, id);
  return listed.length;
}

export async function withdrawLotsOf(ctx: Context, supplierId: string): Promise<void> {
  await withdraw(
    ctx,
    await ctx.db
      .select()
      .from(lots)
      .where(eq(lots.supplier_id, supplierId))
      .orderBy(lots.id)
      .for('no key update'),
  );
}

async function deleteLot(ctx: Context, actor: Member, id: string) {
  // The strongest lock, so that no request can quote the lot between the look and the removal.
  const lot = found(
    await ctx.db
      .select()
      .from(lots)
      .where(and(eq(lots.id, id), ownedBy(actor)))
      .for('update'),
  );
  const removed = !(await wasQuoted(ctx, lot));
  await (removed ? removeLot(ctx, id) : withdraw(ctx, [lot]));
  return { id, status: 'withdrawn' as const, removed };
}

export const withdrawalRoutes = [
  route('DELETE /lots/:id', (ctx, { actor, params }) => deleteLot(ctx, actor, params.id)),
  route('POST /lots/withdraw', async (ctx, { actor, body }) => ({
    changed: await withdraw(ctx, await lockOwnLots(ctx, actor, body.ids)),
  })),
];
