import { BAND_FROM, bandAbove } from '@agri/core/rules/score/bands';
import { useTranslation } from 'react-i18next';
import { useCreditScore } from '@/api/underwriting';
import { FlagGate, IconDisc } from '@/components/common';
import { useAppNavigation } from '@/navigation/routes';
import { LinkCard } from './LinkCard';
import { ScoreDial } from './ScoreParts';

function ScoreSummary() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data } = useCreditScore();
  const open = () => navigation.navigate('CreditScore');

  if (!data?.score || !data.band) {
    const hint = data?.missing[0]?.title ?? t('underwriting.score.about');
    return (
      <LinkCard
        picture={<IconDisc name="speedometer-outline" />}
        title={t('underwriting.score.title')}
        hint={hint}
        onPress={open}
      />
    );
  }
  const above = bandAbove(data.band);
  return (
    <LinkCard
      picture={<ScoreDial score={data.score} size="small" />}
      title={t('underwriting.score.cardTitle', { band: data.band })}
      hint={
        above
          ? t('underwriting.score.below', { count: BAND_FROM[above] - data.score, band: above })
          : t('underwriting.score.topBand')
      }
      onPress={open}
    />
  );
}

export function ScoreCard() {
  const { t } = useTranslation();
  return (
    <FlagGate flag="credit_score" title={t('underwriting.score.title')}>
      <ScoreSummary />
    </FlagGate>
  );
}
