import { hundredths } from '@agri/core/rules/decimal';
import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OwnLotRow } from '@/api/own-lots';
import { sizes, space } from '@/constants/theme';
import { Hint, Icon, IconButton, Row, Stack, Touchable } from '../common';
import { LotCard } from '../lots/LotCard';
import { LotChips } from './LotChips';

interface Props {
  lot: OwnLotRow;
  /** Undefined unless lots are being selected. */
  selected: boolean | undefined;
  onPress: () => void;
  onMenu: () => void;
}

export function OwnLotCard({ lot, selected, onPress, onMenu }: Props) {
  const { t } = useTranslation();
  const name = reference('lot', lot.number);
  const left = hundredths(lot.qty_available);
  return (
    <View role="group" aria-label={name}>
      <LotCard
        lot={lot}
        price={lot.ask_price}
        priceNote={t('selling.yourAsk')}
        corner={<View style={styles.underCorner} />}
        selected={selected}
        onPress={onPress}
      >
        <Stack gap="xs">
          <Hint>
            {lot.status === 'sold_out'
              ? t('selling.left', { left, all: left + hundredths(lot.qty_sold) })
              : t('selling.onOffer', { qty_available: left, buyer_price: lot.buyer_price })}
          </Hint>
          <Row align="flex-end" gap="xs">
            <Stack grow>
              <LotChips lot={lot} />
            </Stack>
            <Hint>{name}</Hint>
          </Row>
        </Stack>
      </LotCard>
      {/* Beside the card rather than in it, since a button cannot hold another. */}
      <View style={styles.corner}>
        {selected === undefined ? (
          <IconButton
            icon="ellipsis-vertical"
            ink="secondary"
            label={t('selling.actionsFor', { lot: name })}
            onPress={onMenu}
          />
        ) : (
          <Touchable
            role="checkbox"
            aria-checked={selected}
            aria-label={t('selling.selectLot', { lot: name })}
            onPress={onPress}
            style={styles.tick}
          >
            <Icon
              name={selected ? 'checkbox' : 'square-outline'}
              size={22}
              ink={selected ? 'action' : 'secondary'}
            />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  underCorner: { width: space.xl },
  corner: { position: 'absolute', top: 0, right: 0 },
  tick: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
});
