import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisputes } from '@/api/delivery';
import { Chip, Segments } from '@/components/common';
import { DeliveryReview } from '@/components/delivery/desk/DeliveryReview';
import { QueueCard, QueueDesk } from '@/components/ops';
import { useFormats } from '@/hooks/useFormats';

export default function DisputesDesk() {
  const { t } = useTranslation();
  const formats = useFormats();
  const [status, setStatus] = useState<'open' | 'resolved'>('open');
  const options = [
    { value: 'open', label: t('common.statuses.open') },
    { value: 'resolved', label: t('disputes.desk.resolved') },
  ] as const;
  return (
    <QueueDesk
      query={useDisputes(status)}
      header={
        <Segments label={t('disputes.desk.which')} options={options} value={status} onChange={setStatus} />
      }
      empty={{
        icon: 'checkmark-done-outline',
        title: t(status === 'open' ? 'disputes.desk.noneOpen' : 'disputes.desk.noneResolved'),
      }}
      renderItem={({ outcome, kind, ...order }) => (
        <QueueCard
          id={order.id}
          title={`${reference('order', order.number)} · ${formats.commodity(order.commodity_id)}`}
          subtitle={t('delivery.desk.parties', { supplier: order.supplier_name, buyer: order.buyer_name })}
          since={outcome ? null : order.disputed_at}
          figure={formats.rupees(order.total_amount)}
          chip={
            <Chip
              tone={outcome ? 'neutral' : 'waiting'}
              label={t(outcome ? `disputes.outcomes.${outcome}` : `disputes.kinds.${kind}`)}
            />
          }
        />
      )}
      renderDetail={(id) => <DeliveryReview id={id} />}
    />
  );
}
