import { useTranslation } from 'react-i18next';
import type { OwnBusiness } from '@/context/session';
import { Chip, VerifiedChip } from '../common';

export function BusinessStatusChip({ status }: Pick<OwnBusiness, 'status'>) {
  const { t } = useTranslation();
  if (status === 'verified') return <VerifiedChip />;
  return (
    <Chip
      dot
      tone={status === 'pending_verification' ? 'waiting' : 'error'}
      label={t(`common.businessStatuses.${status}`)}
    />
  );
}
