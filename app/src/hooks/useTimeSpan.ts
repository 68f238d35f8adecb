import { DAY, HOUR, MINUTE } from '@agri/core/rules/dates';
import { useTranslation } from 'react-i18next';
import { useNow } from './useNow';

/** Words the time between now and a moment, before or after: "5 min", "31 h", "3 days". */
export function useTimeSpan(): (moment: string) => string {
  const { t } = useTranslation();
  const now = useNow();
  return (moment) => {
    const span = Math.abs(Date.parse(moment) - now.getTime());
    if (span >= 2 * DAY) return t('common.days', { count: Math.floor(span / DAY) });
    if (span >= HOUR) return t('common.hours', { count: Math.floor(span / HOUR) });
    return t('common.minutes', { count: Math.max(1, Math.floor(span / MINUTE)) });
  };
}
