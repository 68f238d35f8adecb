import { shortDecimal } from '@agri/core/rules/decimal';
import { plateOf } from '@agri/core/rules/delivery/lorries';
import { reasonRule, weightRule } from '@agri/core/rules/fields';
import { useTranslation } from 'react-i18next';
import { useFixWeights, useSettlementPreview } from '@/api/delivery';
import { Card, Hint, Loaded, Row, Text } from '@/components/common';
import { FormSheet, NumberField, readWith, TextField, useForm } from '@/components/forms';
import { announce } from '@/context/announcements';
import type { DeliverySheetProps } from '../DisputeSheets';
import { SlipLinks } from '../LorryRow';
import { ProposedSettlement } from '../MoneySections';

const WEIGHTS = [
  ['loaded_qty', 'delivery.review.loaded'],
  ['received_qty', 'delivery.review.received'],
] as const;

export function FixWeightsSheet({ delivery, onClose }: DeliverySheetProps) {
  const { t } = useTranslation();
  const fix = useFixWeights();
  const arrived = delivery.shipments.filter(({ status }) => status === 'delivered');
  const form = useForm({
    initial: {
      shipments: arrived.map(({ id, loaded_qty, received_qty }) => ({
        id,
        loaded_qty: shortDecimal(loaded_qty ?? 0),
        received_qty: shortDecimal(received_qty ?? 0),
      })),
      note: '',
    },
    rules: {
      note: reasonRule,
      ...Object.fromEntries(
        arrived.flatMap((_, place) => WEIGHTS.map(([name]) => [`shipments.${place}.${name}`, weightRule])),
      ),
    },
    onSubmit: async (body) => {
      await fix.send({ params: { id: delivery.id }, body });
      announce(t('delivery.review.done'));
      onClose();
    },
  });
  const { shipments } = form.values;
  const readable = shipments.every((typed) =>
    WEIGHTS.every(([name]) => readWith(weightRule, typed[name]) !== null),
  );
  const preview = useSettlementPreview(delivery.id, readable ? { shipments } : null);
  const settlement = readable && !preview.isPlaceholderData && preview.data;
  const settle =
    settlement &&
    (settlement.refund
      ? t('delivery.review.submit', { amount: settlement.refund.amount })
      : t('delivery.review.submitPlain'));

  return (
    <FormSheet
      title={t('delivery.review.action')}
      form={form}
      submitLabel={settle || t('delivery.review.action')}
      onClose={onClose}
    >
      {arrived.map((lorry, place) => (
        <Card key={lorry.id} look="plain">
          <Text bold>{`${plateOf(lorry.vehicle_no)} · ${t('common.qtl', { qty: lorry.qty })}`}</Text>
          <SlipLinks lorry={lorry} />
          {!lorry.loading_slip && !lorry.weighbridge_slip && <Hint>{t('delivery.review.noSlips')}</Hint>}
          <Row align="flex-start">
            {WEIGHTS.map(([name, label]) => (
              <NumberField key={name} grow label={t(label)} {...form.field(`shipments.${place}.${name}`)} />
            ))}
          </Row>
        </Card>
      ))}
      <TextField
        multiline
        label={t('delivery.review.note')}
        hint={t('delivery.review.noteHint')}
        {...form.field('note')}
      />
      {readable && (
        <Loaded query={preview}>{(proposed) => <ProposedSettlement settlement={proposed} />}</Loaded>
      )}
    </FormSheet>
  );
}
