import { LOT_STATUSES, OWN_LOT_FILTERS } from '@agri/core/rules/lots';
import { useTranslation } from 'react-i18next';
import { useHome } from '@/api/home';
import type { LotFilter } from '@/api/own-lots';
import { useSupplierOverview } from '@/api/receivables';
import { useIfVerified } from '@/context/session';
import { useFormats } from '@/hooks/useFormats';
import { useAppNavigation } from '@/navigation/routes';
import { FilterChips, Link, PlusCard, Row, SearchField, Stack, StatTiles } from '../common';

export function SellingOverview({ onSelectMany }: { onSelectMany?: () => void }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const navigation = useAppNavigation();
  const ifVerified = useIfVerified();
  const overview = useSupplierOverview().data;
  return (
    <>
      <StatTiles
        tiles={[
          {
            value: String(overview?.live_lots ?? '–'),
            label: t('selling.tiles.live', { count: overview?.live_lots ?? 0 }),
          },
          {
            value: overview ? t('common.qtl', { qty: overview.stock_on_offer }) : '–',
            label: t('selling.tiles.onSale'),
          },
          { value: overview ? rupees(overview.money_due) : '–', label: t('selling.tiles.toReceive') },
        ]}
      />
      <PlusCard
        title={t('selling.newLot')}
        hint={t('selling.newLotHint')}
        onPress={ifVerified(() => navigation.navigate('LotForm'))}
      />
      <Row spread>
        <Link
          icon="cloud-upload-outline"
          label={t('selling.import')}
          onPress={ifVerified(() => navigation.navigate('LotImport'))}
        />
        {onSelectMany && <Link icon="checkbox-outline" label={t('selling.select')} onPress={onSelectMany} />}
      </Row>
    </>
  );
}

interface FinderProps {
  search: string;
  filter: LotFilter;
  onSearch: (search: string) => void;
  onFilter: (filter: LotFilter) => void;
}

/** Lots that wait on the supplier get a filter of their own, ahead of the statuses, while there are any. */
export function LotFinder({ search, filter, onSearch, onFilter }: FinderProps) {
  const { t } = useTranslation();
  const waiting = useHome().data?.open_actions ?? [];
  const pressing = OWN_LOT_FILTERS.filter((value) => waiting.some(({ kind }) => kind === value));
  const filters = [...new Set([...pressing, ...LOT_STATUSES, ...(filter ? [filter] : [])])];
  return (
    <Stack gap="xs">
      <SearchField label={t('selling.search')} value={search} onChange={onSearch} />
      <FilterChips
        label={t('selling.show')}
        options={[
          { value: undefined, label: t('common.all') },
          ...filters.map((value) => ({ value, label: t(`selling.filters.${value}`) })),
        ]}
        value={filter}
        onChange={onFilter}
      />
    </Stack>
  );
}
