import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { type ProofToCheck, useApproveProof, useRejectProof } from '@/api/own-lots';
import { useFormats } from '@/hooks/useFormats';
import { Columns } from '../accounts/desk/Columns';
import { Paper } from '../accounts/desk/Papers';
import { Verdict } from '../accounts/desk/Verdict';
import { Card, Chip, Notice, Section, ValueRow } from '../common';
import { LabTable } from '../lots/LabTable';
import { DeskDetail } from '../ops';

export function useProofTitle() {
  const { t } = useTranslation();
  return ({ type, lot }: ProofToCheck) =>
    t('lots.desk.title', { type: t(`market.proofTypes.${type}`), lot: reference('lot', lot.number) });
}

/** The file beside what the supplier says is in it. */
export function ProofReview({ proof }: { proof: ProofToCheck }) {
  const { t } = useTranslation();
  const { fullDay } = useFormats();
  const titleOf = useProofTitle();
  const approve = useApproveProof();
  const reject = useRejectProof();
  const { id, lot, tested_on } = proof;
  return (
    <DeskDetail
      title={titleOf(proof)}
      subtitle={proof.supplier.legal_name}
      chip={proof.old && <Chip tone="waiting" icon="time-outline" label={t('market.lab.old')} />}
      footer={
        <Verdict
          approve={{
            label: t('common.approve'),
            title: t('lots.desk.approveTitle'),
            text: t(`lots.desk.approveText.${proof.type}`),
            send: () => approve.send({ params: { id } }),
          }}
          reject={{
            title: t('lots.desk.rejectTitle'),
            send: (reason) => reject.send({ params: { id }, body: { reason } }),
          }}
        />
      }
    >
      {proof.checked_before && <Notice text={t('lots.desk.againText')} />}
      <Columns
        left={
          <Paper
            file={proof.file}
            name={t('lots.proofs.open', { type: t(`market.proofTypes.${proof.type}`) })}
          />
        }
        right={
          <>
            {!!tested_on && (
              <Section title={t('lots.desk.typed')}>
                <Card>
                  <ValueRow label={t('lots.desk.testedOn')} value={fullDay(tested_on)} />
                  <LabTable values={proof.params} commodityId={lot.commodity_id} />
                </Card>
              </Section>
            )}
            <Section title={t('lots.desk.lot')}>
              <Card look="plain">
                <ValueRow
                  label={t('common.commodity')}
                  value={t('common.goods', { id: lot.commodity_id, grade: lot.grade })}
                />
                {!!lot.variety && <ValueRow label={t('lots.form.variety')} value={lot.variety} />}
                <ValueRow
                  label={t('common.quantity')}
                  value={t('common.quintals', { qty: lot.qty_available })}
                />
                <ValueRow label={t('lots.form.pickup')} value={t('common.place', lot.location)} />
              </Card>
            </Section>
          </>
        }
      />
    </DeskDetail>
  );
}
