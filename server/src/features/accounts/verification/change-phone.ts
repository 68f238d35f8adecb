import { after, DAY, dayOf } from '@agri/core/rules/dates';
import { eq, inArray } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { found, refuseField } from '../../../base/refusal';
import { sessions, users } from '../../../base/tables/accounts';
import { notify } from '../../notifications/notify';
import { lockBusiness, updateBusiness } from '../business/rows';

const BORROWING_PAUSE = 7 * DAY;

/** The owner has usually signed in on the new phone already, which made an empty account that must give way. */
async function freePhone(ctx: Context, phone: string): Promise<string[]> {
  const [holder] = await ctx.db.select().from(users).where(eq(users.phone, phone)).for('update');
  if (!holder) return [];
  if (holder.staff || holder.business_id) refuseField('phone', 'phone_taken');
  await ctx.db
    .update(users)
    .set({ phone: `released ${holder.id}` })
    .where(eq(users.id, holder.id));
  return [holder.id];
}

export async function changePhone(
  ctx: Context,
  staff: Actor,
  id: string,
  { phone, reason }: { phone: string; reason: string },
): Promise<void> {
  await lockBusiness(ctx, id);
  const displaced = await freePhone(ctx, phone);
  const owner = found(await ctx.db.update(users).set({ phone }).where(eq(users.business_id, id)).returning());
  await ctx.db.delete(sessions).where(inArray(sessions.user_id, [owner.id, ...displaced]));

  const until = after(ctx.now, BORROWING_PAUSE);
  await updateBusiness(ctx, id, { borrowing_paused_until: until });
  await logEvent(ctx, staff, { event: 'phone_changed', subject_id: id, reason });
  await notify(ctx, id, {
    kind: 'phone_changed',
    params: { until: dayOf(until) },
    opens: 'business',
    urgent: true,
  });
}
