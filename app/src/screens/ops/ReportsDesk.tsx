import { REPORTS } from '@agri/core/rules/documents';
import { useTranslation } from 'react-i18next';
import { useReport } from '@/api/documents';
import { Body, Hint } from '@/components/common';
import { StatementRow } from '@/components/forms';
import { DeskPage } from '@/components/ops';

export default function ReportsDesk() {
  const { t } = useTranslation();
  const { download, busy } = useReport();
  return (
    <DeskPage>
      <Body>
        <Hint>{t('reports.hint')}</Hint>
        {REPORTS.map((name) => (
          <StatementRow
            key={name}
            csvOnly
            title={t(`reports.names.${name}`)}
            hint={t(`reports.hints.${name}`)}
            busy={busy}
            onDownload={({ from, to }) => download({ params: { name }, query: { from, to } })}
          />
        ))}
      </Body>
    </DeskPage>
  );
}
