import type { Dossier } from '@agri/core/contract/underwriting';
import { LOWEST_SCORE } from '@agri/core/rules/score/bands';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Hint, Notice, Row, Section, Stack, ValueRow } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { BandChip, FactorBars, ScoreDial } from '../ScoreParts';

/** Side by side where there is room. */
export function Panels({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap="md" align="stretch">
      {children}
    </Row>
  );
}

export function Panel({ title, aside, children }: { title: string; aside?: ReactNode; children: ReactNode }) {
  return (
    <Card look="plain" label={title} style={styles.panel}>
      <Section title={title} aside={aside}>
        {children}
      </Section>
    </Card>
  );
}

export function ScorePanel({ score: { score, uncapped, factors, missing } }: Pick<Dossier, 'score'>) {
  const { t } = useTranslation();
  return (
    <Panel title={t('underwriting.score.title')} aside={<BandChip score={score} />}>
      <Stack align="center" gap="xs">
        <ScoreDial score={score} size="medium" />
        {uncapped !== null && (
          <Hint>{t('underwriting.score.sum', { base: LOWEST_SCORE, earned: uncapped - LOWEST_SCORE })}</Hint>
        )}
      </Stack>
      {score !== uncapped && <Notice tone="error" text={t('underwriting.desk.capped', { score })} />}
      <FactorBars factors={factors} />
      {missing.map(({ code, title }) => (
        <Notice key={code} tone="neutral" text={title} />
      ))}
    </Panel>
  );
}

export function RecordRows({ record, line }: Pick<Dossier, 'record' | 'line'>) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const { late_payments, payments, days_overdue } = record;
  return (
    <>
      <ValueRow label={t('underwriting.desk.orders')} value={String(record.counted_orders)} />
      <ValueRow label={t('underwriting.factors.spread')} value={String(record.partners)} />
      <ValueRow label={t('underwriting.desk.faults')} value={String(record.at_fault)} />
      <ValueRow
        label={t('underwriting.desk.late')}
        value={t('underwriting.desk.partOf', { part: late_payments, whole: payments })}
      />
      <ValueRow label={t('underwriting.desk.monthsVerified')} value={String(record.months_verified)} />
      {line && (
        <ValueRow
          label={t('underwriting.desk.limitUsed')}
          value={t('underwriting.desk.partOf', { part: rupees(line.used), whole: rupees(line.limit) })}
        />
      )}
      {days_overdue > 0 && (
        <ValueRow
          bold
          ink="error"
          label={t('common.statuses.overdue')}
          value={t('common.days', { count: days_overdue })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ panel: { flexBasis: 300, flexGrow: 1, flexShrink: 1 } });
