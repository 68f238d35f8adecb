import type { Read } from '@agri/core/contract/index';
import { type LoanEvent, replay } from '@agri/core/rules/loans/replay';
import { termsOf } from '@agri/core/rules/loans/terms';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { ensureClear } from '../../base/refusal';
import { only } from '../../base/rows';
import { nextDueOf } from './present-loan';
import { countedEvents, findLoan, ownedBy, replayLoan } from './queries';
import { whyNotRepay } from './repay-loan';

export async function previewRepayment(
  ctx: Context,
  actor: Member,
  id: string,
  { amount, lower_instalment }: Read<'GET /loans/:id/repayment-preview', 'query'>,
) {
  const { loan, events } = await replayLoan(ctx, await findLoan(ctx, ownedBy(actor, id)));
  ensureClear(whyNotRepay(loan));

  const paying = (lowers_instalment: boolean) =>
    replay<LoanEvent>(
      termsOf(loan),
      [...countedEvents(events), { kind: 'payment', value_on: ctx.today, amount, lowers_instalment }],
      ctx.today,
    );
  const [shortened, lowered] = [paying(false), paying(true)];
  const after = lower_instalment ? lowered : shortened;
  const { split } = only(after.applied.slice(-1));
  const isPrepayment = after.schedule.some(
    (row) => row.settled_on === ctx.today && row.amount > shortened.emi,
  );
  return {
    ...split,
    amount,
    // What was handed back from a bounced payment is recovered last, and shows with the charges.
    charges: split.charges + split.surplus - after.owedBack,
    surplus: after.owedBack,
    closes_loan: after.closedOn !== null,
    principal_after: after.owed.principal,
    overdue_after: after.overdue,
    emi_after: after.emi,
    instalments_left: after.schedule.filter((row) => row.unpaid).length,
    next_due: nextDueOf(after),
    can_lower_instalment: isPrepayment && !after.closedOn && lowered.emi < shortened.emi,
  };
}
