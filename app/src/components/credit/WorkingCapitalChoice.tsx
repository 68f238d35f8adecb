import type { WorkingCapitalOption } from '@agri/core/contract/key-facts';
import { hundredths } from '@agri/core/rules/decimal';
import { DRAW_TENORS, type DrawTenor } from '@agri/core/rules/loans/terms';
import { useTranslation } from 'react-i18next';
import { useWorkingCapital } from '@/api/credit';
import { Hint, Link, Loaded, Notice, RadioCard, Row, Segments, Stack } from '@/components/common';
import { Checkbox, Field } from '@/components/forms';
import { useAppNavigation } from '@/navigation/routes';
import { KeyFactsCard } from './KeyFactsCard';

export interface DrawTerms {
  tenor_days: DrawTenor;
  accept_terms: boolean;
  /** What the key facts showed when they were accepted. */
  expected_cost?: string;
}

interface TermsProps {
  terms: DrawTerms;
  onChange: (terms: DrawTerms) => void;
}

function WhyNot({ option: { blocked, available, needed } }: { option: WorkingCapitalOption }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!blocked) return null;

  const isShort = blocked.code === 'credit_short';
  const toFinance = () => navigation.popTo('Home', { screen: 'Finance' });
  const toApplication = () => navigation.navigate('CreditApplication');
  return (
    <>
      <Notice
        tone={blocked.code === 'no_credit_line' ? 'neutral' : 'error'}
        title={
          isShort
            ? t('credit.choice.shortBy', { amount: hundredths(needed) - hundredths(available) })
            : undefined
        }
        text={blocked.message}
      />
      <Row spread wrap>
        {isShort && <Link label={t('credit.choice.freeUp')} onPress={toFinance} />}
        {isShort && <Link label={t('credit.line.askMore')} onPress={toApplication} />}
        {blocked.code === 'in_arrears' && (
          <Link label={t('credit.choice.repayOverdue')} onPress={toFinance} />
        )}
        {blocked.code === 'no_credit_line' && (
          <Link label={t('credit.choice.apply')} onPress={toApplication} />
        )}
      </Row>
    </>
  );
}

function Terms({ option: { tenors }, terms, onChange }: TermsProps & { option: WorkingCapitalOption }) {
  const { t } = useTranslation();
  const facts = tenors.find(({ tenor }) => tenor === terms.tenor_days);
  return (
    <>
      <Field label={t('credit.choice.tenor')}>
        <Segments
          label={t('credit.choice.tenor')}
          options={DRAW_TENORS.map((days) => ({ value: days, label: t('credit.choice.days', { days }) }))}
          value={terms.tenor_days}
          // Other terms need accepting afresh.
          onChange={(tenor_days) => onChange({ tenor_days, accept_terms: false })}
        />
        <Row align="flex-start">
          {tenors.map(({ tenor, total_cost }) => (
            <Stack key={tenor} grow>
              <Hint align="center" bold={tenor === terms.tenor_days}>
                {t('credit.choice.cost', { amount: total_cost })}
              </Hint>
            </Stack>
          ))}
        </Row>
      </Field>
      {facts && <KeyFactsCard facts={facts} />}
      <Checkbox
        label={t('credit.choice.accept')}
        value={terms.accept_terms && terms.expected_cost === facts?.total_cost}
        onChange={(accept_terms) => onChange({ ...terms, accept_terms, expected_cost: facts?.total_cost })}
      />
    </>
  );
}

interface Props extends TermsProps {
  orderId: string;
  selected: boolean;
  onSelect: () => void;
}

/** One way to pay an order: with its tenors and key facts, or switched off with the reason. */
export function WorkingCapitalChoice({ orderId, selected, onSelect, ...terms }: Props) {
  const { t } = useTranslation();
  return (
    <Loaded query={useWorkingCapital(orderId)}>
      {(option) => (
        <>
          <RadioCard
            title={t('credit.choice.title')}
            hint={
              option.blocked
                ? t('credit.choice.unavailable')
                : t('credit.choice.available', { amount: option.available })
            }
            icon="wallet-outline"
            selected={selected && !option.blocked}
            disabled={option.blocked !== null}
            onPress={onSelect}
          >
            <WhyNot option={option} />
            {selected && !option.blocked && <Hint>{t('credit.choice.readBelow')}</Hint>}
          </RadioCard>
          {selected && !option.blocked && <Terms option={option} {...terms} />}
        </>
      )}
    </Loaded>
  );
}
