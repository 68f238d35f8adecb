import type { Loan } from '@agri/core/contract/loans';
import { useTranslation } from 'react-i18next';
import { StickyBar, SubmitButton } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';

export function RepayBar({ loan, onRepay }: { loan: Loan; onRepay: () => void }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const { next_due } = loan;
  const coming = t(loan.kind === 'draw' ? 'credit.loan.dueOn' : 'credit.loan.nextEmi', {
    on: next_due?.due_date ?? loan.as_of,
  });
  return (
    <StickyBar
      figure={{
        label: loan.days_overdue ? t('credit.loan.overdueNow') : coming,
        value: rupees(next_due?.amount ?? loan.payoff_amount),
      }}
    >
      <SubmitButton grow label={t('credit.repay.action')} onPress={onRepay} />
    </StickyBar>
  );
}
