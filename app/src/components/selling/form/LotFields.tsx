import { MAX_PROOFS } from '@agri/core/rules/lots';
import { GRADES } from '@agri/core/rules/quality';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OwnLotDetail } from '@/api/own-lots';
import { IconRow, Row } from '../../common';
import { ChoiceField, CommodityField, type Form, PlaceField, RupeesField, TextField } from '../../forms';
import type { LotValues } from './lot-values';
import { PriceGuide } from './PriceGuide';
import { ProofFields } from './ProofFields';
import { QuantityField } from './QuantityField';

/** The business's address is nearly always right, so it takes one line until it is changed or wrong. */
function Pickup({ form }: { form: Form<LotValues> }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const field = form.field('location');
  const { line, district } = field.value;
  if (!open && Object.keys(field.value).some((name) => field.part?.(name).error)) setOpen(true);
  return open ? (
    <PlaceField label={t('lots.form.pickup')} {...field} />
  ) : (
    <IconRow
      icon="location-outline"
      title={t('lots.form.pickup')}
      hint={`${line}, ${district}`}
      onPress={() => setOpen(true)}
    />
  );
}

/** `lot` is the one being edited, if any. */
export function LotFields({ form, lot }: { form: Form<LotValues>; lot?: OwnLotDetail }) {
  const { t } = useTranslation();
  return (
    <>
      <Row align="flex-start">
        <CommodityField
          grow
          disabled={lot?.quoted}
          hint={lot?.quoted ? t('lots.form.commodityLocked') : undefined}
          {...form.field('commodity_id')}
        />
        <View style={styles.grade}>
          <ChoiceField
            label={t('common.gradeLabel')}
            options={GRADES.map((grade) => ({ value: grade, label: t('common.grade', { grade }) }))}
            {...form.field('grade')}
          />
        </View>
      </Row>
      <QuantityField form={form} />
      <RupeesField label={t('lots.form.ask')} unit={t('common.perQuintal')} {...form.field('ask_price')} />
      <PriceGuide values={form.values} />
      <Pickup form={form} />
      <ProofFields form={form} room={MAX_PROOFS - (lot?.proofs.length ?? 0)} />
      <TextField label={t('lots.form.variety')} aside={t('common.optional')} {...form.field('variety')} />
    </>
  );
}

const styles = StyleSheet.create({ grade: { width: '36%' } });
