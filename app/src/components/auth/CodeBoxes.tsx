import { latinDigits } from '@agri/core/rules/decimal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, space, typeScale } from '@/constants/theme';
import { Row, Text } from '../common';
import type { Binding } from '../forms';

const DIGITS = 6;

/** One unseen input under six boxes, so that pasting and the SMS autofill work. */
export function CodeBoxes({ value, onChange, error, onSubmit }: Binding<string> & { onSubmit: () => void }) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const current = focused ? Math.min(value.length, DIGITS - 1) : -1;
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: DIGITS }, (_, place) => (
          <View
            key={place}
            style={[styles.box, place === current && styles.current, !!error && styles.invalid]}
          >
            <Text bold size="title">
              {value[place]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code')}
        aria-invalid={!!error}
        value={value}
        onChangeText={(typed) => onChange(latinDigits(typed).replace(/\D/g, '').slice(0, DIGITS))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onSubmitEditing={() => onSubmit()}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: radius.md,
  },
  current: { borderWidth: 2, borderColor: colors.action },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: colors.clear, fontSize: typeScale.lead.fontSize },
});
