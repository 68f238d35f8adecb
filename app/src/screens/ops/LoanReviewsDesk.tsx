import { useReviewQueue } from '@/api/underwriting';
import { QueueDesk } from '@/components/ops';
import { LoanReview } from '@/components/underwriting/desk/LoanReview';
import { QueueFilter, useQueueFilter } from '@/components/underwriting/desk/QueueFilter';
import { WaitingCard } from '@/components/underwriting/desk/WaitingCard';

export default function LoanReviewsDesk() {
  const filter = useQueueFilter();
  return (
    <QueueDesk
      query={useReviewQueue(filter.query)}
      header={<QueueFilter {...filter} />}
      renderItem={(item) => (
        <WaitingCard item={item} subtitle={item.district} amount={item.approved_amount ?? item.amount} />
      )}
      renderDetail={(id) => <LoanReview id={id} />}
    />
  );
}
