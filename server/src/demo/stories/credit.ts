import type { DrawTenor } from '@agri/core/rules/loans/terms';
import type { CastName } from '../cast';
import { orderOnCredit, repay } from '../steps/credit';
import { deliverOrder } from '../steps/delivery';
import { confirmedOrder } from '../steps/trade';
import { grantCredit } from '../steps/underwriting';
import type { DemoStage, Story } from '../story';

interface Purchase {
  from: CastName;
  goods: { commodity_id: string; qty: string; price: string; buyer_price?: string };
  tenor: DrawTenor;
  /** In days before the demo opens. */
  bought: number;
  repaid?: number;
}

async function* buyOnCredit(
  stage: DemoStage,
  name: CastName,
  { from, goods, tenor, bought, repaid }: Purchase,
) {
  const parties = { buyer: stage.cast[name], supplier: stage.cast[from] };
  yield stage.daysAgo(bought);
  const { order, draw } = await orderOnCredit(stage, { ...parties, ...goods }, tenor);
  await deliverOrder(stage, parties, order);
  await parties.buyer.call('POST /orders/:id/accept-quality', { params: { id: order.id } });
  if (repaid) {
    yield stage.daysAgo(repaid);
    await repay(parties.buyer, draw);
  }
  return draw;
}

const of = (commodity_id: string, qty: string, price: string) => ({ commodity_id, qty, price });

// With freight within the state, this lands at exactly ₹2,500 a quintal.
const wheatAt2500 = (qty: string) => ({ ...of('wheat', qty, '2400'), buyer_price: '2440' });

const MILL_PURCHASES: Purchase[] = [
  { from: 'kesarvan', goods: of('chana', '120', '5650'), tenor: 30, bought: 350, repaid: 320 },
  { from: 'supplier', goods: of('tur', '90', '7400'), tenor: 60, bought: 320, repaid: 270 },
  { from: 'neelgagan', goods: of('wheat', '250', '2580'), tenor: 30, bought: 260, repaid: 230 },
  { from: 'marudhara', goods: of('moong', '60', '8100'), tenor: 30, bought: 230, repaid: 190 },
  { from: 'kesarvan', goods: of('wheat', '200', '2620'), tenor: 30, bought: 190, repaid: 160 },
  { from: 'supplier', goods: of('chana', '110', '5780'), tenor: 30, bought: 130, repaid: 100 },
  { from: 'neelgagan', goods: of('chana', '100', '5820'), tenor: 30, bought: 100, repaid: 70 },
  { from: 'amberfield', goods: of('wheat', '220', '2660'), tenor: 30, bought: 50, repaid: 20 },
];

const FLOUR_MILL_PURCHASES: Purchase[] = [
  { from: 'amberfield', goods: of('wheat', '140', '2560'), tenor: 30, bought: 160, repaid: 130 },
  { from: 'neelgagan', goods: of('wheat', '150', '2600'), tenor: 60, bought: 100, repaid: 50 },
  { from: 'kesarvan', goods: wheatAt2500('72'), tenor: 30, bought: 20 },
  { from: 'neelgagan', goods: wheatAt2500('120'), tenor: 60, bought: 10 },
];

const FEED_MILL_PURCHASES: Purchase[] = [
  { from: 'neelgagan', goods: of('wheat', '100', '2540'), tenor: 30, bought: 190, repaid: 160 },
  { from: 'supplier', goods: of('soybean', '60', '4700'), tenor: 30, bought: 130, repaid: 90 },
];

async function* borrow(stage: DemoStage, name: CastName, limit: string, purchases: Purchase[]) {
  yield stage.daysAgo(purchases[0]?.bought ?? 1);
  await grantCredit(stage, stage.cast[name], limit);
  for (const purchase of purchases) yield* buyOnCredit(stage, name, purchase);
}

const steadyMill: Story = (stage) => borrow(stage, 'buyer', '2500000', MILL_PURCHASES);

const nearItsLimit: Story = async function* (stage) {
  yield* borrow(stage, 'tight_buyer', '500000', FLOUR_MILL_PURCHASES);
  yield stage.hoursAgo(3);
  await confirmedOrder(stage, {
    buyer: stage.cast.tight_buyer,
    supplier: stage.cast.kesarvan,
    ...wheatAt2500('20'),
  });
};

const fallenBehind: Story = async function* (stage) {
  yield* borrow(stage, 'late_buyer', '800000', FEED_MILL_PURCHASES);
  const draw = yield* buyOnCredit(stage, 'late_buyer', {
    from: 'kesarvan',
    goods: of('maize', '180', '2150'),
    tenor: 30,
    bought: 50,
  });
  yield stage.daysAgo(10);
  await repay(stage.cast.late_buyer, draw, '100000');
  const text = 'Paid a part today. Expects the rest once a poultry farm settles its bill.';
  await stage.staff.call('POST /ops/loans/:id/notes', { params: { id: draw.id }, body: { text } });
};

export const creditStories: Story[] = [steadyMill, nearItsLimit, fallenBehind];
