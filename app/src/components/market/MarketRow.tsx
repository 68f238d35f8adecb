import { hundredths } from '@agri/core/rules/decimal';
import { useTranslation } from 'react-i18next';
import type { MarketLot } from '@/api/market';
import { useAppNavigation } from '@/navigation/routes';
import { Fact, VerifiedChip } from '../common';
import { LotCard } from '../lots/LotCard';

export function MarketRow({ lot, showLanded }: { lot: MarketLot; showLanded: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, gst_pct, landed_price } = lot;
  return (
    <LotCard
      lot={lot}
      price={lot.buyer_price}
      priceNote={hundredths(gst_pct) ? t('market.plusGst', { gst_pct }) : t('common.perQuintal')}
      corner={<VerifiedChip />}
      onPress={() => navigation.navigate('Lot', { id })}
    >
      {showLanded && !!landed_price && (
        <Fact icon="pricetag-outline" ink="brown" label={t('market.landed', { landed_price })} />
      )}
      <Fact icon="layers-outline" label={t('market.available', { qty: lot.qty_available })} />
      <Fact icon="location-outline" label={t('common.place', lot.location)} />
    </LotCard>
  );
}
