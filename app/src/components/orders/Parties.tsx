import { useTranslation } from 'react-i18next';
import type { Order } from '@/api/orders';
import { Card, IconRow, Section } from '../common';

export function Parties({ order }: { order: Order }) {
  const { t } = useTranslation();
  const addressOf = (place: Order['pickup']) =>
    ['line' in place && place.line, t('common.place', { district: place.district, state: place.state })]
      .filter(Boolean)
      .join(', ');
  return (
    <Section title={t('orders.route')}>
      <Card look="plain">
        <IconRow
          icon="leaf-outline"
          title={t('orders.from', { name: order.supplier.legal_name })}
          hint={addressOf(order.pickup)}
        />
        <IconRow
          icon="business-outline"
          title={t('orders.to', { name: order.buyer.legal_name })}
          hint={addressOf(order.location)}
        />
      </Card>
    </Section>
  );
}
