import { hundredths, shortDecimal, toDecimal } from '@agri/core/rules/decimal';
import { bulkQuantityRule } from '@agri/core/rules/fields';
import { billFor } from '@agri/core/rules/pricing';
import { type Kilograms, MIN_ORDER } from '@agri/core/rules/weight';
import { useTranslation } from 'react-i18next';
import { type QuoteFor, useAcceptQuote } from '@/api/requirements';
import { useAppNavigation } from '@/navigation/routes';
import { Card, Hint } from '../common';
import { FormSheet, readWith, StepperField, useForm } from '../forms';
import { BillLines } from '../orders/PriceLines';

export function AcceptQuoteSheet({
  quote,
  needed,
  onClose,
}: {
  quote: QuoteFor<'buyer'>;
  needed: Kilograms;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accept = useAcceptQuote();
  const most = Math.min(needed, hundredths(quote.qty));
  const terms = {
    ...quote,
    buyer_price: hundredths(quote.buyer_price ?? 0),
    freight_rate: hundredths(quote.freight_rate),
    gst_pct: hundredths(quote.gst_pct),
  };
  const billOf = (typed: string) => {
    const qty = readWith(bulkQuantityRule, typed) ?? 0;
    return { ...terms, ...billFor(qty, terms), qty };
  };
  const form = useForm({
    initial: { qty: shortDecimal(most) },
    rules: { qty: bulkQuantityRule },
    check: ({ qty }) => ({
      qty: billOf(qty).qty > most && { problem: 'too_big', params: { max: shortDecimal(most) } },
    }),
    onSubmit: async ({ qty }) => {
      const { id } = await accept.send({
        params: { id: quote.id },
        body: { qty, expected_total: toDecimal(billOf(qty).total_amount) },
      });
      onClose();
      navigation.navigate('Order', { id });
    },
  });
  const bill = billOf(form.values.qty);
  return (
    <FormSheet
      title={quote.supplier.legal_name}
      form={{ ...form, unsaved: false }}
      submitLabel={t('orders.confirm.amount', { total: bill.total_amount })}
      onClose={onClose}
    >
      <StepperField
        label={t('common.quantity')}
        unit={t('common.quintalsUnit')}
        hint={t('requirements.acceptedOnce')}
        step={MIN_ORDER}
        min={MIN_ORDER}
        max={most}
        {...form.field('qty')}
      />
      <Card look="plain">
        <BillLines bill={bill} />
      </Card>
      <Hint>{t('orders.confirm.hint')}</Hint>
    </FormSheet>
  );
}
