import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBankChanges, usePayoutHolds } from '@/api/accounts';
import { BankChangeReview } from '@/components/accounts/desk/BankChangeReview';
import { PayoutHold } from '@/components/accounts/desk/PayoutHold';
import { BusinessStatusChip } from '@/components/accounts/BusinessStatusChip';
import { useBusinessWords } from '@/components/accounts/useBusinessWords';
import { Segments } from '@/components/common';
import { QueueCard, QueueDesk, useDesk } from '@/components/ops';

const LISTS = ['changes', 'holds'] as const;

export default function BankChangesDesk() {
  const { t } = useTranslation();
  const words = useBusinessWords();
  const { title, close } = useDesk();
  const [list, setList] = useState<(typeof LISTS)[number]>('changes');
  const changes = useBankChanges();
  const holds = usePayoutHolds();
  const header = (
    <Segments
      label={title}
      options={LISTS.map((value) => ({ value, label: t(`accounts.bankDesk.${value}`) }))}
      value={list}
      onChange={(next) => {
        close();
        setList(next);
      }}
    />
  );
  return list === 'changes' ? (
    <QueueDesk
      query={changes}
      header={header}
      renderItem={(change) => (
        <QueueCard
          id={change.id}
          title={change.legal_name}
          subtitle={words.account(change)}
          since={change.created_at}
        />
      )}
      renderDetail={(id) => <BankChangeReview id={id} />}
    />
  ) : (
    <QueueDesk
      query={holds}
      header={header}
      empty={{ icon: 'checkmark-done-outline', title: t('accounts.bankDesk.noHolds') }}
      renderItem={(business) => (
        <QueueCard
          id={business.id}
          title={business.legal_name}
          since={business.payouts_held_at}
          chip={<BusinessStatusChip status={business.status} />}
        />
      )}
      renderDetail={(id) => <PayoutHold id={id} />}
    />
  );
}
