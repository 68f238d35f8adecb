import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/constants/theme';
import { useAppNavigation } from '@/navigation/routes';
import { IconButton } from './Button';
import { Figure } from './Figures';
import { frame, usePullToRefresh } from './frame';
import { Row, Stack } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

interface Props {
  title: string;
  /** An icon button at the header's right. */
  aside?: ReactNode;
  /** Replaces going back; null leaves the arrow out. */
  onBack?: (() => void) | null;
  children: ReactNode;
}

/** A screen above the tabs. It holds a `Body` or a `PagedList`, and then perhaps a `StickyBar`. */
export function Page({ title, aside, onBack, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const back = onBack === undefined && navigation.canGoBack() ? navigation.goBack : onBack;
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={frame.fill}>
        <View style={styles.ruled}>
          <Row gap="none" style={[frame.column, styles.header]}>
            <View style={styles.corner}>
              {back && <IconButton icon="arrow-back" label={t('common.back')} onPress={back} />}
            </View>
            <Text role="heading" bold size="lead" align="center" grow numberOfLines={2}>
              {title}
            </Text>
            <View style={styles.corner}>{aside}</View>
          </Row>
        </View>
        <OfflineBanner />
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

interface BodyProps {
  /** Runs edge to edge above the content. */
  hero?: ReactNode;
  /** Uses the whole width of a wide screen. */
  wide?: boolean;
  children: ReactNode;
}

/** The scrolling part of a page or a tab. */
export function Body({ hero, wide, children }: BodyProps) {
  return (
    <ScrollView
      // So that a keyboard can scroll a page that has no controls.
      tabIndex={0}
      style={frame.fill}
      contentContainerStyle={!wide && frame.column}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...usePullToRefresh()} colors={[colors.action]} />}
    >
      {hero}
      <View style={frame.content}>{children}</View>
    </ScrollView>
  );
}

interface BarProps {
  /** The amount at the left; without it the buttons take the whole bar. */
  figure?: { label: string; value: string };
  above?: ReactNode;
  children: ReactNode;
}

export function StickyBar({ figure, above, children }: BarProps) {
  return (
    <View style={styles.bar}>
      <Stack gap="sm" style={[frame.column, styles.barContent]}>
        {above}
        <Row gap="md">
          {figure && (
            <View style={styles.figure}>
              <Figure {...figure} size="title" />
            </View>
          )}
          {children}
        </Row>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  ruled: { borderBottomWidth: 1, borderColor: colors.hairline },
  header: { minHeight: sizes.header, paddingHorizontal: space.xs },
  corner: { minWidth: sizes.target },
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.page },
  barContent: { paddingHorizontal: space.lg, paddingVertical: space.md },
  figure: { minWidth: '40%', maxWidth: '55%' },
});
