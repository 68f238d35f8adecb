import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { Body, Hint, Page, Row, Stack, StickyBar, Text } from '../common';
import { useDesk } from './useDesk';

/** A desk under its title: a page of its own on a phone, a pane on a wide screen. */
export function DeskPage({ aside, children }: { aside?: ReactNode; children: ReactNode }) {
  const { title, leave } = useDesk();
  if (leave) {
    return (
      <Page title={title} aside={aside} onBack={leave}>
        {children}
      </Page>
    );
  }
  return (
    <Stack gap="none" grow>
      <Row spread style={styles.heading}>
        <Text role="heading" bold size="title">
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Stack>
  );
}

interface DetailProps {
  title: string;
  subtitle?: string;
  chip?: ReactNode;
  /** The decision's buttons, which stay in view. */
  footer?: ReactNode;
  children: ReactNode;
}

export function DeskDetail({ title, subtitle, chip, footer, children }: DetailProps) {
  const wide = useWide();
  return (
    <>
      <Body wide>
        <Row spread wrap align="flex-start">
          <View style={styles.titles}>
            <Text role="heading" aria-level={2} bold size="title">
              {title}
            </Text>
            {!!subtitle && <Hint>{subtitle}</Hint>}
          </View>
          {chip}
        </Row>
        {children}
      </Body>
      {!!footer &&
        (wide ? (
          <View style={styles.footer}>
            <Row wrap style={styles.buttons}>
              {footer}
            </Row>
          </View>
        ) : (
          <StickyBar>{footer}</StickyBar>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.header, paddingHorizontal: space.lg, paddingTop: space.lg },
  titles: { flexShrink: 1 },
  footer: {
    alignItems: 'flex-end',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  buttons: { minWidth: '50%', maxWidth: '100%', justifyContent: 'flex-end' },
});
