import type { KeyFacts } from '@agri/core/contract/key-facts';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Hint, Text, ValueRow } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';

function Repayments({ facts: { schedule } }: { facts: KeyFacts }) {
  const { t } = useTranslation();
  const { rupees, fullDay } = useFormats();
  return schedule.map(({ number, due_date, amount, principal, interest }) => (
    <ValueRow
      key={number}
      label={schedule.length === 1 ? t('credit.facts.repayBy', { on: due_date }) : fullDay(due_date)}
      hint={t('credit.loan.payoffParts', { principal, interest })}
      value={rupees(amount)}
    />
  ));
}

/** Everything that a borrower must be told before a draw or a loan. */
export function KeyFactsCard({ facts }: { facts: KeyFacts }) {
  const { t } = useTranslation();
  const { rupees, percent } = useFormats();
  return (
    <Card label={t('credit.facts.title')}>
      <Text bold size="lead">
        {t('credit.facts.title')}
      </Text>
      <ValueRow label={t(`credit.facts.amount.${facts.kind}`)} value={rupees(facts.principal)} />
      <ValueRow label={t('credit.facts.fee')} value={rupees(facts.fee)} />
      <ValueRow bold label={t(`credit.facts.netPayout.${facts.kind}`)} value={rupees(facts.net_payout)} />
      <Divider />
      <ValueRow
        label={t('credit.facts.rate')}
        value={t('credit.facts.perYear', { rate: facts.annual_rate_pct })}
      />
      <Repayments facts={facts} />
      <ValueRow label={t('credit.facts.totalCost')} value={rupees(facts.total_cost)} />
      <ValueRow bold label={t('credit.facts.total')} value={rupees(facts.total_repayable)} />
      <Divider />
      <ValueRow bold label={t('credit.facts.apr')} value={percent(facts.apr_pct)} />
      <ValueRow
        label={t('credit.facts.lateCharge')}
        value={t('credit.facts.lateChargeRate', { rate: facts.late_rate_pct })}
      />
      <ValueRow label={t('credit.facts.prepayment')} value={t('credit.facts.free')} />
      <Divider />
      <Hint>{t('credit.facts.coolingOff', { until: facts.cooling_off_until })}</Hint>
      <Hint>
        {t('credit.facts.parties', {
          lender: facts.lender,
          proposal: facts.proposal_number,
          contact: facts.grievance_contact,
        })}
      </Hint>
    </Card>
  );
}
