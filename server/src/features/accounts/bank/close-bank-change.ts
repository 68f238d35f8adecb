import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Actor, Member } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { found, refuse } from '../../../base/refusal';
import { type BankChange, bankChanges } from '../../../base/tables/accounts';
import { transfers } from '../../../base/tables/transfers';
import { notify } from '../../notifications/notify';
import { lockBusiness, updateBusiness } from '../business/rows';

export const awaitsApproval = eq(bankChanges.status, 'pending');

interface Outcome {
  status: Exclude<BankChange['status'], 'pending'>;
  reason?: string;
}

/** A bank file and a payout's advice both name the account on file, so it stands until the bank has answered. */
async function requireNothingWithBank(ctx: Context, businessId: string): Promise<void> {
  const exported = and(
    eq(transfers.business_id, businessId),
    eq(transfers.status, 'created'),
    isNotNull(transfers.bank_file_id),
  );
  if (await ctx.db.$count(transfers, exported)) refuse('payout_with_bank');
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
  if (status === 'approved') await requireNothingWithBank(ctx, business_id);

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
