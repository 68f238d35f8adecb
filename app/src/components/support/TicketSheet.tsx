import { subjectRule } from '@agri/core/rules/support';
import { useTranslation } from 'react-i18next';
import { useRaiseTicket } from '@/api/support';
import { FormSheet, TextField, useForm } from '../forms';

export function TicketSheet({
  subject,
  orderId,
  onClose,
}: {
  subject: string;
  orderId?: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const raise = useRaiseTicket();
  const form = useForm({
    initial: { subject },
    rules: { subject: subjectRule },
    onSubmit: (values) => raise.send({ body: { ...values, order_id: orderId } }).then(onClose),
  });
  return (
    <FormSheet title={t('support.raise')} form={form} submitLabel={t('common.send')} onClose={onClose}>
      <TextField
        multiline
        label={t('support.subject')}
        hint={orderId && t('support.aboutOrder')}
        {...form.field('subject')}
      />
    </FormSheet>
  );
}
