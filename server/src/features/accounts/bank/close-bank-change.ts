import { and, eq, type SQL } from 'drizzle-orm';
import type { Actor, Member } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { found, refuse } from '../../../base/refusal';
import { type BankChange, bankChanges } from '../../../base/tables/accounts';
import { notify } from '../../notifications/notify';
import { lockBusiness, updateBusiness } from '../business/rows';

export const awaitsApproval = eq(bankChanges.status, 'pending');

interface Outcome {
  status: Exclude<BankChange['status'], 'pending'>;
  reason?: string;
}

/** Ends the wait, and with it the hold on payouts. Gives nothing if no such change was waiting. */
async function close(
  ctx: Context,
  actor: Actor,
  business_id: string,
  which: SQL,
  { status, reason }: Outcome,
) {
  await lockBusiness(ctx, business_id);
  const [change] = await ctx.db
    .update(bankChanges)
    .set({ status, rejection_reason: status === 'rejected' ? reason : null })
    .where(and(which, awaitsApproval))
    .returning();
  if (!change) return undefined;

  const { bank_ifsc, bank_account_last4, bank_account_sealed, bank_account_digest } = change;
  const account = { bank_ifsc, bank_account_last4, bank_account_sealed, bank_account_digest };
  await updateBusiness(ctx, business_id, {
    bank_change_requested_at: null,
    ...(status === 'approved' && { ...account, bank_changed_at: ctx.now }),
  });
  await logEvent(ctx, actor, { event: `bank_change_${status}`, subject_id: business_id, reason });
  if (status !== 'withdrawn')
    await notify(ctx, business_id, { kind: `bank_change_${status}`, opens: 'business', urgent: true });
  return change;
}

export async function decideBankChange(
  ctx: Context,
  staff: Actor,
  id: string,
  outcome: Outcome,
): Promise<BankChange> {
  const which = eq(bankChanges.id, id);
  const { business_id } = found(await ctx.db.select().from(bankChanges).where(which));
  return (await close(ctx, staff, business_id, which, outcome)) ?? refuse('already_decided');
}

export async function withdrawBankChange(ctx: Context, actor: Member): Promise<BankChange> {
  const { id } = actor.business;
  return (
    (await close(ctx, actor, id, eq(bankChanges.business_id, id), { status: 'withdrawn' })) ??
    refuse('no_bank_change')
  );
}
