import { hundredths, sum } from '@agri/core/rules/decimal';
import { useTranslation } from 'react-i18next';
import { useLoanBook } from '@/api/credit-desk';
import { useDownload } from '@/api/files';
import {
  Card,
  Loaded,
  ProgressBar,
  Section,
  Stack,
  StatTiles,
  SubmitButton,
  ValueRow,
} from '@/components/common';
import { useFormats } from '@/hooks/useFormats';

export function Exposure() {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const { download, busy } = useDownload('GET /ops/loan-book/export');
  return (
    <Loaded query={useLoanBook()}>
      {({ limits, draws, instant_loans, written_off, ageing }) => (
        <Section title={t('creditDesk.book.title')}>
          <StatTiles
            tiles={[
              { value: rupees(limits), label: t('creditDesk.book.limits') },
              { value: rupees(draws.principal), label: t('creditDesk.book.draws') },
            ]}
          />
          <StatTiles
            tiles={[
              { value: rupees(instant_loans.principal), label: t('creditDesk.book.instantLoans') },
              { value: rupees(written_off.principal), label: t('creditDesk.book.writtenOff') },
            ]}
          />
          <Card look="plain" label={t('creditDesk.book.ageing')}>
            {ageing.map(({ asset_class, count, principal }) => (
              <Stack key={asset_class} gap="xs">
                <ValueRow
                  bold={count > 0}
                  label={t(`creditDesk.classes.${asset_class}`)}
                  hint={`${t(`creditDesk.ages.${asset_class}`)} · ${t('creditDesk.book.accounts', { count })}`}
                  value={rupees(principal)}
                />
                {count > 0 && (
                  <ProgressBar
                    color={asset_class === 'standard' ? 'green' : 'red'}
                    label={t(`creditDesk.classes.${asset_class}`)}
                    share={hundredths(principal) / sum(ageing.map((each) => hundredths(each.principal)))}
                  />
                )}
              </Stack>
            ))}
          </Card>
          <SubmitButton
            small
            look="outline"
            icon="download-outline"
            label={t('creditDesk.book.export')}
            busy={busy}
            onPress={() => download({})}
          />
        </Section>
      )}
    </Loaded>
  );
}
