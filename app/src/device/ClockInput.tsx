import { clockTimeOf, dayOf, momentOf } from '@agri/core/rules/dates';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { colors } from '@/constants/theme';

export interface ClockInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM` in India, or empty. */
  value: string;
  onChange: (value: string) => void;
  today: string;
  min?: string;
  max?: string;
  /** What is drawn: tapping it opens the system's picker. */
  children: ReactNode;
}

export function ClockInput({ mode, label, value, onChange, today, min, max, children }: ClockInputProps) {
  const [open, setOpen] = useState(false);
  const shown =
    mode === 'date' ? momentOf(value || min || today, '12:00') : momentOf(today, value || '12:00');
  const choose = (moment: Date) => onChange(mode === 'date' ? dayOf(moment) : clockTimeOf(moment));
  const toggle = () => {
    // iOS reports only changes, so the value that its picker opens on counts as chosen.
    if (Platform.OS === 'ios' && !value) choose(shown);
    setOpen(!open);
  };
  return (
    <View>
      <Pressable role="button" aria-label={label} aria-valuetext={value} onPress={toggle}>
        {children}
      </Pressable>
      {open && (
        <DateTimePicker
          mode={mode}
          display={Platform.select({ ios: 'spinner', default: 'default' })}
          themeVariant="light"
          accentColor={colors.action}
          timeZoneName="Asia/Kolkata"
          value={shown}
          minimumDate={min ? momentOf(min) : undefined}
          maximumDate={max ? momentOf(max, '23:59') : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, moment) => {
            setOpen(Platform.OS === 'ios');
            choose(moment);
          }}
        />
      )}
    </View>
  );
}
