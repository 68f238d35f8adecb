import { hundredths, shortDecimal } from '@agri/core/rules/decimal';
import { decimalRule } from '@agri/core/rules/fields';
import { MAX_QUANTITY, MIN_ORDER } from '@agri/core/rules/weight';
import { useTranslation } from 'react-i18next';
import { type OwnLotRow, useEditLot } from '@/api/own-lots';
import { announce } from '@/context/announcements';
import { Notice } from '../common';
import { FormSheet, NumberField, readWith, useForm } from '../forms';

export function TopUpSheet({ lot, onClose }: { lot: OwnLotRow; onClose: () => void }) {
  const { t } = useTranslation();
  const edit = useEditLot();
  const held = hundredths(lot.qty_available);
  const addedRule = decimalRule(Math.max(1, MIN_ORDER - held), MAX_QUANTITY - held);
  const form = useForm({
    initial: { added: '' },
    rules: { added: addedRule },
    onSubmit: async ({ added }) => {
      const qty = held + (readWith(addedRule, added) ?? 0);
      const body = { qty_available: shortDecimal(qty), version: lot.version };
      await edit.send({ params: { id: lot.id }, body });
      announce(t('selling.topUp.done', { qty }));
      onClose();
    },
  });
  const added = readWith(addedRule, form.values.added);
  return (
    <FormSheet title={t('selling.topUp.action')} form={form} submitLabel={t('common.add')} onClose={onClose}>
      <NumberField
        label={t('selling.topUp.add')}
        unit={t('common.quintalsUnit')}
        hint={t('selling.topUp.now', { qty: held })}
        {...form.field('added')}
      />
      {!!added && <Notice tone="success" text={t('selling.topUp.after', { qty: held + added })} />}
      {lot.proof_count > 0 && <Notice text={t('lots.form.recheck')} />}
    </FormSheet>
  );
}
