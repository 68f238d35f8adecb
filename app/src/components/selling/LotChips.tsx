import { hundredths } from '@agri/core/rules/decimal';
import { MIN_ORDER } from '@agri/core/rules/weight';
import { useTranslation } from 'react-i18next';
import type { OwnLotRow } from '@/api/own-lots';
import { Chip, Row } from '../common';
import { WaiverChip } from './WaiverChip';

export const isRemainder = (lot: OwnLotRow) =>
  lot.status === 'live' && hundredths(lot.qty_available) < MIN_ORDER;

/** The lot's status, and whatever about it needs the supplier's eye. */
export function LotChips({ lot }: { lot: OwnLotRow }) {
  const { t } = useTranslation();
  const { status, open_requests, proofs_pending, proofs_rejected } = lot;
  return (
    <Row wrap gap="xs">
      <Chip dot tone={status === 'live' ? 'success' : 'neutral'} label={t(`selling.filters.${status}`)} />
      {open_requests > 0 && (
        <Chip tone="waiting" label={t('selling.requestCount', { count: open_requests })} />
      )}
      {proofs_rejected > 0 && <Chip tone="error" label={t('selling.filters.proofs_to_replace')} />}
      {proofs_pending > 0 && status !== 'draft' && (
        <Chip tone="waiting" label={t('selling.inReview', { count: proofs_pending })} />
      )}
      {lot.stock_to_confirm && <Chip tone="waiting" label={t('selling.filters.stock_to_confirm')} />}
      {isRemainder(lot) && <Chip tone="waiting" label={t('selling.offMarket')} />}
      {lot.fee_waived && <WaiverChip />}
    </Row>
  );
}
