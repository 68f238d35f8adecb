import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { EmptyState, Loaded, Page, type Paged, PagedList, Row, Stack } from '../common';
import type { EmptyProps } from '../common/States';
import { DeskPage } from './DeskPage';
import { useDesk } from './useDesk';

interface Props<Item> {
  query: Paged<Item>;
  header?: ReactNode;
  empty?: EmptyProps;
  renderItem: (item: Item) => ReactElement;
  /** For a detail that fetches its own record. */
  renderDetail?: (id: string, item: Item | undefined) => ReactNode;
  /** For a detail that needs only the list's row. */
  renderRow?: (item: Item) => ReactNode;
}

/** A queue and the record chosen from it: side by side on a wide screen, one after the other on a phone. */
export function QueueDesk<Item extends { id: string }>({
  renderDetail,
  renderRow,
  empty,
  ...list
}: Props<Item>) {
  const { t } = useTranslation();
  const { id, title, close } = useDesk();
  const wide = useWide();
  // The phone's back button and swipe lead from the record to its queue.
  usePreventRemove(Platform.OS !== 'web' && !wide && !!id, close);

  const item = list.query.data?.find((row) => row.id === id);
  const gone = <EmptyState icon="checkmark-done-outline" tone="neutral" title={t('shell.console.gone')} />;
  const detail = !!id && (
    <Stack key={id} gap="none" grow>
      {renderDetail ? (
        renderDetail(id, item)
      ) : (
        <Loaded query={list.query}>{() => (item ? renderRow?.(item) : gone)}</Loaded>
      )}
    </Stack>
  );
  const queue = (
    <DeskPage>
      <PagedList
        {...list}
        empty={empty ?? { icon: 'checkmark-done-outline', title: t('shell.console.empty') }}
      />
    </DeskPage>
  );

  if (!wide) {
    return detail ? (
      <Page title={title} onBack={close}>
        {detail}
      </Page>
    ) : (
      queue
    );
  }
  return (
    <Row grow gap="none" align="stretch">
      <View style={styles.queue}>{queue}</View>
      {detail || (
        <Stack grow style={styles.blank}>
          {!!list.query.data?.length && (
            <EmptyState icon="reader-outline" tone="neutral" title={t('shell.console.chooseRecord')} />
          )}
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  queue: { width: 330, borderRightWidth: 1, borderColor: colors.hairline },
  blank: { justifyContent: 'center' },
});
