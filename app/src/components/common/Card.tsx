import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Touchable } from './Touchable';

interface Props {
  look?: keyof typeof looks;
  /** No padding, for a picture that runs to the edge. */
  flush?: boolean;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ look = 'amber', flush, onPress, label, style, children }: Props) {
  const frame = [styles.card, looks[look], flush && styles.flush, style];
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={frame}>
      {children}
    </Touchable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={frame}>
      {children}
    </View>
  );
}

const looks = StyleSheet.create({
  amber: { borderColor: colors.outline, borderRadius: radius.lg },
  green: { borderColor: colors.action, borderRadius: radius.lg },
  selected: { borderColor: colors.action, borderRadius: radius.lg, backgroundColor: colors.actionTint },
  plain: { borderColor: colors.hairline },
  cream: { borderColor: colors.creamOutline, backgroundColor: colors.cream },
  tint: { borderColor: colors.actionTint, backgroundColor: colors.actionTint },
});

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radius.md,
    backgroundColor: colors.page,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
  flush: { paddingHorizontal: 0, paddingVertical: 0, gap: 0, overflow: 'hidden' },
});
