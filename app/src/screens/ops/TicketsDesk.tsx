import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TicketStage, useDeskTickets } from '@/api/support';
import { FilterChips } from '@/components/common';
import { QueueCard, QueueDesk } from '@/components/ops';
import { TicketReview } from '@/components/support/TicketReview';

const STAGES = ['waiting', 'answered', 'resolved'] as const;

export default function TicketsDesk() {
  const { t } = useTranslation();
  const [stage, setStage] = useState<TicketStage>('waiting');
  const options = STAGES.map((value) => ({ value, label: t(`support.desk.stages.${value}`) }));
  return (
    <QueueDesk
      query={useDeskTickets(stage)}
      header={
        <FilterChips label={t('support.desk.stage')} options={options} value={stage} onChange={setStage} />
      }
      renderItem={({ id, number, business_name, subject, waiting_since }) => (
        <QueueCard
          id={id}
          title={business_name}
          subtitle={`${reference('ticket', number)} · ${subject}`}
          since={waiting_since}
        />
      )}
      renderDetail={(id) => <TicketReview id={id} />}
    />
  );
}
