import type { Loan } from '@agri/core/contract/loans';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Hint, Row, Section, Stack, Text } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { partsOf } from './RepaymentEffect';

export type Transaction = Loan['transactions'][number];

interface Props {
  transactions: Transaction[];
  /** What the reader can do with one. */
  actionFor?: (transaction: Transaction) => ReactNode;
}

export function Transactions({ transactions, actionFor }: Props) {
  const { t } = useTranslation();
  const { rupees, fullDay } = useFormats();
  if (!transactions.length) return null;
  return (
    <Section title={t('credit.loan.transactions')}>
      <Card look="plain">
        {[...transactions].reverse().map((entry, index) => (
          <Fragment key={entry.id}>
            {index > 0 && <Divider />}
            <Row align="flex-start">
              <Stack gap="none" grow>
                <Text bold>{t(`credit.loan.entries.${entry.kind}`)}</Text>
                <Hint>
                  {[
                    fullDay(entry.value_on),
                    ...partsOf(entry).map(
                      (part) => `${t(`credit.split.${part}`)}\u00a0${rupees(entry[part])}`,
                    ),
                  ].join(' · ')}
                </Hint>
                {entry.reversed && <Hint ink="error">{t('credit.loan.reversed')}</Hint>}
              </Stack>
              <Stack gap="none" align="flex-end">
                <Text bold ink={entry.reversed ? 'secondary' : 'text'}>
                  {rupees(entry.amount)}
                </Text>
                {actionFor?.(entry)}
              </Stack>
            </Row>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
