import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useArchive, useArchivedPdf } from '@/api/privacy';
import { Card, Hint, IconRow, PagedList, SearchField, Stack } from '@/components/common';
import { DeskPage } from '@/components/ops';
import { useSettled } from '@/hooks/useSettled';

export default function ArchiveDesk() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const papers = useArchive(useSettled(typed).trim() || undefined);
  const pdf = useArchivedPdf();
  return (
    <DeskPage>
      <PagedList
        query={papers}
        header={
          <Stack gap="sm">
            <SearchField label={t('privacy.archive.search')} value={typed} onChange={setTyped} />
            <Hint>{t('privacy.archive.hint')}</Hint>
          </Stack>
        }
        empty={{ icon: 'archive-outline', title: t('privacy.archive.empty') }}
        renderItem={({ id, kind, reference, party_name, issued_on, kept_until }) => (
          <Card look="plain">
            <IconRow
              icon="download-outline"
              title={`${t(`privacy.archive.kinds.${kind}`)} ${reference} · ${party_name}`}
              hint={t('privacy.archive.dates', { issued_on, kept_until })}
              disabled={pdf.busy}
              onPress={() => pdf.download({ params: { id } })}
            />
          </Card>
        )}
      />
    </DeskPage>
  );
}
