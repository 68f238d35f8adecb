import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/constants/theme';
import { Icon } from '../common/Icon';
import { Stack } from '../common/Layout';
import { Hint, Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FieldError } from './Field';
import type { Binding } from './useForm';

interface Props extends Binding<boolean> {
  label: string;
  hint?: string;
  disabled?: boolean;
  /** One of several, of which only one can be on. */
  radio?: boolean;
}

export function Checkbox({ label, hint, value, onChange, error, disabled, radio }: Props) {
  const [on, off] = radio
    ? (['radio-button-on', 'radio-button-off'] as const)
    : (['checkbox', 'square-outline'] as const);
  return (
    <View>
      <Touchable
        role={radio ? 'radio' : 'checkbox'}
        aria-label={label}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon name={value ? on : off} size={24} ink={value && !disabled ? 'action' : 'secondary'} />
        <Stack gap="none" grow>
          <Text ink={disabled ? 'secondary' : 'text'}>{label}</Text>
          {!!hint && <Hint>{hint}</Hint>}
        </Stack>
      </Touchable>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
