import { after, DAY, HOUR } from '@agri/core/rules/dates';
import { toDecimal } from '@agri/core/rules/decimal';
import { QUINTAL } from '@agri/core/rules/weight';
import type { CastName } from '../cast';
import { assignLorry, deliveredOrder, deliverOrder, dispatchLorry, receiveLorry } from '../steps/delivery';
import { uploadPaper, uploadPhoto } from '../steps/files';
import { listLot, proveLot } from '../steps/lots';
import { paidOrder } from '../steps/trade';
import type { DemoStage, Story } from '../story';

type Trade = [buyer: CastName, supplier: CastName, commodity: string, quintals: number, askPrice: number];

function dealOf({ cast }: DemoStage, [buyer, supplier, commodity_id, quintals, askPrice]: Trade) {
  return {
    buyer: cast[buyer],
    supplier: cast[supplier],
    commodity_id,
    qty: String(quintals),
    price: String(askPrice),
  };
}

/** By days ago. A month shows on a price chart once it has five trades, so chana and wheat come in fives. */
const COMPLETED: [number, Trade[]][] = [
  [340, [['buyer', 'supplier', 'tur', 120, 7350]]],
  [300, [['buyer', 'marudhara', 'moong', 80, 7900]]],
  [260, [['buyer', 'amberfield', 'wheat', 300, 2480]]],
  [220, [['buyer', 'processor', 'soybean', 150, 4650]]],
  [180, [['buyer', 'supplier', 'soybean', 200, 4780]]],
  [150, [['buyer', 'neelgagan', 'moong', 90, 8150]]],
  [120, [['buyer', 'supplier', 'tur', 140, 7600]]],
  [
    90,
    [
      ['buyer', 'supplier', 'chana', 150, 5640],
      ['buyer', 'kesarvan', 'chana', 200, 5580],
      ['buyer', 'marudhara', 'chana', 120, 5700],
      ['processor', 'neelgagan', 'chana', 60, 5620],
      ['girnavan', 'supplier', 'chana', 40, 5690],
    ],
  ],
  [
    60,
    [
      ['buyer', 'kesarvan', 'wheat', 400, 2520],
      ['buyer', 'amberfield', 'wheat', 250, 2560],
      ['processor', 'supplier', 'wheat', 180, 2590],
      ['girnavan', 'neelgagan', 'wheat', 100, 2500],
      ['processor', 'amberfield', 'wheat', 150, 2540],
    ],
  ],
  [
    50,
    [
      ['buyer', 'supplier', 'chana', 180, 5790],
      ['buyer', 'neelgagan', 'chana', 160, 5720],
      ['processor', 'kesarvan', 'chana', 80, 5750],
      ['girnavan', 'marudhara', 'chana', 50, 5830],
      ['buyer', 'processor', 'chana', 100, 5770],
    ],
  ],
  [
    20,
    [
      ['buyer', 'kesarvan', 'wheat', 350, 2610],
      ['buyer', 'supplier', 'wheat', 200, 2660],
      ['processor', 'amberfield', 'wheat', 120, 2630],
      ['girnavan', 'kesarvan', 'wheat', 100, 2580],
      ['buyer', 'neelgagan', 'wheat', 300, 2600],
    ],
  ],
  [
    10,
    [
      ['buyer', 'supplier', 'chana', 200, 5900],
      ['buyer', 'marudhara', 'chana', 110, 5960],
      ['processor', 'kesarvan', 'chana', 70, 5840],
      ['girnavan', 'neelgagan', 'chana', 45, 5820],
      ['processor', 'supplier', 'chana', 90, 5930],
    ],
  ],
];

const yearOfTrade: Story = async function* (stage) {
  for (const [daysAgo, trades] of COMPLETED) {
    yield stage.daysAgo(daysAgo);
    for (const [place, trade] of trades.entries()) {
      const deal = dealOf(stage, trade);
      // A few kilograms go astray on most trips, well within the tolerance.
      const received = toDecimal(trade[3] * QUINTAL - 4 * place);
      const { id } = await deliverOrder(stage, deal, await paidOrder(stage, deal), [
        { qty: deal.qty, received },
      ]);
      await deal.buyer.call('POST /orders/:id/accept-quality', { params: { id } });
    }
  }
  // Otherwise each would open the demo to a year of unread notices.
  for (const name of ['buyer', 'supplier', 'processor'] as const)
    await stage.cast[name].call('POST /notifications/read', { body: {} });
};

const resolvedDispute: Story = async function* (stage) {
  yield stage.daysAgo(20);
  const deal = dealOf(stage, ['buyer', 'neelgagan', 'masoor', 120, 6400]);
  const params = { id: (await deliveredOrder(stage, deal)).id };
  await deal.buyer.call('POST /orders/:id/dispute', {
    params,
    body: {
      reason: 'Foreign matter is 2.6% across the load, mostly stones and husk.',
      photos: [await uploadPhoto(deal.buyer, 'masoor')],
    },
  });
  await stage.staff.call('POST /ops/orders/:id/resolution', {
    params,
    body: {
      outcome: 'allowance',
      allowance: '110',
      borne_by: 'supplier',
      note: 'The photos bear it out. The allowance covers cleaning.',
    },
  });
};

const overdueOrder: Story = async function* (stage) {
  yield stage.daysAgo(10);
  const deal = dealOf(stage, ['girnavan', 'amberfield', 'turmeric', 100, 13_400]);
  await deliverOrder(stage, deal, await paidOrder(stage, deal), [{ qty: '60' }]);
};

const lateLorry: Story = async function* (stage) {
  yield stage.daysAgo(3);
  const deal = dealOf(stage, ['buyer', 'kesarvan', 'wheat', 220, 2640]);
  await dispatchLorry(
    deal.supplier,
    await assignLorry(stage, await paidOrder(stage, deal), '220', stage.hoursAgo(5)),
  );
};

const twoLorries: Story = async function* (stage) {
  yield stage.daysAgo(3);
  const deal = dealOf(stage, ['buyer', 'supplier', 'soybean', 300, 5400]);
  const order = await paidOrder(stage, deal);
  yield stage.hoursAgo(2);
  const now = stage.clock.now();
  await dispatchLorry(deal.supplier, await assignLorry(stage, order, '150', after(now, 9 * HOUR)), '150.20');
  await assignLorry(stage, order, '150', after(now, DAY));
};

const shortLorry: Story = async function* (stage) {
  yield stage.daysAgo(3);
  const deal = dealOf(stage, ['buyer', 'marudhara', 'moong', 160, 8200]);
  const order = await paidOrder(stage, deal);
  yield stage.hoursAgo(20);
  await deliverOrder(stage, deal, order, [
    { qty: '80', received: '79.60' },
    { qty: '80', loaded: '74', received: '73.20' },
  ]);
};

const weightReview: Story = async function* (stage) {
  yield stage.daysAgo(3);
  const deal = dealOf(stage, ['processor', 'kesarvan', 'soybean', 180, 5250]);
  const lorry = await assignLorry(stage, await paidOrder(stage, deal), '180', stage.hoursAgo(18));
  await deal.supplier.call('POST /shipments/:id/dispatch', {
    params: { id: lorry.id },
    body: {
      loaded_qty: '180',
      slip: await uploadPaper(deal.supplier, 'Loading slip', [
        'Gross 27,480 kg',
        'Tare 9,480 kg',
        'Net 18,000 kg',
      ]),
    },
  });
  yield stage.hoursAgo(20);
  const slip = await uploadPaper(deal.buyer, 'Weighbridge slip', [
    'Gross 27,310 kg',
    'Tare 9,480 kg',
    'Net 17,830 kg',
  ]);
  // Two digits swapped, which the slip will show.
  await receiveLorry(deal.buyer, lorry, '173.80', slip);
};

const openDispute: Story = async function* (stage) {
  yield stage.daysAgo(3);
  const deal = dealOf(stage, ['buyer', 'supplier', 'tur', 100, 7700]);
  const lot = await listLot(deal.supplier, {
    commodity_id: 'tur',
    qty_available: deal.qty,
    ask_price: deal.price,
  });
  await proveLot(stage, deal.supplier, lot);
  const { id } = await deliveredOrder(stage, { ...deal, lot });
  yield stage.hoursAgo(20);
  await deal.buyer.call('POST /orders/:id/dispute', {
    params: { id },
    body: {
      reason: 'The lot is damp. Our lab reads 14.8% moisture, and the bottom bags have begun to cake.',
      photos: [await uploadPhoto(deal.buyer, 'tur')],
      lab_report: await uploadPaper(deal.buyer, 'Lab report', ['Tur, 100 quintals', 'Moisture 14.8%']),
    },
  });
};

const awaitingLorry: Story = async function* (stage) {
  yield stage.hoursAgo(2);
  await paidOrder(stage, dealOf(stage, ['processor', 'marudhara', 'mustard', 240, 6050]));
};

export const deliveryStories: Story[] = [
  yearOfTrade,
  resolvedDispute,
  overdueOrder,
  lateLorry,
  twoLorries,
  shortLorry,
  weightReview,
  openDispute,
  awaitingLorry,
];
