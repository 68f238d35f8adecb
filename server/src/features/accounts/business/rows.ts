import { eq } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { found } from '../../../base/refusal';
import { only, rowsById } from '../../../base/rows';
import { type Business, businesses } from '../../../base/tables/accounts';

const byId = rowsById(businesses);

export async function readBusiness(ctx: Context, id: string): Promise<Business> {
  return found(await byId.read(ctx.db, id));
}

/** Whatever changes what a business owes, or may borrow, takes this lock first. */
export async function lockBusiness(ctx: Context, id: string): Promise<Business> {
  return found(await byId.lock(ctx.db, id));
}

export async function updateBusiness(
  ctx: Context,
  id: string,
  changes: Partial<Business>,
): Promise<Business> {
  return only(await ctx.db.update(businesses).set(changes).where(eq(businesses.id, id)).returning());
}
