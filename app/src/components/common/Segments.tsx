import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, tightText } from '@/constants/theme';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** `pill` is the small round switch of the header and the sign-in screen. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  pill,
}: Props<Value> & { pill?: boolean }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.track, pill && styles.round]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.target, !pill && styles.stretched]}
          >
            <View style={[styles.segment, pill && styles.round, chosen && styles.chosen]}>
              <Text
                size={pill ? 'caption' : 'body'}
                bold={chosen}
                ink={chosen ? 'white' : 'secondary'}
                align="center"
                {...tightText}
              >
                {option.label}
              </Text>
              {!!option.count && (
                <Hint bold ink="text" align="center" style={styles.count} {...tightText}>
                  {option.count}
                </Hint>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A sideways row of choices, one of which is on. */
export function FilterChips<Value extends string | number | undefined>({
  label,
  options,
  value,
  onChange,
  wrap,
}: Props<Value> & { wrap?: boolean }) {
  return (
    <ScrollView
      horizontal={!wrap}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
    >
      <View role="radiogroup" aria-label={label} style={[styles.chips, wrap && styles.wrapped]}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={styles.chipTarget}
            >
              <View style={[styles.chip, chosen && styles.chosenChip]}>
                <Text bold={chosen} ink={chosen ? 'action' : 'secondary'}>
                  {option.count ? `${option.label} ${option.count}` : option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.track,
  },
  round: { borderRadius: radius.round },
  target: { minHeight: sizes.target, paddingVertical: space.xs },
  stretched: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.sm,
  },
  chosen: { backgroundColor: colors.action },
  count: {
    minWidth: 20,
    flexShrink: 0,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.outline,
  },
  rail: { flexGrow: 0 },
  chips: { flexDirection: 'row', gap: space.sm },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  chipTarget: { minHeight: sizes.target, justifyContent: 'center' },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.disabled,
  },
  chosenChip: { borderColor: colors.action, backgroundColor: colors.actionTint },
});
