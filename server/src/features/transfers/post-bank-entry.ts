import type { Day } from '@agri/core/rules/dates';
import type { Paise } from '@agri/core/rules/money';
import type { Context } from '../../base/context';
import type { Transfer } from '../../base/tables/transfers';
import { post } from '../ledger/post';
import { PURPOSES } from './purposes';

/** The only entry that touches the bank account. A negative amount undoes it. */
export function postBankEntry(
  ctx: Context,
  transfer: Transfer,
  amount: Paise,
  value_date: Day,
): Promise<void> {
  const { purpose, subject_id, business_id, direction } = transfer;
  const intoBank = direction === 'in' ? amount : -amount;
  return post(ctx, {
    cause: purpose,
    subject_id,
    business_id,
    value_date,
    debit: { bank: intoBank },
    credit: { [PURPOSES[purpose].account]: intoBank },
  });
}
