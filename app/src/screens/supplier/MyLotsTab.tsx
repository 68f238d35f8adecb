import { MAX_LOTS_AT_ONCE } from '@agri/core/rules/lots';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LotFilter, type OwnLotRow, useOwnLots } from '@/api/own-lots';
import { PagedList } from '@/components/common';
import { LotFinder, SellingOverview } from '@/components/selling/MyLotsHeader';
import { OwnLotCard } from '@/components/selling/OwnLotCard';
import { SelectionBar } from '@/components/selling/SelectionBar';
import { useLotActions } from '@/components/selling/useLotActions';
import { announce } from '@/context/announcements';
import { useSettled } from '@/hooks/useSettled';
import { useAppNavigation } from '@/navigation/routes';

export default function MyLotsTab() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<LotFilter>();
  const [selected, setSelected] = useState<OwnLotRow[] | null>(null);
  const sought = useSettled(search);
  const query = useOwnLots(sought, filter);
  const lots = query.data ?? [];
  const actions = useLotActions(lots);
  const narrowed = !!(search || sought || filter);

  function toggle(lot: OwnLotRow, among: OwnLotRow[]) {
    const others = among.filter(({ id }) => id !== lot.id);
    if (others.length >= MAX_LOTS_AT_ONCE) announce(t('problems.too_many', { max: MAX_LOTS_AT_ONCE }));
    else setSelected(others.length < among.length ? others : [...others, lot]);
  }

  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            {!selected && (
              <SellingOverview onSelectMany={lots.length > 1 ? () => setSelected([]) : undefined} />
            )}
            {(narrowed || lots.length > 0) && (
              <LotFinder search={search} filter={filter} onSearch={setSearch} onFilter={setFilter} />
            )}
          </>
        }
        renderItem={(lot) => (
          <OwnLotCard
            lot={lot}
            selected={selected?.some(({ id }) => id === lot.id)}
            onPress={() => (selected ? toggle(lot, selected) : navigation.navigate('Lot', { id: lot.id }))}
            onMenu={() => actions.open('menu', lot)}
          />
        )}
        empty={
          narrowed
            ? {
                icon: 'search-outline',
                tone: 'neutral',
                title: t('market.noMatch'),
                hint: t('market.noMatchHint'),
              }
            : { icon: 'leaf-outline', title: t('selling.empty'), hint: t('selling.emptyHint') }
        }
      />
      {selected && <SelectionBar shown={lots} selected={selected} onSelect={setSelected} />}
      {actions.sheets}
    </>
  );
}
