import { hundredths } from '@agri/core/rules/decimal';
import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { useOrdersOfLot, useStockChanges } from '@/api/own-lots';
import { useAppNavigation } from '@/navigation/routes';
import { Card, IconRow, Loaded, Section, ShowMore, ValueRow } from '../common';

/** The lot's open requests or its sales. Nothing while there are none. */
export function OrdersOfLot({ id, stage }: { id: string; stage: 'requested' | 'sold' }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useOrdersOfLot(id, stage);
  if (!query.data?.length) return null;
  return (
    <Section title={t(`selling.orders.${stage}`)}>
      <Card look="plain">
        {query.data.map((order) => (
          <IconRow
            key={order.id}
            icon={stage === 'sold' ? 'cube-outline' : 'time-outline'}
            tone={stage === 'sold' ? 'success' : 'waiting'}
            title={order.buyer_name}
            hint={t('selling.order', { ...order, order: reference('order', order.number) })}
            onPress={() => navigation.navigate('Order', { id: order.id })}
          />
        ))}
        <ShowMore query={query} />
      </Card>
    </Section>
  );
}

export function StockHistory({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useStockChanges(id);
  return (
    <Section title={t('selling.stock.history')}>
      <Loaded query={query}>
        {(changes) => (
          <Card look="plain">
            {changes.map(({ id: key, cause, order_number, created_at, qty_after, change }) => {
              const qty = hundredths(change);
              return (
                <ValueRow
                  key={key}
                  label={t(`selling.stock.causes.${cause}`, {
                    order: order_number && reference('order', order_number),
                  })}
                  hint={t('selling.stock.after', { created_at, qty_after })}
                  value={`${qty < 0 ? '−' : '+'}${t('common.qtl', { qty: Math.abs(qty) })}`}
                  ink={qty < 0 ? 'text' : 'action'}
                />
              );
            })}
            <ShowMore query={query} />
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
