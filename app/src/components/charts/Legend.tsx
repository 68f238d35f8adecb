import { StyleSheet, View } from 'react-native';
import { Hint } from '@/components/common/Text';
import { space } from '@/constants/theme';

interface Props {
  caption?: string;
  keys: { name: string; color: string }[];
}

export function Legend({ caption, keys }: Props) {
  return (
    <View style={styles.legend}>
      <Hint style={styles.caption}>{caption}</Hint>
      {keys.map(({ name, color }) => (
        <View key={name} style={styles.key}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Hint>{name}</Hint>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  caption: { flexGrow: 1 },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 8, height: 8, borderRadius: 4 },
});
