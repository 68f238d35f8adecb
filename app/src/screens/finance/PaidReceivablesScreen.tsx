import { useTranslation } from 'react-i18next';
import { useReceivables } from '@/api/receivables';
import { Page, PagedList } from '@/components/common';
import { ReceivableCard } from '@/components/payouts/ReceivableCard';
import { useAppNavigation } from '@/navigation/routes';

export default function PaidReceivablesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Page title={t('receivables.paidTitle')}>
      <PagedList
        query={useReceivables({ stage: 'paid' })}
        renderItem={(receivable) => (
          <ReceivableCard
            receivable={receivable}
            onOpen={() => navigation.navigate('Receivable', { id: receivable.id })}
          />
        )}
        empty={{
          icon: 'wallet-outline',
          title: t('receivables.nonePaid'),
          hint: t('receivables.nonePaidHint'),
        }}
      />
    </Page>
  );
}
