import { hundredths } from '@agri/core/rules/decimal';
import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceivable } from '@/api/receivables';
import { Body, Link, Loaded, Notice, Page, Section } from '@/components/common';
import { EarlyPaymentSheet } from '@/components/payouts/EarlyPaymentSheet';
import { PayoutCard } from '@/components/payouts/PayoutCard';
import { PurchaseLines } from '@/components/payouts/PurchaseLines';
import { ReceivableCard } from '@/components/payouts/ReceivableCard';
import { useAppNavigation, useParams } from '@/navigation/routes';

export default function ReceivableScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [taking, setTaking] = useState(false);
  return (
    <Page title={t('receivables.yourPayment')}>
      <Loaded query={useReceivable(useParams<'Receivable'>().id)}>
        {(receivable) => (
          <Body>
            <ReceivableCard receivable={receivable} onTakeEarly={() => setTaking(true)} />
            {hundredths(receivable.to_set_off) > 0 && (
              <Notice text={t('receivables.setOff', { amount: receivable.to_set_off })} />
            )}
            <PurchaseLines receivable={receivable} />
            {receivable.payouts.length > 0 && (
              <Section title={t('receivables.payout.title')}>
                {receivable.payouts.map((payout) => (
                  <PayoutCard key={payout.id} receivableId={receivable.id} payout={payout} />
                ))}
              </Section>
            )}
            <Link
              icon="chevron-forward"
              label={t('receivables.openOrder', { order: reference('order', receivable.order_number) })}
              onPress={() => navigation.navigate('Order', { id: receivable.order_id })}
            />
            {taking && <EarlyPaymentSheet receivable={receivable} onClose={() => setTaking(false)} />}
          </Body>
        )}
      </Loaded>
    </Page>
  );
}
