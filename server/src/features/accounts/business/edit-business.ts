import { VERIFIED_DETAILS } from '@agri/core/rules/business-details';
import { INDIA } from '@agri/core/rules/businesses';
import { and, eq, isNull } from 'drizzle-orm';
import type { Member } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { refuse, refuseField } from '../../../base/refusal';
import type { Business } from '../../../base/tables/accounts';
import { lots } from '../../../base/tables/lots';
import { orders } from '../../../base/tables/trade';
import { sealAccount } from '../bank/seal-account';
import { checkSubmission, refuseTakenGstin, type Submission } from './check-details';
import { lockBusiness, updateBusiness } from './rows';

const NO_ACCOUNT = {
  bank_ifsc: null,
  bank_account_last4: null,
  bank_account_sealed: null,
  bank_account_digest: null,
};

/** Before the first verification the account is one more detail for staff to check. After it, it needs a code. */
function accountChanges(ctx: Context, business: Business, { details, account }: Submission) {
  if (business.verified_at) {
    if (details.country !== business.country) refuseField('country', 'country_fixed');
    return account && refuseField('bank_account', 'bank_needs_code');
  }
  if (details.country !== INDIA) return NO_ACCOUNT;
  if (!account && !business.bank_ifsc) refuseField('bank_account', 'required');
  return account && sealAccount(ctx, account);
}

/** The app shows a role's lots and orders only to a business that has the role. */
async function requireDroppedRolesIdle(ctx: Context, { id, roles }: Business, { details }: Submission) {
  for (const role of roles.filter((held) => !details.roles.includes(held))) {
    const active = await ctx.db.$count(orders, and(eq(orders[`${role}_id`], id), isNull(orders.closed_at)));
    const listed =
      role === 'supplier' &&
      (await ctx.db.$count(lots, and(eq(lots.supplier_id, id), eq(lots.status, 'live'))));
    if (active || listed) refuse('role_in_use', { context: role });
  }
}

export async function editBusiness(ctx: Context, actor: Member, submission: Submission): Promise<Business> {
  const business = await lockBusiness(ctx, actor.business.id);
  if (business.status === 'suspended') refuse('details_frozen');
  await checkSubmission(ctx, actor, submission);
  await requireDroppedRolesIdle(ctx, business, submission);

  const { details, documents = business.paper_paths } = submission;
  const toVerify =
    business.status !== 'verified' || VERIFIED_DETAILS.some((name) => details[name] !== business[name]);
  const edited = await updateBusiness(ctx, business.id, {
    ...details,
    ...accountChanges(ctx, business, submission),
    // The papers that a business was verified by stay on file until it is verified again.
    ...(toVerify && {
      status: 'pending_verification',
      rejection_reason: null,
      paper_paths: documents,
      submitted_at: ctx.now,
    }),
  }).catch(refuseTakenGstin);
  await logEvent(ctx, actor, {
    event: toVerify ? 'business_submitted' : 'business_edited',
    subject_id: business.id,
  });
  return edited;
}
