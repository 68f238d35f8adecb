import { LOGISTICS_STAGES, type LogisticsStage } from '@agri/core/rules/delivery/lorries';
import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogistics } from '@/api/delivery';
import { Chip, FilterChips } from '@/components/common';
import { DeliveryReview } from '@/components/delivery/desk/DeliveryReview';
import { QueueCard, QueueDesk } from '@/components/ops';
import { useFormats } from '@/hooks/useFormats';

export default function LogisticsDesk() {
  const { t } = useTranslation();
  const formats = useFormats();
  const [stage, setStage] = useState<LogisticsStage>('to_assign');
  const queue = useLogistics(stage);
  const options = LOGISTICS_STAGES.map((value) => ({
    value,
    label: t(`delivery.desk.stages.${value}`),
    count: queue.firstPage?.counts[value],
  }));
  return (
    <QueueDesk
      query={queue}
      header={
        <FilterChips
          wrap
          label={t('delivery.desk.stage')}
          options={options}
          value={stage}
          onChange={setStage}
        />
      }
      empty={{ icon: 'checkmark-done-outline', title: t(`delivery.desk.empty.${stage}`) }}
      renderItem={(order) => (
        <QueueCard
          id={order.id}
          title={`${reference('order', order.number)} · ${formats.commodity(order.commodity_id)}`}
          subtitle={t('delivery.route', { from: order.pickup.district, to: order.location.district })}
          figure={t('common.qtl', { qty: stage === 'to_assign' ? order.unassigned_qty : order.qty })}
          chip={
            <Chip
              tone={order.late ? 'error' : 'waiting'}
              icon={order.late ? 'alarm-outline' : undefined}
              label={t('delivery.desk.promised', { day: order.promised_date })}
            />
          }
        />
      )}
      renderDetail={(id) => <DeliveryReview id={id} />}
    />
  );
}
