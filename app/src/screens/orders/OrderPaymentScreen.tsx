import { useTranslation } from 'react-i18next';
import { useOrder } from '@/api/orders';
import { Loaded, Page } from '@/components/common';
import { PaymentForm } from '@/components/orders/PaymentForm';
import { useAppNavigation, useParams } from '@/navigation/routes';

export default function OrderPaymentScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = useParams<'OrderPayment'>();
  return (
    <Page title={t('payments.title')}>
      <Loaded query={useOrder(id)}>
        {(order) =>
          order.view === 'buyer' && (
            <PaymentForm order={order} onPaid={() => navigation.popTo('Order', { id })} />
          )
        }
      </Loaded>
    </Page>
  );
}
