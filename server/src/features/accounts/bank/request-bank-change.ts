import type { Read } from '@agri/core/contract/index';
import { INDIA } from '@agri/core/rules/businesses';
import type { Member } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { ensureClear, type Obstacle, obstacle, refuseField } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { type BankChange, bankChanges, type Business } from '../../../base/tables/accounts';
import { notify } from '../../notifications/notify';
import { requireUploads } from '../../uploads/require-uploads';
import { lockBusiness, updateBusiness } from '../business/rows';
import { spendCode } from '../sign-in/codes';
import { sealAccount } from './seal-account';

type BankChangeRequest = Read<'POST /business/bank-change', 'body'>;

export function whyNotChangeBank(business: Business): Obstacle | null {
  if (business.country !== INDIA) return obstacle('no_bank_account');
  if (!business.verified_at) return obstacle('bank_in_setup');
  return business.bank_change_requested_at && obstacle('bank_change_waiting');
}

/** Runs before the transaction, so that a wrong code uses up a try. The code is spent only if all else is right. */
export async function vetBankChange(ctx: Context, actor: Member, request: BankChangeRequest): Promise<void> {
  const { business, user } = actor;
  ensureClear(whyNotChangeBank(business));
  const { bank_ifsc, bank_account_digest } = sealAccount(ctx, request);
  if (bank_ifsc === business.bank_ifsc && bank_account_digest === business.bank_account_digest)
    refuseField('bank_account', 'same_account');
  await requireUploads(ctx, actor, 'documents', request.documents);
  // Not a 401, which the app would take for the end of its sign-in.
  const code = await spendCode(ctx.services, 'bank_change', user.phone, request.code);
  if (code !== 'right') refuseField('code', `${code}_sms_code`);
}

export async function requestBankChange(
  ctx: Context,
  actor: Member,
  request: BankChangeRequest,
): Promise<BankChange> {
  const business_id = actor.business.id;
  ensureClear(whyNotChangeBank(await lockBusiness(ctx, business_id)));
  const change = only(
    await ctx.db
      .insert(bankChanges)
      .values({
        ...sealAccount(ctx, request),
        business_id,
        paper_paths: request.documents,
        status: 'pending',
        created_at: ctx.now,
      })
      .returning(),
  );
  await updateBusiness(ctx, business_id, { bank_change_requested_at: ctx.now });
  await logEvent(ctx, actor, { event: 'bank_change_requested', subject_id: business_id });
  await notify(ctx, business_id, { kind: 'bank_change_requested', opens: 'business', urgent: true });
  return change;
}
