import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportLots, useImportTemplate } from '@/api/own-lots';
import { newKey } from '@/api/writes';
import {
  Body,
  Card,
  EmptyState,
  Fact,
  Page,
  ProgressBar,
  RefusalNotice,
  StickyBar,
  SubmitButton,
} from '@/components/common';
import { ImportPreview } from '@/components/selling/ImportPreview';
import { announce } from '@/context/announcements';
import { type ChosenFile, chooseFiles } from '@/device/choose-files';
import { useAppNavigation } from '@/navigation/routes';

function HowToImport() {
  const { t } = useTranslation();
  const template = useImportTemplate();
  return (
    <Body>
      <EmptyState icon="grid-outline" title={t('lots.import.howTitle')} hint={t('lots.import.how')} />
      <Card look="cream">
        <Fact icon="checkmark-circle-outline" ink="brown" label={t('lots.import.needed')} />
        <Fact icon="add-circle-outline" ink="brown" label={t('lots.import.optional')} />
      </Card>
      <SubmitButton
        look="outline"
        icon="download-outline"
        label={t('lots.import.template')}
        busy={template.busy}
        onPress={() => template.download({})}
      />
    </Body>
  );
}

export default function LotImportScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // One key for each choice of a file, so that trying again after a lost answer lists nothing twice.
  const [chosen, setChosen] = useState<{ file: ChosenFile; key: string }>();
  const preview = useImportLots();
  const listing = useImportLots(chosen?.key);
  const read = preview.answer;

  async function choose() {
    const files = await chooseFiles('file', ['sheet']).catch(() => 'denied' as const);
    if (files === 'denied') announce(t('common.files.filesDenied'));
    const [file] = files === 'denied' ? [] : files;
    if (!file) return;
    setChosen({ file, key: newKey() });
    listing.reset();
    preview.upload(file, { query: { dry_run: 'true' } });
  }

  const list = (file: ChosenFile) =>
    listing.upload(file, { query: { skip_errors: 'true' } }, ({ items }) => {
      announce(t('lots.import.listed', { count: items.length }));
      navigation.goBack();
    });

  const ready = read?.items.length ?? 0;
  return (
    <Page title={t('lots.import.title')}>
      {read && chosen ? <ImportPreview name={chosen.file.name} read={read} /> : <HowToImport />}
      <StickyBar
        above={
          preview.busy ? (
            <ProgressBar label={t('lots.import.reading')} share={preview.progress} />
          ) : (
            <RefusalNotice refusal={preview.refusal ?? listing.refusal} />
          )
        }
      >
        <SubmitButton
          grow={!ready}
          look={ready ? 'outline' : 'filled'}
          label={t(read ? 'lots.import.chooseAnother' : 'lots.import.choose')}
          busy={preview.busy}
          disabled={listing.busy}
          onPress={() => void choose()}
        />
        {ready > 0 && chosen && (
          <SubmitButton
            grow
            label={t('lots.import.list', { count: ready })}
            busy={listing.busy}
            onPress={() => list(chosen.file)}
          />
        )}
      </StickyBar>
    </Page>
  );
}
