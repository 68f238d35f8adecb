import { addMonths, dayOf, daysBetween } from '@agri/core/rules/dates';
import {
  BRIEF_CREDIT_DAYS,
  monthsBetween,
  paymentRecordOf,
  SCORED_MONTHS,
  type ScoreInputs,
} from '@agri/core/rules/score/inputs';
import { WRITE_OFF_MONTHS } from '@agri/core/rules/score/score';
import type { Context } from '../../../base/context';
import type { Business } from '../../../base/tables/accounts';
import { creditRecordOf } from '../../credit/credit-record';
import { tradeRecordOf } from './trade-record';

export async function gatherInputs(ctx: Context, business: Business): Promise<ScoreInputs> {
  const { today } = ctx;
  const from = addMonths(today, -SCORED_MONTHS);
  const credit = await creditRecordOf(ctx, business.id, from);
  const verifiedOn = business.verified_at ? dayOf(business.verified_at) : today;
  const dues = credit.obligations.map(({ amount, due_on, paid_on, borrowed_on, days_late, missed }) => ({
    amount,
    due_on,
    days_late: missed ? null : days_late,
    slight: borrowed_on === null || daysBetween(borrowed_on, paid_on ?? today) < BRIEF_CREDIT_DAYS,
  }));
  const worstDelay = credit.obligations
    .filter(({ borrowed_on }) => borrowed_on !== null)
    .reduce((worst, { days_late }) => Math.max(worst, days_late), credit.days_overdue);
  return {
    ...(await tradeRecordOf(ctx, business, from)),
    ...paymentRecordOf(dues, today),
    worst_delay: credit.ever_borrowed ? worstDelay : null,
    usage: credit.usage_pct,
    days_verified: daysBetween(verifiedOn, today),
    months_verified: monthsBetween(verifiedOn, today),
    days_overdue: credit.days_overdue,
    asset_class: credit.asset_class,
    written_off:
      credit.written_off_on !== null && credit.written_off_on > addMonths(today, -WRITE_OFF_MONTHS),
  };
}
