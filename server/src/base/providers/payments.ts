import type { Paise } from '@agri/core/rules/money';
import type { Transfer } from '../tables/transfers';

export interface ProviderAnswer {
  status: Transfer['status'];
  reference?: string;
}

/** Asked twice with one `key`, a provider moves the money once. */
type Move = (subjectId: string, amount: Paise, key: string) => Promise<ProviderAnswer>;

export interface PaymentProvider {
  name: Transfer['provider'];
  /** Takes a buyer's payment for an order. */
  create: Move;
  /** Takes a repayment. */
  collect: Move;
  refund: Move;
  payOut: Move;
}

export interface ProviderFaults {
  fail_next_payment: boolean;
  fail_next_payout: boolean;
}

/** For the demo and tests: captures at once, or fails once when told to. */
export function localProvider(faults: ProviderFaults): PaymentProvider {
  const unless =
    (fault: keyof ProviderFaults): Move =>
    (_subjectId, _amount, key) => {
      const fails = faults[fault];
      faults[fault] = false;
      return Promise.resolve(
        fails
          ? { status: 'failed' }
          : { status: 'captured', reference: `LOCAL${key.replaceAll('-', '').slice(0, 11).toUpperCase()}` },
      );
    };
  const takeIn = unless('fail_next_payment');
  const sendOut = unless('fail_next_payout');
  return { name: 'local', create: takeIn, collect: takeIn, refund: sendOut, payOut: sendOut };
}

const awaitStaff: Move = () => Promise.resolve({ status: 'created' });

/** The money moves between banks, outside this system, so every transfer waits for finance staff to settle it. */
export const bankTransferProvider: PaymentProvider = {
  name: 'bank_transfer',
  create: awaitStaff,
  collect: awaitStaff,
  refund: awaitStaff,
  payOut: awaitStaff,
};
