import { plateOf } from '@agri/core/rules/delivery/lorries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Delivery, type Lorry, useCallOffLorry } from '@/api/delivery';
import { Row, SubmitButton } from '@/components/common';
import { ConfirmSheet } from '@/components/forms';
import { nextStepOf, WeighSheet } from '../WeighSheet';
import { BookingSheet } from './BookingSheet';

export function LorryControls({ delivery, lorry }: { delivery: Delivery; lorry: Lorry }) {
  const { t } = useTranslation();
  const callOff = useCallOffLorry();
  // The lorry as it was when its sheet opened, so that a refresh cannot turn a dispatch into a delivery.
  const [weighing, setWeighing] = useState<Lorry | null>(null);
  const [open, setOpen] = useState<'change' | 'callOff' | null>(null);
  const close = () => setOpen(null);
  return (
    <>
      {lorry.actions.change && (
        <Row wrap>
          <SubmitButton
            small
            look="outline"
            label={t(`delivery.${nextStepOf(lorry)}.action`)}
            onPress={() => setWeighing(lorry)}
          />
          <SubmitButton small look="quiet" label={t('common.change')} onPress={() => setOpen('change')} />
          {lorry.actions.call_off && (
            <SubmitButton
              small
              look="quiet"
              label={t('delivery.desk.callOff')}
              onPress={() => setOpen('callOff')}
            />
          )}
        </Row>
      )}
      {weighing && <WeighSheet lorry={weighing} onClose={() => setWeighing(null)} />}
      {open === 'change' && <BookingSheet delivery={delivery} lorry={lorry} onClose={close} />}
      {open === 'callOff' && (
        <ConfirmSheet
          danger
          title={t('delivery.desk.callOffTitle', { vehicle: plateOf(lorry.vehicle_no) })}
          text={t('delivery.desk.callOffText', { qty: lorry.qty })}
          confirmLabel={t('delivery.desk.callOff')}
          onConfirm={() => callOff.send({ params: { id: lorry.id } })}
          onClose={close}
        />
      )}
    </>
  );
}
