import { hundredths, shortDecimal } from '@agri/core/rules/decimal';
import { bulkQuantityRule, priceRule } from '@agri/core/rules/fields';
import { worth } from '@agri/core/rules/money';
import { buyerPriceFor, feeWaived } from '@agri/core/rules/pricing';
import type { Kilograms } from '@agri/core/rules/weight';
import { useTranslation } from 'react-i18next';
import { useOpenPrices } from '@/api/market';
import { announce } from '@/context/announcements';
import { Chip, Hint, Row } from '../common';
import { FormSheet, NumberField, readWith, RupeesField, useForm } from '../forms';
import { PriceRange } from '../lots/PriceRange';

interface Props {
  title: string;
  commodityId: string;
  qty: Kilograms;
  price: string | null;
  onSend: (terms: { qty: string; supplier_price: string }) => Promise<unknown>;
  onClose: () => void;
}

export function QuoteSheet({ title, commodityId, qty, price, onSend, onClose }: Props) {
  const { t } = useTranslation();
  const prices = useOpenPrices(commodityId, 'supplier').data;
  const form = useForm({
    initial: { qty: shortDecimal(qty), supplier_price: price ? shortDecimal(price) : '' },
    rules: { qty: bulkQuantityRule, supplier_price: priceRule },
    onSubmit: async (terms) => {
      await onSend(terms);
      announce(t('requirements.quoteSent'));
      onClose();
    },
  });
  const asked = readWith(priceRule, form.values.supplier_price);
  const amount = worth(readWith(bulkQuantityRule, form.values.qty) ?? 0, asked ?? 0);
  const waived =
    asked && prices?.listing && feeWaived(buyerPriceFor(asked, hundredths(prices.listing.margin_pct)), asked);
  return (
    <FormSheet title={title} form={form} submitLabel={t('requirements.sendQuote')} onClose={onClose}>
      <NumberField label={t('common.quantity')} unit={t('common.quintalsUnit')} {...form.field('qty')} />
      <RupeesField
        label={t('orders.answer.price')}
        unit={t('common.perQuintal')}
        {...form.field('supplier_price')}
      />
      {prices && (
        <PriceRange
          prices={prices}
          mark={asked ? { price: asked, label: t('requirements.you') } : undefined}
        />
      )}
      {amount > 0 && <Hint>{t('requirements.youWouldGet', { amount })}</Hint>}
      {!!waived && (
        <Row>
          <Chip tone="success" icon="pricetag" label={t('orders.waiver')} />
        </Row>
      )}
    </FormSheet>
  );
}
