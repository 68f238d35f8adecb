import { hundredths } from '@agri/core/rules/decimal';
import { rupeesRule } from '@agri/core/rules/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type SupplierOverview, useRepayDebt } from '@/api/receivables';
import { announce } from '@/context/announcements';
import { useFormats } from '@/hooks/useFormats';
import { Notice, StatTiles, SubmitButton } from '../common';
import { FormSheet, readWith, RupeesField, useForm } from '../forms';
import { BankTransferCard } from './BankTransferCard';

function RepayDebtSheet({ debt, onClose }: { debt: string; onClose: () => void }) {
  const { t } = useTranslation();
  const repay = useRepayDebt();
  const rule = rupeesRule(1, hundredths(debt));
  const form = useForm({
    initial: { amount: debt },
    rules: { amount: rule },
    onSubmit: async (body) => {
      const { status } = await repay.send({ body });
      announce(t(`receivables.debt.outcomes.${status}`));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('receivables.debt.repay')}
      form={form}
      submitLabel={t('receivables.debt.pay', { amount: readWith(rule, form.values.amount) ?? 0 })}
      onClose={onClose}
    >
      <RupeesField label={t('common.amount')} {...form.field('amount')} />
    </FormSheet>
  );
}

/** The supplier's three figures, and whatever stands between it and its money. */
export function SupplierStanding({ overview }: { overview: SupplierOverview }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const [repaying, setRepaying] = useState(false);
  const { debt, transfer_id, payouts_held } = overview;
  return (
    <>
      <StatTiles
        tiles={[
          { value: t('common.qtl', { qty: overview.stock_on_offer }), label: t('receivables.onOffer') },
          {
            value: rupees(overview.monthly_sales.at(-1)?.amount ?? 0),
            label: t('receivables.soldThisMonth'),
          },
          { value: rupees(overview.money_due), label: t('receivables.toReceive') },
        ]}
      />
      {!!payouts_held && <Notice icon="pause-circle-outline" text={payouts_held} />}
      {hundredths(debt) > 0 && (
        <Notice tone="error" title={t('receivables.debt.title', { debt })} text={t('receivables.debt.why')}>
          {!transfer_id && (
            <SubmitButton small label={t('receivables.debt.repay')} onPress={() => setRepaying(true)} />
          )}
        </Notice>
      )}
      {!!transfer_id && <BankTransferCard transferId={transfer_id} />}
      {repaying && <RepayDebtSheet debt={debt} onClose={() => setRepaying(false)} />}
    </>
  );
}
