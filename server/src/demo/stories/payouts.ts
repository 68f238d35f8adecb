import { deliveredOrder } from '../steps/delivery';
import type { DemoStage, Story } from '../story';

/** Two receivables of ₹1,00,000: one at a margin of 5%, and one at 9%, whose fee is waived. */
async function* twoReceivables(stage: DemoStage) {
  const { supplier, buyer } = stage.cast;
  yield stage.hoursAgo(3);
  for (const buyer_price of ['2631.58', '2747.26']) {
    await deliveredOrder(stage, {
      buyer,
      supplier,
      commodity_id: 'wheat',
      qty: '40',
      price: '2500',
      buyer_price,
    });
  }
}

async function* paidEarly(stage: DemoStage) {
  const { supplier, processor: buyer } = stage.cast;
  yield stage.daysAgo(10);
  const order = await deliveredOrder(stage, {
    buyer,
    supplier,
    commodity_id: 'soybean',
    qty: '60',
    price: '5350',
  });
  const { items } = await supplier.call('GET /receivables', { query: { order_id: order.id } });
  for (const { id } of items)
    await supplier.call('POST /early-payment-requests', { body: { receivable_id: id } });
}

export const payoutsStories: Story[] = [paidEarly, twoReceivables];
