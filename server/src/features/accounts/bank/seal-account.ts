import type { Context } from '../../../base/context';

export interface Account {
  bank_ifsc: string;
  bank_account: string;
}

/** An account as it is stored: the number sealed, its last four digits to show, and a digest to compare. */
export function sealAccount({ services: { vault } }: Context, { bank_ifsc, bank_account }: Account) {
  // A number is the same account at any branch of its bank, with or without leading zeros.
  const identity = bank_ifsc.slice(0, 4) + bank_account.replace(/^0+/, '');
  return {
    bank_ifsc,
    bank_account_last4: bank_account.slice(-4),
    bank_account_sealed: vault.seal(bank_account),
    bank_account_digest: vault.digest('account', identity),
  };
}
