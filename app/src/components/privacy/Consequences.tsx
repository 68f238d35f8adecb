import { ARCHIVE_YEARS, UNDO_DAYS } from '@agri/core/rules/privacy';
import { useTranslation } from 'react-i18next';
import { Card, IconDisc, Row, Stack, Text } from '../common';

const POINTS = [
  { name: 'goes', icon: 'trash-outline', tone: 'error' },
  { name: 'stays', icon: 'archive-outline', tone: 'neutral' },
  { name: 'when', icon: 'time-outline', tone: 'waiting' },
] as const;

export function Consequences() {
  const { t } = useTranslation();
  return (
    <Card look="plain">
      <Stack gap="lg">
        {POINTS.map(({ name, icon, tone }) => (
          <Row key={name} gap="md" align="flex-start">
            <IconDisc name={icon} tone={tone} />
            <Stack gap="xs" grow>
              <Text bold>{t(`privacy.${name}.title`)}</Text>
              <Text ink="secondary">
                {t(`privacy.${name}.text`, { years: ARCHIVE_YEARS, days: UNDO_DAYS })}
              </Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}
