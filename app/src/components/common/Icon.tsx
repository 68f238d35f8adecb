import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { type Ink, inks, radius, type Tone, tones } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** Only for an icon that says something which the text beside it does not. */
  label?: string;
}

export function Icon({ name, size = 20, ink = 'text', label }: Props) {
  const meaning = label
    ? ({ role: 'img', 'aria-label': label, accessible: true } as const)
    : { 'aria-hidden': true };
  return (
    <View {...meaning} style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={inks[ink]} style={{ lineHeight: size }} />
    </View>
  );
}

export function IconDisc({
  name,
  tone = 'success',
  size = 36,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon name={name} ink={tones[tone].ink} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
