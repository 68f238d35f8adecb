import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrders } from '@/api/orders';
import { PagedList, Segments, Stack } from '@/components/common';
import { LorriesDue } from '@/components/delivery/LorriesDue';
import { OrderRow } from '@/components/orders/OrderRow';
import { useSession } from '@/context/session';
import { useAppNavigation } from '@/navigation/routes';

const STAGES = ['active', 'closed'] as const;

export default function OrdersTab() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useSession();
  const [stage, setStage] = useState<(typeof STAGES)[number]>('active');
  const options = STAGES.map((value) => ({ value, label: t(`common.statuses.${value}`) }));
  return (
    <PagedList
      query={useOrders({ side: role, stage })}
      header={
        <Stack>
          <Segments label={t('orders.title')} options={options} value={stage} onChange={setStage} />
          {stage === 'active' && <LorriesDue side={role} />}
        </Stack>
      }
      renderItem={(order) => <OrderRow order={order} />}
      empty={{
        icon: 'cube-outline',
        title: t(`orders.none.${stage}`),
        hint: t(`orders.noneHint.${role}`),
        action: {
          label: t('orders.toMarket'),
          onPress: () => navigation.popTo('Home', { screen: 'Market' }),
        },
      }}
    />
  );
}
