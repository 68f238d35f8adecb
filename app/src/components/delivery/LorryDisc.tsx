import { StyleSheet, View } from 'react-native';
import { inks, radius, type Tone, tones } from '@/constants/theme';

/** Ionicons has a bus but no lorry, so this one is drawn from boxes. */
export function LorryDisc({ tone }: { tone: Tone }) {
  const { ink, fill } = tones[tone];
  const paint = { backgroundColor: inks[ink], borderColor: fill };
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: fill }]}>
      {[styles.load, styles.cab, styles.rearWheel, styles.frontWheel].map((part, place) => (
        <View key={place} style={[styles.part, part, paint]} />
      ))}
    </View>
  );
}

const wheel = { top: 20, width: 7, height: 7, borderWidth: 1, borderRadius: radius.round };

const styles = StyleSheet.create({
  disc: { width: 36, height: 36, borderRadius: radius.round },
  part: { position: 'absolute' },
  load: { left: 8, top: 11, width: 13, height: 12, borderRadius: 2 },
  cab: { left: 22, top: 14, width: 7, height: 9, borderTopRightRadius: 5, borderBottomRightRadius: 1 },
  rearWheel: { left: 10, ...wheel },
  frontWheel: { left: 21, ...wheel },
});
