import { BANDS, bandRange, LOWEST_SCORE } from '@agri/core/rules/score/bands';
import { FACTORS, MOST_POINTS } from '@agri/core/rules/score/factors';
import { useTranslation } from 'react-i18next';
import { type ScoreWithHistory, useScoreReport } from '@/api/underwriting';
import { TrendChart } from '@/components/charts/TrendChart';
import {
  Card,
  Chip,
  Hint,
  IconDisc,
  Link,
  Row,
  Section,
  Sheet,
  Stack,
  SubmitButton,
  Text,
  ValueRow,
} from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { useAppNavigation } from '@/navigation/routes';
import { AdviceList, BandChip, FactorBars, ScoreDial } from './ScoreParts';

interface Props {
  score: ScoreWithHistory;
}

export function ScoreHeadline({ score: { score, band } }: Props) {
  const { t } = useTranslation();
  return (
    <Stack align="center">
      <ScoreDial score={score}>
        <Row>
          <BandChip score={score} />
        </Row>
        {band && <Hint>{t('underwriting.score.range', bandRange(band))}</Hint>}
      </ScoreDial>
      <Hint align="center">{t('underwriting.score.notBureau')}</Hint>
    </Stack>
  );
}

export function ScoreBreakdown({ score: { uncapped, factors, reasons, missing } }: Props) {
  const { t } = useTranslation();
  if (uncapped === null) {
    return (
      <Section title={t('underwriting.score.toGetOne')}>
        <AdviceList items={missing} mark={() => <IconDisc name="hourglass-outline" tone="waiting" />} />
      </Section>
    );
  }
  return (
    <>
      <Section
        title={t('underwriting.score.points')}
        aside={t('underwriting.score.sum', { base: LOWEST_SCORE, earned: uncapped - LOWEST_SCORE })}
      >
        <Card look="plain">
          <FactorBars factors={factors} />
        </Card>
      </Section>
      {reasons.length > 0 && (
        <Section title={t('underwriting.score.reasons')} aside={t('underwriting.score.missed')}>
          <AdviceList
            items={reasons}
            mark={({ points_missed }) => <Chip tone="waiting" label={`−${points_missed}`} />}
          />
        </Section>
      )}
    </>
  );
}

export function ScoreHistory({ score: { history } }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  if (history.filter(({ score }) => score !== null).length < 2) return null;
  return (
    <Section title={t('underwriting.score.history')} aside={t('underwriting.score.monthEnds')}>
      <Card look="plain">
        <TrendChart
          points={history.map(({ month, score }) => ({ label: formats.month(month), value: score }))}
          format={String}
          height={120}
        />
      </Card>
    </Section>
  );
}

export function ScoreFooter({ score }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const report = useScoreReport();
  return (
    <>
      <SubmitButton
        look="outline"
        icon="download-outline"
        label={t('underwriting.score.download')}
        busy={report.busy}
        onPress={() => report.download({})}
      />
      <Row spread wrap>
        <Hint>{t('underwriting.score.updated', { on: score.scored_on })}</Hint>
        <Link
          label={t('underwriting.score.mistake')}
          onPress={() => navigation.popTo('Home', { screen: 'Support' })}
        />
      </Row>
    </>
  );
}

export function ScoreRulesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t('underwriting.score.how')} onClose={onClose}>
      <Text>{t('underwriting.score.howIntro', { base: LOWEST_SCORE })}</Text>
      {FACTORS.map((factor) => (
        <Stack key={factor} gap="none">
          <ValueRow
            bold
            label={t(`underwriting.factors.${factor}`)}
            value={t('underwriting.score.upTo', { most: MOST_POINTS[factor] })}
          />
          <Hint>{t(`underwriting.factorRules.${factor}`)}</Hint>
        </Stack>
      ))}
      <Card look="plain">
        {BANDS.map((band) => (
          <ValueRow
            key={band}
            label={t('underwriting.score.band', { band })}
            value={t('underwriting.score.range', bandRange(band))}
          />
        ))}
      </Card>
      <Hint>{t('underwriting.score.howNotes')}</Hint>
    </Sheet>
  );
}
