import { useCreditLine } from '@/api/credit';
import { Body, Loaded } from '@/components/common';
import { LineCard } from '@/components/credit/LineCard';
import { LoansSection } from '@/components/credit/LoansSection';
import { OnTimeSection } from '@/components/credit/OnTimeSection';
import { StatementsCard } from '@/components/credit/StatementsCard';
import { ApplicationCard } from '@/components/underwriting/ApplicationCard';
import { InstantLoanCard } from '@/components/underwriting/InstantLoanCard';
import { ScoreCard } from '@/components/underwriting/ScoreCard';

export default function BuyerFinanceTab() {
  return (
    <Loaded query={useCreditLine()}>
      {(line) => (
        <Body>
          {line.status === 'approved' && <LineCard line={line} />}
          <ApplicationCard />
          <ScoreCard />
          <InstantLoanCard />
          <OnTimeSection />
          <LoansSection />
          {line.status === 'approved' && <StatementsCard />}
        </Body>
      )}
    </Loaded>
  );
}
