import { after, DAY, dayOf } from '@agri/core/rules/dates';
import { UNDO_DAYS } from '@agri/core/rules/privacy';
import { eq } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import { logEvent } from '../../base/audit-log';
import type { Context } from '../../base/context';
import { found, refuse } from '../../base/refusal';
import { only } from '../../base/rows';
import type { Business, User } from '../../base/tables/accounts';
import { deletionRequests } from '../../base/tables/privacy';
import { updateBusiness } from '../accounts/business/rows';
import { notify } from '../notifications/notify';
import { cancelUnpaidOrdersOf, withdrawQuotesAndRequirementsOf } from '../trade/stop-trading';
import { withdrawLotsOf } from '../trade/withdraw-lots';
import { blocksOf } from './blocks';

/** Someone who sets up a business or joins the staff after asking has changed their mind. */
export function hasStayedOn({ user, business }: { user: User; business: Business | null }): boolean {
  return user.staff || (!!business && !business.deletion_requested_at);
}

const requestOf = (actor: Actor) => eq(deletionRequests.user_id, actor.user.id);

async function waitingRequest(ctx: Context, actor: Actor) {
  if (hasStayedOn(actor)) return null;
  const [request = null] = await ctx.db.select().from(deletionRequests).where(requestOf(actor));
  return request;
}

export async function showDeletion(ctx: Context, actor: Actor) {
  return { request: await waitingRequest(ctx, actor), blocks: await blocksOf(ctx, actor.user.business_id) };
}

export async function leaveMarket(ctx: Context, businessId: string): Promise<void> {
  await cancelUnpaidOrdersOf(ctx, businessId, 'deletion');
  await withdrawLotsOf(ctx, businessId);
  await withdrawQuotesAndRequirementsOf(ctx, businessId);
}

/** Asking twice gives the first request, and does not start its days again. */
export async function requestDeletion(ctx: Context, actor: Actor) {
  const { user, business } = actor;
  if (user.staff) refuse('deletion_of_staff');
  const waiting = await waitingRequest(ctx, actor);
  if (waiting) return waiting;

  const due_at = after(ctx.now, UNDO_DAYS * DAY);
  const times = { due_at, try_at: due_at, created_at: ctx.now };
  const request = only(
    await ctx.db
      .insert(deletionRequests)
      .values({ user_id: user.id, ...times })
      .onConflictDoUpdate({ target: deletionRequests.user_id, set: times })
      .returning(),
  );
  if (business) {
    // This takes the row's lock first, so that no loan can be opened behind the check.
    await updateBusiness(ctx, business.id, { deletion_requested_at: ctx.now });
    if ((await blocksOf(ctx, business.id)).length) refuse('deletion_blocked');
    await leaveMarket(ctx, business.id);
    const params = { on: dayOf(due_at) };
    await notify(ctx, business.id, { kind: 'deletion_requested', params, opens: 'business', urgent: true });
  }
  await logEvent(ctx, actor, { event: 'deletion_requested', subject_id: business?.id ?? user.id });
  return request;
}

export async function undoDeletion(ctx: Context, actor: Actor) {
  const { user, business } = actor;
  found(await ctx.db.delete(deletionRequests).where(requestOf(actor)).returning());
  if (business) {
    await updateBusiness(ctx, business.id, { deletion_requested_at: null });
    await notify(ctx, business.id, { kind: 'deletion_undone', opens: 'business' });
  }
  await logEvent(ctx, actor, { event: 'deletion_undone', subject_id: business?.id ?? user.id });
  return showDeletion(ctx, actor);
}
