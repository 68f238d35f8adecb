import type { Read } from '@agri/core/contract/index';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { refuse } from '../../../base/refusal';
import { notify } from '../../notifications/notify';
import { lockBusiness, updateBusiness } from '../business/rows';

async function lockPending(ctx: Context, id: string) {
  const business = await lockBusiness(ctx, id);
  return business.status === 'pending_verification' ? business : refuse('already_decided');
}

export async function verifyBusiness(
  ctx: Context,
  staff: Actor,
  id: string,
  { submitted_at, reason }: Read<'POST /ops/businesses/:id/verify', 'body'>,
): Promise<void> {
  const business = await lockPending(ctx, id);
  if (submitted_at && submitted_at.getTime() !== business.submitted_at.getTime()) refuse('details_changed');
  // Credit counts the months since the first verification, and a change of name does not undo them.
  await updateBusiness(ctx, id, { status: 'verified', verified_at: business.verified_at ?? ctx.now });
  await logEvent(ctx, staff, { event: 'business_verified', subject_id: id, reason });
  await notify(ctx, id, { kind: 'business_verified', opens: 'business', urgent: true });
}

export async function rejectBusiness(ctx: Context, staff: Actor, id: string, reason: string): Promise<void> {
  await lockPending(ctx, id);
  await updateBusiness(ctx, id, { status: 'rejected', rejection_reason: reason });
  await logEvent(ctx, staff, { event: 'business_rejected', subject_id: id, reason });
  await notify(ctx, id, { kind: 'business_rejected', opens: 'business', urgent: true });
}
