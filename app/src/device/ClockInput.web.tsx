import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/constants/theme';
import type { ClockInputProps } from './ClockInput';

/** The browser's own input lies unseen over the field, so the date is written in the app's language. */
export function ClockInput({ mode, label, value, onChange, min, max, children }: ClockInputProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={focused && styles.focused}>
      <View aria-hidden>{children}</View>
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ position: 'absolute', width: '100%', height: '100%', boxSizing: 'border-box', opacity: 0 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { borderRadius: radius.sm, outlineColor: colors.action, outlineWidth: 1, outlineStyle: 'solid' },
});
