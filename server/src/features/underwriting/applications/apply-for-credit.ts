import type { Read } from '@agri/core/contract/index';
import { scoreOf } from '@agri/core/rules/score/score';
import type { StatementReading } from '@agri/core/rules/statements';
import { and, eq, isNull } from 'drizzle-orm';
import type { Member } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { ensureClear, type Obstacle, obstacle, refuseField } from '../../../base/refusal';
import { only } from '../../../base/rows';
import type { Business } from '../../../base/tables/accounts';
import { type Application, creditApplications } from '../../../base/tables/underwriting';
import { lockBusiness } from '../../accounts/business/rows';
import { borrowingBars } from '../../credit/borrowing-bars';
import { lineOf, markLine } from '../../credit/lines';
import { scoreBusiness } from '../score/score-business';

export async function whyNotApply(ctx: Context, business: Business): Promise<Obstacle | null> {
  if (!business.roles.includes('buyer')) return obstacle('wrong_role', { context: 'buyer' });
  const waiting = await ctx.db.$count(
    creditApplications,
    and(eq(creditApplications.business_id, business.id), isNull(creditApplications.decided_at)),
  );
  return waiting
    ? obstacle('application_waiting')
    : ((await borrowingBars(ctx, business, 'draw'))[0] ?? null);
}

/** Asking for more leaves the line as it is until staff decide. */
export async function applyForCredit(
  ctx: Context,
  actor: Member,
  asked: Read<'POST /credit-applications', 'body'>,
  statement: StatementReading,
): Promise<Application> {
  const business = await lockBusiness(ctx, actor.business.id);
  ensureClear(await whyNotApply(ctx, business));
  const limit = (await lineOf(ctx, business.id))?.limit ?? 0;
  if (asked.requested_limit <= limit) refuseField('requested_limit', 'not_above_limit', { limit });

  await markLine(ctx, business.id, 'applied', asked.annual_turnover);
  const score = scoreOf(await scoreBusiness(ctx, business))?.score;
  const application = only(
    await ctx.db
      .insert(creditApplications)
      .values({
        ...asked,
        business_id: business.id,
        statement,
        score,
        status: 'waiting',
        created_at: ctx.now,
      })
      .returning(),
  );
  await logEvent(ctx, actor, {
    event: 'credit_applied_for',
    subject_id: business.id,
    details: { limit: asked.requested_limit },
  });
  return application;
}
