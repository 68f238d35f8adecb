import { hundredths } from '@agri/core/rules/decimal';
import { implausibleWeight, loadRule, plateOf } from '@agri/core/rules/delivery/lorries';
import { transitLoss, transitLossShare } from '@agri/core/rules/delivery/weights';
import { weightRule } from '@agri/core/rules/fields';
import { useTranslation } from 'react-i18next';
import { type Lorry, useDispatchLorry, useReceiveLorry } from '@/api/delivery';
import type { StoredFile } from '@/api/files';
import { Notice } from '@/components/common';
import { AttachmentsField, FormSheet, NumberField, readWith, useForm } from '@/components/forms';
import { announce } from '@/context/announcements';
import { useSettled } from '@/hooks/useSettled';

export const nextStepOf = (lorry: Lorry) => (lorry.status === 'assigned' ? 'dispatch' : 'deliver');

function LighterNotice({ loaded, typed }: { loaded: string; typed: string }) {
  const { t } = useTranslation();
  const received_qty = readWith(weightRule, useSettled(typed));
  if (received_qty === null) return null;
  const weights = { loaded_qty: hundredths(loaded), received_qty };
  const qty = transitLoss(weights);
  return (
    qty > 0 && <Notice text={t('delivery.deliver.lighter', { qty, share: transitLossShare(weights) })} />
  );
}

/** Records a lorry's next weighing: as it leaves, or as it arrives. The field starts empty, so that it is read off the slip. */
export function WeighSheet({ lorry, onClose }: { lorry: Lorry; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useDispatchLorry();
  const receive = useReceiveLorry();
  const step = nextStepOf(lorry);
  const name = step === 'dispatch' ? 'loaded_qty' : 'received_qty';
  const form = useForm({
    initial: { loaded_qty: '', received_qty: '', slip: [] as StoredFile[] },
    rules: step === 'dispatch' ? { loaded_qty: loadRule } : { received_qty: weightRule },
    check: (values) => ({
      [name]: implausibleWeight(readWith(weightRule, values[name]) ?? 0, hundredths(lorry.qty)),
    }),
    onSubmit: async ({ loaded_qty, received_qty, slip: [file] }) => {
      const params = { id: lorry.id };
      const slip = file?.file_path;
      if (step === 'dispatch') await dispatch.send({ params, body: { loaded_qty, slip } });
      else await receive.send({ params, body: { received_qty, slip } });
      announce(t(`delivery.${step}.done`));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t(`delivery.${step}.title`, { vehicle: plateOf(lorry.vehicle_no) })}
      form={form}
      submitLabel={t(`delivery.${step}.submit`)}
      onClose={onClose}
    >
      <NumberField
        label={t(`delivery.${step}.weight`)}
        hint={t(`delivery.${step}.hint`, { qty: lorry.loaded_qty ?? lorry.qty })}
        unit={t('common.quintalsUnit')}
        {...form.field(name)}
      />
      {!!lorry.loaded_qty && <LighterNotice loaded={lorry.loaded_qty} typed={form.values.received_qty} />}
      <AttachmentsField
        label={t(step === 'dispatch' ? 'delivery.lorry.loadingSlip' : 'delivery.lorry.weighbridgeSlip')}
        aside={t('common.optional')}
        max={1}
        {...form.field('slip')}
      />
    </FormSheet>
  );
}
