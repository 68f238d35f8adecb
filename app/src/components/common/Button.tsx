import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, type Ink, inks, radius, sizes, space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  filled: { ink: 'white', backgroundColor: colors.action, borderColor: colors.action },
  outline: { ink: 'action', backgroundColor: colors.page, borderColor: colors.action },
  danger: { ink: 'error', backgroundColor: colors.page, borderColor: colors.error },
  quiet: { ink: 'secondary', backgroundColor: colors.clear, borderColor: colors.clear },
  disabled: { ink: 'secondary', backgroundColor: colors.track, borderColor: colors.disabled },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  small?: boolean;
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, look = 'filled', icon, small, grow, busy, disabled, style }: Props) {
  const { ink, ...paint } = LOOKS[disabled && look !== 'quiet' ? 'disabled' : look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, paint, small && styles.small, grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={inks[ink]} />
      ) : (
        icon && <Icon name={icon} ink={ink} size={18} />
      )}
      <Text bold ink={ink} size={small ? 'body' : 'lead'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** A button that needs the server: it is off while offline, and while the server gives a reason to wait. */
export function SubmitButton({ blocked, disabled, grow, ...rest }: Props & { blocked?: string | null }) {
  const online = useOnline();
  if (!blocked) return <Button {...rest} grow={grow} disabled={disabled || !online} />;
  return (
    <Stack gap="xs" style={[styles.blocked, grow && styles.grow]}>
      <Button {...rest} disabled />
      <Hint ink="brown" align="center">
        {blocked}
      </Hint>
    </Stack>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  ink?: Ink;
  outlined?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, ink = 'text', outlined, disabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.icon, outlined && styles.outlined, disabled && styles.faded]}
    >
      <Icon name={icon} size={22} ink={outlined ? 'action' : ink} />
    </Touchable>
  );
}

interface LinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  ink?: Ink;
  disabled?: boolean;
}

export function Link({ label, onPress, icon, ink = 'link', disabled }: LinkProps) {
  const shown = disabled ? 'secondary' : ink;
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.link}>
      <Text bold ink={shown}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} ink={shown} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  small: { minHeight: sizes.target, borderRadius: radius.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  blocked: { flexShrink: 1 },
  icon: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 1, borderColor: colors.action, borderRadius: radius.sm },
  faded: { opacity: 0.35 },
  // A full-size target that takes little more room than its line of text.
  link: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    marginVertical: -space.sm,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
