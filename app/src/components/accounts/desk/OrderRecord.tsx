import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import type { SearchResult } from '@/api/accounts';
import { useFormats } from '@/hooks/useFormats';
import { useAppNavigation } from '@/navigation/routes';
import { Button, Card, IconRow, TotalRow } from '../../common';
import { DeskDetail, useDesk } from '../../ops';
import { StatusChip } from '../../orders/StatusChip';
import { History } from './History';
import { DocumentsLink } from '../../documents/DocumentsLink';

export function OrderRecord({ order }: { order: Extract<SearchResult, { kind: 'order' }> }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const { open } = useDesk();
  return (
    <DeskDetail
      title={reference('order', order.number)}
      subtitle={`${t('accounts.search.goods', order)} · ${formats.fullDay(order.created_at)}`}
      chip={<StatusChip status={order.status} />}
      footer={
        <Button
          grow
          label={t('accounts.search.openOrder')}
          onPress={() => navigation.navigate('Order', { id: order.id })}
        />
      }
    >
      <Card look="plain">
        <IconRow
          icon="cart-outline"
          title={order.buyer_name}
          hint={t('common.roles.buyer')}
          onPress={() => open(order.buyer_id)}
        />
        <IconRow
          icon="leaf-outline"
          title={order.supplier_name}
          hint={t('common.roles.supplier')}
          onPress={() => open(order.supplier_id)}
        />
        <TotalRow label={t('common.total')} value={formats.rupees(order.total_amount)} />
      </Card>
      <History subject={order.id} />
      <DocumentsLink orderId={order.id} />
    </DeskDetail>
  );
}
