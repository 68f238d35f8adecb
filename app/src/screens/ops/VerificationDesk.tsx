import { useTranslation } from 'react-i18next';
import { useVerifications } from '@/api/accounts';
import { VerificationReview } from '@/components/accounts/desk/VerificationReview';
import { useBusinessWords } from '@/components/accounts/useBusinessWords';
import { Chip } from '@/components/common';
import { QueueCard, QueueDesk } from '@/components/ops';

export default function VerificationDesk() {
  const { t } = useTranslation();
  const words = useBusinessWords();
  return (
    <QueueDesk
      query={useVerifications()}
      renderItem={(business) => (
        <QueueCard
          id={business.id}
          title={business.legal_name}
          subtitle={words.summary(business)}
          since={business.submitted_at}
          chip={business.verified_at && <Chip tone="waiting" label={t('accounts.review.again')} />}
        />
      )}
      renderDetail={(id) => <VerificationReview id={id} />}
    />
  );
}
