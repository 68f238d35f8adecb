import { plateOf } from '@agri/core/rules/delivery/lorries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Delivery, type Lorry, useDelivery } from '@/api/delivery';
import { IconRow, Sheet, StickyBar, SubmitButton } from '@/components/common';
import { AcceptQualitySheet, RaiseDisputeSheet, ReplySheet } from './DisputeSheets';
import { nextStepOf, WeighSheet } from './WeighSheet';

const SHEETS = { accept: AcceptQualitySheet, dispute: RaiseDisputeSheet, reply: ReplySheet };

function WeighBar({ lorries }: { lorries: Lorry[] }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Lorry | 'choice' | null>(null);
  const close = () => setOpen(null);
  const [first] = lorries;
  const count = lorries.length;
  return (
    <>
      {first && (
        <StickyBar
          figure={{
            label: t(`delivery.${nextStepOf(first)}.waiting`),
            value: t('delivery.lorries', { count }),
          }}
        >
          <SubmitButton
            grow
            label={t(`delivery.${nextStepOf(first)}.action`)}
            onPress={() => setOpen(count > 1 ? 'choice' : first)}
          />
        </StickyBar>
      )}
      {open === 'choice' ? (
        <Sheet title={t('delivery.lorry.choose')} onClose={close}>
          {lorries.map((lorry) => (
            <IconRow
              key={lorry.id}
              icon="scale-outline"
              title={plateOf(lorry.vehicle_no)}
              hint={t('common.quintals', { qty: lorry.qty })}
              onPress={() => setOpen(lorry)}
            />
          ))}
        </Sheet>
      ) : (
        open && <WeighSheet lorry={open} onClose={close} />
      )}
    </>
  );
}

function QualityBar({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<keyof typeof SHEETS | null>(null);
  const { accept_quality, dispute, reply } = delivery.actions;
  const OpenSheet = open && SHEETS[open];
  return (
    <>
      {accept_quality && (
        <StickyBar>
          {!dispute?.blocked && (
            <SubmitButton
              look="danger"
              label={t('disputes.raise.action')}
              onPress={() => setOpen('dispute')}
            />
          )}
          <SubmitButton grow label={t('disputes.check.accept')} onPress={() => setOpen('accept')} />
        </StickyBar>
      )}
      {reply && (
        <StickyBar>
          <SubmitButton grow label={t('disputes.reply.action')} onPress={() => setOpen('reply')} />
        </StickyBar>
      )}
      {OpenSheet && <OpenSheet delivery={delivery} onClose={() => setOpen(null)} />}
    </>
  );
}

/** The reader's next step on a paid order, or nothing while it is someone else's turn. */
export function DeliveryBar({ order }: { order: { id: string; paid_at: string | null } }) {
  const { data: delivery } = useDelivery(order.id, !!order.paid_at);
  if (!delivery) return null;
  return (
    <>
      <WeighBar lorries={delivery.shipments.filter(({ actions }) => actions.dispatch ?? actions.deliver)} />
      <QualityBar delivery={delivery} />
    </>
  );
}
