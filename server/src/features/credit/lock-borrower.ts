import { eq } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { only } from '../../base/rows';
import { type Business, businesses } from '../../base/tables/accounts';

/** Whatever changes what a business owes, or may borrow, takes this lock first. */
export async function lockBorrower(ctx: Context, businessId: string): Promise<Business> {
  return only(
    await ctx.db.select().from(businesses).where(eq(businesses.id, businessId)).for('no key update'),
  );
}
