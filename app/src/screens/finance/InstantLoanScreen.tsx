import { useTranslation } from 'react-i18next';
import { useInstantLoan } from '@/api/underwriting';
import { Loaded, Page } from '@/components/common';
import { LoanForm } from '@/components/underwriting/LoanForm';
import { NoOffer } from '@/components/underwriting/NoOffer';

export default function InstantLoanScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('underwriting.loan.title')}>
      <Loaded query={useInstantLoan()}>
        {(loan) =>
          loan.offer ? (
            <LoanForm offer={loan.offer} validUntil={loan.review?.valid_until} />
          ) : (
            <NoOffer loan={loan} />
          )
        }
      </Loaded>
    </Page>
  );
}
