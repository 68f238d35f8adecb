import { dayOf } from '@agri/core/rules/dates';
import { hundredths, shortDecimal } from '@agri/core/rules/decimal';
import { loadRule, plateOf, transporterRule } from '@agri/core/rules/delivery/lorries';
import { dayRule } from '@agri/core/rules/fields';
import { phoneRule, vehicleRule } from '@agri/core/rules/identifiers';
import { useTranslation } from 'react-i18next';
import { type Lorry, useAssignLorry, useRebookLorry } from '@/api/delivery';
import { Notice } from '@/components/common';
import {
  DateField,
  FormSheet,
  MomentField,
  NumberField,
  optional,
  readWith,
  TextField,
  useForm,
} from '@/components/forms';
import { announce } from '@/context/announcements';
import { useToday } from '@/hooks/useNow';
import type { DeliverySheetProps } from '../DisputeSheets';

/** Assigns a lorry, or changes `lorry`. A further lorry starts from the last one's transporter, load and times. */
export function BookingSheet({ delivery, lorry, onClose }: DeliverySheetProps & { lorry?: Lorry }) {
  const { t } = useTranslation();
  const today = useToday();
  const assign = useAssignLorry();
  const rebook = useRebookLorry();
  const like = lorry ?? delivery.shipments.findLast(({ status, late }) => status === 'assigned' && !late);
  const left = hundredths(delivery.unassigned_qty) + hundredths(lorry?.qty ?? 0);
  const last4 = lorry?.driver_phone_last4;

  const form = useForm({
    initial: {
      vehicle_no: plateOf(lorry?.vehicle_no ?? ''),
      transporter: like?.transporter ?? '',
      driver_phone: '',
      qty: shortDecimal(Math.min(left, hundredths(like?.qty ?? left))),
      pickup_on: like?.pickup_on ?? today,
      eta: like?.eta ?? '',
    },
    rules: {
      vehicle_no: vehicleRule,
      transporter: transporterRule,
      driver_phone: optional(phoneRule),
      qty: loadRule,
      pickup_on: dayRule,
    },
    check: ({ qty, eta }) => ({
      qty: (readWith(loadRule, qty) ?? 0) > left && { problem: 'above_unassigned', params: { left } },
      eta: !eta && { problem: 'required' },
    }),
    onSubmit: async (values) => {
      const body = { ...values, driver_phone: values.driver_phone.trim() || undefined };
      if (lorry) await rebook.send({ params: { id: lorry.id }, body });
      else await assign.send({ params: { id: delivery.id }, body });
      announce(t(lorry ? 'common.saved' : 'delivery.booking.done'));
      onClose();
    },
  });
  const { promised_date: day } = delivery;
  const afterPromise = !!form.values.eta && !!day && dayOf(form.values.eta) > day;

  return (
    <FormSheet
      title={
        lorry
          ? t('delivery.booking.change', { vehicle: plateOf(lorry.vehicle_no) })
          : t('delivery.booking.assign')
      }
      form={form}
      submitLabel={t(lorry ? 'common.save' : 'delivery.booking.submit')}
      onClose={onClose}
    >
      <TextField
        code
        label={t('delivery.booking.vehicle')}
        placeholder="MH 12 AB 1234"
        {...form.field('vehicle_no')}
      />
      <TextField label={t('delivery.booking.transporter')} {...form.field('transporter')} />
      <TextField
        inputMode="tel"
        label={t('delivery.booking.driverPhone')}
        aside={t('common.optional')}
        hint={last4 ? t('delivery.booking.driverKept', { last4 }) : undefined}
        {...form.field('driver_phone')}
      />
      {!lorry?.dispatched_at && (
        <>
          <NumberField
            label={t('delivery.booking.load')}
            unit={t('common.quintalsUnit')}
            {...form.field('qty')}
          />
          <DateField label={t('delivery.booking.pickupOn')} {...form.field('pickup_on')} />
        </>
      )}
      <MomentField label={t('delivery.booking.eta')} min={form.values.pickup_on} {...form.field('eta')} />
      {afterPromise && <Notice text={t('delivery.booking.afterPromise', { day })} />}
    </FormSheet>
  );
}
