import type { Read } from '@agri/core/contract/index';
import { addDays, daysBetween, momentOf } from '@agri/core/rules/dates';
import { earlyPaymentOf } from '@agri/core/rules/receivables';
import { and, eq } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { ensureClear, found, type Obstacle, obstacle, refuse, refuseField } from '../../base/refusal';
import { only } from '../../base/rows';
import type { Business } from '../../base/tables/accounts';
import { earlyPaymentRequests, type Receivable, receivables } from '../../base/tables/receivables';
import { startPayout } from './pay-receivable';
import { amend, lockReceivables } from './rows';

export function whyPayoutsHeld(supplier: Business): Obstacle | null {
  if (supplier.bank_change_requested_at) return obstacle('payouts_on_hold', { context: 'bank_change' });
  return supplier.payouts_held_at && obstacle('payouts_on_hold');
}

/** Whether there is still time to be paid early, and no payment has been arranged. */
export function canBeEarly(ctx: Context, { status, paying, due_date }: Receivable): boolean {
  return status === 'open' && !paying && ctx.today < due_date;
}

export function whyNotEarly(supplier: Business, { held_for }: Receivable): Obstacle | null {
  return held_for ? obstacle('receivable_held', { context: held_for }) : whyPayoutsHeld(supplier);
}

export async function requestEarlyPayment(
  ctx: Context,
  { business }: Member,
  input: Read<'POST /early-payment-requests', 'body'>,
): Promise<string> {
  const receivable = found(
    await lockReceivables(
      ctx,
      and(eq(receivables.id, input.receivable_id), eq(receivables.supplier_id, business.id)),
    ),
  );
  if (!canBeEarly(ctx, receivable))
    refuse(
      receivable.status === 'open' && !receivable.paying
        ? 'receivable_due_already'
        : 'receivable_already_paid',
    );
  ensureClear(whyNotEarly(business, receivable));

  const { due_date, waived } = receivable;
  const mostDays = daysBetween(ctx.today, due_date);
  const days_early = input.days_early ?? daysBetween(input.pay_on ?? ctx.today, due_date);
  const pay_on = addDays(due_date, -days_early);
  if (input.days_early && days_early > mostDays) refuseField('days_early', 'too_big', { max: mostDays });
  if (input.pay_on && input.pay_on !== pay_on) refuseField('pay_on', 'not_valid');
  if (days_early > mostDays) refuseField('pay_on', 'too_early', { earliest: ctx.today });
  if (days_early < 1) refuseField('pay_on', 'too_late', { latest: addDays(due_date, -1) });

  const terms = earlyPaymentOf(receivable.amount - receivable.covered, days_early, waived);
  if (input.expected_net !== undefined && input.expected_net !== terms.net_amount)
    refuse('early_terms_changed', terms);
  const request = only(
    await ctx.db
      .insert(earlyPaymentRequests)
      .values({
        receivable_id: receivable.id,
        pay_on,
        days_early,
        waived,
        ...terms,
        status: 'requested',
        created_at: ctx.now,
      })
      .returning(),
  );
  const requested = await amend(ctx, receivable, { status: 'early_requested', pay_at: momentOf(pay_on) });
  if (pay_on === ctx.today) await startPayout(ctx, requested);
  return request.id;
}

export async function readEarlyRequest(ctx: Context, id: string) {
  return only(await ctx.db.select().from(earlyPaymentRequests).where(eq(earlyPaymentRequests.id, id)));
}
