import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Receivable, useReceivables } from '@/api/receivables';
import { useAppNavigation } from '@/navigation/routes';
import { EmptyState, Link, Loaded, Section, ShowMore } from '../common';
import { EarlyPaymentSheet } from './EarlyPaymentSheet';
import { ReceivableCard } from './ReceivableCard';

export function ReceivablesSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const receivables = useReceivables({ stage: 'due', limit: 10 });
  const [taking, setTaking] = useState<Receivable>();
  return (
    <Section
      title={t('receivables.title')}
      aside={
        <Link
          label={t('receivables.paidTitle')}
          icon="chevron-forward"
          onPress={() => navigation.navigate('PaidReceivables')}
        />
      }
    >
      <Loaded query={receivables}>
        {(due) =>
          due.length ? (
            due.map((receivable) => (
              <ReceivableCard
                key={receivable.id}
                receivable={receivable}
                onTakeEarly={() => setTaking(receivable)}
                onOpen={() => navigation.navigate('Receivable', { id: receivable.id })}
              />
            ))
          ) : (
            <EmptyState
              icon="wallet-outline"
              title={t('receivables.noneDue')}
              hint={t('receivables.noneDueHint')}
            />
          )
        }
      </Loaded>
      <ShowMore query={receivables} />
      {taking && <EarlyPaymentSheet receivable={taking} onClose={() => setTaking(undefined)} />}
    </Section>
  );
}
