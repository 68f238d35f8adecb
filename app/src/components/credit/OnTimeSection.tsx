import type { HistoryMonth } from '@agri/core/contract/credit';
import { hundredths, sum } from '@agri/core/rules/decimal';
import { HUNDRED_PERCENT } from '@agri/core/rules/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreditHistory } from '@/api/credit';
import { BarChart } from '@/components/charts/BarChart';
import { Card, Divider, Hint, Loaded, Row, Section, Stack, Text, Touchable } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { useAppNavigation } from '@/navigation/routes';

function PaymentRow({ payment }: { payment: HistoryMonth['payments'][number] }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const navigation = useAppNavigation();
  const { kind, reference, days_late, missed } = payment;
  const late = missed ? t('credit.history.missed') : t('credit.history.late', { count: days_late });
  return (
    <Touchable
      onPress={() =>
        navigation.navigate(kind === 'cash_order' ? 'Order' : 'Loan', { id: payment.subject_id })
      }
    >
      <Row>
        <Stack gap="none" grow>
          <Text>{t(`credit.history.kinds.${kind}`, { reference })}</Text>
          <Hint>{t('credit.history.dueOn', { on: payment.due_on })}</Hint>
        </Stack>
        <Stack gap="none">
          <Text align="right">{rupees(payment.amount)}</Text>
          <Hint align="right" ink={days_late ? 'error' : 'action'}>
            {days_late ? late : t('credit.history.onTime')}
          </Hint>
        </Stack>
      </Row>
    </Touchable>
  );
}

function MonthPayments({ month: { month, due, on_time, payments } }: { month: HistoryMonth }) {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <Text bold>
        {t(due ? 'credit.history.month' : 'credit.history.quietMonth', { month, due, onTime: on_time })}
      </Text>
      {payments.map((payment) => (
        <PaymentRow key={payment.subject_id + payment.due_on} payment={payment} />
      ))}
    </>
  );
}

function OnTimeChart({ months }: { months: HistoryMonth[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [selected, setSelected] = useState<number>();
  const chosen = selected === undefined ? undefined : months[selected];
  return (
    <>
      <BarChart
        bars={months.map(({ month, on_time_pct }) => ({
          label: formats.month(month),
          values: [on_time_pct === null ? null : hundredths(on_time_pct)],
        }))}
        format={(share) => `${Math.round(share / 100)}%`}
        ceiling={HUNDRED_PERCENT}
        height={130}
        selected={selected}
        onSelect={(index) => setSelected(index === selected ? undefined : index)}
      />
      <Hint>{t('credit.history.caption', { from: months[0]?.month, to: months.at(-1)?.month })}</Hint>
      {chosen && <MonthPayments month={chosen} />}
    </>
  );
}

/** Twelve months of paying on time. Tapping a month lists the payments behind it. */
export function OnTimeSection() {
  const { t } = useTranslation();
  const history = useCreditHistory();
  const months = history.data?.items ?? [];
  const due = sum(months.map((month) => month.due));
  const onTime = sum(months.map((month) => month.on_time));
  return (
    <Section
      title={t('credit.history.title')}
      aside={due ? t('credit.history.count', { due, onTime }) : undefined}
    >
      <Loaded query={history}>
        {() => (
          <Card look="plain">
            {due ? <OnTimeChart months={months} /> : <Hint>{t('credit.history.none')}</Hint>}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
