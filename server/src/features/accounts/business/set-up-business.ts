import { INDIA } from '@agri/core/rules/businesses';
import { and, eq, isNull } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { refuse, refuseField } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { type Business, businesses, users } from '../../../base/tables/accounts';
import { sealAccount } from '../bank/seal-account';
import { checkSubmission, refuseTakenGstin, type Submission } from './check-details';

export async function setUpBusiness(ctx: Context, actor: Actor, submission: Submission): Promise<Business> {
  const { details, account, documents } = submission;
  const [user = refuse('business_exists')] = await ctx.db
    .select()
    .from(users)
    .where(and(eq(users.id, actor.user.id), isNull(users.business_id)))
    .for('no key update');
  if (user.staff) refuse('staff_cannot_trade');
  if (details.country === INDIA && !account) refuseField('bank_account', 'required');
  await checkSubmission(ctx, actor, submission);

  const business = only(
    await ctx.db
      .insert(businesses)
      .values({
        ...details,
        ...(account && sealAccount(ctx, account)),
        paper_paths: documents,
        status: 'pending_verification',
        submitted_at: ctx.now,
        created_at: ctx.now,
      })
      .returning()
      .catch(refuseTakenGstin),
  );
  await ctx.db.update(users).set({ business_id: business.id }).where(eq(users.id, user.id));
  await logEvent(ctx, actor, { event: 'business_submitted', subject_id: business.id });
  return business;
}
