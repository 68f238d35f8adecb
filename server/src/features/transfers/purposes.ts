import type { PaymentProvider } from '../../base/providers/payments';
import type { LedgerAccount } from '../../base/tables/ledger';
import type { Transfer } from '../../base/tables/transfers';

interface Purpose {
  direction: Transfer['direction'];
  move: Exclude<keyof PaymentProvider, 'name'>;
  /** The other side of the bank's entry in the ledger. */
  account: LedgerAccount;
}

export const PURPOSES: Record<Transfer['purpose'], Purpose> = {
  order_payment: { direction: 'in', move: 'create', account: 'buyer_advances' },
  repayment: { direction: 'in', move: 'collect', account: 'repayments_to_apply' },
  debt_repayment: { direction: 'in', move: 'collect', account: 'supplier_debt' },
  wrong_amount: { direction: 'in', move: 'collect', account: 'owed_back' },
  return: { direction: 'out', move: 'refund', account: 'owed_back' },
  refund: { direction: 'out', move: 'refund', account: 'owed_back' },
  surplus: { direction: 'out', move: 'payOut', account: 'owed_back' },
  payout: { direction: 'out', move: 'payOut', account: 'supplier_payable' },
  loan_payout: { direction: 'out', move: 'payOut', account: 'loans_to_pay_out' },
};
