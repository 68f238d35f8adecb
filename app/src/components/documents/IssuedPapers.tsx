import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type OrderDocuments, type TradeDocument, useCancelDocument } from '@/api/documents';
import { Notice, Section, SubmitButton } from '../common';
import { ConfirmSheet } from '../forms';
import { DocumentCard } from './DocumentCard';

export function IssuedPapers({ file: { items, side } }: { file: OrderDocuments }) {
  const { t } = useTranslation();
  const cancel = useCancelDocument();
  const [cancelling, setCancelling] = useState<TradeDocument>();
  return (
    <Section title={t('documents.papers')}>
      {!items.length && (
        <Notice
          icon="document-text-outline"
          title={t('documents.none')}
          text={t(`documents.whenIssued.${side === 'supplier' ? side : 'buyer'}`)}
        />
      )}
      {items.map((paper) => (
        <DocumentCard key={paper.id} paper={paper}>
          {paper.actions.cancel && (
            <SubmitButton
              small
              look="quiet"
              label={t('documents.cancel')}
              blocked={paper.actions.cancel.blocked}
              onPress={() => setCancelling(paper)}
            />
          )}
        </DocumentCard>
      ))}
      {cancelling && (
        <ConfirmSheet
          danger
          title={cancelling.number}
          text={t('documents.cancelHint')}
          confirmLabel={t('documents.cancel')}
          reasonLabel={t('common.reason')}
          onConfirm={(reason) => cancel.send({ params: { id: cancelling.id }, body: { reason } })}
          onClose={() => setCancelling(undefined)}
        />
      )}
    </Section>
  );
}
