import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import type { ListedOrder } from '@/api/orders';
import { useFormats } from '@/hooks/useFormats';
import { useTimeSpan } from '@/hooks/useTimeSpan';
import { useAppNavigation } from '@/navigation/routes';
import { Card, Fact, Ribbon, Row, Text } from '../common';
import { GoodsHeading } from './GoodsHeading';
import { STATUS_TONES } from './StatusChip';

function NextStep({ order }: { order: ListedOrder }) {
  const { t } = useTranslation();
  const timeSpan = useTimeSpan();
  const { view, status, waiting_for, closed_at, payment_due_date, promised_date } = order;
  if (closed_at) return <Fact icon="calendar-outline" label={t('orders.next.closed', { closed_at })} />;
  if (waiting_for === view)
    return (
      <Fact
        icon="flash"
        ink="brown"
        label={t(`orders.next.turn.${view}`, { span: timeSpan(order.expires_at) })}
      />
    );
  if (waiting_for) return <Fact icon="time-outline" label={t(`orders.next.waitingFor.${waiting_for}`)} />;
  if (status === 'confirmed')
    return (
      <Fact icon="time-outline" ink="brown" label={t(`orders.next.payment.${view}`, { payment_due_date })} />
    );
  if (status === 'delivered')
    return <Fact icon="search-outline" ink="brown" label={t(`orders.next.quality.${view}`)} />;
  return (
    status !== 'disputed' && (
      <Fact icon="navigate-outline" label={t('orders.next.delivery', { promised_date })} />
    )
  );
}

export function OrderRow({ order }: { order: ListedOrder }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const navigation = useAppNavigation();
  const [other, amount] =
    order.view === 'buyer' ? [order.supplier, order.total_amount] : [order.buyer, order.purchase.amount];
  return (
    <Card onPress={() => navigation.navigate('Order', { id: order.id })}>
      <Row spread>
        <Text bold>{reference('order', order.number)}</Text>
        <Ribbon tone={STATUS_TONES[order.status]} label={t(`orders.statuses.${order.status}`)} />
      </Row>
      <GoodsHeading goods={order} lines={[t('orders.qtyWith', { qty: order.qty, name: other.legal_name })]} />
      <Row spread wrap>
        <NextStep order={order} />
        <Text bold size="lead" ink="action">
          {rupees(amount)}
        </Text>
      </Row>
    </Card>
  );
}
