import { shortDecimal, toDecimal } from '@agri/core/rules/decimal';
import { type Tunable, TUNABLE_NAMES, type TunableName, TUNABLES } from '@agri/core/rules/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '@/api/settings';
import { useWrite } from '@/api/writes';
import { useFormats } from '@/hooks/useFormats';
import { Card, Section, Text } from '../common';
import { FormSheet, NumberField, useForm } from '../forms';
import { SettingRow } from './SettingRow';
import { useSaved } from './useSaved';

const GROUPS = [...new Set(TUNABLE_NAMES.map((name) => TUNABLES[name].group))];

function useWithUnit() {
  const formats = useFormats();
  return (unit: Tunable['unit'], value: string) => (unit === 'whole' ? value : formats[unit](value));
}

function NumberSheet({ name, value, onClose }: { name: TunableName; value: string; onClose: () => void }) {
  const { t } = useTranslation();
  const withUnit = useWithUnit();
  const save = useWrite('PATCH /ops/settings/numbers');
  const saved = useSaved(onClose);
  const { rule, unit, initial, group } = TUNABLES[name];
  const form = useForm<Partial<Settings['numbers']>>({
    initial: { [name]: unit === 'whole' ? value : shortDecimal(value) },
    rules: { [name]: rule },
    onSubmit: (body) => save.send({ body }).then(saved),
  });
  const field = form.field(name);
  return (
    <FormSheet
      title={t(`settings.numbers.groups.${group}`)}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
    >
      <NumberField
        label={t(`settings.numbers.names.${name}`)}
        hint={t('settings.numbers.standard', {
          value: withUnit(unit, unit === 'whole' ? String(initial) : toDecimal(initial)),
        })}
        prefix={unit === 'rupees' ? '₹' : undefined}
        unit={unit === 'percent' ? '%' : undefined}
        {...field}
        value={field.value ?? ''}
      />
    </FormSheet>
  );
}

export function Numbers({ numbers }: Settings) {
  const { t } = useTranslation();
  const withUnit = useWithUnit();
  const [editing, setEditing] = useState<TunableName | null>(null);
  return (
    <>
      <Text ink="secondary">{t('settings.numbers.about')}</Text>
      {GROUPS.map((group) => (
        <Section key={group} title={t(`settings.numbers.groups.${group}`)}>
          <Card look="plain">
            {TUNABLE_NAMES.filter((name) => TUNABLES[name].group === group).map((name) => (
              <SettingRow
                key={name}
                label={t(`settings.numbers.names.${name}`)}
                value={withUnit(TUNABLES[name].unit, numbers[name])}
                onPress={() => setEditing(name)}
              />
            ))}
          </Card>
        </Section>
      ))}
      {editing && <NumberSheet name={editing} value={numbers[editing]} onClose={() => setEditing(null)} />}
    </>
  );
}
