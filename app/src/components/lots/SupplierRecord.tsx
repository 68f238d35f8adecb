import { useTranslation } from 'react-i18next';
import type { LotDetail } from '@/api/market';
import { useFormats } from '@/hooks/useFormats';
import { Fact, Hint, StatTiles } from '../common';

/** Drawn only from the supplier's own trades, so a new one shows no figure. */
export function SupplierRecord({
  record,
  compact,
}: {
  record: LotDetail['supplier_record'];
  compact?: boolean;
}) {
  const { t } = useTranslation();
  const { percent } = useFormats();
  if (record.new) return <Fact icon="sparkles-outline" label={t('market.record.new')} />;
  const { orders_completed, on_time_pct, weight_accuracy_pct, disputes_lost } = record;
  const tiles = [
    { value: String(orders_completed), label: t('market.record.orders', { count: orders_completed }) },
    on_time_pct && { value: percent(on_time_pct), label: t('market.record.onTime') },
    weight_accuracy_pct && { value: percent(weight_accuracy_pct), label: t('market.record.weight') },
    { value: String(disputes_lost), label: t('market.record.disputes', { count: disputes_lost }) },
  ].filter((tile) => !!tile);
  if (compact) return <Hint>{tiles.map(({ value, label }) => `${value} ${label}`).join(' · ')}</Hint>;
  return (
    <>
      <StatTiles tiles={tiles.slice(0, 2)} />
      <StatTiles tiles={tiles.slice(2)} />
    </>
  );
}
