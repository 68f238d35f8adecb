import { hundredths } from '@agri/core/rules/decimal';
import { type Bearer, BEARERS, type Outcome, OUTCOMES } from '@agri/core/rules/delivery/disputes';
import { loadRule } from '@agri/core/rules/delivery/lorries';
import { priceRule, reasonRule } from '@agri/core/rules/fields';
import { useTranslation } from 'react-i18next';
import { type Ruling, useResolveDispute, useRulingPreview } from '@/api/delivery';
import { Segments, Stack } from '@/components/common';
import {
  Checkbox,
  Field,
  FormSheet,
  NumberField,
  readWith,
  RupeesField,
  TextField,
  useForm,
} from '@/components/forms';
import { announce } from '@/context/announcements';
import type { DeliverySheetProps } from '../DisputeSheets';
import { RulingEffect } from './RulingEffect';

interface Typed {
  outcome: Outcome;
  borne_by: Bearer;
  allowance: string;
  rejected_qty: string;
  note: string;
}

/** Null until the outcome's own figure can be read. */
function rulingFrom({ outcome, borne_by, allowance, rejected_qty }: Typed): Ruling | null {
  if (outcome === 'refused') return { outcome };
  if (outcome === 'fully_rejected') return { outcome, borne_by };
  if (outcome === 'allowance')
    return readWith(priceRule, allowance) ? { outcome, borne_by, allowance } : null;
  return readWith(loadRule, rejected_qty) ? { outcome, borne_by, rejected_qty } : null;
}

export function RulingSheet({ delivery, onClose }: DeliverySheetProps) {
  const { t } = useTranslation();
  const resolve = useResolveDispute();
  const qty = delivery.weights?.billed_qty;
  const form = useForm<Typed>({
    initial: {
      outcome: qty ? 'allowance' : 'fully_rejected',
      borne_by: 'supplier',
      allowance: '',
      rejected_qty: '',
      note: '',
    },
    rules: ({ outcome }) => ({
      note: reasonRule,
      ...(outcome === 'allowance' && { allowance: priceRule }),
      ...(outcome === 'part_rejected' && { rejected_qty: loadRule }),
    }),
    onSubmit: async (typed) => {
      await resolve.send({ params: { id: delivery.id }, body: typed });
      announce(t('disputes.ruling.done'));
      onClose();
    },
  });
  const { outcome, borne_by } = form.values;
  const ruling = rulingFrom(form.values);
  const effect = useRulingPreview(delivery.id, ruling);
  const amount = ruling && !effect.isPlaceholderData ? effect.data?.buyer_refund : undefined;
  const confirm =
    amount && t(hundredths(amount) ? 'disputes.ruling.submit' : 'disputes.ruling.submitPlain', { amount });

  return (
    <FormSheet
      title={t('disputes.ruling.title')}
      form={form}
      submitLabel={confirm ?? t('disputes.ruling.action')}
      onClose={onClose}
    >
      {!!qty && (
        <Field label={t('disputes.ruling.outcome')}>
          <Stack gap="none" role="radiogroup" aria-label={t('disputes.ruling.outcome')}>
            {OUTCOMES.map((choice) => (
              <Checkbox
                key={choice}
                radio
                label={t(`disputes.ruling.choices.${choice}`)}
                value={choice === outcome}
                onChange={() => form.set('outcome', choice)}
              />
            ))}
          </Stack>
        </Field>
      )}
      {outcome === 'allowance' && (
        <RupeesField
          label={t('disputes.ruling.allowance')}
          hint={t('disputes.ruling.allowanceHint', { qty })}
          unit={t('common.perQuintal')}
          {...form.field('allowance')}
        />
      )}
      {outcome === 'part_rejected' && (
        <NumberField
          label={t('disputes.ruling.rejected')}
          hint={t('disputes.ruling.rejectedHint', { qty })}
          unit={t('common.quintalsUnit')}
          {...form.field('rejected_qty')}
        />
      )}
      {outcome !== 'refused' && (
        <Field label={t('disputes.ruling.bearer')}>
          <Segments
            label={t('disputes.ruling.bearer')}
            options={BEARERS.map((value) => ({ value, label: t(`disputes.ruling.bearers.${value}`) }))}
            value={borne_by}
            onChange={(bearer) => form.set('borne_by', bearer)}
          />
        </Field>
      )}
      {ruling && <RulingEffect query={effect} />}
      <TextField multiline label={t('disputes.ruling.note')} {...form.field('note')} />
    </FormSheet>
  );
}
