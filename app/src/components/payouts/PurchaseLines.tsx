import { hundredths } from '@agri/core/rules/decimal';
import { useTranslation } from 'react-i18next';
import type { ReceivableDetail } from '@/api/receivables';
import { useFormats } from '@/hooks/useFormats';
import { Card, Hint, Section, TotalRow, ValueRow } from '../common';

export function PurchaseLines({ receivable }: { receivable: ReceivableDetail }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const { qty, supplier_price, deduction, tax_amount, due_date } = receivable;
  return (
    <Section title={t('receivables.howMade')}>
      <Card look="plain">
        <ValueRow
          label={t('receivables.goods', { qty, supplier_price })}
          value={rupees(receivable.goods_amount)}
        />
        {hundredths(deduction) > 0 && (
          <ValueRow label={t('receivables.deduction')} value={rupees(-hundredths(deduction))} />
        )}
        {hundredths(tax_amount) > 0 && <ValueRow label={t('receivables.tax')} value={rupees(tax_amount)} />}
        <TotalRow label={t('common.total')} value={rupees(receivable.amount)} />
      </Card>
      {receivable.status === 'open' && (
        <Hint>
          {t(receivable.due_date_final ? 'receivables.dueFinal' : 'receivables.dueProvisional', { due_date })}
        </Hint>
      )}
    </Section>
  );
}
