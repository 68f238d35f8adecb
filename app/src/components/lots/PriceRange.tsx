import { hundredths } from '@agri/core/rules/decimal';
import { FEWEST_TRADES } from '@agri/core/rules/lots';
import type { Paise } from '@agri/core/rules/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OpenPrices } from '@/api/market';
import { colors, radius } from '@/constants/theme';
import { Card, Hint, Row } from '../common';

interface Props {
  prices: OpenPrices;
  /** A price to place against the range, with its name. */
  mark?: { price: Paise; label: string };
}

function Scale({ low, high, mark }: { low: Paise; high: Paise; mark?: Paise }) {
  // The range takes the middle half, and a price far outside it stops at the end.
  const placeOf = (price: Paise) =>
    Math.min(
      99,
      Math.max(0, high > low ? 25 + (50 * (price - low)) / (high - low) : 50 + 49 * Math.sign(price - low)),
    );
  return (
    <View style={styles.track}>
      <View style={styles.range} />
      {mark !== undefined && <View style={[styles.mark, { left: `${placeOf(mark)}%` }]} />}
    </View>
  );
}

/** What the commodity traded at in the last 30 days, beside its MSP. */
export function PriceRange({ prices: { recent, msp }, mark }: Props) {
  const { t } = useTranslation();
  return (
    <Card look="cream">
      <Row spread wrap gap="xs">
        <Hint bold ink="brown">
          {t('market.prices.recent')}
        </Hint>
        {!!msp && <Hint ink="brown">{t('market.prices.msp', { msp })}</Hint>}
      </Row>
      {recent ? (
        <>
          <Scale low={hundredths(recent.low)} high={hundredths(recent.high)} mark={mark?.price} />
          <Row spread wrap gap="xs">
            <Hint ink="brown">
              {t('market.prices.range', { low: recent.low, high: recent.high, trades: recent.trades })}
            </Hint>
            {mark && (
              <Hint bold ink="brown">
                {t('market.prices.mark', mark)}
              </Hint>
            )}
          </Row>
        </>
      ) : (
        <Hint ink="brown">{t('market.prices.tooFew', { fewest: FEWEST_TRADES })}</Hint>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginVertical: 4, borderRadius: radius.sm, backgroundColor: colors.disabled },
  range: { height: 6, marginHorizontal: '25%', borderRadius: radius.sm, backgroundColor: colors.bar },
  mark: {
    position: 'absolute',
    top: -5,
    width: 4,
    height: 16,
    borderRadius: 2,
    backgroundColor: colors.brown,
  },
});
