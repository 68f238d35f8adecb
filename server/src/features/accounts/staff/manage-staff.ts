import type { Scope } from '@agri/core/contract/endpoint';
import { and, eq, isNull, not, sql } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { found, refuse, refuseField } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { sessions, type User, users } from '../../../base/tables/accounts';

export function listStaff(ctx: Context) {
  return ctx.db
    .select()
    .from(users)
    .where(sql`${users.staff}`)
    .orderBy(users.created_at, users.phone);
}

export async function appointStaff(
  ctx: Context,
  admin: Actor,
  { phone, scopes }: { phone: string; scopes: Scope[] },
): Promise<User> {
  const appointment = { staff: true, scopes };
  const [member = refuseField('phone', 'phone_taken')] = await ctx.db
    .insert(users)
    .values({ phone, language: admin.language, created_at: ctx.now, ...appointment })
    .onConflictDoUpdate({
      target: users.phone,
      set: appointment,
      setWhere: and(isNull(users.business_id), not(users.staff)),
    })
    .returning();
  await logEvent(ctx, admin, {
    event: 'staff_appointed',
    subject_id: member.id,
    details: { scopes: scopes.join() },
  });
  return member;
}

/** Locks all staff first, so that two administrators cannot remove each other at the same moment. */
async function setScopes(ctx: Context, id: string, scopes: Scope[]): Promise<User> {
  const staff = await listStaff(ctx).for('no key update');
  found(staff.filter((member) => member.id === id));
  if (!staff.some((member) => (member.id === id ? scopes : member.scopes).includes('admin')))
    refuse('last_administrator');
  return only(
    await ctx.db
      .update(users)
      .set({ scopes, staff: scopes.length > 0 })
      .where(eq(users.id, id))
      .returning(),
  );
}

export async function changeScopes(ctx: Context, admin: Actor, id: string, scopes: Scope[]): Promise<User> {
  const member = await setScopes(ctx, id, scopes);
  await logEvent(ctx, admin, { event: 'scopes_changed', subject_id: id, details: { scopes: scopes.join() } });
  return member;
}

export async function removeStaff(ctx: Context, admin: Actor, id: string): Promise<void> {
  await setScopes(ctx, id, []);
  await ctx.db.delete(sessions).where(eq(sessions.user_id, id));
  await logEvent(ctx, admin, { event: 'staff_removed', subject_id: id });
}
