import { useTranslation } from 'react-i18next';
import { useOrder } from '@/api/orders';
import { Loaded, Section } from '@/components/common';
import { ProofList } from '@/components/lots/ProofList';

/** What the goods were sold as, to hold beside the buyer's evidence. */
export function ListedProofs({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  return (
    <Section title={t('disputes.desk.listed')}>
      <Loaded query={useOrder(orderId)}>
        {(order) => <ProofList proofs={order.proofs} commodityId={order.commodity_id} />}
      </Loaded>
    </Section>
  );
}
