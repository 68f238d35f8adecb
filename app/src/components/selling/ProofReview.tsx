import { reference } from '@agri/core/rules/references';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fileAddress, showStoredFile } from '@/api/files';
import { type ProofToCheck, useApproveProof, useRejectProof } from '@/api/own-lots';
import { colors, radius } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { Columns } from '../accounts/desk/Columns';
import { Verdict } from '../accounts/desk/Verdict';
import { Card, Chip, IconRow, Notice, Section, Touchable, ValueRow } from '../common';
import { LabTable } from '../lots/LabTable';
import { DeskDetail } from '../ops';

export function useProofTitle() {
  const { t } = useTranslation();
  return ({ type, lot }: ProofToCheck) =>
    t('lots.desk.title', { type: t(`market.proofTypes.${type}`), lot: reference('lot', lot.number) });
}

function ProofFile({ proof: { file, type } }: { proof: ProofToCheck }) {
  const { t } = useTranslation();
  const label = t('lots.proofs.open', { type: t(`market.proofTypes.${type}`) });
  const open = () => showStoredFile(file);
  return file.kind === 'image' ? (
    <Touchable aria-label={label} onPress={open}>
      <Image
        accessibilityLabel=""
        source={{ uri: fileAddress(file.url), cacheKey: file.file_path }}
        contentFit="contain"
        style={styles.file}
      />
    </Touchable>
  ) : (
    <Card look="plain">
      <IconRow
        icon="document-text-outline"
        title={label}
        hint={t('accounts.review.openPdf')}
        onPress={open}
      />
    </Card>
  );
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
        left={<ProofFile proof={proof} />}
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

const styles = StyleSheet.create({
  file: { aspectRatio: 1, borderRadius: radius.md, backgroundColor: colors.track },
});
