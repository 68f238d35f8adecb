import { MAX_EVIDENCE_FILES } from '@agri/core/rules/delivery/disputes';
import { reasonRule } from '@agri/core/rules/fields';
import { useTranslation } from 'react-i18next';
import { type Delivery, useAcceptQuality, useOpenDispute, useReplyToDispute } from '@/api/delivery';
import type { StoredFile } from '@/api/files';
import { Text } from '@/components/common';
import { AttachmentsField, ConfirmSheet, FormSheet, TextField, useForm } from '@/components/forms';
import { announce } from '@/context/announcements';

export interface DeliverySheetProps {
  delivery: Delivery;
  onClose: () => void;
}

const pathsOf = (files: StoredFile[]) => files.map((file) => file.file_path);

export function AcceptQualitySheet({ delivery, onClose }: DeliverySheetProps) {
  const { t } = useTranslation();
  const accept = useAcceptQuality();
  return (
    <ConfirmSheet
      title={t('disputes.check.acceptTitle')}
      text={t('disputes.check.acceptText', { qty: delivery.weights?.billed_qty ?? delivery.qty })}
      confirmLabel={t('disputes.check.acceptConfirm')}
      onConfirm={async () => {
        await accept.send({ params: { id: delivery.id } });
        announce(t('disputes.check.accepted'));
      }}
      onClose={onClose}
    />
  );
}

export function RaiseDisputeSheet({ delivery, onClose }: DeliverySheetProps) {
  const { t } = useTranslation();
  const dispute = useOpenDispute();
  const form = useForm({
    initial: { reason: '', photos: [] as StoredFile[], lab_report: [] as StoredFile[] },
    rules: { reason: reasonRule },
    onSubmit: async ({ reason, photos, lab_report }) => {
      const body = { reason, photos: pathsOf(photos), lab_report: lab_report[0]?.file_path };
      await dispute.send({ params: { id: delivery.id }, body });
      announce(t('disputes.raise.done'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('disputes.raise.title')}
      form={form}
      submitLabel={t('disputes.raise.submit')}
      onClose={onClose}
    >
      <Text ink="secondary">{t('disputes.raise.intro')}</Text>
      <TextField
        multiline
        label={t('disputes.raise.reason')}
        hint={t('disputes.raise.reasonHint')}
        {...form.field('reason')}
      />
      <AttachmentsField
        label={t('disputes.raise.photos')}
        kinds={['image']}
        max={MAX_EVIDENCE_FILES}
        {...form.field('photos')}
      />
      <AttachmentsField label={t('disputes.raise.labReport')} max={1} {...form.field('lab_report')} />
    </FormSheet>
  );
}

export function ReplySheet({ delivery, onClose }: DeliverySheetProps) {
  const { t } = useTranslation();
  const answer = useReplyToDispute();
  const form = useForm({
    initial: { reply: '', files: [] as StoredFile[] },
    rules: { reply: reasonRule },
    onSubmit: async ({ reply, files }) => {
      await answer.send({ params: { id: delivery.id }, body: { reply, files: pathsOf(files) } });
      announce(t('disputes.reply.done'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('disputes.reply.action')}
      form={form}
      submitLabel={t('common.send')}
      onClose={onClose}
    >
      <TextField
        multiline
        label={t('disputes.reply.label')}
        hint={t('disputes.reply.hint')}
        {...form.field('reply')}
      />
      <AttachmentsField label={t('disputes.reply.files')} max={MAX_EVIDENCE_FILES} {...form.field('files')} />
    </FormSheet>
  );
}
