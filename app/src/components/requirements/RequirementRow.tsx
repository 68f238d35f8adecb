import { hundredths } from '@agri/core/rules/decimal';
import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import type { Requirement } from '@/api/requirements';
import { useAppNavigation } from '@/navigation/routes';
import { Card, Hint, Ribbon, Row, Text } from '../common';
import { RequirementHeading } from './RequirementHeading';

function Standing({
  requirement: { view, status, open_quotes: count, all_quotes },
}: {
  requirement: Requirement;
}) {
  const { t } = useTranslation();
  if (status !== 'open') return <Ribbon tone="neutral" label={t(`requirements.statuses.${status}`)} />;
  if (view === 'supplier' && !count && all_quotes)
    return <Ribbon tone="neutral" label={t('requirements.quotedBefore')} />;
  if (view === 'supplier')
    return (
      <Ribbon
        tone={count ? 'success' : 'waiting'}
        label={t(count ? 'requirements.quoted' : 'requirements.toQuote')}
      />
    );
  return (
    <Ribbon
      tone={count ? 'success' : 'waiting'}
      label={count ? t('requirements.openQuotes', { count }) : t('requirements.statuses.open')}
    />
  );
}

export function RequirementRow({ requirement }: { requirement: Requirement }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, number, qty, qty_filled } = requirement;
  return (
    <Card onPress={() => navigation.navigate('Requirement', { id })}>
      <Row spread>
        <Text bold>{reference('requirement', number)}</Text>
        <Standing requirement={requirement} />
      </Row>
      <RequirementHeading requirement={requirement} />
      {hundredths(qty_filled) > 0 && <Hint ink="brown">{t('requirements.filled', { qty_filled, qty })}</Hint>}
    </Card>
  );
}
