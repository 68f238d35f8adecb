import { after, DAY } from '@agri/core/rules/dates';
import { eq, lte } from 'drizzle-orm';
import { logEvent } from '../../base/audit-log';
import type { Context } from '../../base/context';
import { deadline } from '../../base/jobs';
import { only } from '../../base/rows';
import { type Business, users } from '../../base/tables/accounts';
import { type DeletionRequest, deletionRequests } from '../../base/tables/privacy';
import { lockBusiness } from '../accounts/business/rows';
import { notify } from '../notifications/notify';
import { archivePapersOf } from './archive';
import { blocksOf } from './blocks';
import { eraseBusiness } from './erase/business';
import { eraseFinances } from './erase/finances';
import { eraseReasons } from './erase/reasons';
import { anonymiseTrade } from './erase/trade';
import { eraseUser } from './erase/user';
import { hasStayedOn, leaveMarket } from './requests';

async function putOff(ctx: Context, request: DeletionRequest, business: Business): Promise<void> {
  await ctx.db
    .update(deletionRequests)
    .set({ try_at: after(ctx.now, DAY) })
    .where(eq(deletionRequests.id, request.id));
  const firstTry = request.try_at <= request.due_at;
  if (firstTry) await notify(ctx, business.id, { kind: 'deletion_held', opens: 'business', urgent: true });
}

async function carryOut(ctx: Context, request: DeletionRequest): Promise<void> {
  const user = only(await ctx.db.select().from(users).where(eq(users.id, request.user_id)).for('update'));
  const business = user.business_id ? await lockBusiness(ctx, user.business_id) : null;
  // A repayment can bounce during the wait, and reopen its loan.
  if (business && !hasStayedOn({ user, business }) && (await blocksOf(ctx, business.id)).length)
    return putOff(ctx, request, business);

  await ctx.db.delete(deletionRequests).where(eq(deletionRequests.id, request.id));
  if (hasStayedOn({ user, business })) return;
  if (business) {
    await leaveMarket(ctx, business.id);
    await archivePapersOf(ctx, business, user.language);
    await eraseReasons(ctx, business.id);
    await anonymiseTrade(ctx, business.id);
    await eraseFinances(ctx, business.id);
    await eraseBusiness(ctx, business);
  }
  await eraseUser(ctx, user);
  await logEvent(ctx, null, { event: 'data_deleted', subject_id: business?.id ?? user.id });
}

export const carryOutDeletions = deadline(
  'carry out deletions',
  deletionRequests,
  ({ now }) => lte(deletionRequests.try_at, now),
  carryOut,
);
