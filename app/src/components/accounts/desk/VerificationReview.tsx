import { useTranslation } from 'react-i18next';
import { type BusinessFile, useBusinessFile } from '@/api/accounts';
import { useWrite } from '@/api/writes';
import { Loaded, Notice } from '../../common';
import { DeskDetail } from '../../ops';
import { BusinessStatusChip } from '../BusinessStatusChip';
import { useBusinessWords } from '../useBusinessWords';
import { BusinessFacts, RelatedBusinesses } from './BusinessFacts';
import { Columns } from './Columns';
import { History } from './History';
import { Papers } from './Papers';
import { Verdict } from './Verdict';

function Decision({ business: { id, legal_name: name, submitted_at } }: { business: BusinessFile }) {
  const { t } = useTranslation();
  const verify = useWrite('POST /ops/businesses/:id/verify');
  const reject = useWrite('POST /ops/businesses/:id/reject');
  return (
    <Verdict
      approve={{
        label: t('accounts.review.verify'),
        title: t('accounts.review.verifyTitle', { name }),
        text: t('accounts.review.verifyText'),
        send: () => verify.send({ params: { id }, body: { submitted_at } }),
      }}
      reject={{
        title: t('accounts.review.rejectTitle', { name }),
        text: t('accounts.review.rejectText'),
        send: (reason) => reject.send({ params: { id }, body: { reason } }),
      }}
    />
  );
}

function Review({ business }: { business: BusinessFile }) {
  const { t } = useTranslation();
  const words = useBusinessWords();
  const { status, verified_at } = business;
  const pending = status === 'pending_verification';
  const gstinState = business.gstin?.slice(0, 2);
  return (
    <DeskDetail
      title={business.legal_name}
      subtitle={`${words.summary(business)} · ${t('accounts.review.submitted', { at: business.submitted_at })}`}
      chip={<BusinessStatusChip status={status} />}
      footer={pending && <Decision key={business.submitted_at} business={business} />}
    >
      {pending && !!verified_at && <Notice text={t('accounts.review.againNotice', { at: verified_at })} />}
      {!!gstinState && gstinState !== business.state && (
        <Notice icon="warning-outline" text={t('accounts.review.otherState', { code: gstinState })} />
      )}
      <RelatedBusinesses related={business.related} />
      <Columns left={<BusinessFacts business={business} />} right={<Papers files={business.documents} />} />
      <History subject={business.id} />
    </DeskDetail>
  );
}

export function VerificationReview({ id }: { id: string }) {
  return <Loaded query={useBusinessFile(id)}>{(business) => <Review business={business} />}</Loaded>;
}
