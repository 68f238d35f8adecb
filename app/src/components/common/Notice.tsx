import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone, tones } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle',
  waiting: 'information-circle-outline',
  error: 'alert-circle',
  neutral: 'information-circle-outline',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  children?: ReactNode;
}

export function Notice({ tone = 'waiting', icon = ICONS[tone], title, text, children }: Props) {
  const { ink, fill } = tones[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Icon name={icon} ink={ink} />
      <Stack gap="xs" grow>
        {!!title && (
          <Text bold ink={ink}>
            {title}
          </Text>
        )}
        {!!text && (
          <Text size={title ? 'caption' : 'body'} ink={ink}>
            {text}
          </Text>
        )}
        {children}
      </Stack>
    </Row>
  );
}

/** A refusal's message, or nothing while there is none. */
export function RefusalNotice({ refusal }: { refusal: { message: string } | null }) {
  return refusal && <Notice tone="error" text={refusal.message} />;
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: radius.md } });
