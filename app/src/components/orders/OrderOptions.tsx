import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '@/api/orders';
import { useAppNavigation } from '@/navigation/routes';
import { Card, IconRow, SubmitButton } from '../common';
import { CancelSheet, OfferSheet } from './OrderSheets';

/** What can be done with an order besides its next step. */
export function OrderOptions({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [open, setOpen] = useState<'offer' | 'cancel'>();
  const close = () => setOpen(undefined);
  const { offer, cancel, answer_offer } = order.actions;
  return (
    <>
      {!!order.confirmed_at && order.status !== 'cancelled' && (
        <Card look="plain">
          <IconRow
            icon="document-text-outline"
            title={t('orders.documents')}
            hint={t('orders.documentsHint')}
            onPress={() => navigation.navigate('Documents', { orderId: order.id })}
          />
        </Card>
      )}
      {offer && (
        <SubmitButton
          look="outline"
          label={t('orders.offer.action')}
          blocked={offer.blocked}
          onPress={() => setOpen('offer')}
        />
      )}
      {cancel && !answer_offer && (
        <SubmitButton look="quiet" label={t('orders.cancel.action')} onPress={() => setOpen('cancel')} />
      )}
      {open === 'offer' && order.view === 'buyer' && <OfferSheet order={order} onClose={close} />}
      {open === 'cancel' && <CancelSheet order={order} onClose={close} />}
    </>
  );
}
