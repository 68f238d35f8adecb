import { parseDecimal } from '@agri/core/rules/decimal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/constants/theme';
import { Hint, InputBox, Link, Row, Stack, Text } from '../../common';
import { Field, type Form, NumberField } from '../../forms';
import { type LotValues, quintalsOf } from './lot-values';

/** Quintals, or bags times the weight of one. */
export function QuantityField({ form }: { form: Form<LotValues> }) {
  const { t } = useTranslation();
  const { in_bags } = form.values;
  const qty = quintalsOf(form.values);
  const quintals = form.field('qty_available');
  const heading = {
    label: t('common.quantity'),
    aside: (
      <Link
        label={t(in_bags ? 'lots.form.inQuintals' : 'lots.form.inBags')}
        onPress={() => form.setAll({ in_bags: !in_bags, qty_available: qty || quintals.value })}
      />
    ),
  };
  if (!in_bags) return <NumberField {...heading} unit={t('common.quintalsUnit')} {...quintals} />;

  function factor(name: 'bags' | 'bag_weight', label: string, unit: string) {
    const { value, onChange, onBlur, error } = form.field(name);
    return (
      <Stack grow>
        <InputBox
          aria-label={label}
          inputMode="decimal"
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          invalid={!!error}
          after={<Hint>{unit}</Hint>}
        />
      </Stack>
    );
  }

  return (
    <Field {...heading} error={form.field('bags').error ?? form.field('bag_weight').error ?? quintals.error}>
      <Row gap="xs">
        {factor('bags', t('lots.form.bags'), t('lots.form.bagsUnit'))}
        <Text ink="secondary">×</Text>
        {factor('bag_weight', t('lots.form.bagWeight'), t('lots.form.bagWeightUnit'))}
        <Text ink="secondary">=</Text>
        <View style={styles.product}>
          <Text bold ink="action" align="center">
            {t('common.qtl', { qty: parseDecimal(qty) ?? 0 })}
          </Text>
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  product: {
    minWidth: 72,
    maxWidth: '30%',
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.actionTint,
  },
});
