import { MARKET_SORTS } from '@agri/core/rules/lots';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIfVerified, useSession } from '@/context/session';
import { useSettled } from '@/hooks/useSettled';
import { useAppNavigation } from '@/navigation/routes';
import { Link, MenuSheet, PlusCard, Row, SearchField, Stack } from '../common';
import { CommodityRail } from './CommodityRail';
import { type Filters, FilterSheet } from './FilterSheet';

export type Sort = (typeof MARKET_SORTS)[number];

interface Props {
  filters: Filters;
  sort: Sort;
  onSearch: (typed: string) => void;
  onFilter: (filters: Filters) => void;
  onSort: (sort: Sort) => void;
}

/** It keeps what is being typed to itself, so that typing redraws no list. */
export function MarketHeader({ filters, sort, onSearch, onFilter, onSort }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const buying = useSession().role === 'buyer';
  const ifVerified = useIfVerified();
  const [typed, setTyped] = useState('');
  const settled = useSettled(typed.trim());
  useEffect(() => onSearch(settled), [onSearch, settled]);
  const [open, setOpen] = useState<'filters' | 'sorts'>();
  const close = () => setOpen(undefined);
  const { commodity_id } = filters;

  const sorts = MARKET_SORTS.map((value) => {
    const disabled = value === 'landed' && !commodity_id;
    return {
      icon: value === sort ? ('radio-button-on' as const) : ('radio-button-off' as const),
      title: t(`market.sorts.${value}`),
      hint: disabled ? t('problems.landed_needs_commodity') : undefined,
      disabled,
      onPress: () => onSort(value),
    };
  });
  return (
    <Stack>
      <SearchField
        label={t('market.search')}
        value={typed}
        onChange={setTyped}
        onFilter={() => setOpen('filters')}
        filters={Object.values(filters).filter(Boolean).length}
      />
      <CommodityRail value={commodity_id} onChange={(id) => onFilter({ ...filters, commodity_id: id })} />
      <Stack gap="sm">
        {buying && (
          <PlusCard
            title={t('market.post')}
            hint={t('market.postHint')}
            onPress={ifVerified(() => navigation.navigate('RequirementForm'))}
          />
        )}
        <Row spread wrap gap="sm">
          {commodity_id ? (
            <Link
              label={t('market.prices.see')}
              icon="chevron-forward"
              onPress={() => navigation.navigate('Prices', { id: commodity_id })}
            />
          ) : (
            buying && (
              <Link
                label={t('market.myRequirements')}
                icon="chevron-forward"
                onPress={() => navigation.navigate('Requirements')}
              />
            )
          )}
          <Link label={t(`market.sorts.${sort}`)} icon="chevron-down" onPress={() => setOpen('sorts')} />
        </Row>
      </Stack>
      {open === 'filters' && <FilterSheet filters={filters} onApply={onFilter} onClose={close} />}
      {open === 'sorts' && <MenuSheet title={t('market.sortBy')} items={sorts} onClose={close} />}
    </Stack>
  );
}
