import type { Read } from '@agri/core/contract/index';
import { OWING_STATUSES } from '@agri/core/rules/loans/states';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { ensureClear, type Obstacle, obstacle } from '../../base/refusal';
import { only } from '../../base/rows';
import { type Loan, loanEvents } from '../../base/tables/credit';
import { transfers } from '../../base/tables/transfers';
import { startTransfer } from '../transfers/start-transfer';
import { lockLoan, ownedBy, referenceOf } from './queries';
import { addEvent } from './record-event';

export function whyNotRepay(loan: Loan): Obstacle | null {
  return OWING_STATUSES.includes(loan.status)
    ? null
    : obstacle('loan_not_owing', { context: loan.status, reference: referenceOf(loan) });
}

function repayments(ctx: Context) {
  return ctx.db
    .select({ ...getTableColumns(loanEvents), transfer_id: transfers.id, status: transfers.status })
    .from(loanEvents)
    .innerJoin(transfers, eq(transfers.id, loanEvents.transfer_id));
}

export async function readRepayment(ctx: Context, id: string) {
  return only(await repayments(ctx).where(eq(loanEvents.id, id)));
}

/** Starts a repayment, which counts once its money arrives. Gives the repayment's id. */
export async function repayLoan(
  ctx: Context,
  actor: Member,
  id: string,
  { amount, lower_instalment }: Read<'POST /loans/:id/repayments', 'body'>,
): Promise<string> {
  const loan = await lockLoan(ctx, ownedBy(actor, id));
  ensureClear(whyNotRepay(loan));

  // Asking twice, before going to the bank, shows the same reference rather than a second one.
  const [started] = await repayments(ctx).where(
    and(
      eq(loanEvents.loan_id, id),
      eq(loanEvents.amount, amount),
      eq(loanEvents.lowers_instalment, lower_instalment),
      eq(transfers.status, 'created'),
      isNull(transfers.utr),
    ),
  );
  if (started) return started.id;

  const transfer = await startTransfer(ctx, {
    purpose: 'repayment',
    subject_id: id,
    business_id: loan.business_id,
    amount,
  });
  const event = {
    kind: 'payment',
    source: 'repayment',
    amount,
    lowers_instalment: lower_instalment,
    transfer_id: transfer.id,
  } as const;
  return only(await addEvent(ctx, loan, event)).id;
}
