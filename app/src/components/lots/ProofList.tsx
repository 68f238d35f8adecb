import { useTranslation } from 'react-i18next';
import { showStoredFile } from '@/api/files';
import type { Proof } from '@/api/market';
import { Card, Chip, FileThumb, Hint, Link, Row, Text } from '../common';
import { LabTable } from './LabTable';

function LabReport({
  report: { tested_on, old, file, params },
  commodityId,
}: {
  report: Proof;
  commodityId: string;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row spread wrap gap="xs">
        <Text bold>{t('market.lab.title', { tested_on })}</Text>
        {old && <Chip tone="waiting" icon="time-outline" label={t('market.lab.old')} />}
        <Link label={t('market.lab.open')} icon="chevron-forward" onPress={() => showStoredFile(file)} />
      </Row>
      <LabTable values={params} commodityId={commodityId} />
    </Card>
  );
}

/** Approved proofs: each lab report in full, newest first, and then the files that can be opened. */
export function ProofList({ proofs, commodityId }: { proofs: Proof[]; commodityId: string }) {
  const { t } = useTranslation();
  const reports = proofs.filter(({ type }) => type === 'lab_report').reverse();
  const files = proofs.filter(({ type }) => type !== 'lab_report');
  return (
    <>
      {reports.map((report) => (
        <LabReport key={report.id} report={report} commodityId={commodityId} />
      ))}
      {!reports.length && <Hint>{t('market.lab.none')}</Hint>}
      {files.length > 0 && (
        <Row wrap>
          {files.map(({ id, type, file }) => (
            <FileThumb key={id} file={file} label={t(`market.proofTypes.${type}`)} />
          ))}
        </Row>
      )}
    </>
  );
}
