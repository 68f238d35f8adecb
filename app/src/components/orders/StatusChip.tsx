import type { OrderStatus } from '@agri/core/rules/order-states';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import { Chip } from '../common';

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  quoted: 'waiting',
  confirmed: 'waiting',
  paid: 'success',
  dispatched: 'success',
  delivered: 'success',
  quality_accepted: 'neutral',
  disputed: 'error',
  cancelled: 'neutral',
};

export function StatusChip({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Chip dot tone={STATUS_TONES[status]} label={t(`orders.statuses.${status}`)} />;
}
