import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarket } from '@/api/market';
import { PagedList } from '@/components/common';
import { NO_FILTERS } from '@/components/market/FilterSheet';
import { MarketHeader, type Sort } from '@/components/market/MarketHeader';
import { MarketRow } from '@/components/market/MarketRow';

export default function MarketTab() {
  const { t } = useTranslation();
  const [q, setSearch] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [chosenSort, setSort] = useState<Sort>('newest');
  const sort = chosenSort === 'landed' && !filters.commodity_id ? 'price' : chosenSort;
  const narrowing = Object.entries({ ...filters, q }).flatMap(([name, value]) =>
    value ? [[name, String(value)] as const] : [],
  );
  const lots = useMarket({ ...Object.fromEntries(narrowing), sort });
  return (
    <PagedList
      query={lots}
      header={
        <MarketHeader
          filters={filters}
          sort={sort}
          onSearch={setSearch}
          onFilter={setFilters}
          onSort={setSort}
        />
      }
      renderItem={(lot) => <MarketRow lot={lot} showLanded={sort === 'landed'} />}
      empty={{
        icon: 'storefront-outline',
        title: t(narrowing.length ? 'market.noMatch' : 'market.noLots'),
        hint: t(narrowing.length ? 'market.noMatchHint' : 'market.noLotsHint'),
      }}
    />
  );
}
