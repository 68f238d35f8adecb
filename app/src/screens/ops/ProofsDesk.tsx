import { useTranslation } from 'react-i18next';
import { useProofsToCheck } from '@/api/own-lots';
import { Chip } from '@/components/common';
import { QueueCard, QueueDesk } from '@/components/ops';
import { ProofReview, useProofTitle } from '@/components/selling/ProofReview';
import { useFormats } from '@/hooks/useFormats';

export default function ProofsDesk() {
  const { t } = useTranslation();
  const { commodity } = useFormats();
  const titleOf = useProofTitle();
  return (
    <QueueDesk
      query={useProofsToCheck()}
      renderItem={(proof) => (
        <QueueCard
          id={proof.id}
          title={titleOf(proof)}
          subtitle={`${commodity(proof.lot.commodity_id)} · ${proof.supplier.legal_name}`}
          since={proof.submitted_at}
          chip={proof.checked_before && <Chip tone="waiting" label={t('lots.desk.again')} />}
        />
      )}
      renderRow={(proof) => <ProofReview proof={proof} />}
    />
  );
}
