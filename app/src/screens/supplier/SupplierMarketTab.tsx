import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHome } from '@/api/home';
import { Segments, Spinner } from '@/components/common';
import { frame } from '@/components/common/frame';
import { space } from '@/constants/theme';
import { type TabParams, useParams } from '@/navigation/routes';
import MarketTab from '../buyer/MarketTab';

const SEGMENTS = ['lots', 'requirements', 'browse'] as const;
const CONTENT = {
  lots: lazy(() => import('./MyLotsTab')),
  requirements: lazy(() => import('./RequirementsInboxTab')),
  browse: MarketTab,
};

export function SupplierMarketTab() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParams, 'Market'>>();
  const asked = useParams<'Market'>()?.segment;
  const segment = SEGMENTS.find((known) => known === asked) ?? 'lots';
  const toQuote = useHome().data?.open_actions.find(({ kind }) => kind === 'requirements_to_quote')?.count;
  const Content = CONTENT[segment];
  const options = SEGMENTS.map((value) => ({
    value,
    label: t(`shell.segments.${value}`),
    count: value === 'requirements' ? toQuote : 0,
  }));
  return (
    <View style={frame.fill}>
      <View style={[frame.column, styles.segments]}>
        <Segments
          label={t('shell.tabs.Market')}
          options={options}
          value={segment}
          onChange={(next) => navigation.setParams({ segment: next })}
        />
      </View>
      <Suspense fallback={<Spinner />}>
        <Content />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: space.lg, paddingTop: space.md } });
