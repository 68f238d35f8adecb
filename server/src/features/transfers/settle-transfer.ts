import { after, HOUR } from '@agri/core/rules/dates';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { type Transfer, transfers } from '../../base/tables/transfers';
import { postBankEntry } from './post-bank-entry';
import { PURPOSES } from './purposes';

type Outcome = { status: 'captured' | 'failed' } & Partial<
  Pick<Transfer, 'value_date' | 'utr' | 'provider_reference' | 'failure_reason'>
>;

const waiting = (id: string) => and(eq(transfers.id, id), eq(transfers.status, 'created'));

/** The third step of moving money: records the outcome once, and tells the feature that asked. Null if it was already settled. */
export async function settleTransfer(ctx: Context, id: string, outcome: Outcome): Promise<Transfer | null> {
  const captured = outcome.status === 'captured';
  const value_date = outcome.value_date ?? ctx.today;
  const [transfer] = await ctx.db
    .update(transfers)
    .set({ ...outcome, value_date: captured ? value_date : null, settled_at: ctx.now })
    .where(waiting(id))
    .returning();
  if (!transfer) return null;

  if (captured) await postBankEntry(ctx, transfer, transfer.amount, value_date);
  else if (PURPOSES[transfer.purpose].account === 'owed_back') {
    // Money that is owed back stays owed until it has gone.
    await ctx.db
      .update(transfers)
      .set({ retry_at: after(ctx.now, HOUR) })
      .where(eq(transfers.id, id));
  }
  await ctx.services.settlements[transfer.purpose]?.(ctx, transfer);
  return transfer;
}

/** Calls a transfer off, unless it has left our hands. The feature that asked is not told, since it is the one asking. */
export async function voidTransfer(ctx: Context, id: string): Promise<boolean> {
  const voided = await ctx.db
    .update(transfers)
    .set({ status: 'failed', voided_at: ctx.now, settled_at: ctx.now })
    .where(and(waiting(id), isNull(transfers.sent_at)))
    .returning({ id: transfers.id });
  return voided.length > 0;
}
