import { hundredths, ratio, shortDecimal } from '@agri/core/rules/decimal';
import { priceRule } from '@agri/core/rules/fields';
import { standingMarginRule } from '@agri/core/rules/lots';
import { HUNDRED_PERCENT, rupees, worth } from '@agri/core/rules/money';
import { buyerPriceFor, feeWaived, landedPrice, marginOf } from '@agri/core/rules/pricing';
import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { useOpenPrices } from '@/api/market';
import { type QuoteFor, usePriceQuote } from '@/api/requirements';
import { announce } from '@/context/announcements';
import { useTimeSpan } from '@/hooks/useTimeSpan';
import { Card, Chip, Hint, Row, StatTiles, SubmitButton, ValueRow } from '../common';
import { FormMessage, NumberField, readWith, RupeesField, useForm } from '../forms';
import { PriceRange } from '../lots/PriceRange';
import { DeskDetail, useDesk } from '../ops';
import { QuoteChip } from './QuoteParts';

export const sourceOf = ({ requirement_number, order_number }: QuoteFor<'staff'>) =>
  requirement_number ? reference('requirement', requirement_number) : reference('order', order_number ?? 0);

export function PricingReview({ quote }: { quote: QuoteFor<'staff'> }) {
  const { t } = useTranslation();
  const timeSpan = useTimeSpan();
  const { close } = useDesk();
  const price = usePriceQuote();
  const prices = useOpenPrices(quote.commodity_id, 'buyer').data;
  const { id, commodity_id, grade, qty, target_price, price_due_at, standing_margin } = quote;
  const cost = hundredths(quote.supplier_price);
  const suggested = hundredths(quote.buyer_price ?? buyerPriceFor(cost, hundredths(standing_margin)));

  const form = useForm({
    initial: { buyer_price: shortDecimal(suggested), margin: shortDecimal(marginOf(suggested, cost)) },
    rules: { buyer_price: priceRule },
    check: ({ buyer_price }) => ({
      buyer_price: (readWith(priceRule, buyer_price) ?? cost) < cost && {
        problem: 'too_small',
        params: { min: rupees(cost) },
      },
    }),
    onSubmit: async ({ buyer_price }) => {
      await price.send({ params: { id }, body: { buyer_price } });
      announce(t('requirements.pricing.done'));
      close();
    },
  });

  function typePrice(buyer_price: string) {
    const typed = readWith(priceRule, buyer_price);
    form.setAll({ buyer_price, margin: typed ? shortDecimal(marginOf(typed, cost)) : '' });
  }
  function typeMargin(margin: string) {
    const typed = readWith(standingMarginRule, margin);
    // Up to the paisa, so that a margin of 8 really earns the waiver.
    form.setAll({
      margin,
      buyer_price:
        typed === null ? '' : shortDecimal(ratio([cost, HUNDRED_PERCENT], HUNDRED_PERCENT - typed, 'up')),
    });
  }

  const buyer_price = readWith(priceRule, form.values.buyer_price) ?? cost;
  const waived = feeWaived(buyer_price, cost);
  return (
    <DeskDetail
      title={t('common.goods', { id: commodity_id, grade })}
      subtitle={t('requirements.pricing.between', {
        source: sourceOf(quote),
        supplier: quote.supplier.legal_name,
        buyer: quote.buyer.legal_name,
      })}
      chip={<QuoteChip quote={quote} />}
      footer={
        <SubmitButton
          grow
          label={t('requirements.pricing.set', { buyer_price })}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <StatTiles
        tiles={[
          { value: rupees(cost), label: t('requirements.pricing.cost') },
          { value: t('common.qtl', { qty }), label: t('common.quantity') },
          ...(target_price ? [{ value: rupees(target_price), label: t('requirements.pricing.target') }] : []),
        ]}
      />
      <Card>
        <Row align="flex-start">
          <RupeesField
            grow
            label={t('requirements.pricing.buyerPrice')}
            {...form.field('buyer_price')}
            onChange={typePrice}
          />
          <NumberField
            grow
            label={t('orders.margin')}
            unit="%"
            value={form.values.margin}
            onChange={typeMargin}
          />
        </Row>
        <Row>
          <Chip
            tone={waived ? 'success' : 'neutral'}
            icon="pricetag"
            label={t(waived ? 'orders.waiver' : 'requirements.pricing.noWaiver')}
          />
        </Row>
        <ValueRow
          label={t('market.landedPrice')}
          value={rupees(
            landedPrice({
              ...quote,
              buyer_price,
              freight_rate: hundredths(quote.freight_rate),
              gst_pct: hundredths(quote.gst_pct),
            }),
          )}
        />
        <ValueRow
          label={t('requirements.pricing.earned')}
          value={rupees(worth(hundredths(qty), buyer_price - cost))}
        />
        <FormMessage form={form} />
      </Card>
      {prices && (
        <PriceRange
          prices={prices}
          mark={{ price: buyer_price, label: t('requirements.pricing.buyerPrice') }}
        />
      )}
      {!!price_due_at && (
        <Hint>{t('requirements.pricing.automatic', { standing_margin, span: timeSpan(price_due_at) })}</Hint>
      )}
    </DeskDetail>
  );
}
