import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { checkConnection } from '@/api/offline';
import type { Refusal } from '@/api/refusal';
import { colors, space, type Tone } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, tone, action }: EmptyProps) {
  return (
    <Stack align="center" gap="sm" style={styles.state}>
      <IconDisc name={icon} tone={tone} size={64} />
      <Text bold size="lead" align="center">
        {title}
      </Text>
      {!!hint && (
        <Text ink="secondary" align="center">
          {hint}
        </Text>
      )}
      {action && <Button {...action} look="outline" small style={styles.action} />}
    </Stack>
  );
}

export function Spinner() {
  const { t } = useTranslation();
  return (
    <Stack style={styles.state}>
      <ActivityIndicator color={colors.action} aria-label={t('common.loading')} />
    </Stack>
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: Refusal | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** What stands in for an answer that has not come: offline, refused or loading. */
export function Awaiting({ query }: { query: Loadable<unknown> }) {
  const { t } = useTranslation();
  const online = useOnline();
  const label = t('common.retry');
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.notSaved')}
        hint={t('common.unreachable')}
        action={{ label, onPress: checkConnection }}
      />
    );
  }
  if (!query.error || query.isFetching) return <Spinner />;
  if (query.error.status === 404)
    return <EmptyState icon="search-outline" tone="neutral" title={query.error.message} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.notLoaded')}
      hint={query.error.message}
      action={{ label, onPress: () => void query.refetch() }}
    />
  );
}

/** A saved answer outlives a failed refetch, unless the record has gone. */
function dataOf<Data>({ data, error }: Loadable<Data>): Data | undefined {
  return error?.status === 404 ? undefined : data;
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}) {
  const data = dataOf(query);
  return data === undefined ? <Awaiting query={query} /> : children(data);
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: space.xl, paddingVertical: 2 * space.xl },
  action: { marginTop: space.sm },
});
