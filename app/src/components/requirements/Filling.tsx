import { endOf } from '@agri/core/rules/dates';
import { hundredths } from '@agri/core/rules/decimal';
import { useTranslation } from 'react-i18next';
import type { Requirement } from '@/api/requirements';
import { useTimeSpan } from '@/hooks/useTimeSpan';
import { Card, Chip, Fact, ProgressBar, Row, Text } from '../common';

export const stillNeeded = ({ qty, qty_filled }: Requirement) => hundredths(qty) - hundredths(qty_filled);

export function Filling({
  requirement: { qty, qty_filled, status, window_end },
}: {
  requirement: Requirement;
}) {
  const { t } = useTranslation();
  const timeSpan = useTimeSpan();
  const filled = t('requirements.filled', { qty_filled, qty });
  return (
    <Card look="cream">
      <Row spread wrap>
        <Text bold ink="brown">
          {filled}
        </Text>
        {status === 'open' ? (
          <Fact
            icon="time-outline"
            ink="brown"
            label={t('common.timeLeft', { span: timeSpan(endOf(window_end).toISOString()) })}
          />
        ) : (
          <Chip
            tone={status === 'filled' ? 'success' : 'neutral'}
            label={t(`requirements.statuses.${status}`)}
          />
        )}
      </Row>
      <ProgressBar share={hundredths(qty_filled) / hundredths(qty)} label={filled} />
    </Card>
  );
}
