import { hundredths, parseDecimal } from '@agri/core/rules/decimal';
import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type OwnLotDetail, stockVersionOf, useEditLot } from '@/api/own-lots';
import { refusalOf } from '@/api/refusal';
import { announce } from '@/context/announcements';
import { Notice } from '../../common';
import { FormSheet, useForm } from '../../forms';
import { changesBetween, lotRules, quantityProblem, quintalsOf, valuesOf } from './lot-values';
import { LotFields } from './LotFields';

export function EditLotForm({ lot, onClose }: { lot: OwnLotDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const edit = useEditLot();
  // The lot as the supplier saw it. A sale while the form is open must not pass unnoticed.
  const [initial] = useState(() => valuesOf(lot));
  const [version, setVersion] = useState<number | undefined>(lot.version);
  const form = useForm({
    initial,
    rules: lotRules,
    // A remainder under the minimum can still be repriced.
    check: (values) => ({
      qty_available: quintalsOf(values) !== initial.qty_available && quantityProblem(values),
    }),
    onSubmit: async (values) => {
      try {
        await edit.send({ params: { id: lot.id }, body: { ...changesBetween(initial, values), version } });
      } catch (error) {
        if (refusalOf(error).code === 'lot_stock_moved') setVersion(await stockVersionOf(lot.id));
        throw error;
      }
      announce(t('common.saved'));
      onClose();
    },
  });
  const { commodity_id, grade, location, qty_available = '' } = changesBetween(initial, form.values);
  const raised = (parseDecimal(qty_available) ?? 0) > hundredths(lot.qty_available);
  const rechecked = lot.proof_count > 0 && (raised || !!(commodity_id ?? grade ?? location));
  return (
    <FormSheet
      screen
      title={t('lots.form.edit', { lot: reference('lot', lot.number) })}
      form={form}
      submitLabel={t('common.save')}
      blocked={lot.actions.edit?.blocked}
      above={rechecked && <Notice text={t('lots.form.recheck')} />}
      onClose={onClose}
    >
      <LotFields form={form} lot={lot} />
    </FormSheet>
  );
}
