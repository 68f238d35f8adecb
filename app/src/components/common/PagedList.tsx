import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { SubmitButton } from './Button';
import { frame, usePullToRefresh } from './frame';
import { Awaiting, type EmptyProps, EmptyState, type Loadable } from './States';

export interface Paged<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

/** The end of a list that has another page. */
export function ShowMore({ query }: { query: Paged<unknown> }) {
  const { t } = useTranslation();
  return (
    query.hasMore && (
      <SubmitButton
        look="quiet"
        small
        label={t('common.showMore')}
        busy={query.isFetching}
        onPress={query.loadMore}
      />
    )
  );
}

interface Props<Item> {
  query: Paged<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyProps;
  /** Sections that scroll with the rows, above and below them. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  footer,
}: Props<Item>) {
  const online = useOnline();
  return (
    <View style={[frame.fill, frame.column]}>
      <FlashList
        {...usePullToRefresh()}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
        // Its default would hide a new first row above the top of the screen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReachedThreshold={1}
        onEndReached={() => online && query.hasMore && !query.error && query.loadMore()}
        ListHeaderComponent={<View style={[styles.ends, !!header && styles.header]}>{header}</View>}
        ListEmptyComponent={query.data ? <EmptyState {...empty} /> : <Awaiting query={query} />}
        ListFooterComponent={
          <View style={[styles.ends, styles.footer]}>
            <ShowMore query={query} />
            {footer}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  ends: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.md },
  header: { paddingBottom: space.sm },
  footer: { paddingTop: space.xs, paddingBottom: space.lg },
});
