import { amountRule } from '@agri/core/rules/fields';
import { insurerRule, policyNumberRule } from '@agri/core/rules/insurance';
import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DeskCover, useDeclineCover, useRecordPolicy } from '@/api/insurance';
import { useAppNavigation } from '@/navigation/routes';
import { Link, SubmitButton } from '../common';
import { ConfirmSheet, FormMessage, RupeesField, TextField, useForm } from '../forms';
import { DeskDetail, useDesk } from '../ops';
import { CoverCard } from './CoverCard';

export function CoverReview({ cover }: { cover: DeskCover }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { close } = useDesk();
  const record = useRecordPolicy();
  const decline = useDeclineCover();
  const [declining, setDeclining] = useState(false);
  const params = { id: cover.id };
  const form = useForm({
    initial: { insurer: '', policy_number: '', premium: cover.premium },
    rules: { insurer: insurerRule, policy_number: policyNumberRule, premium: amountRule },
    onSubmit: (body) => record.send({ params, body }).then(close),
  });
  const waiting = cover.status === 'requested';
  const footer = waiting && (
    <>
      <SubmitButton look="danger" label={t('common.decline')} onPress={() => setDeclining(true)} />
      <SubmitButton grow label={t('insurance.desk.record')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <DeskDetail title={cover.business_name} subtitle={reference('order', cover.order_number)} footer={footer}>
      <CoverCard cover={cover} />
      <Link
        label={t('documents.title')}
        icon="chevron-forward"
        onPress={() => navigation.navigate('Documents', { orderId: cover.order_id })}
      />
      {waiting && (
        <>
          <TextField label={t('insurance.insurer')} {...form.field('insurer')} />
          <TextField code label={t('insurance.policyNumber')} {...form.field('policy_number')} />
          <RupeesField label={t('insurance.premium')} {...form.field('premium')} />
          <FormMessage form={form} />
        </>
      )}
      {declining && (
        <ConfirmSheet
          danger
          title={t('common.decline')}
          confirmLabel={t('common.decline')}
          reasonLabel={t('common.reason')}
          onConfirm={(reason) => decline.send({ params, body: { reason } }).then(close)}
          onClose={() => setDeclining(false)}
        />
      )}
    </DeskDetail>
  );
}
