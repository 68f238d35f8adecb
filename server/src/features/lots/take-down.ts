import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { lots } from '../../base/tables/lots';

// For trade, which first settles what becomes of the lots' open requests.

export async function markWithdrawn(ctx: Context, ids: string[]): Promise<void> {
  await ctx.db.update(lots).set({ status: 'withdrawn' }).where(inArray(lots.id, ids));
}

/** Its proofs and stock history go with it. */
export async function removeLot(ctx: Context, id: string): Promise<void> {
  await ctx.db.delete(lots).where(eq(lots.id, id));
}
