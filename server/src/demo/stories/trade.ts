import { addDays } from '@agri/core/rules/dates';
import type { Client } from '../client';
import { listLot } from '../steps/lots';
import { confirmedOrder, payOrder } from '../steps/trade';
import type { DemoStage, Story } from '../story';

function postRequirement(
  stage: DemoStage,
  buyer: Client,
  commodity_id: string,
  qty: string,
  target_price: string,
) {
  const window = { window_start: addDays(stage.today(), 6), window_end: addDays(stage.today(), 14) };
  return buyer.call('POST /requirements', {
    body: { commodity_id, grade: 'A', qty, target_price, ...window },
  });
}

/** A mill's wheat, partly filled, with a quote at each stage: expired, accepted, priced and being priced. */
async function* wheatRequirement(stage: DemoStage) {
  const { buyer, kesarvan, neelgagan, amberfield, supplier } = stage.cast;
  yield stage.hoursAgo(49);
  const { id: requirement_id } = await postRequirement(stage, buyer, 'wheat', '600', '2750');
  const quote = (from: Client, qty: string, supplier_price: string) =>
    from.call('POST /quotes', { body: { requirement_id, qty, supplier_price } });
  await quote(supplier, '100', '2720');
  const first = await quote(amberfield, '200', '2680');

  yield stage.daysAgo(1);
  await payOrder(
    stage,
    buyer,
    await buyer.call('POST /quotes/:id/accept', { params: { id: first.id }, body: {} }),
  );
  await quote(kesarvan, '250', '2600');
  await quote(neelgagan, '150', '2690');

  yield stage.hoursAgo(0.1);
  await quote(amberfield, '120', '2660');
}

/** Buyers who wait on `supplier`: two requirements, and an offer. */
async function* buyersWaiting(stage: DemoStage) {
  const { processor, girnavan, supplier } = stage.cast;
  yield stage.daysAgo(1);
  await postRequirement(stage, processor, 'soybean', '400', '5600');
  await postRequirement(stage, girnavan, 'cumin', '50', '24500');
  const lot = await listLot(supplier, {
    commodity_id: 'soybean',
    grade: 'B',
    qty_available: '90',
    ask_price: '5200',
  });
  yield stage.hoursAgo(3);
  await processor.call('POST /orders', { body: { lot_id: lot.id, qty: '60', offer_price: '5250' } });
}

async function* ordersBeforePayment(stage: DemoStage) {
  const { buyer, processor, neelgagan, marudhara } = stage.cast;
  yield stage.daysAgo(1);
  const lot = await listLot(neelgagan, {
    commodity_id: 'moong',
    grade: 'B',
    qty_available: '150',
    ask_price: '7800',
  });
  const request = (qty: string) => buyer.call('POST /orders', { body: { lot_id: lot.id, qty } });
  await buyer.call('POST /orders/:id/cancel', {
    params: { id: (await request('100')).id },
    body: { reason: 'We need less than this.' },
  });
  await request('40');
  await confirmedOrder(stage, {
    buyer: processor,
    supplier: marudhara,
    commodity_id: 'mustard',
    qty: '80',
    price: '6400',
  });
}

export const tradeStories: Story[] = [wheatRequirement, buyersWaiting, ordersBeforePayment];
