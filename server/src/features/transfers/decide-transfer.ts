import type { Read } from '@agri/core/contract/index';
import { addDays, dayOf } from '@agri/core/rules/dates';
import type { Paise } from '@agri/core/rules/money';
import { MAX_DAYS_BEFORE_REPORTING } from '@agri/core/rules/transfers';
import { eq } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import { logEvent } from '../../base/audit-log';
import type { Context } from '../../base/context';
import { ensureClear, found, refuseField } from '../../base/refusal';
import { type Transfer, transfers } from '../../base/tables/transfers';
import { notify } from '../notifications/notify';
import { deskRows, whyNotSettle } from './desk';
import { settleTransfer } from './settle-transfer';
import { startTransfer } from './start-transfer';
import { withUnusedUtr } from './unique-utr';

async function lockUndecided(ctx: Context, id: string) {
  const transfer = found(await deskRows(ctx, eq(transfers.id, id)).for('no key update', { of: transfers }));
  ensureClear(whyNotSettle(transfer));
  return transfer;
}

/** The payment fails, and the money that did arrive is booked in and sent back. */
async function returnWrongAmount(
  ctx: Context,
  due: Transfer,
  arrived: { amount: Paise; utr: string; value_date: string },
) {
  const { amount, ...bankDetails } = arrived;
  const money = { subject_id: due.subject_id, business_id: due.business_id, amount };
  await settleTransfer(ctx, due.id, { status: 'failed' });
  const received = await startTransfer(ctx, { ...money, purpose: 'wrong_amount' });
  await withUnusedUtr(settleTransfer(ctx, received.id, { status: 'captured', ...bankDetails }));
  await startTransfer(ctx, { ...money, purpose: 'return' });
  await notify(ctx, due.business_id, {
    kind: 'wrong_amount_returned',
    params: { arrived: amount, due: due.amount },
    ...(due.purpose === 'order_payment'
      ? { opens: 'order', subject_id: due.subject_id, role: 'buyer' }
      : { opens: 'finance' }),
    urgent: true,
  });
}

export async function confirmTransfer(
  ctx: Context,
  actor: Actor,
  id: string,
  input: Read<'POST /ops/transfers/:id/confirm', 'body'>,
): Promise<void> {
  const transfer = await lockUndecided(ctx, id);
  const { value_date, amount = transfer.amount } = input;
  const utr = input.utr ?? transfer.utr ?? refuseField('utr', 'required');
  const earliest = addDays(
    dayOf(transfer.created_at),
    transfer.direction === 'in' ? -MAX_DAYS_BEFORE_REPORTING : 0,
  );
  if (value_date < earliest) refuseField('value_date', 'too_early', { earliest });
  if (value_date > ctx.today) refuseField('value_date', 'too_late', { latest: ctx.today });
  const right = amount === transfer.amount;
  if (!right && transfer.direction === 'out') refuseField('amount', 'not_valid');

  if (right) await withUnusedUtr(settleTransfer(ctx, id, { status: 'captured', value_date, utr }));
  else await returnWrongAmount(ctx, transfer, { amount, utr, value_date });
  await logEvent(ctx, actor, {
    event: right ? 'transfer_confirmed' : 'transfer_returned',
    subject_id: transfer.order?.id ?? transfer.business_id,
    details: { number: transfer.number, amount, value_date },
  });
}

export async function rejectTransfer(ctx: Context, actor: Actor, id: string, reason: string): Promise<void> {
  const { order, business_id, number, amount } = await lockUndecided(ctx, id);
  await settleTransfer(ctx, id, { status: 'failed', failure_reason: reason });
  await logEvent(ctx, actor, {
    event: 'transfer_rejected',
    subject_id: order?.id ?? business_id,
    reason,
    details: { number, amount },
  });
}
