import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { fonts, type Ink, inks, typeScale } from '@/constants/theme';

interface Props extends TextProps {
  size?: keyof typeof typeScale;
  ink?: Ink;
  bold?: boolean;
  align?: 'center' | 'right';
  /** Takes the rest of its row. */
  grow?: boolean;
}

export function Text({ size = 'body', ink = 'text', bold, align, grow, style, children, ...rest }: Props) {
  const look = { color: inks[ink], fontFamily: bold ? fonts.bold : fonts.regular, textAlign: align };
  return (
    <PaperText {...rest} style={[typeScale[size], look, grow ? styles.grow : styles.wrap, style]}>
      {children}
    </PaperText>
  );
}

/** The small grey line under or beside something. */
export function Hint(props: Props) {
  return <Text size="caption" ink="secondary" {...props} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 }, wrap: { flexShrink: 1 } });
