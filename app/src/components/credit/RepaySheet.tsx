import type { Loan } from '@agri/core/contract/loans';
import { hundredths, lakhGrouped, toDecimal } from '@agri/core/rules/decimal';
import { amountRule } from '@agri/core/rules/fields';
import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoan, useRepay, useRepaymentPreview } from '@/api/credit';
import { FilterChips, Loaded, Notice, Segments, Sheet } from '@/components/common';
import { Field, FormSheet, readWith, RupeesField, useForm } from '@/components/forms';
import { BankTransferCard } from '@/components/payouts/BankTransferCard';
import { announce } from '@/context/announcements';
import { useSettled } from '@/hooks/useSettled';
import { RepaymentEffect } from './RepaymentEffect';

export type Sum = 'due' | 'payoff';

interface Props {
  start: Sum;
  onClose: () => void;
}

/** Paid early, a draw costs less than its schedule shows, so nothing above the pay-off is suggested. */
function sumsOf({ next_due, payoff_amount }: Loan): Record<Sum, number> {
  const payoff = hundredths(payoff_amount);
  return { due: Math.min(payoff, next_due ? hundredths(next_due.amount) : payoff), payoff };
}

function RepayForm({
  loan,
  start,
  onClose,
  onAwaited,
}: Props & { loan: Loan; onAwaited: (transferId: string) => void }) {
  const { t } = useTranslation();
  const repay = useRepay();
  const [failed, setFailed] = useState(false);
  const sums = sumsOf(loan);
  const form = useForm({
    initial: { amount: lakhGrouped(sums[start]), use: 'shorten' },
    rules: { amount: amountRule },
    onSubmit: async ({ amount, use }) => {
      const lower_instalment = use === 'lower' && preview.data?.can_lower_instalment;
      const repayment = await repay.send({ params: { id: loan.id }, body: { amount, lower_instalment } });
      setFailed(repayment.status === 'failed');
      if (repayment.status === 'created') onAwaited(repayment.transfer_id);
      if (repayment.status !== 'captured') return;
      announce(t('credit.repay.done', { amount: repayment.amount }));
      onClose();
    },
  });

  const amount = readWith(amountRule, form.values.amount);
  const settled = readWith(amountRule, useSettled(form.values.amount));
  const preview = useRepaymentPreview(
    loan.id,
    settled === null ? null : toDecimal(settled),
    form.values.use === 'lower',
  );
  const offered: Sum[] = sums.due < sums.payoff ? ['due', 'payoff'] : ['payoff'];
  return (
    <FormSheet
      title={t('credit.repay.title', { reference: reference('loan', loan.number) })}
      form={{ ...form, unsaved: false }}
      submitLabel={amount ? t('credit.repay.pay', { amount }) : t('credit.repay.action')}
      onClose={onClose}
    >
      {loan.awaited_transfer_ids.length > 0 && !form.busy && <Notice text={t('credit.repay.awaited')} />}
      <RupeesField
        label={t('credit.repay.amount')}
        hint={t('credit.repay.anyPart')}
        {...form.field('amount')}
      />
      <FilterChips
        label={t('credit.repay.amount')}
        options={offered.map((sum) => ({
          value: sums[sum],
          label: t(`credit.repay.sums.${sum}`, { amount: sums[sum] }),
        }))}
        value={amount ?? 0}
        onChange={(paise) => form.set('amount', lakhGrouped(paise))}
      />
      {preview.data?.can_lower_instalment && (
        <Field label={t('credit.repay.prepayment')}>
          <Segments
            label={t('credit.repay.prepayment')}
            options={(['shorten', 'lower'] as const).map((value) => ({
              value,
              label: t(`credit.repay.${value}`),
            }))}
            {...form.field('use')}
          />
        </Field>
      )}
      {amount !== null && settled !== null && (
        <Loaded query={preview}>{(effect) => <RepaymentEffect loan={loan} preview={effect} />}</Loaded>
      )}
      {failed && <Notice tone="error" text={t('credit.repay.failed')} />}
    </FormSheet>
  );
}

/** Shows how a repayment will be applied before it is made, and then where to send a bank transfer. */
export function RepaySheet({ id, ...props }: Props & { id: string }) {
  const { t } = useTranslation();
  const loan = useLoan(id);
  const [awaited, setAwaited] = useState<string | null>(null);
  if (loan.data && !awaited) return <RepayForm loan={loan.data} onAwaited={setAwaited} {...props} />;
  return (
    <Sheet title={t('credit.repay.action')} onClose={props.onClose}>
      {awaited ? <BankTransferCard transferId={awaited} /> : <Loaded query={loan}>{() => null}</Loaded>}
    </Sheet>
  );
}
