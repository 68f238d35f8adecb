import { useTranslation } from 'react-i18next';
import type { DeskTransfer } from '@/api/transfers';
import { Chip } from '../../common';

export function TransferChip({
  transfer: { status, direction, held, sent_at, utr },
}: {
  transfer: DeskTransfer;
}) {
  const { t } = useTranslation();
  if (status === 'failed') return <Chip tone="error" label={t('common.statuses.failed')} />;
  if (status === 'captured')
    return <Chip tone="success" icon="checkmark" label={t(`transfers.desk.done.${direction}`)} />;
  const incoming = utr ? 'reported' : 'unreported';
  const outgoing = sent_at ? 'exported' : held ? 'held' : 'to_export';
  return (
    <Chip tone="waiting" dot label={t(`transfers.desk.stages.${direction === 'in' ? incoming : outgoing}`)} />
  );
}
