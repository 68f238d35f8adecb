import type { Advice, CreditScore } from '@agri/core/contract/credit-score';
import { type Band, bandOf, HIGHEST_SCORE, LOWEST_SCORE } from '@agri/core/rules/score/bands';
import { type ComponentProps, Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScoreGauge } from '@/components/charts/ScoreGauge';
import { Card, Chip, Divider, Hint, ProgressBar, Row, Stack, Text } from '@/components/common';
import { sizes, type Tone } from '@/constants/theme';

const TONES: Record<Band, Tone> = { A: 'success', B: 'success', C: 'waiting', D: 'error', E: 'error' };
/** A factor with less than this share of its points is drawn in amber. */
const STRONG_SHARE = 2 / 3;

export function BandChip({ score, withScore }: { score: number | null; withScore?: boolean }) {
  const { t } = useTranslation();
  if (score === null) return <Chip label={t('underwriting.score.notYet')} />;
  const band = t('underwriting.score.band', { band: bandOf(score) });
  return <Chip tone={TONES[bandOf(score)]} label={withScore ? `${score} · ${band}` : band} />;
}

export function ScoreDial(props: Pick<ComponentProps<typeof ScoreGauge>, 'score' | 'size' | 'children'>) {
  const { t } = useTranslation();
  const label =
    props.score === null
      ? t('underwriting.score.notYet')
      : t('underwriting.score.gauge', { score: props.score, most: HIGHEST_SCORE });
  return <ScoreGauge {...props} min={LOWEST_SCORE} max={HIGHEST_SCORE} label={label} />;
}

export function FactorBars({ factors }: Pick<CreditScore, 'factors'>) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="lg" align="flex-end">
      {factors.map(({ factor, points, most }) => (
        <Stack key={factor} gap="xs" style={styles.factor}>
          <Row spread gap="xs">
            <Text size="caption" grow>
              {t(`underwriting.factors.${factor}`)}
            </Text>
            <Hint>
              <Text size="caption" bold>
                {points}
              </Text>
              /{most}
            </Hint>
          </Row>
          <ProgressBar
            share={points / most}
            label={t(`underwriting.factors.${factor}`)}
            color={points / most < STRONG_SHARE ? 'amber' : 'green'}
          />
        </Stack>
      ))}
    </Row>
  );
}

export function AdviceList<Item extends Advice>({
  items,
  mark,
}: {
  items: Item[];
  mark: (item: Item) => ReactNode;
}) {
  return (
    <Card>
      {items.map((item, index) => (
        <Fragment key={item.code}>
          {index > 0 && <Divider />}
          <Row gap="md">
            <Row style={styles.mark}>{mark(item)}</Row>
            <Stack gap="none" grow>
              <Text bold>{item.title}</Text>
              {!!item.next_step && <Hint>{item.next_step}</Hint>}
            </Stack>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: { minWidth: sizes.target, justifyContent: 'center' },
  factor: { flexBasis: 130, flexGrow: 1 },
});
