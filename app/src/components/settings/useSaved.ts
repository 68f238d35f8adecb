import { useTranslation } from 'react-i18next';
import { announce } from '@/context/announcements';

/** What follows a save in the settings: it says so, and closes its sheet if it has one. */
export function useSaved(onClose?: () => void): () => void {
  const { t } = useTranslation();
  return () => {
    announce(t('common.saved'));
    onClose?.();
  };
}
