import { Body } from '@/components/common';
import { Exposure } from '@/components/credit/desk/Exposure';
import { AccountsQueue, LinesQueue, useViews } from '@/components/credit/desk/Queues';
import { DeskPage, useDesk } from '@/components/ops';

export default function LoanBookDesk() {
  const { id } = useDesk();
  const { view, ...filter } = useViews(['summary', 'owing', 'closed', 'lines']);
  if (view === 'lines') return <LinesQueue {...filter} />;
  if (view !== 'summary' || id)
    return <AccountsQueue view={view === 'summary' ? 'owing' : view} {...filter} />;
  return (
    <DeskPage>
      <Body wide>
        {filter.header}
        <Exposure />
      </Body>
    </DeskPage>
  );
}
