import type { Language } from '@agri/core/locales/languages';
import type { Day } from '@agri/core/rules/dates';
import { eq } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import { logEvent } from '../../base/audit-log';
import type { Context } from '../../base/context';
import { only } from '../../base/rows';
import { type Loan, loans } from '../../base/tables/credit';
import { post } from '../ledger/post';
import { rebook } from './book-loans';
import type { Proposal } from './key-facts';

export interface Acceptance {
  business_id: string;
  /** The language in which the key facts were read. */
  language: Language;
  actor: Actor | null;
  order_id?: string;
}

/** Records that the key facts were accepted. Nothing is owed until the money is lent. */
export async function recordAcceptance(
  ctx: Context,
  { actor, ...accepted }: Acceptance,
  proposal: Proposal,
): Promise<Loan> {
  const loan = only(
    await ctx.db
      .insert(loans)
      .values({ ...proposal, ...accepted, status: 'paying_out', accepted_at: ctx.now, booked_on: ctx.today })
      .returning(),
  );
  await logEvent(ctx, actor, {
    event: 'loan_terms_accepted',
    subject_id: loan.id,
    details: { proposal: loan.proposal_number },
  });
  return loan;
}

/** Starts the loan on the day that its money left. The net payout is credited to `loans_to_pay_out`. */
export async function lend(ctx: Context, { id, business_id, principal, fee }: Loan, on: Day): Promise<Loan> {
  const lent = only(
    await ctx.db
      .update(loans)
      .set({ status: 'open', disbursed_on: on, principal_outstanding: principal })
      .where(eq(loans.id, id))
      .returning(),
  );
  await post(ctx, {
    cause: 'loan_made',
    subject_id: id,
    business_id,
    value_date: on,
    debit: { loan_principal: principal },
    credit: { loans_to_pay_out: principal - fee, loan_fees: fee },
  });
  return rebook(ctx, lent, { cause: 'accrual' });
}
