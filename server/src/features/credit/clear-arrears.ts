import type { Paise } from '@agri/core/rules/money';
import type { Context } from '../../base/context';
import type { LedgerAccount } from '../../base/tables/ledger';
import { lockBusiness } from '../accounts/business/rows';
import { post } from '../ledger/post';
import { overdueLoansOf } from './arrears';
import { replayAll } from './queries';
import { addEvent, followEvents, tellBorrower } from './record-event';

/** Money that the platform owes a business, and the order, receivable or loan that it comes from. */
export interface MoneyOwed {
  business_id: string;
  subject_id: string;
  amount: Paise;
}

/** Pays a business's arrears, oldest first, out of what it is owed in `from`. Gives how much that took. */
export async function clearArrears(
  ctx: Context,
  { amount, from, ...owed }: MoneyOwed & { from: LedgerAccount },
): Promise<Paise> {
  await lockBusiness(ctx, owed.business_id);
  let applied = 0;
  for (const { loan, position } of await replayAll(
    ctx,
    await overdueLoansOf(ctx, owed.business_id).for('no key update'),
  )) {
    const share = Math.min(amount - applied, position.overdue);
    if (share <= 0) break;
    await addEvent(ctx, loan, { kind: 'payment', source: 'set_off', amount: share, value_on: ctx.today });
    await tellBorrower(ctx, loan, 'arrears_set_off', { amount: share });
    await followEvents(ctx, loan, { cause: 'set_off' });
    applied += share;
  }
  await post(ctx, {
    ...owed,
    cause: 'set_off',
    debit: { [from]: applied },
    credit: { repayments_to_apply: applied },
  });
  return applied;
}
