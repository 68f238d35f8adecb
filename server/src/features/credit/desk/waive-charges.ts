import type { Read } from '@agri/core/contract/index';
import { rupees } from '@agri/core/rules/money';
import { eq } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { refuse, refuseField } from '../../../base/refusal';
import { loans } from '../../../base/tables/credit';
import { lockLoan, replayLoan } from '../queries';
import { addEvent, tellBorrower } from '../record-event';
import { followAndReturn } from '../settle-repayment';

export async function waiveCharges(
  ctx: Context,
  actor: Actor,
  id: string,
  { amount, reason }: Read<'POST /ops/loans/:id/waivers', 'body'>,
): Promise<void> {
  const loan = await lockLoan(ctx, eq(loans.id, id));
  const { charges } = (await replayLoan(ctx, loan)).position.owed;
  if (!charges) refuse('no_charges_to_waive');
  if (amount > charges) refuseField('amount', 'too_big', { max: rupees(charges) });

  await addEvent(ctx, loan, { kind: 'waiver', amount, value_on: ctx.today });
  await tellBorrower(ctx, loan, 'charges_waived', { amount });
  await followAndReturn(ctx, loan, 'waiver');
  await logEvent(ctx, actor, { event: 'charges_waived', subject_id: id, reason, details: { amount } });
}
