import { type Figure, hundredths } from '@agri/core/rules/decimal';
import type { Bill } from '@agri/core/rules/pricing';
import { useTranslation } from 'react-i18next';
import type { Order, SuppliersOrder } from '@/api/orders';
import { useFormats } from '@/hooks/useFormats';
import { Card, Chip, Hint, Section, TotalRow, ValueRow } from '../common';

type Billed = Record<keyof Bill | 'qty' | 'buyer_price' | 'freight_rate' | 'gst_pct', Figure>;

/** What the buyer pays, line by line. */
export function BillLines({ bill }: { bill: Billed }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const { qty, gst_pct } = bill;
  const taxable = hundredths(bill.goods_amount) + hundredths(bill.freight_amount);
  return (
    <>
      <ValueRow
        label={t('orders.bill.goods', { qty, price: bill.buyer_price })}
        value={rupees(bill.goods_amount)}
      />
      <ValueRow
        label={t('orders.bill.freight', { qty, price: bill.freight_rate })}
        value={rupees(bill.freight_amount)}
      />
      <ValueRow
        label={hundredths(gst_pct) ? t('orders.bill.tax', { gst_pct, taxable }) : t('orders.bill.noTax')}
        value={rupees(bill.tax_amount)}
      />
      <TotalRow label={t('common.total')} value={rupees(bill.total_amount)} />
    </>
  );
}

function SaleSection({ order }: { order: SuppliersOrder }) {
  const { t } = useTranslation();
  const { rupees, percent } = useFormats();
  const { view, qty, supplier_price, supplier_gst_pct: gst_pct, purchase, waived, status } = order;
  const badge = waived && <Chip tone="success" icon="pricetag" label={t('orders.waiver')} />;
  return (
    <Section title={t(`orders.sale.${view}`)} aside={badge || undefined}>
      <Card look="plain">
        <ValueRow
          label={t('orders.bill.goods', { qty, price: supplier_price })}
          value={rupees(purchase.goods_amount)}
        />
        {hundredths(gst_pct) > 0 && (
          <ValueRow
            label={t('orders.bill.tax', { gst_pct, taxable: purchase.goods_amount })}
            value={rupees(purchase.tax_amount)}
          />
        )}
        <TotalRow label={t('common.total')} value={rupees(purchase.amount)} />
        {view === 'staff' && <ValueRow label={t('orders.margin')} value={percent(order.margin_pct)} />}
      </Card>
      {waived && status === 'quoted' && <Hint>{t('orders.waiverProvisional')}</Hint>}
    </Section>
  );
}

export function PriceSections({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { paid_on } = order;
  return (
    <>
      {order.view !== 'supplier' && (
        <Section
          title={t('common.price')}
          aside={
            paid_on ? (
              <Chip tone="success" icon="checkmark" label={t('orders.paidOn', { paid_on })} />
            ) : undefined
          }
        >
          <Card look="plain">
            <BillLines bill={order} />
          </Card>
        </Section>
      )}
      {order.view !== 'buyer' && <SaleSection order={order} />}
    </>
  );
}
