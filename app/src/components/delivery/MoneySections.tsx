import { hundredths } from '@agri/core/rules/decimal';
import { useTranslation } from 'react-i18next';
import type { Settlement } from '@/api/delivery';
import { Card, Chip, Hint, Section, TotalRow, ValueRow } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';

interface RefundProps {
  refund: Settlement['refund'];
  /** Read by the buyer itself, rather than by staff. */
  own?: boolean;
  /** Not yet decided, so it has no state. */
  proposed?: boolean;
}

export function RefundSection({ refund, own, proposed }: RefundProps) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  if (!refund) return null;
  const done = refund.state === 'sent' || refund.state === 'off_credit';
  return (
    <Section
      title={t(own ? 'delivery.refund.title' : 'delivery.refund.ofBuyer')}
      aside={
        !proposed && (
          <Chip
            tone={done ? 'success' : 'waiting'}
            icon={done ? 'checkmark' : 'time-outline'}
            label={t(`delivery.refund.states.${refund.state}`)}
          />
        )
      }
    >
      <Card look="plain">
        {refund.credits.map(({ cause, qty, amount }) => (
          <ValueRow
            key={cause}
            label={t(`delivery.refund.causes.${cause}`, { qty })}
            value={rupees(amount)}
          />
        ))}
        <TotalRow label={t('delivery.refund.total')} value={rupees(refund.amount)} />
        <Hint>{t('delivery.refund.netCost', { amount: refund.net_cost })}</Hint>
      </Card>
    </Section>
  );
}

export function PurchaseSection({ purchase, own }: { purchase: Settlement['purchase']; own?: boolean }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  if (!purchase) return null;
  const deduction = hundredths(purchase.deduction);
  return (
    <Section title={t(own ? 'delivery.purchase.title' : 'delivery.purchase.ofSupplier')}>
      <Card look="plain">
        <ValueRow
          label={t('delivery.purchase.goods', { qty: purchase.qty, price: purchase.supplier_price })}
          value={rupees(purchase.goods_amount)}
        />
        {deduction > 0 && <ValueRow label={t('delivery.purchase.deduction')} value={rupees(-deduction)} />}
        {hundredths(purchase.tax_amount) > 0 && (
          <ValueRow label={t('delivery.purchase.tax')} value={rupees(purchase.tax_amount)} />
        )}
        <TotalRow label={t('delivery.purchase.total')} value={rupees(purchase.amount)} />
      </Card>
    </Section>
  );
}

/** Both sides' money, for staff to see before they settle. */
export function ProposedSettlement({ settlement }: { settlement: Settlement }) {
  return (
    <>
      <RefundSection proposed refund={settlement.refund} />
      <PurchaseSection purchase={settlement.purchase} />
    </>
  );
}
