import { type Scope, SCOPES } from '@agri/core/contract/endpoint';
import { phoneRule } from '@agri/core/rules/identifiers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '@/api/accounts';
import { useWrite } from '@/api/writes';
import { announce } from '@/context/announcements';
import { SubmitButton } from '../../common';
import { atLeast, type Binding, ConfirmSheet, FormMessage, FormSheet, TextField, useForm } from '../../forms';
import { DeskDetail, useDesk } from '../../ops';
import { TickList } from '../TickList';
import { History } from './History';

const checkScopes = ({ scopes }: { scopes: Scope[] }) => ({ scopes: atLeast(1, scopes) });

function ScopesField(binding: Binding<Scope[]>) {
  const { t } = useTranslation();
  const options = SCOPES.map((value) => ({
    value,
    label: t(`accounts.staff.names.${value}`),
    hint: t(`accounts.staff.hints.${value}`),
  }));
  return <TickList label={t('accounts.staff.scopes')} options={options} {...binding} />;
}

export function AddStaffSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const add = useWrite('POST /ops/staff');
  const form = useForm({
    initial: { phone: '', scopes: [] as Scope[] },
    rules: { phone: phoneRule },
    check: checkScopes,
    onSubmit: async (body) => {
      await add.send({ body });
      onClose();
    },
  });
  return (
    <FormSheet title={t('accounts.staff.add')} submitLabel={t('common.add')} form={form} onClose={onClose}>
      <TextField inputMode="tel" label={t('accounts.fields.phone')} {...form.field('phone')} />
      <ScopesField {...form.field('scopes')} />
    </FormSheet>
  );
}

export function StaffRecord({ member: { id, phone, scopes } }: { member: StaffMember }) {
  const { t } = useTranslation();
  const { close } = useDesk();
  const [removing, setRemoving] = useState(false);
  const change = useWrite('PATCH /ops/staff/:id');
  const remove = useWrite('DELETE /ops/staff/:id');
  const form = useForm({
    initial: { scopes },
    check: checkScopes,
    onSubmit: async (body) => {
      await change.send({ params: { id }, body });
      announce(t('common.saved'));
    },
  });
  const footer = (
    <>
      <SubmitButton look="danger" label={t('common.remove')} onPress={() => setRemoving(true)} />
      <SubmitButton grow label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <DeskDetail title={phone} footer={footer}>
      <ScopesField {...form.field('scopes')} />
      <FormMessage form={form} />
      <History subject={id} />
      {removing && (
        <ConfirmSheet
          danger
          title={t('accounts.staff.removeTitle', { phone })}
          text={t('accounts.staff.removeText')}
          confirmLabel={t('common.remove')}
          onConfirm={() => remove.send({ params: { id } }).then(close)}
          onClose={() => setRemoving(false)}
        />
      )}
    </DeskDetail>
  );
}
