import { reasonRule } from '@agri/core/rules/fields';
import { phoneRule } from '@agri/core/rules/identifiers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/writes';
import { announce } from '@/context/announcements';
import { Notice, SubmitButton } from '../../common';
import { FormSheet, TextField, useForm } from '../../forms';

function PhoneSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  const change = useWrite('POST /ops/businesses/:id/phone');
  const form = useForm({
    initial: { phone: '', reason: '' },
    rules: { phone: phoneRule, reason: reasonRule },
    onSubmit: async (body) => {
      await change.send({ params: { id }, body });
      announce(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('accounts.phone.change')}
      submitLabel={t('accounts.phone.change')}
      form={form}
      onClose={onClose}
    >
      <Notice text={t('accounts.phone.warning')} />
      <TextField inputMode="tel" label={t('accounts.phone.next')} {...form.field('phone')} />
      <TextField multiline label={t('accounts.phone.checked')} {...form.field('reason')} />
    </FormSheet>
  );
}

export function ChangePhone({ id }: { id: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <SubmitButton grow look="outline" label={t('accounts.phone.change')} onPress={() => setOpen(true)} />
      {open && <PhoneSheet id={id} onClose={() => setOpen(false)} />}
    </>
  );
}
