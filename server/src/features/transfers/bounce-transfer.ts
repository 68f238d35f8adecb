import { and, eq } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { only } from '../../base/rows';
import { transfers } from '../../base/tables/transfers';
import { post } from '../ledger/post';
import { PURPOSES } from './purposes';

/** Takes money that had arrived back out of the bank's account, because the payer's bank recalled it. */
export async function bounceTransfer(ctx: Context, id: string): Promise<void> {
  const { purpose, subject_id, business_id, amount } = only(
    await ctx.db
      .update(transfers)
      .set({ status: 'failed', settled_at: ctx.now })
      .where(and(eq(transfers.id, id), eq(transfers.direction, 'in'), eq(transfers.status, 'captured')))
      .returning(),
  );
  await post(ctx, {
    cause: 'bounce',
    subject_id,
    business_id,
    debit: { [PURPOSES[purpose].account]: amount },
    credit: { bank: amount },
  });
}
