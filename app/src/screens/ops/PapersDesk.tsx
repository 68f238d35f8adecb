import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePortalDocuments } from '@/api/documents';
import { Segments } from '@/components/common';
import { PortalReview } from '@/components/documents/PortalReview';
import { QueueCard, QueueDesk } from '@/components/ops';
import { useFormats } from '@/hooks/useFormats';

const STATUSES = ['unregistered', 'registered'] as const;

export default function PapersDesk() {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('unregistered');
  const options = STATUSES.map((value) => ({ value, label: t(`documents.statuses.${value}`) }));
  return (
    <QueueDesk
      query={usePortalDocuments(status)}
      header={
        <Segments label={t('documents.desk.stage')} options={options} value={status} onChange={setStatus} />
      }
      empty={{ icon: 'document-text-outline', title: t('documents.none'), hint: t('documents.desk.empty') }}
      renderItem={(paper) => (
        <QueueCard
          id={paper.id}
          title={paper.buyer_name}
          subtitle={`${t(`documents.kinds.${paper.kind}`)} · ${paper.number}`}
          since={status === 'unregistered' ? paper.created_at : null}
          figure={rupees(paper.total)}
        />
      )}
      renderRow={(paper) => <PortalReview paper={paper} />}
    />
  );
}
