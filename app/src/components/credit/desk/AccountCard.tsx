import type { BookedLoan } from '@agri/core/contract/credit-desk';
import type { LoanSummary } from '@agri/core/contract/loans';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common';
import { QueueCard } from '@/components/ops';
import { useFormats } from '@/hooks/useFormats';
import { StandingChip, useLoanName } from '../LoanRow';

export function ClassChip({ loan }: { loan: LoanSummary }) {
  const { t } = useTranslation();
  if (loan.status !== 'open' || !loan.days_overdue) return <StandingChip loan={loan} />;
  const label = `${t(`creditDesk.classes.${loan.asset_class}`)} · ${t('credit.standing.overdue', { count: loan.days_overdue })}`;
  return <Chip tone="error" label={label} />;
}

export function AccountCard({ loan }: { loan: BookedLoan }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const nameOf = useLoanName();
  const owed = loan.days_overdue ? loan.overdue_amount : loan.principal_outstanding;
  return (
    <QueueCard
      id={loan.id}
      title={loan.borrower.legal_name}
      subtitle={`${nameOf(loan)} · ${loan.borrower.district}`}
      figure={rupees(loan.next_due ? owed : loan.principal)}
      chip={
        loan.write_off_asked ? (
          <Chip tone="waiting" label={t('creditDesk.writeOff.waiting')} />
        ) : (
          <ClassChip loan={loan} />
        )
      }
    />
  );
}
