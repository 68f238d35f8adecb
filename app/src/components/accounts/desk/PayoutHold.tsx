import { useTranslation } from 'react-i18next';
import { useBusinessFile } from '@/api/accounts';
import { Loaded, Notice } from '../../common';
import { DeskDetail } from '../../ops';
import { BusinessStatusChip } from '../BusinessStatusChip';
import { BusinessFacts } from './BusinessFacts';
import { Columns } from './Columns';
import { DecisionButton } from './DecisionButton';
import { History } from './History';

export function PayoutHold({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <Loaded query={useBusinessFile(id)}>
      {(business) => (
        <DeskDetail
          title={business.legal_name}
          chip={<BusinessStatusChip status={business.status} />}
          footer={
            business.payouts_held_at && <DecisionButton business={business} decision="release-payouts" />
          }
        >
          {!!business.payouts_held_at && (
            <Notice text={t('accounts.search.payoutsHeld', { at: business.payouts_held_at })} />
          )}
          <Columns left={<History subject={id} />} right={<BusinessFacts business={business} />} />
        </DeskDetail>
      )}
    </Loaded>
  );
}
