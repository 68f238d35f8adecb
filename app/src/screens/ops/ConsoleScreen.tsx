import { createElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState, Row, Stack } from '@/components/common';
import { frame } from '@/components/common/frame';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { DeskMenu, useOwnDesks } from '@/components/ops/DeskMenu';
import { colors } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { useAppNavigation, useParams } from '@/navigation/routes';
import { ScreenBoundary } from '@/navigation/ScreenBoundary';
import { DESKS } from './desks';

export default function ConsoleScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const wide = useWide();
  const { queues, tools } = useOwnDesks();
  const asked = useParams<'Console'>()?.desk;
  const desk = [...queues, ...tools].find((own) => own === asked);
  const content = desk && createElement(DESKS[desk]);

  if (content && !wide) return content;
  return (
    <SafeAreaView style={frame.fill}>
      <OfflineBanner />
      {wide ? (
        <Row grow gap="none" align="stretch">
          <View style={styles.menu}>
            <DeskMenu
              current={desk}
              onChoose={(next) => navigation.setParams({ desk: next, id: undefined })}
            />
          </View>
          <Stack grow style={styles.desk}>
            <ScreenBoundary key={desk}>
              {content ?? <EmptyState icon="file-tray-full-outline" title={t('shell.console.chooseDesk')} />}
            </ScreenBoundary>
          </Stack>
        </Row>
      ) : (
        <DeskMenu onChoose={(next) => navigation.push('Console', { desk: next })} />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  menu: { width: 224, borderRightWidth: 1, borderColor: colors.hairline },
  desk: { justifyContent: 'center' },
});
