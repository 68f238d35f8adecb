import { and, eq } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { found, refuse } from '../../base/refusal';
import { type Transfer, transfers } from '../../base/tables/transfers';
import { readSettings } from '../settings/store';
import { settleTransfer } from './settle-transfer';
import { withUnusedUtr } from './unique-utr';

// The payer's side of a bank transfer.

const own = (ctx: Context, actor: Member, id: string) =>
  ctx.db
    .select()
    .from(transfers)
    .where(and(eq(transfers.id, id), eq(transfers.business_id, actor.business.id)));

const awaitsPayer = ({ direction, provider, status }: Transfer) =>
  direction === 'in' && provider === 'bank_transfer' && status === 'created';

export async function showTransfer(ctx: Context, actor: Member, id: string) {
  const transfer = found(await own(ctx, actor, id));
  return { ...transfer, pay_to: awaitsPayer(transfer) ? (await readSettings(ctx)).platform : null };
}

async function lockAwaited(ctx: Context, actor: Member, id: string): Promise<Transfer> {
  const transfer = found(await own(ctx, actor, id).for('no key update'));
  return awaitsPayer(transfer) ? transfer : refuse('transfer_not_awaited');
}

export async function reportUtr(ctx: Context, actor: Member, id: string, utr: string): Promise<void> {
  await lockAwaited(ctx, actor, id);
  await withUnusedUtr(ctx.db.update(transfers).set({ utr }).where(eq(transfers.id, id)));
}

/** Frees the payer to pay another way. Once a UTR says that money is on its way, only staff can settle it. */
export async function abandonTransfer(ctx: Context, actor: Member, id: string): Promise<void> {
  const { utr } = await lockAwaited(ctx, actor, id);
  if (utr) refuse('transfer_already_reported');
  await settleTransfer(ctx, id, { status: 'failed' });
}
