import { distanceRule } from '@agri/core/rules/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type OrderDocuments, useCreateChallan, useCreateEInvoices, useCreateWaybill } from '@/api/documents';
import { Card, FlagGate, IconRow, Section, SubmitButton } from '../common';
import { FormSheet, NumberField, useForm } from '../forms';

type Lorry = OrderDocuments['lorries'][number];

interface OfferProps {
  title: string;
  hint?: string;
  blocked: string | null | undefined;
  busy?: boolean;
  onCreate?: () => void;
}

/** A paper that can be made, or the reason why it cannot. */
function Offer({ title, hint, blocked, busy, onCreate }: OfferProps) {
  const { t } = useTranslation();
  return (
    <Card look="plain" label={title}>
      <IconRow
        icon={blocked ? 'information-circle-outline' : 'add-circle-outline'}
        tone={blocked ? 'neutral' : undefined}
        title={title}
        hint={blocked ?? hint}
        aside={
          !blocked &&
          onCreate && <SubmitButton small label={t('documents.create')} busy={busy} onPress={onCreate} />
        }
      />
    </Card>
  );
}

function WaybillSheet({ lorry, onClose }: { lorry: Lorry; onClose: () => void }) {
  const { t } = useTranslation();
  const create = useCreateWaybill();
  const form = useForm({
    initial: { distance_km: '' },
    rules: { distance_km: distanceRule },
    onSubmit: (body) => create.send({ params: { id: lorry.id }, body }).then(onClose),
  });
  return (
    <FormSheet
      title={`${t('documents.kinds.e_waybill')} · ${lorry.vehicle_no}`}
      form={form}
      submitLabel={t('documents.create')}
      onClose={onClose}
    >
      <NumberField label={t('documents.distance')} unit={t('documents.km')} {...form.field('distance_km')} />
    </FormSheet>
  );
}

export function PapersToMake({ orderId, file }: { orderId: string; file: OrderDocuments }) {
  const { t } = useTranslation();
  const eInvoices = useCreateEInvoices();
  const challan = useCreateChallan();
  const [measuring, setMeasuring] = useState<Lorry>();
  const eInvoice = t('documents.kinds.e_invoice');

  function perLorry(kind: 'delivery_challan' | 'e_waybill', create: (lorry: Lorry) => void, busy = false) {
    const title = t(`documents.kinds.${kind}`);
    return (
      <FlagGate flag={kind} title={title}>
        {!file.lorries.length && <Offer title={title} blocked={t('documents.noLorries')} />}
        {file.lorries.map((lorry) => (
          <Offer
            key={lorry.id}
            title={`${title} · ${lorry.vehicle_no}`}
            blocked={lorry.actions[kind]?.blocked}
            busy={busy}
            onCreate={() => create(lorry)}
          />
        ))}
      </FlagGate>
    );
  }

  return (
    <Section title={t('documents.more')}>
      <FlagGate flag="e_invoice" title={eInvoice}>
        <Offer
          title={eInvoice}
          hint={t('documents.eInvoiceHint')}
          blocked={file.actions.e_invoice?.blocked}
          busy={eInvoices.busy}
          onCreate={() => eInvoices.fire({ params: { id: orderId } })}
        />
      </FlagGate>
      {perLorry('delivery_challan', ({ id }) => challan.fire({ params: { id } }), challan.busy)}
      {perLorry('e_waybill', setMeasuring)}
      {measuring && <WaybillSheet lorry={measuring} onClose={() => setMeasuring(undefined)} />}
    </Section>
  );
}
