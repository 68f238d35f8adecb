import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceivables } from '@/api/receivables';
import { useAppNavigation } from '@/navigation/routes';
import { Section } from '../common';
import { EarlyPaymentSheet } from './EarlyPaymentSheet';
import { ReceivableCard } from './ReceivableCard';

/** The supplier's payment for an order. There is none before delivery. */
export function OrderReceivable({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [taking, setTaking] = useState(false);
  const receivable = useReceivables({ order_id: orderId }).data?.[0];
  if (!receivable) return null;
  return (
    <Section title={t('receivables.yourPayment')}>
      <ReceivableCard
        receivable={receivable}
        onTakeEarly={() => setTaking(true)}
        onOpen={() => navigation.navigate('Receivable', { id: receivable.id })}
      />
      {taking && <EarlyPaymentSheet receivable={receivable} onClose={() => setTaking(false)} />}
    </Section>
  );
}
