import { hundredths } from '@agri/core/rules/decimal';
import type { Delivery } from '@/api/delivery';
import { PurchaseSection, RefundSection } from './MoneySections';
import { WeightsSection } from './WeightsSection';

/** Then the order's own price lines already say it all. */
const asOrdered = ({ qty, purchase }: Exclude<Delivery, { view: 'buyer' }>) =>
  purchase?.qty === qty && !hundredths(purchase.deduction);

/** The weights, and whatever money the server lets this reader see. */
export function SettlementSections({ delivery }: { delivery: Delivery }) {
  const own = delivery.view !== 'staff';
  return (
    <>
      {delivery.weights && <WeightsSection delivery={delivery} weights={delivery.weights} />}
      {delivery.view !== 'supplier' && <RefundSection refund={delivery.refund} own={own} />}
      {delivery.view !== 'buyer' && !(own && asOrdered(delivery)) && (
        <PurchaseSection purchase={delivery.purchase} own={own} />
      )}
    </>
  );
}
