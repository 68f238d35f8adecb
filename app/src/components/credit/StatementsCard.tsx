import { useTranslation } from 'react-i18next';
import { useDownload } from '@/api/files';
import { StatementRow } from '@/components/forms';

export function StatementsCard() {
  const { t } = useTranslation();
  const { download, busy } = useDownload('GET /credit-statement');
  return (
    <StatementRow
      title={t('credit.papers.statements')}
      hint={t('credit.papers.statementsHint')}
      busy={busy}
      onDownload={(query) => download({ query })}
    />
  );
}
