import { reference } from '@agri/core/rules/references';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type TradeDocument, useDocumentPdf, usePortalJson } from '@/api/documents';
import { useFormats } from '@/hooks/useFormats';
import { useAppNavigation } from '@/navigation/routes';
import { Card, Chip, Hint, IconRow, Link, Row, SubmitButton, Text } from '../common';

const TONES = { unregistered: 'waiting', registered: 'success', cancelled: 'neutral' } as const;

export function DocumentCard({ paper, children }: { paper: TradeDocument; children?: ReactNode }) {
  const { t } = useTranslation();
  const { rupees, fullDay } = useFormats();
  const pdf = useDocumentPdf();
  const json = usePortalJson();
  const { kind, status } = paper;
  const request = { params: { id: paper.id } };
  const title = t(`documents.kinds.${kind}`);
  return (
    <Card look="plain" label={`${title} ${paper.number}`}>
      <IconRow
        icon={paper.vehicle_no ? 'bus-outline' : 'document-text-outline'}
        tone={status === 'cancelled' ? 'neutral' : undefined}
        title={title}
        hint={`${paper.number}\n${[fullDay(paper.issued_on), paper.vehicle_no].filter(Boolean).join(' · ')}`}
        aside={<Text bold>{rupees(paper.total)}</Text>}
      />
      {status !== 'issued' && (
        <Row>
          <Chip tone={TONES[status]} label={t(`documents.statuses.${status}`)} />
        </Row>
      )}
      {!!paper.portal_number && (
        <Hint>{`${t(kind === 'e_invoice' ? 'documents.irn' : 'documents.waybillNumber')}: ${paper.portal_number}`}</Hint>
      )}
      {!!paper.valid_until && <Hint>{t('documents.validUntil', { on: paper.valid_until })}</Hint>}
      <Row wrap>
        <SubmitButton
          small
          look="outline"
          icon="download-outline"
          label={t('documents.pdf')}
          busy={pdf.busy}
          onPress={() => pdf.download(request)}
        />
        {(status === 'unregistered' || status === 'registered') && (
          <SubmitButton
            small
            look="outline"
            label={t('documents.json')}
            busy={json.busy}
            onPress={() => json.download(request)}
          />
        )}
        {children}
      </Row>
    </Card>
  );
}

export function OrderLink({ paper }: { paper: TradeDocument }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Link
      icon="chevron-forward"
      label={t('documents.openOrder', { order: reference('order', paper.order_number) })}
      onPress={() => navigation.push('Documents', { orderId: paper.order_id })}
    />
  );
}
