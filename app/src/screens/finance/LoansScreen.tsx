import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoans } from '@/api/credit';
import { Page, PagedList, Segments } from '@/components/common';
import { LoanRow } from '@/components/credit/LoanRow';

const VIEWS = ['open', 'closed'] as const;

export default function LoansScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('open');
  const options = VIEWS.map((value) => ({ value, label: t(`credit.loans.${value}`) }));
  return (
    <Page title={t('credit.loans.title')}>
      <PagedList
        query={useLoans({ view })}
        header={
          <Segments label={t('credit.loans.title')} options={options} value={view} onChange={setView} />
        }
        renderItem={(loan) => <LoanRow loan={loan} />}
        empty={{
          icon: 'wallet-outline',
          title: t(`credit.loans.none.${view}`),
          hint: t(`credit.loans.none.${view}Hint`),
        }}
      />
    </Page>
  );
}
