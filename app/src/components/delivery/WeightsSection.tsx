import { hundredths } from '@agri/core/rules/decimal';
import { useTranslation } from 'react-i18next';
import type { Delivery, Settlement } from '@/api/delivery';
import { Card, Hint, Notice, Section, TotalRow, ValueRow } from '@/components/common';

const BOTTOM_LINE = { buyer: 'youPayFor', supplier: 'youArePaidFor', staff: 'billed' } as const;

/** From the weight ordered to the weight that the reader pays or is paid for, line by line. */
export function WeightsSection({
  delivery,
  weights,
}: {
  delivery: Delivery;
  weights: Settlement['weights'];
}) {
  const { t } = useTranslation();
  const { view, transit_loss_tolerance: limit } = delivery;
  const quintals = (qty: string) => t('common.qtl', { qty });
  const shortfall = (label: string, qty: string, hint?: string) =>
    hundredths(qty) > 0 && <ValueRow label={label} hint={hint} value={t('delivery.weights.less', { qty })} />;
  const lossIs = weights.billed_qty === weights.loaded_qty ? 'tolerated' : 'credited';

  return (
    <Section title={t('delivery.weights.title')}>
      {weights.held && (
        <Notice
          icon="scale-outline"
          title={t('delivery.weights.held')}
          text={t('delivery.weights.heldHint', { limit: delivery.transit_loss_review })}
        />
      )}
      <Card look="plain">
        <ValueRow label={t('delivery.weights.ordered')} value={quintals(delivery.qty)} />
        {shortfall(t('delivery.weights.undelivered'), weights.undelivered_qty)}
        {shortfall(t('delivery.weights.short'), weights.short_qty)}
        <ValueRow label={t('delivery.weights.loaded')} value={quintals(weights.loaded_qty)} />
        {shortfall(
          t('delivery.weights.loss', { share: weights.loss_pct }),
          weights.loss_qty,
          view === 'supplier'
            ? t('delivery.weights.notTheSuppliers')
            : t(`delivery.weights.${lossIs}`, { limit }),
        )}
        <ValueRow label={t('delivery.weights.received')} value={quintals(weights.received_qty)} />
        <TotalRow
          ink="text"
          label={t(`delivery.weights.${BOTTOM_LINE[view]}`)}
          value={quintals(view === 'supplier' ? weights.loaded_qty : weights.billed_qty)}
        />
        {!!weights.review_note && (
          <Hint>{t('delivery.weights.reviewed', { note: weights.review_note })}</Hint>
        )}
      </Card>
    </Section>
  );
}
