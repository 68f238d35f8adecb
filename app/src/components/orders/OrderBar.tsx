import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BuyersOrder, Order, SuppliersOrder } from '@/api/orders';
import { useFormats } from '@/hooks/useFormats';
import { useAppNavigation } from '@/navigation/routes';
import { StickyBar, SubmitButton } from '../common';
import { DeliveryBar } from '../delivery/DeliveryBar';
import { AcceptOfferSheet, ConfirmOrderSheet, CounterSheet, DeclineOfferSheet } from './OrderSheets';

function BuyerBar({ order }: { order: BuyersOrder }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const navigation = useAppNavigation();
  const [confirming, setConfirming] = useState(false);
  const { confirm, pay } = order.actions;
  const figure = { label: t('common.total'), value: rupees(order.total_amount) };
  return (
    <>
      {confirm && (
        <StickyBar figure={figure}>
          <SubmitButton
            grow
            label={t('orders.confirm.action')}
            disabled={!!confirm.blocked}
            onPress={() => setConfirming(true)}
          />
        </StickyBar>
      )}
      {pay && !pay.blocked && (
        <StickyBar figure={figure}>
          <SubmitButton
            grow
            label={t(order.payment ? 'payments.retry' : 'payments.pay')}
            onPress={() => navigation.navigate('OrderPayment', { id: order.id })}
          />
        </StickyBar>
      )}
      {confirming && <ConfirmOrderSheet order={order} onClose={() => setConfirming(false)} />}
    </>
  );
}

const ANSWERS = { decline: DeclineOfferSheet, counter: CounterSheet, accept: AcceptOfferSheet };

function SupplierBar({ order }: { order: SuppliersOrder }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<keyof typeof ANSWERS>();
  const Answer = open && ANSWERS[open];
  return (
    <>
      {order.actions.answer_offer && (
        <StickyBar
          above={
            <SubmitButton
              label={t('orders.answer.acceptPrice', { price: order.supplier_price })}
              onPress={() => setOpen('accept')}
            />
          }
        >
          <SubmitButton
            grow
            small
            look="danger"
            label={t('common.decline')}
            onPress={() => setOpen('decline')}
          />
          <SubmitButton
            grow
            small
            look="outline"
            label={t('orders.answer.counter')}
            onPress={() => setOpen('counter')}
          />
        </StickyBar>
      )}
      {Answer && <Answer order={order} onClose={() => setOpen(undefined)} />}
    </>
  );
}

/** The reader's next step, if it is the reader's turn. */
export function OrderBar({ order }: { order: Order }) {
  if (order.paid_at) return <DeliveryBar order={order} />;
  return order.view === 'supplier' ? <SupplierBar order={order} /> : <BuyerBar order={order} />;
}
