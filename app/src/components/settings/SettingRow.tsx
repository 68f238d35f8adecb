import { StyleSheet } from 'react-native';
import { sizes, space } from '@/constants/theme';
import { Icon, Text, Touchable } from '../common';

/** A setting and its value. Tapping it opens its form. */
export function SettingRow({ label, value, onPress }: { label: string; value: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Text grow>{label}</Text>
      <Text bold align="right" style={styles.value}>
        {value}
      </Text>
      <Icon name="chevron-forward" size={18} ink="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { maxWidth: '50%', flexShrink: 0 },
});
