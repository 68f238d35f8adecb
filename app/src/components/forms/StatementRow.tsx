import { financialYearOf } from '@agri/core/rules/dates';
import { dayRule } from '@agri/core/rules/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/useNow';
import { SubmitButton } from '../common/Button';
import { Card } from '../common/Card';
import { IconRow } from '../common/IconRow';
import { DateField } from './DateField';
import { FormSheet } from './FormSheet';
import { useForm } from './useForm';

interface Props {
  title: string;
  hint: string;
  busy: boolean;
  csvOnly?: boolean;
  onDownload: (query: { from: string; to: string; format: 'pdf' | 'csv' }) => void;
}

function PeriodSheet({ title, busy, csvOnly, onDownload, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({
    initial: { from: `${financialYearOf(today).slice(0, 4)}-04-01`, to: today },
    rules: { from: dayRule, to: dayRule },
    check: ({ from, to }) => ({ to: to < from && { problem: 'too_early', params: { earliest: from } } }),
    onSubmit: (period, intent) =>
      onDownload({ ...period, format: csvOnly || intent === 'csv' ? 'csv' : 'pdf' }),
  });
  return (
    <FormSheet
      title={title}
      form={{ ...form, busy, unsaved: false }}
      submitLabel={t(csvOnly ? 'reports.download' : 'common.period.pdf')}
      secondary={
        !csvOnly && (
          <SubmitButton look="outline" label={t('common.period.csv')} onPress={() => form.submit('csv')} />
        )
      }
      onClose={onClose}
    >
      <DateField label={t('common.period.from')} max={today} {...form.field('from')} />
      <DateField label={t('common.period.to')} max={today} {...form.field('to')} />
    </FormSheet>
  );
}

/** Asks for a period, this financial year at first, and fetches its statement as PDF or CSV. */
export function StatementRow(props: Props) {
  const [open, setOpen] = useState(false);
  return (
    <Card look="plain">
      <IconRow
        icon="document-text-outline"
        title={props.title}
        hint={props.hint}
        onPress={() => setOpen(true)}
      />
      {open && <PeriodSheet {...props} onClose={() => setOpen(false)} />}
    </Card>
  );
}
