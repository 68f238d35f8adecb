import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, type Tone } from '@/constants/theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Stack } from './Layout';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** Takes the place of the chevron. */
  aside?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function IconRow({ icon, title, hint, tone, aside, onPress, disabled }: Props) {
  const content = (
    <>
      <IconDisc name={icon} tone={disabled ? 'neutral' : tone} />
      <Stack gap="none" grow>
        <Text bold ink={disabled ? 'secondary' : tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {!!hint && <Hint>{hint}</Hint>}
      </Stack>
      {aside ?? (onPress && <Icon name="chevron-forward" size={18} ink="secondary" />)}
    </>
  );
  return onPress ? (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
