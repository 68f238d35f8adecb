import { hundredths, lakhGrouped, toDecimal } from '@agri/core/rules/decimal';
import { costOf } from '@agri/core/rules/loans/cost';
import { percentOf } from '@agri/core/rules/money';
import { FEWEST_MONTHS, loanAmountRule, SMALLEST_LOAN } from '@agri/core/rules/score/offer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LoanOffer, useAskForReview } from '@/api/underwriting';
import { Body, Hint, Notice, Segments, StickyBar, SubmitButton } from '@/components/common';
import { Checkbox, Field, FormMessage, readWith, StepperField, useForm } from '@/components/forms';
import { announce } from '@/context/announcements';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useNow';
import { AcceptLoanSheet, KeyFactsSheet } from './LoanSheets';
import { LoanSummary } from './LoanSummary';

const USUAL_MONTHS = 6;

/** Four terms at most: each month of a short loan, or each quarter of a long one. */
function termsUpTo(longest: number): string[] {
  const every = Array.from({ length: longest - FEWEST_MONTHS + 1 }, (_, index) => FEWEST_MONTHS + index);
  return every.filter((months) => longest <= USUAL_MONTHS || months % FEWEST_MONTHS === 0).map(String);
}

export function LoanForm({ offer, validUntil }: { offer: LoanOffer; validUntil?: string | null }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const today = useToday();
  const askForReview = useAskForReview();
  const [sheet, setSheet] = useState<'facts' | 'accept'>();
  const most = hundredths(offer.max_amount);
  const amountRule = loanAmountRule(most);
  const form = useForm({
    initial: {
      amount: lakhGrouped(most),
      months: String(Math.min(USUAL_MONTHS, offer.max_months)),
      agreed: false,
    },
    rules: { amount: amountRule },
    check: ({ agreed }) => ({ agreed: !agreed && !offer.needs_review && t('underwriting.loan.mustRead') }),
    onSubmit: async ({ amount, months }) => {
      if (!offer.needs_review) {
        setSheet('accept');
        return;
      }
      await askForReview.send({ body: { amount, months: Number(months) } });
      announce(t('underwriting.loan.asked'));
    },
  });

  const principal = readWith(amountRule, form.values.amount) ?? 0;
  const choice = { amount: toDecimal(principal), months: Number(form.values.months) };
  const agreement = {
    kind: 'instant',
    principal,
    tenor: choice.months,
    annual_rate_pct: hundredths(offer.annual_rate_pct),
    late_rate_pct: 0,
    disbursed_on: today,
  } as const;
  const cost = principal
    ? costOf({ ...agreement, fee: percentOf(principal, hundredths(offer.fee_pct)) })
    : null;
  const close = () => setSheet(undefined);

  return (
    <>
      <Body>
        {offer.needs_review && <Notice text={t('underwriting.loan.needsReview')} />}
        <StepperField
          label={t('underwriting.loan.amount')}
          aside={t('underwriting.loan.range', { least: SMALLEST_LOAN, most })}
          prefix="₹"
          step={SMALLEST_LOAN}
          min={SMALLEST_LOAN}
          max={most}
          {...form.field('amount')}
        />
        <Field label={t('underwriting.loan.months')}>
          <Segments
            label={t('underwriting.loan.months')}
            options={termsUpTo(offer.max_months).map((value) => ({ value, label: value }))}
            value={form.values.months}
            onChange={(months) => form.set('months', months)}
          />
        </Field>
        {cost && (
          <LoanSummary
            offer={offer}
            principal={principal}
            cost={cost}
            onFullStatement={() => setSheet('facts')}
          />
        )}
        {!offer.needs_review && (
          <Checkbox label={t('underwriting.loan.haveRead')} {...form.field('agreed')} />
        )}
        <Hint>
          {t(`underwriting.loan.limitedBy.${offer.limited_by}`, { band: offer.band, until: validUntil })}
        </Hint>
      </Body>
      <StickyBar
        figure={{
          label: t('underwriting.loan.toAccount', { last4: offer.bank_account_last4 }),
          value: cost ? rupees(cost.net_payout) : '–',
        }}
        above={<FormMessage form={form} />}
      >
        <SubmitButton
          grow
          label={t(offer.needs_review ? 'underwriting.loan.askReview' : 'underwriting.loan.accept')}
          busy={form.busy}
          onPress={form.submit}
        />
      </StickyBar>
      {sheet === 'facts' && <KeyFactsSheet choice={choice} onClose={close} />}
      {sheet === 'accept' && cost && (
        <AcceptLoanSheet choice={choice} totalCost={cost.total_cost} onClose={close} />
      )}
    </>
  );
}
