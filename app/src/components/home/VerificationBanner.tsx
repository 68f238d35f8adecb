import { useTranslation } from 'react-i18next';
import { verificationPromptShown } from '@/context/announcements';
import { useBusiness } from '@/context/session';
import { useAppNavigation } from '@/navigation/routes';
import { Strip } from './Strip';

export function VerificationBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, rejection_reason: reason } = useBusiness();
  if (status === 'verified') return null;
  const pending = status === 'pending_verification';
  return (
    <Strip
      tone={pending ? 'waiting' : 'error'}
      icon={pending ? 'hourglass-outline' : 'alert-circle'}
      text={t(`shell.verification.${status}.banner`, { reason })}
      lines={3}
      onPress={() =>
        status === 'rejected' ? navigation.navigate('BusinessSetup') : verificationPromptShown.set(true)
      }
    />
  );
}
