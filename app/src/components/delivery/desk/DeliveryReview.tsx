import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Delivery, useDelivery } from '@/api/delivery';
import { Card, Chip, Loaded, Notice, StatTiles, SubmitButton, ValueRow } from '@/components/common';
import { DeskDetail } from '@/components/ops';
import { useFormats } from '@/hooks/useFormats';
import { DisputeSection } from '../DisputeSection';
import { LorriesSection } from '../LorriesSection';
import { SettlementSections } from '../SettlementSections';
import { BookingSheet } from './BookingSheet';
import { FixWeightsSheet } from './FixWeightsSheet';
import { CloseShortSheet, NeverArrivedSheet } from './GivingUpSheets';
import { ListedProofs } from './ListedProofs';
import { LorryControls } from './LorryControls';
import { RulingSheet } from './RulingSheet';
import { DocumentsLink } from '../../documents/DocumentsLink';

const DECISIONS = [
  { action: 'dispute', label: 'delivery.neverArrived.action', look: 'danger', Sheet: NeverArrivedSheet },
  { action: 'close_short', label: 'delivery.closeShort.action', look: 'danger', Sheet: CloseShortSheet },
  { action: 'assign', label: 'delivery.booking.assign', look: 'filled', Sheet: BookingSheet },
  { action: 'fix_weights', label: 'delivery.review.action', look: 'filled', Sheet: FixWeightsSheet },
  { action: 'resolve', label: 'disputes.ruling.action', look: 'filled', Sheet: RulingSheet },
] as const;

function Journey({ delivery }: { delivery: Extract<Delivery, { view: 'staff' }> }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { promised_date } = delivery;
  return (
    <>
      <StatTiles
        tiles={[
          { value: formats.number(delivery.qty), label: t('delivery.desk.ordered') },
          { value: formats.number(delivery.unassigned_qty), label: t('delivery.desk.unassigned') },
          ...(promised_date
            ? [{ value: formats.day(promised_date), label: t('delivery.desk.promisedBy') }]
            : []),
        ]}
      />
      <Card look="plain">
        <ValueRow
          label={t('delivery.desk.pickup')}
          value={t('delivery.desk.address', { ...delivery.pickup })}
        />
        <ValueRow
          label={t('delivery.desk.deliverTo')}
          value={t('delivery.desk.address', { ...delivery.location })}
        />
      </Card>
    </>
  );
}

function Review({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<(typeof DECISIONS)[number] | null>(null);
  const { actions, supplier_name: supplier, buyer_name: buyer } = delivery;
  const possible = DECISIONS.filter(({ action }) => actions[action]?.blocked === null);
  const wait = delivery.late ? actions.close_short?.blocked : actions.resolve?.blocked;
  const goods = t('common.goods', { id: delivery.commodity_id, grade: delivery.grade });
  return (
    <DeskDetail
      title={t('delivery.desk.order', { order: reference('order', delivery.number) })}
      subtitle={`${goods} · ${t('delivery.desk.parties', { supplier, buyer })}`}
      chip={delivery.late && <Chip tone="error" icon="alarm-outline" label={t('delivery.lorry.late')} />}
      footer={
        possible.length > 0 &&
        possible.map((decision) => (
          <SubmitButton
            key={decision.action}
            grow={decision.look === 'filled'}
            look={decision.look}
            label={t(decision.label)}
            onPress={() => setOpen(decision)}
          />
        ))
      }
    >
      {!!wait && <Notice text={wait} />}
      <DisputeSection delivery={delivery} />
      {delivery.view === 'staff' && !delivery.dispute && <Journey delivery={delivery} />}
      {delivery.dispute?.kind === 'quality' && <ListedProofs orderId={delivery.id} />}
      <LorriesSection
        delivery={delivery}
        controlsFor={(lorry) => <LorryControls delivery={delivery} lorry={lorry} />}
      />
      <SettlementSections delivery={delivery} />
      {open && <open.Sheet delivery={delivery} onClose={() => setOpen(null)} />}
      <DocumentsLink orderId={delivery.id} />
    </DeskDetail>
  );
}

/** A paid order as staff work it, with every decision that is open to them. */
export function DeliveryReview({ id }: { id: string }) {
  return <Loaded query={useDelivery(id)}>{(delivery) => <Review delivery={delivery} />}</Loaded>;
}
