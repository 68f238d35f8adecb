import { type Desk, QUEUES, TOOLS } from '@agri/core/rules/desks';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useQueueCounts } from '@/api/home';
import { signOut } from '@/api/sign-in';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useSession } from '@/context/session';
import {
  Hint,
  Icon,
  IconButton,
  type IconName,
  LanguageSwitch,
  Row,
  Stack,
  Text,
  Touchable,
} from '../common';
import { BrandMark } from '../common/BrandMark';
import { PlatformCall } from '../settings/PlatformCall';

const ICONS: Record<Desk, IconName> = {
  verification: 'shield-checkmark-outline',
  proofs: 'document-text-outline',
  pricing: 'pricetags-outline',
  logistics: 'navigate-outline',
  disputes: 'alert-circle-outline',
  credit: 'speedometer-outline',
  loan_reviews: 'reader-outline',
  overdue: 'alarm-outline',
  payments: 'card-outline',
  payouts: 'cash-outline',
  bank_changes: 'business-outline',
  papers: 'receipt-outline',
  insurance: 'umbrella-outline',
  tickets: 'chatbubbles-outline',
  search: 'search-outline',
  loan_book: 'book-outline',
  reports: 'bar-chart-outline',
  archive: 'archive-outline',
  settings: 'settings-outline',
  staff: 'people-outline',
};

/** The desks that this member of staff's scopes open. */
export function useOwnDesks() {
  const { scopes } = useSession().user;
  const held = (desks: typeof QUEUES | typeof TOOLS) =>
    Object.entries(desks).flatMap(([desk, scope]) => (scopes.includes(scope) ? [desk as Desk] : []));
  return { queues: held(QUEUES), tools: held(TOOLS) };
}

function DeskButton({
  desk,
  count,
  active,
  onPress,
}: {
  desk: Desk;
  count?: number;
  active: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const urgent = !active && (desk === 'disputes' || desk === 'overdue');
  return (
    <Touchable
      aria-current={active && 'page'}
      onPress={onPress}
      style={[styles.desk, active && styles.active]}
    >
      <Icon name={ICONS[desk]} ink={active ? 'white' : 'secondary'} />
      <Text grow bold={active} ink={active ? 'white' : 'text'}>
        {t(`shell.desks.${desk}`)}
      </Text>
      {!!count && (
        <Hint
          bold
          align="center"
          ink={urgent ? 'error' : active ? 'action' : 'secondary'}
          style={[styles.count, urgent && styles.urgent]}
        >
          {count}
        </Hint>
      )}
    </Touchable>
  );
}

export function DeskMenu({ current, onChoose }: { current?: Desk; onChoose: (desk: Desk) => void }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const desks = useOwnDesks();
  const counts: Partial<Record<Desk, number>> = useQueueCounts().data ?? {};
  const groups = (['queues', 'tools'] as const).filter((group) => desks[group].length);
  return (
    <Stack gap="none" grow>
      <Row gap="md" style={styles.brand}>
        <BrandMark size={40} />
        <Stack gap="none" grow>
          <Text bold size="lead">
            {t('common.appName')}
          </Text>
          <Hint role="heading">{t('shell.console.title')}</Hint>
        </Stack>
      </Row>
      <ScrollView role="navigation" contentContainerStyle={styles.menu}>
        {user.scopes.includes('admin') && current !== 'settings' && <PlatformCall />}
        {groups.map((group) => (
          <View key={group}>
            <Hint style={styles.group}>{t(`shell.console.${group}`)}</Hint>
            {desks[group].map((desk) => (
              <DeskButton
                key={desk}
                desk={desk}
                count={counts[desk]}
                active={desk === current}
                onPress={() => onChoose(desk)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <Row wrap spread style={styles.foot}>
        <LanguageSwitch />
        <Row gap="none" grow style={styles.account}>
          <Hint align="right" numberOfLines={1}>
            {user.phone}
          </Hint>
          <IconButton icon="log-out-outline" ink="secondary" label={t('common.signOut')} onPress={signOut} />
        </Row>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  brand: { padding: space.lg, paddingBottom: space.sm },
  menu: { paddingHorizontal: space.md, paddingBottom: space.md },
  group: { paddingHorizontal: space.md, paddingVertical: space.sm },
  desk: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  active: { backgroundColor: colors.action },
  count: {
    minWidth: 26,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  urgent: { backgroundColor: colors.errorTint },
  foot: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  account: { minWidth: 150, justifyContent: 'flex-end' },
});
