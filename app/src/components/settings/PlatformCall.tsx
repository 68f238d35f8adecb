import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/api/settings';
import { Notice, SubmitButton } from '../common';
import { PlatformSheet } from './PlatformSheet';

/** For an administrator, until the platform's own details have been entered. */
export function PlatformCall() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (useSettings().data?.platform !== null) return null;
  return (
    <Notice title={t('settings.platform.missing')} text={t('settings.platform.missingText')}>
      <SubmitButton small label={t('settings.platform.enter')} onPress={() => setOpen(true)} />
      {open && <PlatformSheet platform={null} onClose={() => setOpen(false)} />}
    </Notice>
  );
}
