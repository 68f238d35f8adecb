import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { refreshAnswers } from '@/api/cache';
import { colors, radius, sizes, space } from '@/constants/theme';

export const frame = StyleSheet.create({
  fill: { flex: 1 },
  /** Keeps lines readable on a wide screen. */
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  content: { padding: space.lg, gap: space.md },
  /** The amber-edged panel that rises from the foot of the screen. */
  panel: {
    backgroundColor: colors.page,
    borderColor: colors.outline,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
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
