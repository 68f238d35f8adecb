import { percentRule, weightRule } from '@agri/core/rules/fields';
import type { StateCode } from '@agri/core/rules/places';
import { type Grade, GRADES } from '@agri/core/rules/quality';
import { useTranslation } from 'react-i18next';
import { Button, Row, Segments, Sheet } from '../common';
import { Checkbox, CommodityField, Field, NumberField, optional, StateField, useForm } from '../forms';

export const NO_FILTERS = {
  commodity_id: '',
  grade: '' as Grade | '',
  state: '' as StateCode | '',
  min_qty: '',
  max_moisture: '',
  lab_report: false,
};
export type Filters = typeof NO_FILTERS;

export function FilterSheet({
  filters,
  onApply,
  onClose,
}: {
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  function apply(chosen: Filters) {
    onApply(chosen);
    onClose();
  }
  const form = useForm({
    initial: filters,
    rules: { min_qty: optional(weightRule), max_moisture: optional(percentRule) },
    onSubmit: apply,
  });
  const grades = [
    { value: '' as const, label: t('common.any') },
    ...GRADES.map((value) => ({ value, label: value })),
  ];
  const footer = (
    <Row>
      <Button look="outline" label={t('common.clear')} onPress={() => apply(NO_FILTERS)} />
      <Button grow label={t('market.showLots')} onPress={() => form.submit()} />
    </Row>
  );
  return (
    <Sheet title={t('common.filter')} footer={footer} onClose={onClose}>
      <CommodityField any={t('common.any')} {...form.field('commodity_id')} />
      <Field label={t('common.gradeLabel')}>
        <Segments label={t('common.gradeLabel')} options={grades} {...form.field('grade')} />
      </Field>
      <StateField any={t('common.any')} {...form.field('state')} />
      <Row align="flex-start">
        <NumberField
          grow
          label={t('market.minQuantity')}
          unit={t('common.quintalsUnit')}
          {...form.field('min_qty')}
        />
        <NumberField grow label={t('market.maxMoisture')} unit="%" {...form.field('max_moisture')} />
      </Row>
      <Checkbox label={t('market.withLabReport')} {...form.field('lab_report')} />
    </Sheet>
  );
}
