import { after, DAY } from '@agri/core/rules/dates';
import { STRIKE_DAYS, STRIKES_TO_PAUSE } from '@agri/core/rules/trading';
import { and, eq, gt, isNull, type Placeholder, sql } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { refuse } from '../../../base/refusal';
import { prepared } from '../../../base/rows';
import { type Order, orderingStrikes } from '../../../base/tables/trade';
import { lockBusiness } from '../../accounts/business/rows';
import { notify } from '../../notifications/notify';

// So that stock cannot be locked for free.

const standing = (buyerId: string | Placeholder) =>
  and(eq(orderingStrikes.buyer_id, buyerId), isNull(orderingStrikes.cleared_at));

const pausesOf = prepared((db) =>
  db
    .select({ at: orderingStrikes.created_at })
    .from(orderingStrikes)
    .where(and(standing(sql.placeholder('buyerId')), orderingStrikes.pauses)),
);

export async function orderingPausedAt(ctx: Context, buyerId: string): Promise<Date | null> {
  const [pause] = await pausesOf(ctx.db, { buyerId });
  return pause?.at ?? null;
}

export async function requireOrderingOpen(ctx: Context, buyerId: string): Promise<void> {
  if (await orderingPausedAt(ctx, buyerId)) refuse('ordering_paused');
}

export async function strikeBuyer(ctx: Context, { id: order_id, buyer_id }: Order): Promise<void> {
  await lockBusiness(ctx, buyer_id);
  const recent = await ctx.db.$count(
    orderingStrikes,
    and(standing(buyer_id), gt(orderingStrikes.created_at, after(ctx.now, -STRIKE_DAYS * DAY))),
  );
  const pauses = recent + 1 >= STRIKES_TO_PAUSE && !(await orderingPausedAt(ctx, buyer_id));
  await ctx.db.insert(orderingStrikes).values({ order_id, buyer_id, pauses, created_at: ctx.now });
  if (pauses)
    await notify(ctx, buyer_id, { kind: 'ordering_paused', opens: 'support', role: 'buyer', urgent: true });
}

export async function pardonStrike(ctx: Context, { id }: Order): Promise<void> {
  await ctx.db.update(orderingStrikes).set({ cleared_at: ctx.now }).where(eq(orderingStrikes.order_id, id));
}

export async function resumeOrdering(
  ctx: Context,
  staff: Actor,
  buyerId: string,
  reason: string,
): Promise<void> {
  await lockBusiness(ctx, buyerId);
  if (!(await orderingPausedAt(ctx, buyerId))) refuse('already_decided');
  await ctx.db.update(orderingStrikes).set({ cleared_at: ctx.now }).where(standing(buyerId));
  await logEvent(ctx, staff, { event: 'ordering_resumed', subject_id: buyerId, reason });
  await notify(ctx, buyerId, { kind: 'ordering_resumed', opens: 'business', role: 'buyer' });
}
