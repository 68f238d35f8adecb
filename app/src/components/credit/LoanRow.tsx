import type { LoanSummary } from '@agri/core/contract/loans';
import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Hint, Row, Stack, Text } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { useAppNavigation } from '@/navigation/routes';

export function useLoanName() {
  const { t } = useTranslation();
  return ({ kind, number }: Pick<LoanSummary, 'kind' | 'number'>) =>
    t(`credit.loans.names.${kind}`, { reference: reference('loan', number) });
}

const TONES = {
  paying_out: 'waiting',
  open: 'success',
  written_off: 'error',
  closed: 'neutral',
  cancelled: 'neutral',
} as const;

export function StandingChip({ loan: { status, days_overdue } }: { loan: LoanSummary }) {
  const { t } = useTranslation();
  if (status === 'open' && days_overdue)
    return <Chip dot tone="error" label={t('credit.standing.overdue', { count: days_overdue })} />;
  return <Chip dot tone={TONES[status]} label={t(`credit.standing.${status}`)} />;
}

export function LoanRow({ loan }: { loan: LoanSummary }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const navigation = useAppNavigation();
  const nameOf = useLoanName();
  const { next_due, order_number, closed_on, days_overdue } = loan;
  return (
    <Card onPress={() => navigation.navigate('Loan', { id: loan.id })}>
      <Row spread wrap align="flex-start">
        <Stack gap="none">
          <Text bold>{nameOf(loan)}</Text>
          <Hint>
            {order_number
              ? t('credit.loans.forOrder', { reference: reference('order', order_number) })
              : t('credit.loans.takenOn', { on: loan.disbursed_on })}
          </Hint>
        </Stack>
        <StandingChip loan={loan} />
      </Row>
      <Row spread wrap>
        <Text bold size="lead">
          {rupees(next_due ? loan.principal_outstanding : loan.principal)}
        </Text>
        {next_due && (
          <Hint ink={days_overdue ? 'error' : 'secondary'}>
            {t(days_overdue ? 'credit.loans.overdue' : 'credit.loans.dueOn', {
              amount: next_due.amount,
              on: next_due.due_date,
            })}
          </Hint>
        )}
        {!!closed_on && <Hint>{t('credit.loans.closedOn', { on: closed_on })}</Hint>}
      </Row>
    </Card>
  );
}
