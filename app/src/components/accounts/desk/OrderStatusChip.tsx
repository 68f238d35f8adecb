import { Chip } from '../../common';

export function OrderStatusChip({ status }: { status: string }) {
  return <Chip label={status} />;
}
