import { hundredths, ratio, shortDecimal, sum } from '@agri/core/rules/decimal';
import { LAKH } from '@agri/core/rules/money';
import { useTranslation } from 'react-i18next';
import type { SupplierOverview } from '@/api/receivables';
import { useFormats } from '@/hooks/useFormats';
import { BarChart } from '../charts/BarChart';
import { Card, Section } from '../common';

const inLakh = (paise: number) => shortDecimal(10 * ratio([paise, 10], LAKH));

export function MonthlySales({ months }: { months: SupplierOverview['monthly_sales'] }) {
  const { t } = useTranslation();
  const { month, rupees } = useFormats();
  const total = sum(months.map(({ amount }) => hundredths(amount)));
  if (!total) return null;
  return (
    <Section title={t('receivables.sales.title')} aside={t('receivables.sales.total', { total })}>
      <Card look="plain">
        <BarChart
          bars={months.map((sold) => ({ label: month(sold.month), values: [hundredths(sold.amount)] }))}
          format={inLakh}
          formatInFull={rupees}
          caption={t('receivables.sales.caption', { from: months[0]?.month, to: months.at(-1)?.month })}
        />
      </Card>
    </Section>
  );
}
