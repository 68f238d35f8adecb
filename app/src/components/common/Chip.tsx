import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, type Ink, inks, radius, space, tightText, type Tone, tones } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Hint } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon, dot }: Props & { dot?: boolean }) {
  const { ink, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: fill }]}>
      {dot && <View style={[styles.dot, { backgroundColor: inks[ink] }]} />}
      {icon && <Icon name={icon} size={14} ink={ink} />}
      <Hint bold ink={ink}>
        {label}
      </Hint>
    </Row>
  );
}

export function VerifiedChip() {
  const { t } = useTranslation();
  return <Chip tone="success" icon="shield-checkmark" label={t('common.verified')} />;
}

export function VerifiedMark() {
  const { t } = useTranslation();
  return <Icon name="checkmark-circle" size={16} ink="action" label={t('common.verified')} />;
}

/** A filled tag that runs to the right edge of its card. It goes last in the card's first row. */
export function Ribbon({ label, tone = 'success', icon }: Props) {
  return (
    <Row gap="xs" style={[styles.ribbon, { backgroundColor: inks[tones[tone].ink] }]}>
      {icon && <Icon name={icon} size={14} ink="white" />}
      <Hint bold ink="white">
        {label}
      </Hint>
    </Row>
  );
}

/** A dark tag for the corner of a picture. */
export function PictureTag({ label, icon }: Omit<Props, 'tone'>) {
  return (
    <Row gap="xs" style={[styles.chip, styles.overPicture]}>
      {icon && <Icon name={icon} size={12} ink="white" />}
      <Hint ink="white" {...tightText}>
        {label}
      </Hint>
    </Row>
  );
}

/** A small icon and its line, such as a place or a deadline. */
export function Fact({ icon, label, ink = 'secondary' }: { icon: IconName; label: string; ink?: Ink }) {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon name={icon} size={14} ink={ink} />
      <Hint ink={ink}>{label}</Hint>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radius.sm, paddingHorizontal: space.sm, paddingVertical: 2, maxWidth: '100%' },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  ribbon: {
    marginRight: -space.lg,
    paddingHorizontal: space.md,
    paddingVertical: 3,
    borderTopLeftRadius: radius.md,
    borderBottomLeftRadius: radius.md,
  },
  overPicture: { backgroundColor: colors.overPicture, borderRadius: radius.md },
  fact: { flexShrink: 1 },
});
