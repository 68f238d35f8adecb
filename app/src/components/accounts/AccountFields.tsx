import { BANK_RULES } from '@agri/core/rules/business-details';
import type { Problem } from '@agri/core/rules/fields';
import { useTranslation } from 'react-i18next';
import { type Binding, readWith, TextField } from '../forms';

export const NO_ACCOUNT = { bank_ifsc: '', bank_account: '', bank_account_again: '' };
type TypedAccount = typeof NO_ACCOUNT;

/** An account number has no check digit, and only four digits are ever shown again, so it is typed twice. */
export function checkAccount({ bank_account, bank_account_again }: TypedAccount) {
  const read = (typed: string) => readWith(BANK_RULES.bank_account, typed);
  const differ: Problem = { problem: 'accounts_differ' };
  return { bank_account_again: read(bank_account) !== read(bank_account_again) && differ };
}

interface Props {
  field: (name: keyof TypedAccount) => Binding<string>;
  hint?: string;
}

export function AccountFields({ field, hint }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <TextField code label={t('accounts.fields.ifsc')} {...field('bank_ifsc')} />
      <TextField
        inputMode="numeric"
        label={t('accounts.fields.account')}
        hint={hint}
        {...field('bank_account')}
      />
      <TextField
        inputMode="numeric"
        label={t('accounts.fields.accountAgain')}
        {...field('bank_account_again')}
      />
    </>
  );
}
