import type { Statement } from '@agri/core/contract/underwriting';
import { addMonths, monthOf } from '@agri/core/rules/dates';
import { hundredths } from '@agri/core/rules/decimal';
import { LAKH } from '@agri/core/rules/money';
import { useTranslation } from 'react-i18next';
import { showStoredFile, type StoredFile } from '@/api/files';
import { BarChart } from '@/components/charts/BarChart';
import { Link, Notice, ValueRow } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { Panel } from './Panels';

const CHARTED_MONTHS = 12;

/** The latest months of the statement, with those that had no entries. */
function chartedMonths({ first_date, last_date }: Statement): string[] {
  if (!first_date || !last_date) return [];
  const latest = Array.from({ length: CHARTED_MONTHS }, (_, index) =>
    monthOf(addMonths(last_date, index + 1 - CHARTED_MONTHS)),
  );
  return latest.filter((month) => month >= monthOf(first_date));
}

function Figures({ statement }: { statement: Statement }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { balance_adds_up, returned_items } = statement;
  const bars = chartedMonths(statement).map((month) => {
    const totals = statement.months.find((each) => each.month === month);
    return {
      label: formats.month(month),
      values: [hundredths(totals?.credits ?? 0), hundredths(totals?.debits ?? 0)],
    };
  });
  return (
    <>
      <BarChart
        bars={bars}
        seriesNames={[t('underwriting.statement.total_credits'), t('underwriting.statement.total_debits')]}
        format={(paise) => (paise / LAKH).toFixed(1)}
        formatInFull={formats.rupees}
        caption={t('underwriting.statement.period', { to: statement.last_date })}
        height={220}
      />
      {(['total_credits', 'total_debits', 'average_balance', 'closing_balance'] as const).map((name) => {
        const figure = statement[name];
        return (
          figure !== null && (
            <ValueRow key={name} label={t(`underwriting.statement.${name}`)} value={formats.rupees(figure)} />
          )
        );
      })}
      {returned_items !== null && (
        <ValueRow
          label={t('underwriting.statement.returned')}
          value={String(returned_items)}
          bold={returned_items > 0}
          ink={returned_items > 0 ? 'error' : undefined}
        />
      )}
      {balance_adds_up === false ? (
        <Notice tone="error" text={t('underwriting.statement.breaks', { row: statement.first_break_row })} />
      ) : (
        <Notice
          text={t(balance_adds_up ? 'underwriting.statement.addsUp' : 'underwriting.statement.noBalances')}
        />
      )}
    </>
  );
}

export function StatementPanel({ statement, file }: { statement: Statement; file: StoredFile | null }) {
  const { t } = useTranslation();
  const open = file && <Link label={t('underwriting.statement.open')} onPress={() => showStoredFile(file)} />;
  return (
    <Panel title={t('underwriting.statement.title')} aside={open}>
      {statement.readable ? (
        <Figures statement={statement} />
      ) : (
        <Notice title={t('underwriting.statement.unread')} text={statement.message ?? undefined} />
      )}
    </Panel>
  );
}
