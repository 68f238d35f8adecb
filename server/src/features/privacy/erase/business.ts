import { eq, like } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { containing } from '../../../base/paging';
import { bankChanges, type Business } from '../../../base/tables/accounts';
import { notifications } from '../../../base/tables/notifications';
import { firstAnswers } from '../../../base/tables/system';
import { updateBusiness } from '../../accounts/business/rows';
import { ERASED, formerNameOf } from './blanks';

/** The row stays, with its type and area, for the orders and the books that point to it. */
export async function eraseBusiness(ctx: Context, business: Business): Promise<void> {
  const { id } = business;
  await updateBusiness(ctx, id, {
    legal_name: formerNameOf(business),
    gstin: null,
    pan: null,
    tax_id: null,
    address_line: ERASED,
    rejection_reason: null,
    paper_paths: [],
    bank_ifsc: null,
    bank_account_last4: null,
    bank_account_sealed: null,
    bank_account_digest: null,
    bank_change_requested_at: null,
    payouts_held_at: null,
    deleted_at: ctx.now,
  });
  await ctx.db.delete(bankChanges).where(eq(bankChanges.business_id, id));
  await ctx.db.delete(notifications).where(eq(notifications.business_id, id));
  // What staff and other parties were told about it in the last day, kept in case they repeat a request.
  await ctx.db.delete(firstAnswers).where(like(firstAnswers.answer, containing(id)));
}
