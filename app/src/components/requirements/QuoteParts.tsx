import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import type { Quote } from '@/api/requirements';
import { useTimeSpan } from '@/hooks/useTimeSpan';
import { useAppNavigation } from '@/navigation/routes';
import { Chip, Fact, Link } from '../common';

export const isOpen = ({ status }: Quote) => status === 'submitted' || status === 'priced';

export function QuoteChip({ quote: { status, ending } }: { quote: Quote }) {
  const { t } = useTranslation();
  if (status === 'rejected') return <Chip label={t(`requirements.endings.${ending ?? 'declined'}`)} />;
  if (status === 'accepted')
    return <Chip tone="success" icon="checkmark" label={t('requirements.quoteStatuses.accepted')} />;
  return (
    <Chip
      dot
      tone={status === 'expired' ? 'neutral' : 'waiting'}
      label={t(`requirements.quoteStatuses.${status}`)}
    />
  );
}

/** The time left on an open quote, or the order that an accepted one became. */
export function QuoteOutlook({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const timeSpan = useTimeSpan();
  const navigation = useAppNavigation();
  const { order_id: id, order_number } = quote;
  if (id && order_number) {
    return (
      <Link
        icon="chevron-forward"
        label={t('orders.order', { order: reference('order', order_number) })}
        onPress={() => navigation.navigate('Order', { id })}
      />
    );
  }
  return (
    isOpen(quote) && (
      <Fact
        icon="time-outline"
        ink="brown"
        label={t('common.expiresIn', { span: timeSpan(quote.expires_at) })}
      />
    )
  );
}
