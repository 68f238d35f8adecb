import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BusinessFile } from '@/api/accounts';
import { useWrite } from '@/api/writes';
import { SubmitButton } from '../../common';
import { ConfirmSheet } from '../../forms';

interface Props {
  business: BusinessFile;
  decision: 'suspend' | 'reinstate' | 'release-payouts' | 'resume-ordering';
}

/** A decision about a business that needs only a reason. */
export function DecisionButton({ business, decision }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const decide = useWrite(`POST /ops/businesses/:id/${decision}`);
  const label = t(`accounts.decisions.${decision}.label`);
  const danger = decision === 'suspend';
  return (
    <>
      <SubmitButton grow look={danger ? 'danger' : 'filled'} label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={business.legal_name}
          text={t(`accounts.decisions.${decision}.text`)}
          confirmLabel={label}
          danger={danger}
          reasonLabel={t('common.reason')}
          onConfirm={(reason) => decide.send({ params: { id: business.id }, body: { reason } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
