import type { Loan } from '@agri/core/contract/loans';
import { hundredths } from '@agri/core/rules/decimal';
import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Figure, Hint, Link, Notice, Row, SubmitButton } from '@/components/common';
import { colors, radius } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useAppNavigation } from '@/navigation/routes';
import { StandingChip } from './LoanRow';

export function LoanOverview({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const navigation = useAppNavigation();
  const { schedule, order_id, order_number } = loan;
  const paid = schedule.filter((row) => row.settled_on).length;
  return (
    <Card>
      <Row spread wrap align="flex-start">
        <Figure
          size="display"
          label={t('credit.loan.principalLeft')}
          value={rupees(loan.principal_outstanding)}
        />
        <StandingChip loan={loan} />
      </Row>
      {schedule.length > 1 && (
        <Row gap="xs" aria-hidden>
          {schedule.map((row) => (
            <View
              key={row.number}
              style={[styles.step, row.settled_on ? styles.paid : row.days_late > 0 && styles.late]}
            />
          ))}
        </Row>
      )}
      <Row spread wrap>
        <Hint ink="text">
          {loan.kind === 'draw'
            ? t('credit.loan.drawTerm', { days: loan.tenor, on: loan.disbursed_on })
            : t('credit.loan.emisPaid', { paid, total: schedule.length })}
        </Hint>
        <Hint>{t('credit.loan.terms', { principal: loan.principal, rate: loan.annual_rate_pct })}</Hint>
      </Row>
      {!!order_id && !!order_number && (
        <Row>
          <Link
            label={t('credit.loan.openOrder', { reference: reference('order', order_number) })}
            onPress={() => navigation.navigate('Order', { id: order_id })}
          />
        </Row>
      )}
    </Card>
  );
}

/** Whatever is unusual about a loan, and what the borrower can do about it. */
export function LoanNotices({ loan, onLeave }: { loan: Loan; onLeave: () => void }) {
  const { t } = useTranslation();
  const { status, overpaid } = loan;
  return (
    <>
      {status === 'paying_out' && <Notice text={t('credit.loan.payingOut')} />}
      {status === 'cancelled' && <Notice text={t('credit.loan.cancelled')} />}
      {status === 'written_off' && <Notice tone="error" text={t('credit.loan.writtenOff')} />}
      {status === 'open' && loan.days_overdue > 0 && (
        <Notice
          tone="error"
          text={t('credit.loan.overdue', { amount: loan.overdue_amount, rate: loan.late_rate_pct })}
        />
      )}
      {hundredths(overpaid) > 0 && (
        <Notice
          tone="success"
          text={t(hundredths(loan.owed_back) ? 'credit.loan.owedBack' : 'credit.loan.handedBack', {
            amount: overpaid,
          })}
        />
      )}
      {loan.actions.cool_off && (
        <Notice tone="neutral" text={t('credit.loan.coolingOff', { until: loan.cooling_off_until })}>
          <Row>
            <Link label={t('credit.loan.coolOff')} onPress={onLeave} />
          </Row>
        </Notice>
      )}
    </>
  );
}

export function PayoffCard({ loan, onPayOff }: { loan: Loan; onPayOff: () => void }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const { charges_outstanding: charges, recoverable } = loan;
  const parts = [
    t('credit.loan.payoffParts', {
      principal: loan.principal_outstanding,
      interest: loan.interest_outstanding,
    }),
    hundredths(charges) && t('credit.loan.charges', { charges }),
    hundredths(recoverable) && t('credit.loan.recoverable', { amount: recoverable }),
  ];
  return (
    <Card look="plain">
      <Row spread>
        <Figure
          size="title"
          label={t('credit.loan.payoffToday', { on: loan.as_of })}
          value={rupees(loan.payoff_amount)}
        />
        <SubmitButton small look="outline" label={t('credit.loan.payOff')} onPress={onPayOff} />
      </Row>
      <Hint>{parts.filter(Boolean).join(' + ')}</Hint>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 8, borderRadius: radius.sm, backgroundColor: colors.hairline },
  paid: { backgroundColor: colors.bar },
  late: { backgroundColor: colors.error },
});
