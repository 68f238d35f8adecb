import type { Role } from '@agri/core/rules/businesses';
import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { useLorriesDue } from '@/api/delivery';
import { Card, Section, ShowMore } from '@/components/common';
import { useAppNavigation } from '@/navigation/routes';
import { LorryRow } from './LorryRow';

/** The lorries that a supplier has to load, or a buyer to weigh, across its orders. The list of orders follows. */
export function LorriesDue({ side }: { side: Role }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lorries = useLorriesDue(side);
  if (!lorries.data?.length) return null;
  return (
    <>
      <Section title={t(`delivery.due.${side}`)}>
        {lorries.data.map((lorry) => (
          <Card
            key={lorry.id}
            look="green"
            onPress={() => navigation.navigate('Order', { id: lorry.order_id })}
          >
            <LorryRow
              lorry={lorry}
              caption={t('delivery.due.order', {
                order: reference('order', lorry.order_number),
                id: lorry.commodity_id,
              })}
            />
          </Card>
        ))}
        <ShowMore query={lorries} />
      </Section>
      <Section title={t('orders.title')} />
    </>
  );
}
