import type { Figure } from '@agri/core/rules/decimal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { Card, Hint, PictureTag, Row, Stack, Text } from '../common';
import { CommodityPicture } from '../common/CommodityPicture';

interface Props {
  lot: { commodity_id: string; grade: string; proof_count: number; thumbnail_url: string | null };
  price: Figure;
  priceNote: string;
  corner?: ReactNode;
  selected?: boolean;
  onPress: () => void;
  /** The lines under the price. */
  children: ReactNode;
}

/** The picture-left card of the Market and of My Lots. */
export function LotCard({ lot, price, priceNote, corner, selected, onPress, children }: Props) {
  const { t } = useTranslation();
  const { commodity, rupees } = useFormats();
  // What follows a name in brackets goes on the grade's line, so that the name itself fits beside the corner.
  const [name, kind] = commodity(lot.commodity_id).split(/ \(|\)/);
  const grade = t('common.grade', { grade: lot.grade }).replace(' ', '\u00a0');
  return (
    <Card flush look={selected ? 'selected' : 'amber'} onPress={onPress} style={styles.card}>
      <View style={styles.picture}>
        <CommodityPicture
          commodityId={lot.commodity_id}
          photoUrl={lot.thumbnail_url}
          size={PICTURE}
          style={styles.filling}
        />
        <PictureTag icon="document-text" label={t('market.proofs', { count: lot.proof_count })} />
      </View>
      <Stack gap="none" grow style={styles.words}>
        <Row spread wrap align="flex-start" gap="xs">
          <Text bold size="lead">
            {name} {!kind && <Hint>{grade}</Hint>}
          </Text>
          {corner}
        </Row>
        {!!kind && <Hint>{`${grade} · ${kind}`}</Hint>}
        <Text bold size="title" ink="action">
          {rupees(price)} <Hint>{priceNote}</Hint>
        </Text>
        {children}
      </Stack>
    </Card>
  );
}

const PICTURE = 104;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: PICTURE + space.sm },
  picture: { width: PICTURE, justifyContent: 'flex-end', alignItems: 'flex-start', padding: space.xs + 2 },
  filling: { position: 'absolute', top: 0, left: 0, height: undefined, bottom: 0, borderRadius: 0 },
  words: { paddingHorizontal: space.md, paddingVertical: space.sm, justifyContent: 'center' },
});
