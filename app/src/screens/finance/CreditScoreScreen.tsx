import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreditScore } from '@/api/underwriting';
import { Body, IconButton, Loaded, Page } from '@/components/common';
import {
  ScoreBreakdown,
  ScoreFooter,
  ScoreHeadline,
  ScoreHistory,
  ScoreRulesSheet,
} from '@/components/underwriting/ScoreSections';

export default function CreditScoreScreen() {
  const { t } = useTranslation();
  const query = useCreditScore();
  const [explaining, setExplaining] = useState(false);
  const explain = (
    <IconButton
      icon="information-circle-outline"
      label={t('underwriting.score.how')}
      onPress={() => setExplaining(true)}
    />
  );
  return (
    <Page title={t('underwriting.score.title')} aside={explain}>
      <Loaded query={query}>
        {(score) => (
          <Body>
            <ScoreHeadline score={score} />
            <ScoreBreakdown score={score} />
            <ScoreHistory score={score} />
            <ScoreFooter score={score} />
          </Body>
        )}
      </Loaded>
      {explaining && <ScoreRulesSheet onClose={() => setExplaining(false)} />}
    </Page>
  );
}
