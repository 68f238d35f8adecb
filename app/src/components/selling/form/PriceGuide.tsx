import { hundredths } from '@agri/core/rules/decimal';
import { bulkQuantityRule, priceRule } from '@agri/core/rules/fields';
import { priceFarOff } from '@agri/core/rules/lots';
import { type Paise, worth } from '@agri/core/rules/money';
import { buyerPriceFor, feeWaived } from '@agri/core/rules/pricing';
import type { Kilograms } from '@agri/core/rules/weight';
import { useTranslation } from 'react-i18next';
import { type OpenPrices, useOpenPrices } from '@/api/market';
import { Notice, Row } from '../../common';
import { readWith } from '../../forms';
import { PriceRange } from '../../lots/PriceRange';
import { WaiverChip } from '../WaiverChip';
import { type LotValues, quintalsOf } from './lot-values';

interface OutcomeProps {
  ask: Paise;
  qty: Kilograms | null;
  listing: NonNullable<OpenPrices['listing']>;
}

function Outcome({ ask, qty, listing }: OutcomeProps) {
  const { t } = useTranslation();
  const price = buyerPriceFor(ask, hundredths(listing.margin_pct));
  const usual = { price_low: hundredths(listing.price_low), price_high: hundredths(listing.price_high) };
  const farOff = priceFarOff(ask, usual);
  return (
    <>
      {farOff && <Notice icon="warning-outline" text={t(`lots.form.farOff.${farOff}`, usual)} />}
      <Notice
        tone="success"
        icon="eye-outline"
        title={t('lots.form.buyersSee', { price })}
        text={qty ? t('lots.form.youReceive', { qty, amount: worth(qty, ask) }) : undefined}
      >
        {feeWaived(price, ask) && (
          <Row>
            <WaiverChip />
          </Row>
        )}
      </Notice>
    </>
  );
}

/** What others got for the commodity, and what the typed price means for both sides. */
export function PriceGuide({ values }: { values: LotValues }) {
  const { t } = useTranslation();
  const prices = useOpenPrices(values.commodity_id, 'supplier').data;
  if (!prices) return null;
  const ask = readWith(priceRule, values.ask_price);
  return (
    <>
      <PriceRange prices={prices} mark={ask ? { price: ask, label: t('lots.form.you') } : undefined} />
      {!!ask && prices.listing && (
        <Outcome ask={ask} qty={readWith(bulkQuantityRule, quintalsOf(values))} listing={prices.listing} />
      )}
    </>
  );
}
