import { useTranslation } from 'react-i18next';
import type { BuyersOrder, Order } from '@/api/orders';
import { useTimeSpan } from '@/hooks/useTimeSpan';
import { Notice } from '../common';
import { BankTransferCard } from '../payouts/BankTransferCard';
import { AgainstAsk } from './AgainstAsk';

function Payment({ order: { view, status, payment, payment_due_date, lapses_at } }: { order: BuyersOrder }) {
  const { t } = useTranslation();
  const unsettled =
    view === 'buyer' &&
    (payment?.status === 'created' || (payment?.status === 'failed' && status === 'confirmed'));
  return (
    <>
      {status === 'confirmed' && payment?.status !== 'created' && (
        <Notice
          icon="time-outline"
          title={t('orders.standing.payBy', { payment_due_date })}
          text={t('orders.standing.lapses', { lapses_at })}
        />
      )}
      {status === 'cancelled' && payment?.status === 'refunded' && (
        <Notice text={t('orders.standing.refunded', { amount: payment.amount })} />
      )}
      {unsettled && !!payment.transfer_id && <BankTransferCard transferId={payment.transfer_id} />}
    </>
  );
}

/** Where an unpaid order stands, and what happens next. */
export function Standing({ order }: { order: Order }) {
  const { t } = useTranslation();
  const timeSpan = useTimeSpan();
  const { view, status, waiting_for, cancel_cause, round, proposed_by, payment_due_date } = order;
  const stage =
    waiting_for === 'supplier'
      ? 'offered'
      : !round
        ? 'listed'
        : proposed_by === 'buyer'
          ? 'agreed'
          : 'countered';
  return (
    <>
      {cancel_cause && (
        <Notice
          tone="error"
          icon="close-circle-outline"
          title={t(`orders.cancelCauses.${cancel_cause}`)}
          text={order.cancel_reason ?? undefined}
        />
      )}
      {waiting_for && (
        <Notice
          icon="time-outline"
          title={t(`orders.standing.${view === 'supplier' ? 'selling' : 'buying'}.${stage}`)}
          text={t('orders.standing.holds', { span: timeSpan(order.expires_at) })}
        >
          {order.view === 'supplier' && waiting_for === 'supplier' && !!order.lot_id && (
            <AgainstAsk lotId={order.lot_id} offer={order.supplier_price} />
          )}
        </Notice>
      )}
      {view === 'supplier' ? (
        status === 'confirmed' && (
          <Notice icon="time-outline" text={t('orders.standing.buyerPays', { payment_due_date })} />
        )
      ) : (
        <Payment order={order} />
      )}
    </>
  );
}
