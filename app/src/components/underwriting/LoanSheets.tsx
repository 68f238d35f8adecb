import { toDecimal } from '@agri/core/rules/decimal';
import type { Paise } from '@agri/core/rules/money';
import { useTranslation } from 'react-i18next';
import { type LoanChoice, useAcceptLoan, useLoanKeyFacts } from '@/api/underwriting';
import { Loaded, Sheet } from '@/components/common';
import { KeyFactsCard } from '@/components/credit/KeyFactsCard';
import { ConfirmSheet } from '@/components/forms';
import { announce } from '@/context/announcements';
import { useAppNavigation } from '@/navigation/routes';

interface Props {
  choice: LoanChoice;
  onClose: () => void;
}

function FullKeyFacts({ choice }: Pick<Props, 'choice'>) {
  return <Loaded query={useLoanKeyFacts(choice)}>{(facts) => <KeyFactsCard facts={facts} />}</Loaded>;
}

export function KeyFactsSheet({ choice, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t('underwriting.loan.fullStatement')} onClose={onClose}>
      <FullKeyFacts choice={choice} />
    </Sheet>
  );
}

/** The server refuses the loan if it would cost anything but the `totalCost` that was shown. */
export function AcceptLoanSheet({ choice, totalCost, onClose }: Props & { totalCost: Paise }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accept = useAcceptLoan();
  const borrow = t('underwriting.loan.borrow', { amount: choice.amount });

  async function confirm() {
    const { id } = await accept.send({
      body: { ...choice, accept_terms: true, expected_cost: toDecimal(totalCost) },
    });
    announce(t('underwriting.loan.taken'));
    navigation.replace('Loan', { id });
  }

  return (
    <ConfirmSheet title={borrow} confirmLabel={borrow} onConfirm={confirm} onClose={onClose}>
      <FullKeyFacts choice={choice} />
    </ConfirmSheet>
  );
}
