import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { refreshAnswers } from '@/api/cache';
import { sizes, space } from '@/constants/theme';

export const frame = StyleSheet.create({
  fill: { flex: 1 },
  /** Keeps lines readable on a wide screen. */
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  content: { padding: space.lg, gap: space.md },
});

/** The props of pull-to-refresh. */
export function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refreshAnswers().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
