import { type Paise, rupees } from '@agri/core/rules/money';
import { reference } from '@agri/core/rules/references';
import { eq } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { ensureClear, found, type Obstacle, obstacle, refuse, refuseField } from '../../../base/refusal';
import { only } from '../../../base/rows';
import type { Business } from '../../../base/tables/accounts';
import { type Application, creditApplications } from '../../../base/tables/underwriting';
import { lockBusiness } from '../../accounts/business/rows';
import { borrowingBars } from '../../credit/borrowing-bars';
import { grantLimit, lineOf, markLine } from '../../credit/lines';
import { notify } from '../../notifications/notify';
import { readSettings } from '../../settings/store';
import { barredForStaff } from '../desk';

export async function whyNotApprove(
  ctx: Context,
  actor: Actor,
  application: Application,
  business: Business,
): Promise<Obstacle | null> {
  if (application.first_approved_by === actor.user.id) return obstacle('own_first_approval');
  return barredForStaff(actor, await borrowingBars(ctx, business, 'draw'));
}

async function lockUndecided(ctx: Context, id: string) {
  const read = () => ctx.db.select().from(creditApplications).where(eq(creditApplications.id, id));
  const business = await lockBusiness(ctx, found(await read()).business_id);
  const application = only(await read());
  if (application.decided_at) refuse('already_decided');
  return { application, business };
}

async function change(
  ctx: Context,
  { id }: Application,
  changes: Partial<Application>,
): Promise<Application> {
  return only(
    await ctx.db.update(creditApplications).set(changes).where(eq(creditApplications.id, id)).returning(),
  );
}

async function grant(
  ctx: Context,
  actor: Actor,
  application: Application,
  limit: Paise,
  reason: string | null,
) {
  const { business_id, annual_turnover } = application;
  await grantLimit(ctx, business_id, limit, annual_turnover);
  await logEvent(ctx, actor, {
    event: 'credit_approved',
    subject_id: business_id,
    reason,
    details: { limit },
  });
  await notify(ctx, business_id, {
    kind: 'credit_approved',
    params: { limit },
    opens: 'finance',
    role: 'buyer',
    urgent: true,
  });
  return change(ctx, application, { status: 'approved', approved_limit: limit, reason, decided_at: ctx.now });
}

/** A limit above the threshold is only proposed here, and takes effect when a second member of staff confirms it. */
export async function approveApplication(
  ctx: Context,
  actor: Actor,
  id: string,
  { limit, reason }: { limit: Paise; reason: string },
) {
  const { application, business } = await lockUndecided(ctx, id);
  if (application.status !== 'waiting') refuse('already_decided');
  ensureClear(await whyNotApprove(ctx, actor, application, business));
  if (limit > application.requested_limit)
    refuseField('limit', 'too_big', { max: rupees(application.requested_limit) });
  const present = (await lineOf(ctx, business.id))?.limit ?? 0;
  if (limit <= present) refuseField('limit', 'not_above_limit', { limit: present });

  if (limit <= (await readSettings(ctx)).second_approval_above)
    return grant(ctx, actor, application, limit, reason);
  await logEvent(ctx, actor, {
    event: 'credit_proposed',
    subject_id: business.id,
    reason,
    details: { limit },
  });
  return change(ctx, application, {
    status: 'second_approval',
    approved_limit: limit,
    reason,
    first_approved_by: actor.user.id,
  });
}

export async function confirmApplication(ctx: Context, actor: Actor, id: string) {
  const { application, business } = await lockUndecided(ctx, id);
  if (application.approved_limit === null) return refuse('no_first_approval');
  ensureClear(await whyNotApprove(ctx, actor, application, business));
  return grant(ctx, actor, application, application.approved_limit, application.reason);
}

export async function declineApplication(ctx: Context, actor: Actor, id: string, reason: string) {
  const { application, business } = await lockUndecided(ctx, id);
  await markLine(ctx, business.id, 'declined', application.annual_turnover);
  await logEvent(ctx, actor, { event: 'credit_declined', subject_id: business.id, reason });
  const params = { reference: reference('application', application.number) };
  await notify(ctx, business.id, {
    kind: 'credit_declined',
    params,
    opens: 'finance',
    role: 'buyer',
    urgent: true,
  });
  return change(ctx, application, { status: 'declined', approved_limit: null, reason, decided_at: ctx.now });
}
