import { INDIA } from '@agri/core/rules/businesses';
import type { LoanKind } from '@agri/core/rules/loans/terms';
import { and, eq, inArray, or } from 'drizzle-orm';
import { whyUnverified } from '../../base/actor';
import type { Context } from '../../base/context';
import { type Obstacle, obstacle } from '../../base/refusal';
import { type Business, businesses } from '../../base/tables/accounts';
import { loans } from '../../base/tables/credit';
import { ledgerLines } from '../../base/tables/ledger';
import { balanceOf } from '../ledger/balance';
import { openDebtOf } from './open-debt';
import { isOverdue, referenceOf } from './queries';

async function whyInArrears(ctx: Context, { id, pan }: Business): Promise<Obstacle | null> {
  const samePan = ctx.db
    .select({ id: businesses.id })
    .from(businesses)
    .where(pan ? eq(businesses.pan, pan) : eq(businesses.id, id));
  const unpaid = await ctx.db
    .select()
    .from(loans)
    .where(and(inArray(loans.business_id, samePan), or(isOverdue(ctx), eq(loans.status, 'written_off'))))
    .orderBy(loans.next_due_on);
  const own = unpaid.find((loan) => loan.business_id === id);
  if (!own) return unpaid.length ? obstacle('in_arrears', { context: 'related' }) : null;
  return obstacle(own.status === 'written_off' ? 'debt_written_off' : 'in_arrears', {
    reference: referenceOf(own),
    since: own.next_due_on,
  });
}

async function instantLoanBars(ctx: Context, business: Business): Promise<(Obstacle | null)[]> {
  const deductions = await balanceOf(ctx, 'supplier_debt', eq(ledgerLines.business_id, business.id));
  const open = (await openDebtOf(ctx, business.id)).find((loan) => loan.kind === 'instant');
  return [
    business.payouts_held_at && obstacle('payouts_on_hold'),
    deductions > 0 ? obstacle('owes_deductions', { amount: deductions }) : null,
    open ? obstacle('instant_loan_open', { reference: referenceOf(open) }) : null,
  ];
}

/** Everything about a business that stops it from borrowing, whatever its limit or its score. */
export async function borrowingBars(ctx: Context, business: Business, kind: LoanKind): Promise<Obstacle[]> {
  const until = business.borrowing_paused_until;
  return [
    whyUnverified(business),
    business.country === INDIA ? null : obstacle('credit_overseas'),
    until && until > ctx.now ? obstacle('borrowing_paused', { until }) : null,
    business.deletion_requested_at && obstacle('borrowing_while_leaving'),
    await whyInArrears(ctx, business),
    ...(kind === 'instant' ? await instantLoanBars(ctx, business) : []),
  ].filter((bar) => bar !== null);
}
