import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { IconButton } from './Button';
import { frame } from './frame';
import { Row, Stack } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** Stays in view above it. */
  header?: ReactNode;
  /** Keeps its full height however little it holds. */
  tall?: boolean;
  children: ReactNode;
}

/** The amber-edged panel over a dimmed screen: at the foot of a phone, in the middle of a wide screen. */
export function SheetPanel({ title, onClose, header, footer, tall, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={[styles.stage, { paddingTop: insets.top + 2 * space.lg }, wide && styles.centred]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            frame.column,
            styles.panel,
            { paddingBottom: insets.bottom },
            tall && frame.fill,
            wide && styles.floating,
          ]}
        >
          <Row style={styles.title}>
            <Text role="heading" bold size="title" grow>
              {title}
            </Text>
            <IconButton icon="close" ink="secondary" label={t('common.close')} onPress={onClose} />
          </Row>
          <OfflineBanner />
          {header && <View style={styles.header}>{header}</View>}
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[frame.content, styles.content]}
          >
            {children}
          </ScrollView>
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

export function Overlay({ title, onClose, children }: Pick<SheetProps, 'title' | 'onClose' | 'children'>) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', paddingBottom: 2 * space.lg },
  panel: {
    flexShrink: 1,
    ...frame.panel,
  },
  floating: { maxWidth: 520, borderBottomWidth: 1, borderRadius: radius.lg },
  title: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.md, paddingBottom: space.xs },
  header: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  content: { paddingTop: space.sm },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
});
