import { requestedLimitRule, turnoverRule } from '@agri/core/rules/applications';
import { hundredths } from '@agri/core/rules/decimal';
import { FILE_KINDS } from '@agri/core/rules/uploads';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredFile } from '@/api/files';
import { useApply, useStatementReading } from '@/api/underwriting';
import { Body, Notice, StickyBar, SubmitButton, Text } from '@/components/common';
import { AttachmentsField, FormMessage, readWith, RupeesField, useForm } from '@/components/forms';
import { announce } from '@/context/announcements';
import { useFormats } from '@/hooks/useFormats';

function StatementPreview({ file }: { file: StoredFile }) {
  const { t } = useTranslation();
  const { data } = useStatementReading(file.file_path);
  if (!data) return null;
  if (!data.readable)
    return <Notice title={t('underwriting.apply.unread')} text={data.message ?? undefined} />;
  return (
    <Notice
      tone="success"
      title={t('underwriting.apply.read', { count: data.rows ?? 0 })}
      text={t('underwriting.apply.readFigures', {
        from: data.first_date,
        to: data.last_date,
        credits: data.total_credits,
        debits: data.total_debits,
      })}
    />
  );
}

/** `children` follow the fields. */
export function ApplicationForm({ currentLimit, children }: { currentLimit: string; children: ReactNode }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const apply = useApply();
  const hasLimit = hundredths(currentLimit) > 0;
  const form = useForm({
    initial: { annual_turnover: '', requested_limit: '', statement: [] as StoredFile[] },
    rules: { annual_turnover: turnoverRule, requested_limit: requestedLimitRule },
    check: ({ requested_limit, statement }) => ({
      requested_limit: (readWith(requestedLimitRule, requested_limit) ?? Infinity) <=
        hundredths(currentLimit) && {
        problem: 'not_above_limit',
        params: { limit: currentLimit },
      },
      statement: statement.length === 0 && t('underwriting.apply.statementNeeded'),
    }),
    draft: 'credit-application',
    onSubmit: async ({ statement: [file], ...figures }) => {
      await apply.send({ body: { ...figures, statement_path: file?.file_path ?? '' } });
      announce(t('underwriting.apply.sent'));
    },
  });
  const [file] = form.values.statement;

  return (
    <>
      <Body>
        <Text ink="secondary">{t('underwriting.apply.intro')}</Text>
        <RupeesField
          label={t('underwriting.apply.turnover')}
          hint={t('underwriting.apply.turnoverHint')}
          {...form.field('annual_turnover')}
        />
        <RupeesField
          label={t('underwriting.apply.limit')}
          hint={hasLimit ? t('underwriting.apply.limitHint', { limit: rupees(currentLimit) }) : undefined}
          {...form.field('requested_limit')}
        />
        <AttachmentsField
          label={t('underwriting.statement.title')}
          hint={t('underwriting.apply.statementHint')}
          max={1}
          kinds={[...FILE_KINDS]}
          {...form.field('statement')}
        />
        {file && <StatementPreview file={file} />}
        {children}
      </Body>
      <StickyBar above={<FormMessage form={form} />}>
        <SubmitButton grow label={t('underwriting.apply.submit')} busy={form.busy} onPress={form.submit} />
      </StickyBar>
    </>
  );
}
