import type { CreditLine } from '@agri/core/contract/credit';
import { daysBetween } from '@agri/core/rules/dates';
import { hundredths } from '@agri/core/rules/decimal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  Figure,
  Hint,
  Link,
  Notice,
  ProgressBar,
  Row,
  SubmitButton,
} from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/routes';
import { AwaitedRepayments } from './AwaitedRepayments';
import { RepaySheet } from './RepaySheet';

function NextDue({ due, onRepay }: { due: NonNullable<CreditLine['next_due']>; onRepay: () => void }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const on = due.due_date;
  const count = daysBetween(useToday(), on);
  const coming = count ? t('credit.line.nextDue', { on, count }) : t('credit.line.dueToday');
  return (
    <Row spread>
      <Figure
        label={count < 0 ? t('credit.line.overdueSince', { on }) : coming}
        value={rupees(due.amount)}
        ink={count < 0 ? 'error' : 'text'}
      />
      <SubmitButton small label={t('credit.repay.action')} onPress={onRepay} />
    </Row>
  );
}

export function LineCard({ line }: { line: CreditLine }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const navigation = useAppNavigation();
  const [repaying, setRepaying] = useState<string | null>(null);
  const { limit, used, next_due } = line;
  return (
    <>
      <Card label={t('credit.line.title')}>
        <Row spread align="flex-start">
          <Figure size="title" label={t('credit.line.title')} value={rupees(limit)} />
          <Link label={t('credit.line.askMore')} onPress={() => navigation.navigate('CreditApplication')} />
        </Row>
        <ProgressBar
          color="brown"
          share={hundredths(used) / hundredths(limit)}
          label={t('credit.line.usage', { used, limit })}
        />
        <Row spread>
          <Figure label={t('credit.line.used')} value={rupees(used)} />
          <Figure
            align="right"
            ink="action"
            label={t('credit.line.available')}
            value={rupees(line.available)}
          />
        </Row>
        {!!line.blocked && <Notice tone="error" text={line.blocked} />}
        <Divider />
        {next_due ? (
          <NextDue due={next_due} onRepay={() => setRepaying(next_due.loan_id)} />
        ) : (
          <Hint>{t('credit.line.nothingDue')}</Hint>
        )}
        {!!repaying && <RepaySheet id={repaying} start="due" onClose={() => setRepaying(null)} />}
      </Card>
      {next_due && !repaying && <AwaitedRepayments loanId={next_due.loan_id} />}
    </>
  );
}
