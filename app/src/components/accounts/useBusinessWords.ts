import { useTranslation } from 'react-i18next';
import type { OwnBusiness } from '@/context/session';

export function useBusinessWords() {
  const { t } = useTranslation();
  return {
    /** Its kind and where it is. */
    summary: ({ type, district, state }: Pick<OwnBusiness, 'type' | 'district' | 'state'>) =>
      `${t(`common.businessTypes.${type}`)} · ${state ? t('common.place', { district, state }) : district}`,
    account: ({ bank_ifsc, bank_account_last4 }: Pick<OwnBusiness, 'bank_ifsc' | 'bank_account_last4'>) =>
      t('accounts.maskedAccount', { ifsc: bank_ifsc, last4: bank_account_last4 }),
  };
}
