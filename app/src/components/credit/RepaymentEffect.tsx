import type { Loan, RepaymentPreview } from '@agri/core/contract/loans';
import { hundredths } from '@agri/core/rules/decimal';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Text, ValueRow } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';

/** In the order in which a reader expects them. Parts that come to nothing are left out. */
export function partsOf(split: Pick<RepaymentPreview, 'principal' | 'interest' | 'charges' | 'surplus'>) {
  return (['principal', 'interest', 'charges', 'surplus'] as const).filter((part) => hundredths(split[part]));
}

export function RepaymentEffect({ loan, preview }: { loan: Loan; preview: RepaymentPreview }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const { next_due } = preview;
  const staysOverdue = hundredths(preview.overdue_after) > 0;
  return (
    <>
      <Card look="cream" label={t('credit.repay.goesTo')}>
        <Text bold>{t('credit.repay.goesTo')}</Text>
        {partsOf(preview).map((part) => (
          <ValueRow key={part} label={t(`credit.split.${part}`)} value={rupees(preview[part])} />
        ))}
      </Card>
      {preview.closes_loan ? (
        <Notice tone="success" text={t('credit.repay.closes')} />
      ) : (
        <Card look="plain" label={t('credit.repay.afterwards')}>
          <Text bold>{t('credit.repay.afterwards')}</Text>
          <ValueRow label={t('credit.loan.principalLeft')} value={rupees(preview.principal_after)} />
          {next_due && (
            <ValueRow
              label={
                staysOverdue
                  ? t('credit.repay.stillOverdue')
                  : t('credit.repay.nextDue', { on: next_due.due_date })
              }
              value={rupees(next_due.amount)}
              ink={staysOverdue ? 'error' : undefined}
            />
          )}
          {loan.kind === 'instant' && (
            <ValueRow label={t('credit.repay.emisLeft')} value={preview.instalments_left} />
          )}
        </Card>
      )}
    </>
  );
}
