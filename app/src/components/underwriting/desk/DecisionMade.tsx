import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';

interface Props {
  /** Null when it was declined. */
  approved: string | null;
  reason: string | null;
  on: string;
}

export function DecisionMade({ approved, reason, on }: Props) {
  const { t } = useTranslation();
  const title = approved
    ? t('underwriting.desk.approvedOn', { amount: approved, on })
    : t('underwriting.desk.declinedOn', { on });
  return <Notice tone={approved ? 'success' : 'neutral'} title={title} text={reason ?? undefined} />;
}
