import { reference } from '@agri/core/rules/references';
import { useApplicationQueue } from '@/api/underwriting';
import { QueueDesk } from '@/components/ops';
import { ApplicationReview } from '@/components/underwriting/desk/ApplicationReview';
import { QueueFilter, useQueueFilter } from '@/components/underwriting/desk/QueueFilter';
import { WaitingCard } from '@/components/underwriting/desk/WaitingCard';

export default function CreditDesk() {
  const filter = useQueueFilter();
  return (
    <QueueDesk
      query={useApplicationQueue(filter.query)}
      header={<QueueFilter {...filter} />}
      renderItem={(item) => (
        <WaitingCard
          item={item}
          subtitle={`${reference('application', item.number)} · ${item.district}`}
          amount={item.approved_limit ?? item.requested_limit}
        />
      )}
      renderDetail={(id) => <ApplicationReview id={id} />}
    />
  );
}
