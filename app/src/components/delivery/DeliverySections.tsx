import { useTranslation } from 'react-i18next';
import { type Delivery, useDelivery } from '@/api/delivery';
import { Loaded, Notice } from '@/components/common';
import { useToday } from '@/hooks/useNow';
import { DisputeSection } from './DisputeSection';
import { LorriesSection } from './LorriesSection';
import { SettlementSections } from './SettlementSections';

function Deadline({
  delivery: { view, status, late, promised_date: day, quality_due_at: until },
}: {
  delivery: Delivery;
}) {
  const { t } = useTranslation();
  const today = useToday();
  if (late && day && day < today)
    return <Notice tone="error" icon="alarm-outline" text={t('delivery.pastPromise', { day })} />;
  if (status !== 'delivered') return null;
  return view === 'buyer' ? (
    <Notice
      icon="time-outline"
      title={t('disputes.check.title', { until })}
      text={t('disputes.check.hint')}
    />
  ) : (
    <Notice icon="time-outline" text={t('disputes.check.supplierWaits', { until })} />
  );
}

/** The part of Order Detail that follows the goods, from payment on. */
export function DeliverySections({ order }: { order: { id: string; paid_at: string | null } }) {
  const query = useDelivery(order.id, !!order.paid_at);
  if (!order.paid_at) return null;
  return (
    <Loaded query={query}>
      {(delivery) => (
        <>
          <Deadline delivery={delivery} />
          <DisputeSection delivery={delivery} />
          <LorriesSection delivery={delivery} />
          <SettlementSections delivery={delivery} />
        </>
      )}
    </Loaded>
  );
}
