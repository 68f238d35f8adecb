import type { Loan } from '@agri/core/contract/loans';
import { daysBetween } from '@agri/core/rules/dates';
import { hundredths } from '@agri/core/rules/decimal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hint, Icon, Row, Section, Stack, Text } from '@/components/common';
import { colors, type Ink, radius, space } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';

type Scheduled = Pick<Loan, 'schedule' | 'next_due' | 'as_of'>;
type Instalment = Loan['schedule'][number];
type State = 'paid' | 'overdue' | 'next' | 'upcoming';

const LOOKS: Record<State, { ink: Ink; numberInk: Ink; disc: string; row?: string }> = {
  paid: { ink: 'action', numberInk: 'white', disc: colors.action },
  overdue: { ink: 'error', numberInk: 'white', disc: colors.error, row: colors.errorTint },
  next: { ink: 'brown', numberInk: 'text', disc: colors.outline, row: colors.waitingTint },
  upcoming: { ink: 'secondary', numberInk: 'secondary', disc: colors.track },
};

function stateOf(row: Instalment, { next_due }: Scheduled): State {
  if (row.settled_on) return 'paid';
  if (row.days_late) return 'overdue';
  return row.due_date === next_due?.due_date ? 'next' : 'upcoming';
}

function InstalmentRow({ row, loan }: { row: Instalment; loan: Scheduled }) {
  const { t } = useTranslation();
  const { rupees, fullDay } = useFormats();
  const state = stateOf(row, loan);
  const { ink, numberInk, disc, row: backgroundColor } = LOOKS[state];
  const daysLeft = daysBetween(loan.as_of, row.due_date);
  const words: Record<State, string> = {
    paid: row.days_late ? t('credit.loan.paidLate', { count: row.days_late }) : t('credit.loan.paid'),
    overdue: t('credit.standing.overdue', { count: row.days_late }),
    next: daysLeft ? t('credit.loan.dueIn', { count: daysLeft }) : t('credit.line.dueToday'),
    upcoming: t('credit.loan.upcoming'),
  };
  const parts = [
    rupees(row.principal),
    rupees(row.interest),
    hundredths(row.charges) && t('credit.loan.charges', { charges: row.charges }),
  ];
  return (
    <Row gap="md" style={[styles.row, { backgroundColor }]}>
      <View style={[styles.disc, { backgroundColor: disc }]}>
        {state === 'paid' ? (
          <Icon name="checkmark" size={16} ink="white" />
        ) : (
          <Hint ink={numberInk}>{row.number}</Hint>
        )}
      </View>
      <Stack gap="none" grow>
        <Text bold>{fullDay(row.due_date)}</Text>
        <Hint>{parts.filter(Boolean).join(' + ')}</Hint>
      </Stack>
      <Stack gap="none">
        <Text bold align="right">
          {rupees(row.amount)}
        </Text>
        <Hint align="right" ink={ink}>
          {words[state]}
        </Hint>
        {state !== 'paid' && row.unpaid !== row.amount && (
          <Hint align="right">{t('credit.loan.leftToPay', { amount: row.unpaid })}</Hint>
        )}
      </Stack>
    </Row>
  );
}

export function Schedule({ loan }: { loan: Scheduled }) {
  const { t } = useTranslation();
  if (!loan.schedule.length) return null;
  return (
    <Section title={t('credit.loan.schedule')} aside={t('credit.loan.scheduleKey')}>
      <Stack gap="xs">
        {loan.schedule.map((row) => (
          <InstalmentRow key={row.number} row={row} loan={loan} />
        ))}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.sm, borderRadius: radius.md },
  disc: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
