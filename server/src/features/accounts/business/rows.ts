import { eq } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { found } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { type Business, businesses } from '../../../base/tables/accounts';

export async function lockBusiness(ctx: Context, id: string): Promise<Business> {
  return found(await ctx.db.select().from(businesses).where(eq(businesses.id, id)).for('no key update'));
}

export async function updateBusiness(
  ctx: Context,
  id: string,
  changes: Partial<Business>,
): Promise<Business> {
  return only(await ctx.db.update(businesses).set(changes).where(eq(businesses.id, id)).returning());
}
