import { hundredths } from '@agri/core/rules/decimal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type LotDetail, useOpenPrices } from '@/api/market';
import { space } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useAppNavigation } from '@/navigation/routes';
import { Fact, Hint, Link, PictureTag, Row, Section, Stack, Text, VerifiedChip } from '../common';
import { CommodityPicture } from '../common/CommodityPicture';
import { PriceRange } from '../lots/PriceRange';
import { ProofList } from '../lots/ProofList';
import { SupplierRecord } from '../lots/SupplierRecord';

export function LotPicture({ lot: { commodity_id, proofs, proof_count } }: { lot: LotDetail }) {
  const { t } = useTranslation();
  return (
    <View>
      <CommodityPicture
        wide
        commodityId={commodity_id}
        photoUrl={proofs.find(({ type }) => type === 'photo')?.file.url}
      />
      <Row style={styles.tag}>
        <PictureTag icon="document-text" label={t('market.proofs', { count: proof_count })} />
      </Row>
    </View>
  );
}

export function RecentPrices({ lot: { commodity_id: id, buyer_price } }: { lot: LotDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const prices = useOpenPrices(id, 'buyer').data;
  if (!prices) return null;
  return (
    <Section
      title={t('market.prices.title')}
      aside={
        <Link
          label={t('market.prices.trend')}
          icon="chevron-forward"
          onPress={() => navigation.navigate('Prices', { id })}
        />
      }
    >
      <PriceRange
        prices={prices}
        mark={{ price: hundredths(buyer_price), label: t('market.prices.thisLot') }}
      />
    </Section>
  );
}

export function LotFacts({ lot }: { lot: LotDetail }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const { commodity_id, grade, variety, gst_pct, supplier, stock_confirmed_at } = lot;
  return (
    <>
      <Row align="flex-start" gap="md">
        <Stack gap="none" grow>
          <Text role="heading" aria-level={2} bold size="title">
            {t('common.goods', { id: commodity_id, grade })}
          </Text>
          {!!variety && <Hint>{variety}</Hint>}
          <Fact icon="location-outline" label={t('common.place', lot.location)} />
          <Fact
            icon="layers-outline"
            label={t('market.stockConfirmed', { qty: lot.qty_available, stock_confirmed_at })}
          />
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text bold size="title" ink="action">
            {rupees(lot.buyer_price)}
          </Text>
          <Hint>{t('common.perQuintal')}</Hint>
          <Hint>{hundredths(gst_pct) ? t('market.gstExtra', { gst_pct }) : t('orders.bill.noTax')}</Hint>
        </Stack>
      </Row>
      <ProofList proofs={lot.proofs} commodityId={commodity_id} />
      <Stack gap="sm">
        <Row wrap>
          <Text bold size="lead">
            {supplier.legal_name}
          </Text>
          <VerifiedChip />
          <Hint grow align="right">
            {t('market.since', {
              type: t(`common.businessTypes.${supplier.type}`),
              at: supplier.verified_at,
            })}
          </Hint>
        </Row>
        <SupplierRecord record={lot.supplier_record} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ tag: { position: 'absolute', left: space.lg, bottom: space.md } });
