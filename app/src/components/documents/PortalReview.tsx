import {
  acknowledgementRule,
  irnRule,
  signedQrRule,
  spellingRule,
  waybillNumberRule,
} from '@agri/core/rules/documents';
import { dayRule } from '@agri/core/rules/fields';
import { useTranslation } from 'react-i18next';
import { type PortalDocument, useGiveSpelling, useRecordIrn, useRecordWaybillNumber } from '@/api/documents';
import { useToday } from '@/hooks/useNow';
import { Card, Hint, SubmitButton } from '../common';
import { DateField, FormMessage, TextField, useForm } from '../forms';
import { DeskDetail, useDesk } from '../ops';
import { DocumentCard, OrderLink } from './DocumentCard';

function SpellingForm({ id, text }: { id: string; text: string }) {
  const { t } = useTranslation();
  const spell = useGiveSpelling();
  const form = useForm({
    initial: { latin: '' },
    rules: { latin: spellingRule },
    onSubmit: ({ latin }) => spell.send({ params: { id }, body: { text, latin } }),
  });
  return (
    <Card>
      <TextField
        label={t('documents.desk.spell', { text })}
        hint={t('documents.desk.spellHint')}
        {...form.field('latin')}
      />
      <FormMessage form={form} />
      <SubmitButton small label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Card>
  );
}

function IrnForm({ paper }: { paper: PortalDocument }) {
  const { t } = useTranslation();
  const { close } = useDesk();
  const record = useRecordIrn();
  const form = useForm({
    initial: { irn: '', acknowledgement: '', signed_qr: '' },
    rules: { irn: irnRule, acknowledgement: acknowledgementRule, signed_qr: signedQrRule },
    onSubmit: (body) => record.send({ params: { id: paper.id }, body }).then(close),
  });
  return (
    <>
      <TextField code label={t('documents.irn')} {...form.field('irn')} />
      <TextField
        inputMode="numeric"
        label={t('documents.desk.acknowledgement')}
        {...form.field('acknowledgement')}
      />
      <TextField multiline label={t('documents.desk.signedQr')} {...form.field('signed_qr')} />
      <FormMessage form={form} />
      <SubmitButton label={t('documents.desk.record')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

function WaybillNumberForm({ paper }: { paper: PortalDocument }) {
  const { t } = useTranslation();
  const today = useToday();
  const { close } = useDesk();
  const record = useRecordWaybillNumber();
  const form = useForm({
    initial: { waybill_number: '', generated_on: today },
    rules: { waybill_number: waybillNumberRule, generated_on: dayRule },
    onSubmit: (body) => record.send({ params: { id: paper.id }, body }).then(close),
  });
  return (
    <>
      <TextField inputMode="numeric" label={t('documents.waybillNumber')} {...form.field('waybill_number')} />
      <DateField
        label={t('documents.desk.generatedOn')}
        min={paper.issued_on}
        max={today}
        {...form.field('generated_on')}
      />
      <FormMessage form={form} />
      <SubmitButton label={t('documents.desk.record')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

export function PortalReview({ paper }: { paper: PortalDocument }) {
  const { t } = useTranslation();
  const AnswerForm = paper.kind === 'e_invoice' ? IrnForm : WaybillNumberForm;
  return (
    <DeskDetail title={paper.buyer_name} subtitle={paper.number}>
      <DocumentCard paper={paper}>
        <OrderLink paper={paper} />
      </DocumentCard>
      {paper.status === 'unregistered' && (
        <>
          {paper.to_spell.map((text) => (
            <SpellingForm key={text} id={paper.id} text={text} />
          ))}
          <Hint>{t('documents.desk.how')}</Hint>
          <AnswerForm key={paper.id} paper={paper} />
        </>
      )}
    </DeskDetail>
  );
}
