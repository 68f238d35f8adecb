import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '@/constants/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  hint?: string;
  icon?: IconName;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** Shown under the choice: its terms, or why it is off. */
  children?: ReactNode;
}

export function RadioCard({ title, hint, icon, selected, disabled, onPress, children }: Props) {
  const ink = selected ? 'action' : 'secondary';
  return (
    <Card look={selected ? 'selected' : 'amber'} style={!selected && styles.idle}>
      <Touchable
        role="radio"
        aria-checked={selected}
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.choice}
      >
        <Icon name={selected ? 'radio-button-on' : 'radio-button-off'} size={22} ink={ink} />
        <Stack gap="none" grow>
          <Text bold size="lead" ink={disabled ? 'secondary' : 'text'}>
            {title}
          </Text>
          {!!hint && <Hint>{hint}</Hint>}
        </Stack>
        {icon && <Icon name={disabled ? 'lock-closed-outline' : icon} size={22} ink={ink} />}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  idle: { borderColor: colors.disabled },
  choice: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
