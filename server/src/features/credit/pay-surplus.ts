import type { Context } from '../../base/context';
import { startTransfer } from '../transfers/start-transfer';
import { clearArrears, type MoneyOwed } from './clear-arrears';

/** Pays out of `owed_back`: the business's arrears first, and the rest to its bank account. */
export async function paySurplus(ctx: Context, owed: MoneyOwed): Promise<void> {
  if (!owed.amount) return;
  const rest = owed.amount - (await clearArrears(ctx, { ...owed, from: 'owed_back' }));
  if (rest) await startTransfer(ctx, { ...owed, purpose: 'surplus', amount: rest });
}
