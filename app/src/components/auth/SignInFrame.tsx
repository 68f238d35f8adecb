import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { LanguageSwitch, Stack, Text } from '../common';
import { BrandMark } from '../common/BrandMark';
import { frame } from '../common/frame';

export function SignInFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
        <View style={styles.language}>
          <LanguageSwitch />
        </View>
        <Stack gap="none" align="center" style={styles.brand}>
          <BrandMark size={88} />
          <Text role="heading" bold size="display" style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text ink="secondary" align="center">
            {t('auth.tagline')}
          </Text>
        </Stack>
        <Stack gap="lg" style={[styles.panel, { paddingBottom: insets.bottom + space.xl }]}>
          {children}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.actionTint },
  column: { flexGrow: 1, width: '100%', maxWidth: 480, alignSelf: 'center' },
  language: { alignItems: 'flex-end', paddingHorizontal: space.lg, paddingTop: space.md },
  brand: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: 2 * space.lg },
  name: { marginTop: space.md },
  panel: {
    flexGrow: 1,
    padding: space.xl,
    ...frame.panel,
  },
});
