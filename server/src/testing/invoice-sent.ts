import { eq } from 'drizzle-orm';
import { transact } from '../base/context';
import { only } from '../base/rows';
import { shipments } from '../base/tables/delivery';
import { orders } from '../base/tables/trade';
import { issueForDispatch, issuePurchaseStatement } from '../features/documents/follow-order';
import { papersOf } from '../features/documents/rows';
import type { TestStage } from './stage';

/** Issues a dispatched order's invoice, and a finished one's purchase statement, unless it has its papers. */
export function ensurePapers(stage: TestStage, { id }: { id: string }): Promise<void> {
  return transact(stage.services, async (ctx) => {
    if ((await papersOf(ctx, id)).length) return;
    const order = only(await ctx.db.select().from(orders).where(eq(orders.id, id)));
    await issueForDispatch(
      ctx,
      order,
      only(
        await ctx.db
          .select()
          .from(shipments)
          .where(eq(shipments.order_id, id))
          .orderBy(shipments.dispatched_at),
      ),
    );
    await issuePurchaseStatement(ctx, order);
  });
}
