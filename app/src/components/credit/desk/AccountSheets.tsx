import type { DeskLoan } from '@agri/core/contract/credit-desk';
import { hundredths, lakhGrouped } from '@agri/core/rules/decimal';
import { reasonRule, rupeesRule } from '@agri/core/rules/fields';
import { useTranslation } from 'react-i18next';
import { useReverseRepayment, useWaiveCharges, useWriteOff, type WriteOffStep } from '@/api/credit-desk';
import { ConfirmSheet, FormSheet, readWith, RupeesField, TextField, useForm } from '@/components/forms';
import type { Transaction } from '../Transactions';

interface Props {
  loan: DeskLoan;
  onClose: () => void;
}

export function WaiveSheet({ loan, onClose }: Props) {
  const { t } = useTranslation();
  const waive = useWaiveCharges();
  const withinCharges = rupeesRule(1, hundredths(loan.charges_outstanding));
  const form = useForm({
    initial: { amount: lakhGrouped(loan.charges_outstanding), reason: '' },
    rules: { amount: withinCharges, reason: reasonRule },
    onSubmit: async (body) => {
      await waive.send({ params: { id: loan.id }, body });
      onClose();
    },
  });
  const amount = readWith(withinCharges, form.values.amount);
  const title = t('creditDesk.waive.action');
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={amount ? t('creditDesk.waive.confirm', { amount }) : title}
      onClose={onClose}
    >
      <RupeesField
        label={t('creditDesk.waive.amount')}
        hint={t('creditDesk.waive.hint', { amount: loan.charges_outstanding })}
        {...form.field('amount')}
      />
      <TextField multiline label={t('common.reason')} {...form.field('reason')} />
    </FormSheet>
  );
}

export function ReverseSheet({
  loan,
  transaction: { id, amount, value_on },
  onClose,
}: Props & { transaction: Transaction }) {
  const { t } = useTranslation();
  const reverse = useReverseRepayment();
  return (
    <ConfirmSheet
      danger
      title={t('creditDesk.reverse.title')}
      text={t('creditDesk.reverse.hint', { amount, on: value_on })}
      confirmLabel={t('creditDesk.reverse.confirm', { amount })}
      reasonLabel={t('common.reason')}
      onConfirm={(reason) => reverse.send({ params: { id: loan.id }, body: { transaction_id: id, reason } })}
      onClose={onClose}
    />
  );
}

export function WriteOffSheet({ loan, step, onClose }: Props & { step: WriteOffStep }) {
  const { t } = useTranslation();
  const decide = useWriteOff(step);
  const refusing = step === 'refuse_write_off';
  return (
    <ConfirmSheet
      danger={!refusing}
      title={t(`creditDesk.writeOff.${step}`)}
      text={refusing ? undefined : t('creditDesk.writeOff.hint', { amount: loan.payoff_amount })}
      confirmLabel={t(`creditDesk.writeOff.${step}`)}
      reasonLabel={t('common.reason')}
      onConfirm={(reason) => decide.send({ params: { id: loan.id }, body: { reason } })}
      onClose={onClose}
    />
  );
}
