import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/navigation/routes';
import { Link } from '../common';

/** The way to an order's papers from the Ops Console. */
export function DocumentsLink({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Link
      icon="chevron-forward"
      label={t('documents.title')}
      onPress={() => navigation.navigate('Documents', { orderId })}
    />
  );
}
