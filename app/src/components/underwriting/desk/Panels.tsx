import type { Dossier } from '@agri/core/contract/underwriting';
import { LOWEST_SCORE } from '@agri/core/rules/score/bands';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Chip, Figure, Hint, Notice, Row, Section, Stack } from '@/components/common';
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

interface PanelProps {
  title: string;
  aside?: ReactNode;
  narrow?: boolean;
  children: ReactNode;
}

export function Panel({ title, aside, narrow, children }: PanelProps) {
  return (
    <Card look="plain" label={title} style={narrow ? styles.narrow : styles.wide}>
      <Section title={title} aside={aside}>
        {children}
      </Section>
    </Card>
  );
}

export function ScorePanel({ score: { score, uncapped, factors, missing } }: Pick<Dossier, 'score'>) {
  const { t } = useTranslation();
  return (
    <Panel narrow title={t('underwriting.score.title')} aside={<BandChip score={score} />}>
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

export function RecordPanel({ record, line }: Pick<Dossier, 'record' | 'line'>) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const partOf = (part: string | number, whole: string | number) =>
    t('underwriting.desk.partOf', { part, whole });
  const figures = {
    orders: record.counted_orders,
    partners: record.partners,
    faults: record.at_fault,
    late: partOf(record.late_payments, record.payments),
    monthsVerified: record.months_verified,
    limitUsed: line ? partOf(rupees(line.used), rupees(line.limit)) : '–',
  };
  const overdue = record.days_overdue > 0 && (
    <Chip tone="error" label={t('underwriting.desk.overdue', { count: record.days_overdue })} />
  );
  return (
    <Panel title={t('underwriting.desk.record')} aside={overdue}>
      <Row wrap spread gap="lg" align="flex-start">
        {(Object.keys(figures) as (keyof typeof figures)[]).map((name) => (
          <Figure
            key={name}
            size="lead"
            label={t(`underwriting.desk.${name}`)}
            value={String(figures[name])}
          />
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  wide: { flexBasis: 380, flexGrow: 4, flexShrink: 1 },
  narrow: { flexBasis: 250, flexGrow: 1, flexShrink: 1 },
});
