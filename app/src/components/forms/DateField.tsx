import { clockTimeOf, type Day, dayOf, isDay, momentOf } from '@agri/core/rules/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClockInput, type ClockInputProps } from '@/device/ClockInput';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useNow';
import { Icon } from '../common/Icon';
import { InputFrame } from '../common/InputBox';
import { Stack } from '../common/Layout';
import { Text } from '../common/Text';
import { Field, type FieldProps } from './Field';
import type { Binding } from './useForm';

type Props = FieldProps & Binding<string> & { min?: Day; max?: Day };

function Picker({ error, ...props }: Omit<ClockInputProps, 'today' | 'children'> & { error?: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { mode, value } = props;
  const shown = value && (mode === 'date' ? formats.fullDay(value) : formats.time(momentOf(today, value)));
  return (
    <ClockInput {...props} today={today}>
      <InputFrame invalid={!!error}>
        <Text size="lead" ink={shown ? 'text' : 'secondary'} grow>
          {shown || t('common.choose')}
        </Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} ink="secondary" />
      </InputFrame>
    </ClockInput>
  );
}

/** Its value is `YYYY-MM-DD`, or empty. */
export function DateField(props: Props) {
  return (
    <Field {...props}>
      <Picker mode="date" {...props} />
    </Field>
  );
}

/** Its value is an ISO moment, or empty. It is chosen on India's clock. */
export function MomentField(props: Props) {
  const { t } = useTranslation();
  const { label, value, onChange } = props;
  // What is typed before it makes a moment: a time with no date, or half a year.
  const [partial, setPartial] = useState({ day: '', time: '12:00' });
  const { day, time } = value ? { day: dayOf(value), time: clockTimeOf(value) } : partial;
  const change = (next: typeof partial) => {
    setPartial(next);
    onChange(isDay(next.day) && next.time ? momentOf(next.day, next.time).toISOString() : '');
  };
  return (
    <Field {...props}>
      <Stack gap="sm">
        <Picker mode="date" {...props} value={day} onChange={(next) => change({ day: next, time })} />
        <Picker
          mode="time"
          label={t('common.timeOf', { label })}
          value={time}
          onChange={(next) => change({ day, time: next })}
        />
      </Stack>
    </Field>
  );
}
