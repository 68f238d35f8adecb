import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBankFileCsv, useBankFiles, useMakeBankFile } from '@/api/transfers';
import { IconRow, Link, Notice, Sheet, ShowMore, Stack, SubmitButton } from '../../common';
import { ConfirmSheet } from '../../forms';

/** Makes the next file for the bank, and fetches an earlier one again if its download was lost. */
export function BankFiles({ onMade }: { onMade: () => void }) {
  const { t } = useTranslation();
  const files = useBankFiles();
  const make = useMakeBankFile();
  const csv = useBankFileCsv();
  const [open, setOpen] = useState<'make' | 'earlier'>();
  const close = () => setOpen(undefined);
  const download = ({ id }: { id: string }) => csv.download({ params: { id } });
  const next = files.firstPage?.next;
  const sizeOf = ({ transfers, total }: { transfers: number; total: string }) =>
    t('transfers.desk.file.size', { count: transfers, total });
  return (
    <Stack gap="none">
      <SubmitButton
        icon="download-outline"
        label={t('transfers.desk.file.make')}
        disabled={!next?.transfers}
        onPress={() => setOpen('make')}
      />
      {!!files.data?.length && (
        <Link
          label={t('transfers.desk.file.earlier')}
          icon="chevron-forward"
          onPress={() => setOpen('earlier')}
        />
      )}
      {open === 'make' && next && (
        <ConfirmSheet
          title={t('transfers.desk.file.make')}
          text={t('transfers.desk.file.makeHint')}
          confirmLabel={sizeOf(next)}
          onConfirm={() => make.send({}).then(download).then(onMade)}
          onClose={close}
        />
      )}
      {open === 'earlier' && (
        <Sheet title={t('transfers.desk.file.earlier')} onClose={close}>
          <Notice text={t('transfers.desk.file.onlyOnce')} />
          {files.data?.map((file) => (
            <IconRow
              key={file.id}
              icon="download-outline"
              title={t('transfers.desk.file.name', { number: file.number, created_at: file.created_at })}
              hint={sizeOf(file)}
              onPress={() => download(file)}
            />
          ))}
          <ShowMore query={files} />
        </Sheet>
      )}
    </Stack>
  );
}
