import { useTranslation } from 'react-i18next';
import { useBusinessProfile } from '@/api/accounts';
import { Loaded, Page } from '@/components/common';
import { BankAccount } from '@/components/profile/BankAccount';

export default function BankDetailsScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('profile.bank.title')}>
      <Loaded query={useBusinessProfile()}>{(business) => <BankAccount business={business} />}</Loaded>
    </Page>
  );
}
