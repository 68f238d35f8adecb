import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the rest of its row or column. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, grow, style, ...rest }: Props) {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align };
  return <View {...rest} style={[layout, grow && styles.grow, style]} />;
}

export function Row({ spread, wrap, style, ...rest }: Props & { spread?: boolean; wrap?: boolean }) {
  return (
    <Stack
      gap="sm"
      align="center"
      {...rest}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
