import { useTranslation } from 'react-i18next';
import { useDownload } from '@/api/files';
import { Card, IconRow, Row, SubmitButton } from '@/components/common';

function Download({ format }: { format: 'pdf' | 'csv' }) {
  const { download, busy } = useDownload('GET /credit-statement');
  return (
    <SubmitButton
      grow
      small
      look="outline"
      icon="download-outline"
      label={format.toUpperCase()}
      busy={busy}
      onPress={() => download({ query: { format } })}
    />
  );
}

export function StatementsCard() {
  const { t } = useTranslation();
  return (
    <Card look="plain" label={t('credit.papers.statements')}>
      <IconRow
        icon="document-text-outline"
        title={t('credit.papers.statements')}
        hint={t('credit.papers.statementsHint')}
      />
      <Row>
        <Download format="pdf" />
        <Download format="csv" />
      </Row>
    </Card>
  );
}
