import { priceRule } from '@agri/core/rules/fields';
import { OFFER_ROUNDS } from '@agri/core/rules/trading';
import { useTranslation } from 'react-i18next';
import {
  type BuyersOrder,
  type Order,
  type SuppliersOrder,
  useAcceptOffer,
  useCancelOrder,
  useConfirmOrder,
  useCounterOffer,
  useDeclineOffer,
  useMakeOffer,
} from '@/api/orders';
import { Card } from '../common';
import { ConfirmSheet, FormSheet, RupeesField, useForm } from '../forms';
import { BillLines } from './PriceLines';

interface Props<Seen> {
  order: Seen;
  onClose: () => void;
}

export function ConfirmOrderSheet({ order, onClose }: Props<BuyersOrder>) {
  const { t } = useTranslation();
  const confirm = useConfirmOrder();
  const { id, total_amount: total } = order;
  return (
    <ConfirmSheet
      title={t('orders.confirm.action')}
      text={t('orders.confirm.hint')}
      confirmLabel={t('orders.confirm.amount', { total })}
      onConfirm={() => confirm.send({ params: { id }, body: { expected_total: total } })}
      onClose={onClose}
    >
      <Card look="plain">
        <BillLines bill={order} />
      </Card>
    </ConfirmSheet>
  );
}

export function OfferSheet({ order: { id, buyer_price: price, round }, onClose }: Props<BuyersOrder>) {
  const { t } = useTranslation();
  const offer = useMakeOffer();
  const form = useForm({
    initial: { offer_price: '' },
    rules: { offer_price: priceRule },
    onSubmit: (body) => offer.send({ params: { id }, body }).then(onClose),
  });
  return (
    <FormSheet
      title={t('orders.offer.action')}
      form={form}
      submitLabel={t('orders.offer.send')}
      onClose={onClose}
    >
      <RupeesField
        label={t('orders.offer.price')}
        unit={t('common.perQuintal')}
        hint={t('orders.offer.hint', { price, count: OFFER_ROUNDS - round })}
        {...form.field('offer_price')}
      />
    </FormSheet>
  );
}

export function AcceptOfferSheet({
  order: { id, qty, supplier_price: price, purchase },
  onClose,
}: Props<SuppliersOrder>) {
  const { t } = useTranslation();
  const accept = useAcceptOffer();
  return (
    <ConfirmSheet
      title={t('orders.answer.accept')}
      text={t('orders.answer.acceptHint', { qty, amount: purchase.amount })}
      confirmLabel={t('orders.answer.acceptPrice', { price })}
      onConfirm={() => accept.send({ params: { id }, body: { expected_price: price } })}
      onClose={onClose}
    />
  );
}

export function CounterSheet({ order: { id, supplier_price: price }, onClose }: Props<SuppliersOrder>) {
  const { t } = useTranslation();
  const counter = useCounterOffer();
  const form = useForm({
    initial: { supplier_price: '' },
    rules: { supplier_price: priceRule },
    onSubmit: (body) => counter.send({ params: { id }, body }).then(onClose),
  });
  return (
    <FormSheet
      title={t('orders.answer.counter')}
      form={form}
      submitLabel={t('common.send')}
      onClose={onClose}
    >
      <RupeesField
        label={t('orders.answer.price')}
        unit={t('common.perQuintal')}
        hint={t('orders.answer.counterHint', { price })}
        {...form.field('supplier_price')}
      />
    </FormSheet>
  );
}

export function DeclineOfferSheet({ order: { id, supplier_price: price }, onClose }: Props<SuppliersOrder>) {
  const { t } = useTranslation();
  const decline = useDeclineOffer();
  return (
    <ConfirmSheet
      danger
      title={t('orders.answer.decline')}
      text={t('orders.answer.declineHint', { price })}
      confirmLabel={t('orders.answer.decline')}
      onConfirm={() => decline.send({ params: { id } })}
      onClose={onClose}
    />
  );
}

export function CancelSheet({ order: { id, view, status }, onClose }: Props<Order>) {
  const { t } = useTranslation();
  const cancel = useCancelOrder();
  return (
    <ConfirmSheet
      danger
      title={t('orders.cancel.action')}
      text={t(
        status === 'confirmed' && view !== 'staff' ? `orders.cancel.cost.${view}` : 'orders.cancel.hint',
      )}
      confirmLabel={t('orders.cancel.action')}
      reasonLabel={t('common.reason')}
      onConfirm={(reason) => cancel.send({ params: { id }, body: { reason } })}
      onClose={onClose}
    />
  );
}
