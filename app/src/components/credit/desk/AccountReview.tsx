import type { DeskLoan } from '@agri/core/contract/credit-desk';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/api/credit-desk';
import { Link, Loaded, Notice, StatTiles, SubmitButton } from '@/components/common';
import { DeskDetail } from '@/components/ops';
import { useFormats } from '@/hooks/useFormats';
import { useLoanName } from '../LoanRow';
import { Schedule } from '../Schedule';
import { type Transaction, Transactions } from '../Transactions';
import { ClassChip } from './AccountCard';
import { ReverseSheet, WaiveSheet, WriteOffSheet } from './AccountSheets';
import { LinePanel } from './LinePanel';
import { Notes } from './Notes';

const DECISIONS = ['waive', 'refuse_write_off', 'ask_write_off', 'approve_write_off'] as const;
type Decision = (typeof DECISIONS)[number];

function Account({ loan }: { loan: DeskLoan }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const nameOf = useLoanName();
  const [deciding, setDeciding] = useState<Decision | null>(null);
  const [bounced, setBounced] = useState<Transaction | null>(null);
  const { borrower, actions } = loan;
  const close = () => setDeciding(null);

  const buttons = DECISIONS.filter((decision) => actions[decision]).map((decision) => (
    <SubmitButton
      key={decision}
      small
      look={decision === 'waive' || decision === 'refuse_write_off' ? 'outline' : 'danger'}
      label={t(decision === 'waive' ? 'creditDesk.waive.action' : `creditDesk.writeOff.${decision}`)}
      disabled={Boolean(actions[decision]?.blocked)}
      onPress={() => setDeciding(decision)}
    />
  ));
  const terms = t('credit.loan.terms', { principal: loan.principal, rate: loan.annual_rate_pct });
  return (
    <DeskDetail
      title={borrower.legal_name}
      subtitle={[nameOf(loan), terms, borrower.district, borrower.phone].filter(Boolean).join(' · ')}
      chip={<ClassChip loan={loan} />}
      footer={buttons.length ? buttons : undefined}
    >
      <StatTiles
        tiles={[
          { value: rupees(loan.overdue_amount), label: t('creditDesk.account.overdue') },
          { value: rupees(loan.principal_outstanding), label: t('creditDesk.account.principal') },
          { value: rupees(loan.charges_outstanding), label: t('creditDesk.account.charges') },
          { value: rupees(loan.payoff_amount), label: t('creditDesk.account.payoff') },
        ]}
      />
      {actions.approve_write_off && (
        <Notice text={actions.approve_write_off.blocked ?? t('creditDesk.writeOff.proposed')} />
      )}
      <Notes loan={loan} />
      <Schedule loan={loan} />
      <Transactions
        transactions={loan.transactions}
        actionFor={(entry) =>
          loan.reversible.includes(entry.id) && (
            <Link label={t('creditDesk.reverse.action')} onPress={() => setBounced(entry)} />
          )
        }
      />
      {loan.line && <LinePanel line={loan.line} />}
      {deciding === 'waive' ? (
        <WaiveSheet loan={loan} onClose={close} />
      ) : (
        deciding && <WriteOffSheet loan={loan} step={deciding} onClose={close} />
      )}
      {bounced && <ReverseSheet loan={loan} transaction={bounced} onClose={() => setBounced(null)} />}
    </DeskDetail>
  );
}

export function AccountReview({ id }: { id: string }) {
  return <Loaded query={useAccount(id)}>{(loan) => <Account loan={loan} />}</Loaded>;
}
