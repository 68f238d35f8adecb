import { useTranslation } from 'react-i18next';
import { useSessionIfAny } from '@/context/session';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from './Button';
import { Notice } from './Notice';
import { Overlay, SheetPanel } from './SheetPanel';
import { Text } from './Text';

/** Tells a business that is not verified why it cannot trade, and what to do about it. */
export function VerificationPrompt({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const business = useSessionIfAny()?.business;
  const status = business && business.status !== 'verified' ? business.status : 'pending_verification';
  const title = t(`shell.verification.${status}.title`);
  const act = () => {
    onClose();
    if (status === 'rejected') navigation.navigate('BusinessSetup');
    if (status === 'suspended') navigation.popTo('Home', { screen: 'Support' });
  };
  return (
    <Overlay title={title} onClose={onClose}>
      <SheetPanel
        title={title}
        onClose={onClose}
        footer={<Button label={t(`shell.verification.${status}.action`)} onPress={act} />}
      >
        <Text ink="secondary">{t(`shell.verification.${status}.text`)}</Text>
        {status === 'rejected' && !!business?.rejection_reason && (
          <Notice tone="error" text={business.rejection_reason} />
        )}
      </SheetPanel>
    </Overlay>
  );
}
