import { useTranslation } from 'react-i18next';
import { type BankChangeFile, useBankChange } from '@/api/accounts';
import { useWrite } from '@/api/writes';
import { useNow } from '@/hooks/useNow';
import { Card, Loaded, Notice, Section, ValueRow } from '../../common';
import { DeskDetail } from '../../ops';
import { BusinessStatusChip } from '../BusinessStatusChip';
import { useBusinessWords } from '../useBusinessWords';
import { RelatedBusinesses } from './BusinessFacts';
import { Columns } from './Columns';
import { History } from './History';
import { Papers } from './Papers';
import { Verdict } from './Verdict';

function Review({ change }: { change: BankChangeFile }) {
  const { t } = useTranslation();
  const words = useBusinessWords();
  const now = useNow();
  const approve = useWrite('POST /ops/bank-changes/:id/approve');
  const reject = useWrite('POST /ops/bank-changes/:id/reject');
  const { business } = change;
  const params = { id: change.id };
  const pending = change.status === 'pending';
  const phoneIsNew = !!business.borrowing_paused_until && new Date(business.borrowing_paused_until) > now;
  const verdict = (
    <Verdict
      approve={{
        label: t('common.approve'),
        title: t('accounts.bankDesk.approveTitle', { name: business.legal_name }),
        text: t('accounts.bankDesk.approveText', { account: words.account(change) }),
        send: () => approve.send({ params, body: {} }),
      }}
      reject={{
        title: t('accounts.bankDesk.rejectTitle'),
        send: (reason) => reject.send({ params, body: { reason } }),
      }}
    />
  );
  const accounts = (
    <Section title={t('accounts.fields.bank')}>
      <Card look="plain">
        <ValueRow label={t('accounts.bankDesk.present')} value={words.account(business)} />
        <ValueRow bold label={t('accounts.bankDesk.next')} value={words.account(change)} />
      </Card>
    </Section>
  );
  return (
    <DeskDetail
      title={business.legal_name}
      subtitle={t('accounts.bankDesk.asked', { at: change.created_at, phone: business.phone })}
      chip={<BusinessStatusChip status={business.status} />}
      footer={pending && verdict}
    >
      {pending && <Notice tone="neutral" text={t('accounts.bankDesk.held')} />}
      {phoneIsNew && <Notice icon="warning-outline" text={t('accounts.bankDesk.newPhone')} />}
      <RelatedBusinesses related={change.related} />
      <Columns left={accounts} right={<Papers files={change.documents} />} />
      <History subject={business.id} />
    </DeskDetail>
  );
}

export function BankChangeReview({ id }: { id: string }) {
  return <Loaded query={useBankChange(id)}>{(change) => <Review change={change} />}</Loaded>;
}
