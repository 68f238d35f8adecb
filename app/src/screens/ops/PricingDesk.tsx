import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type PricingStage, useQuotesToPrice } from '@/api/requirements';
import { Segments } from '@/components/common';
import { QueueCard, QueueDesk } from '@/components/ops';
import { PricingReview, sourceOf } from '@/components/requirements/PricingReview';

const STAGES = ['to_price', 'priced'] as const;

export default function PricingDesk() {
  const { t } = useTranslation();
  const [stage, setStage] = useState<PricingStage>('to_price');
  const query = useQuotesToPrice(stage);
  const options = STAGES.map((value) => ({ value, label: t(`requirements.pricing.stages.${value}`) }));
  return (
    <QueueDesk
      query={{ ...query, data: query.data?.filter((quote) => quote.view === 'staff') }}
      header={
        <Segments
          label={t('requirements.pricing.stage')}
          options={options}
          value={stage}
          onChange={setStage}
        />
      }
      renderItem={(quote) => (
        <QueueCard
          id={quote.id}
          title={quote.supplier.legal_name}
          subtitle={`${sourceOf(quote)} · ${t('common.goods', { id: quote.commodity_id, grade: quote.grade })}`}
          since={quote.created_at}
          figure={t('requirements.terms', { qty: quote.qty, price: quote.supplier_price })}
        />
      )}
      renderRow={(quote) => <PricingReview quote={quote} />}
    />
  );
}
