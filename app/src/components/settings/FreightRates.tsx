import { shortDecimal } from '@agri/core/rules/decimal';
import type { StateCode } from '@agri/core/rules/places';
import { freightRateRule } from '@agri/core/rules/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '@/api/settings';
import { useWrite } from '@/api/writes';
import { useFormats } from '@/hooks/useFormats';
import { Card, PlusCard, SubmitButton, Text } from '../common';
import { chosen, FormSheet, RupeesField, StateField, useForm } from '../forms';
import { SettingRow } from './SettingRow';
import { useSaved } from './useSaved';

interface TypedRate {
  from: StateCode | '';
  to: StateCode | '';
  rate: string;
}

function RateSheet({ initial, onClose }: { initial: TypedRate; onClose: () => void }) {
  const { t } = useTranslation();
  const save = useWrite('PUT /ops/settings/freight-rates');
  const saved = useSaved(onClose);
  const form = useForm({
    initial,
    rules: { from: chosen, to: chosen, rate: freightRateRule },
    onSubmit: ({ from, to, rate }, intent) =>
      from && to && save.send({ body: { from, to, rate: intent === 'remove' ? null : rate } }).then(saved),
  });
  const exists = !!initial.from;
  return (
    <FormSheet
      title={t('settings.sections.freight')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
      secondary={
        exists && (
          <SubmitButton look="danger" label={t('common.remove')} onPress={() => form.submit('remove')} />
        )
      }
    >
      <StateField label={t('settings.freight.from')} disabled={exists} {...form.field('from')} />
      <StateField label={t('settings.freight.to')} disabled={exists} {...form.field('to')} />
      <RupeesField label={t('settings.freight.rate')} unit={t('common.perQuintal')} {...form.field('rate')} />
    </FormSheet>
  );
}

export function FreightRates({ freight_rates, numbers }: Settings) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [editing, setEditing] = useState<TypedRate | null>(null);
  return (
    <>
      <Text ink="secondary">
        {t('settings.freight.about', {
          within: numbers.freight_within_state,
          between: numbers.freight_between_states,
        })}
      </Text>
      <PlusCard
        title={t('settings.freight.add')}
        hint={t('settings.freight.addHint')}
        onPress={() => setEditing({ from: '', to: '', rate: '' })}
      />
      {freight_rates.length > 0 && (
        <Card look="plain">
          {freight_rates.map(({ from, to, rate }) => (
            <SettingRow
              key={from + to}
              label={t('settings.freight.route', { from, to })}
              value={formats.rupees(rate)}
              onPress={() => setEditing({ from, to, rate: shortDecimal(rate) })}
            />
          ))}
        </Card>
      )}
      {editing && <RateSheet initial={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
