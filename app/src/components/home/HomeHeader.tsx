import { ROLES } from '@agri/core/rules/businesses';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHome } from '@/api/home';
import { colors, radius, sizes, space, tightText } from '@/constants/theme';
import { useBusiness, useSession } from '@/context/session';
import { useAppNavigation } from '@/navigation/routes';
import { Hint, IconButton, Row, Segments, Stack, Text, VerifiedMark } from '../common';
import { frame } from '../common/frame';
import { OfflineBanner } from '../common/OfflineBanner';
import { DeletionBanner } from '../privacy/DeletionBanner';
import { OpenActions } from './OpenActions';
import { VerificationBanner } from './VerificationBanner';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, switchRole } = useSession();
  const { legal_name, status, district, state, roles } = useBusiness();
  const home = useHome().data;
  const unread = home?.unread_notifications ?? 0;
  return (
    <View>
      <Row gap="xs" style={[frame.column, styles.header]}>
        <Stack gap="none" grow>
          <Row gap="xs">
            <Text role="heading" bold size="lead" numberOfLines={1} {...tightText}>
              {legal_name}
            </Text>
            {status === 'verified' && <VerifiedMark />}
          </Row>
          <Hint numberOfLines={1} {...tightText}>
            {state ? t('common.place', { district, state }) : district}
          </Hint>
        </Stack>
        {roles.length > 1 && (
          <Segments
            pill
            label={t('shell.role')}
            options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
            value={role}
            onChange={switchRole}
          />
        )}
        <View style={styles.bell}>
          <IconButton
            icon="notifications-outline"
            label={unread ? t('shell.inboxUnread', { unread }) : t('shell.inbox')}
            onPress={() => navigation.navigate('Inbox')}
          />
          {unread > 0 && <View style={styles.unread} />}
        </View>
      </Row>
      <OfflineBanner />
      <DeletionBanner />
      <VerificationBanner />
      <OpenActions actions={home?.open_actions ?? []} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
  },
  bell: { borderRadius: radius.round, backgroundColor: colors.track },
  unread: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 9,
    height: 9,
    borderRadius: radius.round,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
});
