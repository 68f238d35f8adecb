import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { queryClient, queryKeyOf, serverClockOffset } from '@/api/cache';
import { checkConnection } from '@/api/offline';
import { colors, space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { Link } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Hint } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  const heardAt = queryClient.getQueryState(queryKeyOf('GET /me'))?.dataUpdatedAt;
  return (
    <Row role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} ink="white" />
      <Hint bold ink="white" style={styles.word}>
        {t('common.offline')}
      </Hint>
      <Hint ink="white" grow>
        {heardAt ? t('shell.savedAt', { at: new Date(heardAt + serverClockOffset.get()) }) : ''}
      </Hint>
      <Link ink="white" label={t('common.retry')} onPress={checkConnection} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.xs, backgroundColor: colors.text },
  word: { flexShrink: 0 },
});
