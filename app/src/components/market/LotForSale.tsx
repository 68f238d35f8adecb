import { hundredths, shortDecimal } from '@agri/core/rules/decimal';
import { bulkQuantityRule, priceRule } from '@agri/core/rules/fields';
import type { Place } from '@agri/core/rules/places';
import { billFor, landedPrice } from '@agri/core/rules/pricing';
import { MIN_ORDER } from '@agri/core/rules/weight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LotDetail } from '@/api/market';
import { useRequestOrder } from '@/api/orders';
import { useIfVerified } from '@/context/session';
import { useFormats } from '@/hooks/useFormats';
import { useAppNavigation } from '@/navigation/routes';
import { Body, Card, Link, Notice, Row, StickyBar, SubmitButton, Text, ValueRow } from '../common';
import { Checkbox, optional, readWith, RupeesField, StepperField, useForm } from '../forms';
import { BillLines } from '../orders/PriceLines';
import { DeliveryPlaceSheet, useUsualPlace } from './DeliveryPlaceSheet';
import { LotFacts, LotPicture, RecentPrices } from './LotFacts';

const USUAL_ORDER = 5 * MIN_ORDER;

interface Props {
  lot: LotDetail;
  /** Where to deliver, if not to the buyer's own address. */
  place: Place | undefined;
  onPlace: (place: Place | undefined) => void;
}

export function LotForSale({ lot, place, onPlace }: Props) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const navigation = useAppNavigation();
  const ifVerified = useIfVerified();
  const request = useRequestOrder();
  const [moving, setMoving] = useState(false);
  const usualPlace = useUsualPlace();
  const available = hundredths(lot.qty_available);
  const listed = hundredths(lot.buyer_price);

  const form = useForm({
    initial: { qty: shortDecimal(Math.min(available, USUAL_ORDER)), offering: false, offer_price: '' },
    rules: ({ offering }) => ({
      qty: bulkQuantityRule,
      offer_price: offering ? priceRule : optional(priceRule),
    }),
    check: ({ qty, offer_price }) => ({
      qty: (readWith(bulkQuantityRule, qty) ?? 0) > available && {
        problem: 'above_available',
        params: { available },
      },
      offer_price: (readWith(priceRule, offer_price) ?? 0) >= listed && {
        problem: 'offer_not_lower',
        params: { price: listed },
      },
    }),
    onSubmit: async ({ qty, offer_price }) => {
      const { id } = await request.send({
        body: { lot_id: lot.id, qty, offer_price: offer_price || undefined, location: place },
      });
      navigation.navigate('Order', { id });
    },
  });

  const qty = readWith(bulkQuantityRule, form.values.qty) ?? 0;
  const terms = {
    buyer_price: readWith(priceRule, form.values.offer_price) ?? listed,
    freight_rate: hundredths(lot.freight_rate ?? 0),
    gst_pct: hundredths(lot.gst_pct),
    sale_within_state: lot.sale_within_state,
  };
  const bill = billFor(qty, terms);
  const blocked = lot.actions.request?.blocked;
  // The fields may be out of sight, so the bar says what is wrong rather than where.
  const trouble =
    blocked ?? (form.message && (form.field('qty').error ?? form.field('offer_price').error ?? form.message));

  return (
    <>
      <Body hero={<LotPicture lot={lot} />}>
        <LotFacts lot={lot} />
        {!blocked && (
          <>
            <StepperField
              label={t('common.quantity')}
              unit={t('common.quintalsUnit')}
              hint={t('market.quantityHint', { min: MIN_ORDER, available })}
              step={MIN_ORDER}
              min={MIN_ORDER}
              max={available}
              {...form.field('qty')}
            />
            <Checkbox
              label={t('orders.offer.action')}
              value={form.values.offering}
              onChange={(offering) => form.setAll({ offering, offer_price: '' })}
            />
            {form.values.offering && (
              <RupeesField
                label={t('orders.offer.price')}
                unit={t('common.perQuintal')}
                {...form.field('offer_price')}
              />
            )}
            <Card look="plain">
              <Row spread>
                <Text bold grow>
                  {t('market.deliveredTo', { district: (place ?? usualPlace)?.district })}
                </Text>
                <Link label={t('common.change')} onPress={() => setMoving(true)} />
              </Row>
              <BillLines bill={{ ...terms, ...bill, qty }} />
              <ValueRow label={t('market.landedPrice')} value={rupees(landedPrice(terms))} />
            </Card>
          </>
        )}
        <RecentPrices lot={lot} />
      </Body>
      <StickyBar
        above={!!trouble && <Notice tone={blocked ? 'waiting' : 'error'} text={trouble} />}
        figure={
          blocked ? undefined : { label: t('market.totalFor', { qty }), value: rupees(bill.total_amount) }
        }
      >
        <SubmitButton
          grow
          label={t('market.request')}
          disabled={!!blocked}
          busy={form.busy}
          onPress={ifVerified(() => form.submit())}
        />
      </StickyBar>
      {moving && (
        <DeliveryPlaceSheet place={place ?? usualPlace} onChoose={onPlace} onClose={() => setMoving(false)} />
      )}
    </>
  );
}
