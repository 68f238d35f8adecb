import { hundredths, shortDecimal } from '@agri/core/rules/decimal';
import { priceRule } from '@agri/core/rules/fields';
import { MAX_PRICE, RUPEE } from '@agri/core/rules/money';
import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { type OwnLotRow, useRepriceLots } from '@/api/own-lots';
import { announce } from '@/context/announcements';
import { useFormats } from '@/hooks/useFormats';
import { Segments, ValueRow } from '../common';
import { FormSheet, readWith, RupeesField, useForm } from '../forms';

const WAYS = ['raise', 'lower', 'set'] as const;

interface Change {
  way: (typeof WAYS)[number];
  amount: string;
}

function newAsk(lot: OwnLotRow, change: Change) {
  const ask = hundredths(lot.ask_price);
  const amount = readWith(priceRule, change.amount);
  return amount ? { raise: ask + amount, lower: ask - amount, set: amount }[change.way] : ask;
}

interface Props {
  lots: OwnLotRow[];
  onDone: () => void;
  onClose: () => void;
}

export function RepriceSheet({ lots, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const reprice = useRepriceLots();
  const form = useForm<Change>({
    initial: { way: 'raise', amount: '' },
    rules: { amount: priceRule },
    check: (change) => {
      const unusable = lots.find((lot) => newAsk(lot, change) < RUPEE || newAsk(lot, change) > MAX_PRICE);
      return {
        amount: unusable && t('selling.reprice.outOfRange', { lot: reference('lot', unusable.number) }),
      };
    },
    onSubmit: async (change) => {
      const prices = lots.map((lot) => ({ id: lot.id, ask_price: shortDecimal(newAsk(lot, change)) }));
      const { changed } = await reprice.send({ body: { prices } });
      announce(t('selling.reprice.done', { count: changed }));
      onDone();
    },
  });
  return (
    <FormSheet
      title={t('selling.reprice.title', { count: lots.length })}
      form={form}
      submitLabel={t('selling.reprice.action')}
      onClose={onClose}
    >
      <Segments
        label={t('selling.reprice.action')}
        options={WAYS.map((value) => ({ value, label: t(`selling.reprice.ways.${value}`) }))}
        {...form.field('way')}
      />
      <RupeesField
        label={t(`selling.reprice.ways.${form.values.way}`)}
        unit={t('common.perQuintal')}
        hint={t('selling.reprice.note')}
        {...form.field('amount')}
      />
      {lots.map((lot) => (
        <ValueRow
          key={lot.id}
          bold
          label={t('common.goods', { id: lot.commodity_id, grade: lot.grade })}
          hint={t('selling.reprice.was', { lot: reference('lot', lot.number), ask_price: lot.ask_price })}
          value={rupees(Math.max(0, newAsk(lot, form.values)))}
        />
      ))}
    </FormSheet>
  );
}
