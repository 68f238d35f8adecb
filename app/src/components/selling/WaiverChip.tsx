import { useTranslation } from 'react-i18next';
import { Chip } from '../common';

export function WaiverChip() {
  const { t } = useTranslation();
  return <Chip tone="success" icon="pricetag" label={t('orders.waiver')} />;
}
