import { useTranslation } from 'react-i18next';
import { useSupplierOverview, useSupplierStatement } from '@/api/receivables';
import { Body, Loaded } from '@/components/common';
import { LoansSection } from '@/components/credit/LoansSection';
import { StatementRow } from '@/components/forms';
import { MonthlySales } from '@/components/payouts/MonthlySales';
import { ReceivablesSection } from '@/components/payouts/ReceivablesSection';
import { SupplierStanding } from '@/components/payouts/SupplierStanding';
import { InstantLoanCard } from '@/components/underwriting/InstantLoanCard';
import { ScoreCard } from '@/components/underwriting/ScoreCard';

export default function SupplierFinanceTab() {
  const { t } = useTranslation();
  const statement = useSupplierStatement();
  return (
    <Loaded query={useSupplierOverview()}>
      {(overview) => (
        <Body>
          <SupplierStanding overview={overview} />
          <ReceivablesSection />
          <MonthlySales months={overview.monthly_sales} />
          <StatementRow
            title={t('receivables.statement')}
            hint={t('receivables.statementHint')}
            busy={statement.busy}
            onDownload={(query) => statement.download({ query })}
          />
          <LoansSection />
          <ScoreCard />
          <InstantLoanCard />
        </Body>
      )}
    </Loaded>
  );
}
