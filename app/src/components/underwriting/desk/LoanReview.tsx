import { SMALLEST_LOAN } from '@agri/core/rules/score/offer';
import { useTranslation } from 'react-i18next';
import { useApproveReview, useDeclineReview, useReviewFile } from '@/api/underwriting';
import { Loaded, StatTiles } from '@/components/common';
import { DeskDetail } from '@/components/ops';
import { useFormats } from '@/hooks/useFormats';
import { DecisionChip } from '../ApplicationCard';
import { DecisionForm } from './DecisionForm';
import { DecisionMade } from './DecisionMade';
import { Panels, RecordPanel, ScorePanel } from './Panels';

export function LoanReview({ id }: { id: string }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const approve = useApproveReview();
  const decline = useDeclineReview();
  return (
    <Loaded query={useReviewFile(id)}>
      {(file) => (
        <DeskDetail
          title={file.business.legal_name}
          subtitle={t('underwriting.desk.reviewLine', {
            district: file.business.district,
            on: file.created_at,
          })}
          chip={<DecisionChip status={file.status} />}
        >
          <StatTiles
            tiles={[
              { value: rupees(file.amount), label: t('underwriting.desk.loanRequested') },
              { value: String(file.months), label: t('underwriting.desk.monthsToRepay') },
              { value: rupees(file.record.counted_trade), label: t('underwriting.desk.traded') },
            ]}
          />
          <Panels>
            <RecordPanel record={file.record} line={file.line} />
            <ScorePanel score={file.score} />
          </Panels>
          {file.decided_at ? (
            <DecisionMade approved={file.approved_amount} reason={file.reason} on={file.decided_at} />
          ) : (
            <DecisionForm
              business={file.business.legal_name}
              amountLabel={t('underwriting.desk.amountToApprove')}
              requested={file.amount}
              least={SMALLEST_LOAN}
              blocked={file.actions.approve?.blocked}
              onApprove={(amount, reason) => approve.send({ params: { id }, body: { amount, reason } })}
              onDecline={(reason) => decline.send({ params: { id }, body: { reason } })}
            />
          )}
        </DeskDetail>
      )}
    </Loaded>
  );
}
