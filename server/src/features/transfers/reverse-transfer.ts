import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { refuse } from '../../base/refusal';
import { transfers } from '../../base/tables/transfers';
import { postBankEntry } from './post-bank-entry';

/** For money that had arrived and then bounced. The caller undoes whatever the money had paid for. */
export async function reverseTransfer(ctx: Context, id: string): Promise<void> {
  const [transfer = refuse('already_decided')] = await ctx.db
    .update(transfers)
    .set({ reversed_at: ctx.now })
    .where(and(eq(transfers.id, id), eq(transfers.status, 'captured'), isNull(transfers.reversed_at)))
    .returning();
  await postBankEntry(ctx, transfer, -transfer.amount, ctx.today);
}
