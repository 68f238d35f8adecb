import { useTranslation } from 'react-i18next';
import { useCloseShort, useOpenDispute, useSettlementPreview } from '@/api/delivery';
import { Loaded } from '@/components/common';
import { ConfirmSheet } from '@/components/forms';
import { useDesk } from '@/components/ops';
import type { DeliverySheetProps } from '../DisputeSheets';
import { ProposedSettlement } from '../MoneySections';

export function CloseShortSheet({ delivery, onClose }: DeliverySheetProps) {
  const { t } = useTranslation();
  const closeShort = useCloseShort();
  const preview = useSettlementPreview(delivery.id, {});
  const amount = preview.data?.refund?.amount;
  const refunding = amount ? t('delivery.closeShort.confirm', { amount }) : t('delivery.closeShort.action');
  return (
    <ConfirmSheet
      danger
      title={t('delivery.closeShort.action')}
      text={t('delivery.closeShort.text')}
      reasonLabel={t('common.reason')}
      confirmLabel={preview.data?.weights.held ? t('delivery.closeShort.confirmHeld') : refunding}
      onConfirm={(reason) => closeShort.send({ params: { id: delivery.id }, body: { reason } })}
      onClose={onClose}
    >
      <Loaded query={preview}>{(settlement) => <ProposedSettlement settlement={settlement} />}</Loaded>
    </ConfirmSheet>
  );
}

export function NeverArrivedSheet({ delivery, onClose }: DeliverySheetProps) {
  const { t } = useTranslation();
  const desk = useDesk();
  const dispute = useOpenDispute();
  return (
    <ConfirmSheet
      danger
      title={t('delivery.neverArrived.title')}
      text={t('delivery.neverArrived.text')}
      reasonLabel={t('disputes.ruling.note')}
      confirmLabel={t('delivery.neverArrived.confirm')}
      onConfirm={async (reason) => {
        await dispute.send({ params: { id: delivery.id }, body: { reason } });
        desk.open(delivery.id, 'disputes');
      }}
      onClose={onClose}
    />
  );
}
