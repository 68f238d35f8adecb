import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type CoverQuote, useInsurance, useRequestCover } from '@/api/insurance';
import { FlagGate, Hint, Loaded, Section, SubmitButton } from '../common';
import { ConfirmSheet } from '../forms';
import { CoverCard } from './CoverCard';

function Covers({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const request = useRequestCover();
  const [asking, setAsking] = useState<CoverQuote>();
  return (
    <Section title={t('insurance.title')}>
      <Hint>{t('insurance.indicative')}</Hint>
      <Loaded query={useInsurance(orderId)}>
        {({ covers, quotes }) => [
          ...covers.map((cover) => <CoverCard key={cover.id} cover={cover} />),
          ...quotes.map((quote) => (
            <CoverCard key={quote.kind} cover={quote}>
              <SubmitButton
                small
                look="outline"
                label={t('insurance.request')}
                blocked={quote.actions.request?.blocked}
                onPress={() => setAsking(quote)}
              />
            </CoverCard>
          )),
        ]}
      </Loaded>
      {asking && (
        <ConfirmSheet
          title={t(`insurance.kinds.${asking.kind}`)}
          text={t('insurance.requestHint', { amount: asking.insured_amount, premium: asking.premium })}
          confirmLabel={t('insurance.request')}
          onConfirm={() => request.send({ params: { id: orderId }, body: { kind: asking.kind } })}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Section>
  );
}

export function InsuranceSection({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  return (
    <FlagGate flag="insurance" title={t('insurance.title')}>
      <Covers orderId={orderId} />
    </FlagGate>
  );
}
