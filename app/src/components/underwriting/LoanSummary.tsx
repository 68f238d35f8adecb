import type { costOf } from '@agri/core/rules/loans/cost';
import type { Paise } from '@agri/core/rules/money';
import { useTranslation } from 'react-i18next';
import type { LoanOffer } from '@/api/underwriting';
import { Card, Divider, Figure, Link, Row, Section, Stack, ValueRow } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';

interface Props {
  offer: LoanOffer;
  principal: Paise;
  cost: ReturnType<typeof costOf>;
  onFullStatement: () => void;
}

/** What the chosen loan pays out and costs, by the same engine that will run it. */
export function LoanSummary({ offer, principal, cost, onFullStatement }: Props) {
  const { t } = useTranslation();
  const { rupees, percent } = useFormats();
  const { schedule } = cost;
  const last = schedule.at(-1);
  return (
    <>
      <Card look="tint">
        <Row wrap>
          <Stack grow>
            <Figure
              align="center"
              size="title"
              ink="action"
              label={t('underwriting.loan.youReceive')}
              value={rupees(cost.net_payout)}
            />
          </Stack>
          <Stack grow>
            <Figure align="center" size="title" label={t('underwriting.loan.emi')} value={rupees(cost.emi)} />
          </Stack>
        </Row>
      </Card>
      <Card>
        <Section
          title={t('underwriting.loan.keyFacts')}
          aside={<Link label={t('underwriting.loan.fullStatement')} onPress={onFullStatement} />}
        >
          <ValueRow label={t('underwriting.loan.amount')} value={rupees(principal)} />
          <ValueRow
            label={t('underwriting.loan.fee', { rate: offer.fee_pct })}
            value={rupees(cost.net_payout - principal)}
          />
          <ValueRow bold label={t('underwriting.loan.youReceive')} value={rupees(cost.net_payout)} />
          <Divider />
          <ValueRow
            label={t('underwriting.loan.rate')}
            value={t('underwriting.loan.aYear', { rate: offer.annual_rate_pct })}
          />
          <ValueRow
            label={t('underwriting.loan.emis', { count: schedule.length - 1, on: schedule[0]?.due_date })}
            value={t('underwriting.loan.each', { amount: cost.emi })}
          />
          {last && (
            <ValueRow
              label={t('underwriting.loan.lastEmi', { on: last.due_date })}
              value={rupees(last.amount)}
            />
          )}
          <ValueRow label={t('underwriting.loan.interest')} value={rupees(cost.total_interest)} />
          <ValueRow bold label={t('underwriting.loan.toRepay')} value={rupees(cost.total_repayable)} />
          <Divider />
          <ValueRow
            bold
            label={t('underwriting.loan.apr')}
            hint={t('underwriting.loan.aprHint')}
            value={percent(cost.apr_pct)}
          />
        </Section>
      </Card>
    </>
  );
}
