import type { Flag } from '@agri/core/rules/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { Card } from './Card';
import { Chip } from './Chip';
import { IconRow } from './IconRow';

/** Its content while the flag is on, and a "Coming soon" card under the same title while it is off. */
export function FlagGate({ flag, title, children }: { flag: Flag; title: string; children: ReactNode }) {
  const { t } = useTranslation();
  if (useSession().flags[flag]) return children;
  return (
    <Card look="plain">
      <IconRow
        icon="time-outline"
        tone="neutral"
        title={title}
        aside={<Chip tone="waiting" label={t('common.comingSoon')} />}
      />
    </Card>
  );
}
