import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoan } from '@/api/credit';
import { Body, Loaded, Page } from '@/components/common';
import { AwaitedRepayments } from '@/components/credit/AwaitedRepayments';
import { LoanNotices, LoanOverview, PayoffCard } from '@/components/credit/LoanOverview';
import { LoanPapers } from '@/components/credit/LoanPapers';
import { useLoanName } from '@/components/credit/LoanRow';
import { RepayBar } from '@/components/credit/RepayBar';
import { RepaySheet, type Sum } from '@/components/credit/RepaySheet';
import { Schedule } from '@/components/credit/Schedule';
import { Transactions } from '@/components/credit/Transactions';
import { useParams } from '@/navigation/routes';

export default function LoanScreen() {
  const { t } = useTranslation();
  const query = useLoan(useParams<'Loan'>().id);
  const nameOf = useLoanName();
  const [repaying, setRepaying] = useState<Sum | null>(null);
  const payOff = () => setRepaying('payoff');
  return (
    <Page
      title={query.data ? nameOf(query.data) : t('credit.loan.title')}
      aside={query.data && <LoanPapers loan={query.data} />}
    >
      <Loaded query={query}>
        {(loan) => (
          <>
            <Body>
              <LoanOverview loan={loan} />
              <LoanNotices loan={loan} onLeave={payOff} />
              {!repaying && <AwaitedRepayments loanId={loan.id} />}
              <Schedule loan={loan} />
              {loan.actions.repay && <PayoffCard loan={loan} onPayOff={payOff} />}
              <Transactions transactions={loan.transactions} />
            </Body>
            {loan.actions.repay && <RepayBar loan={loan} onRepay={() => setRepaying('due')} />}
            {repaying && <RepaySheet id={loan.id} start={repaying} onClose={() => setRepaying(null)} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
