import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { useOrder } from '@/api/orders';
import { Body, IconButton, Loaded, Page } from '@/components/common';
import { DeliverySections } from '@/components/delivery/DeliverySections';
import { ProofList } from '@/components/lots/ProofList';
import { GoodsHeading } from '@/components/orders/GoodsHeading';
import { OrderBar } from '@/components/orders/OrderBar';
import { OrderOptions } from '@/components/orders/OrderOptions';
import { Parties } from '@/components/orders/Parties';
import { PriceSections } from '@/components/orders/PriceLines';
import { Standing } from '@/components/orders/Standing';
import { StatusChip } from '@/components/orders/StatusChip';
import { Timeline } from '@/components/orders/Timeline';
import { OrderReceivable } from '@/components/payouts/OrderReceivable';
import { useAppNavigation, useParams } from '@/navigation/routes';

export default function OrderScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = useParams<'Order'>();
  const query = useOrder(id);
  const { number, view = 'staff' } = query.data ?? {};
  const askForHelp = () => navigation.popTo('Home', { screen: 'Support', params: { orderId: id } });
  return (
    <Page
      title={t('orders.order', { order: number ? reference('order', number) : '' })}
      aside={
        view !== 'staff' && (
          <IconButton icon="help-circle-outline" label={t('orders.help')} onPress={askForHelp} />
        )
      }
    >
      <Loaded query={query}>
        {(order) => (
          <>
            <Body>
              <GoodsHeading
                goods={order}
                lines={[
                  t('orders.qtyWith', {
                    qty: order.qty,
                    name: order[view === 'supplier' ? 'buyer' : 'supplier'].legal_name,
                  }),
                  order.variety,
                ]}
                aside={<StatusChip status={order.status} />}
              />
              {!!order.confirmed_at && <Timeline order={order} />}
              <Standing order={order} />
              <DeliverySections order={order} />
              {view === 'supplier' && !!order.delivered_at && <OrderReceivable orderId={id} />}
              <PriceSections order={order} />
              {order.proofs.length > 0 && (
                <ProofList proofs={order.proofs} commodityId={order.commodity_id} />
              )}
              <Parties order={order} />
              <OrderOptions order={order} />
            </Body>
            <OrderBar order={order} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
