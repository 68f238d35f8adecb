import type { Actor } from '../../base/actor';
import { logEvent } from '../../base/audit-log';
import type { Context } from '../../base/context';
import { refuse } from '../../base/refusal';
import { lockBusiness, updateBusiness } from '../accounts/business/rows';
import { callOffLoanPayout } from '../credit/open-instant-loan';
import { notify } from '../notifications/notify';
import { cancelUnpaidOrdersOf } from '../trade/stop-trading';

/** Its lots need no change to be hidden: the Market shows only those of verified suppliers. */
export async function suspend(ctx: Context, staff: Actor, id: string, reason: string): Promise<void> {
  const business = await lockBusiness(ctx, id);
  if (business.status === 'suspended') refuse('already_decided');
  if (!business.verified_at) refuse('suspend_unverified');
  await updateBusiness(ctx, id, {
    status: 'suspended',
    suspended_from: business.status,
    payouts_held_at: business.payouts_held_at ?? ctx.now,
  });
  await cancelUnpaidOrdersOf(ctx, id, 'suspension');
  await callOffLoanPayout(ctx, id);
  await logEvent(ctx, staff, { event: 'business_suspended', subject_id: id, reason });
  await notify(ctx, id, { kind: 'business_suspended', opens: 'business', urgent: true });
}

export async function reinstate(ctx: Context, staff: Actor, id: string, reason: string): Promise<void> {
  const { suspended_from } = await lockBusiness(ctx, id);
  await updateBusiness(ctx, id, {
    status: suspended_from ?? refuse('already_decided'),
    suspended_from: null,
  });
  await logEvent(ctx, staff, { event: 'business_reinstated', subject_id: id, reason });
  await notify(ctx, id, { kind: 'business_reinstated', opens: 'business', urgent: true });
}

export async function releasePayouts(ctx: Context, staff: Actor, id: string, reason: string): Promise<void> {
  if (!(await lockBusiness(ctx, id)).payouts_held_at) refuse('already_decided');
  await updateBusiness(ctx, id, { payouts_held_at: null });
  await logEvent(ctx, staff, { event: 'payouts_released', subject_id: id, reason });
  await notify(ctx, id, { kind: 'payouts_released', opens: 'finance' });
}
