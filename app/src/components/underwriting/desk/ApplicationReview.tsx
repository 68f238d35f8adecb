import { SMALLEST_LIMIT } from '@agri/core/rules/applications';
import { hundredths } from '@agri/core/rules/decimal';
import { RUPEE } from '@agri/core/rules/money';
import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import {
  type ApplicationFile,
  useApplicationFile,
  useApproveApplication,
  useDeclineApplication,
} from '@/api/underwriting';
import { Loaded, StatTiles } from '@/components/common';
import { DeskDetail } from '@/components/ops';
import { useFormats } from '@/hooks/useFormats';
import { DecisionChip } from '../ApplicationCard';
import { DecisionForm } from './DecisionForm';
import { DecisionMade } from './DecisionMade';
import { Panels, RecordPanel, ScorePanel } from './Panels';
import { SecondApproval } from './SecondApproval';
import { StatementPanel } from './StatementPanel';

function Decision({ file }: { file: ApplicationFile }) {
  const { t } = useTranslation();
  const approve = useApproveApplication();
  const decline = useDeclineApplication();
  const params = { id: file.id };
  if (file.decided_at)
    return <DecisionMade approved={file.approved_limit} reason={file.reason} on={file.decided_at} />;
  if (file.actions.confirm) return <SecondApproval file={file} />;
  return (
    <DecisionForm
      business={file.business.legal_name}
      amountLabel={t('underwriting.desk.limitToApprove')}
      requested={file.requested_limit}
      least={Math.min(
        Math.max(SMALLEST_LIMIT, hundredths(file.line?.limit ?? 0) + RUPEE),
        hundredths(file.requested_limit),
      )}
      secondApprovalAbove={file.second_approval_above}
      blocked={file.actions.approve?.blocked}
      onApprove={(limit, reason) => approve.send({ params, body: { limit, reason } })}
      onDecline={(reason) => decline.send({ params, body: { reason } })}
    />
  );
}

export function ApplicationReview({ id }: { id: string }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  return (
    <Loaded query={useApplicationFile(id)}>
      {(file) => (
        <DeskDetail
          title={file.business.legal_name}
          subtitle={t('underwriting.desk.applicationLine', {
            reference: reference('application', file.number),
            district: file.business.district,
            on: file.created_at,
          })}
          chip={<DecisionChip status={file.status} />}
        >
          <StatTiles
            tiles={[
              { value: rupees(file.requested_limit), label: t('underwriting.desk.requested') },
              { value: rupees(file.annual_turnover), label: t('underwriting.desk.turnover') },
              {
                value: file.statement.monthly_credits ? rupees(file.statement.monthly_credits) : '–',
                label: t('underwriting.desk.monthlyIn'),
              },
              { value: rupees(file.record.counted_trade), label: t('underwriting.desk.traded') },
            ]}
          />
          <Panels>
            <StatementPanel statement={file.statement} file={file.statement_file} />
            <ScorePanel score={file.score} />
            <RecordPanel record={file.record} line={file.line} />
          </Panels>
          <Decision file={file} />
        </DeskDetail>
      )}
    </Loaded>
  );
}
