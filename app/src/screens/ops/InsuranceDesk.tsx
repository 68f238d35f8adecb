import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskCovers } from '@/api/insurance';
import { Segments } from '@/components/common';
import { CoverReview } from '@/components/insurance/CoverReview';
import { QueueCard, QueueDesk } from '@/components/ops';
import { useFormats } from '@/hooks/useFormats';

const STAGES = ['waiting', 'decided'] as const;

export default function InsuranceDesk() {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const [stage, setStage] = useState<(typeof STAGES)[number]>('waiting');
  const options = STAGES.map((value) => ({ value, label: t(`common.statuses.${value}`) }));
  return (
    <QueueDesk
      query={useDeskCovers(stage)}
      header={
        <Segments label={t('insurance.desk.stage')} options={options} value={stage} onChange={setStage} />
      }
      renderItem={(cover) => (
        <QueueCard
          id={cover.id}
          title={cover.business_name}
          subtitle={`${reference('order', cover.order_number)} · ${t(`insurance.kinds.${cover.kind}`)}`}
          since={stage === 'waiting' ? cover.created_at : null}
          figure={rupees(cover.insured_amount)}
        />
      )}
      renderRow={(cover) => <CoverReview cover={cover} />}
    />
  );
}
