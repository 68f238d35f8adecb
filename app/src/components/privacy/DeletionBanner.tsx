import { useTranslation } from 'react-i18next';
import { useBusiness } from '@/context/session';
import { useAppNavigation } from '@/navigation/routes';
import { Strip } from '../home/Strip';

export function DeletionBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!useBusiness().deletion_requested_at) return null;
  return (
    <Strip
      tone="error"
      icon="trash-outline"
      text={t('privacy.pending.banner')}
      lines={2}
      onPress={() => navigation.navigate('DeleteData')}
    />
  );
}
