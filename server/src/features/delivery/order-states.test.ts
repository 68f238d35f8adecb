import { ORDER_MOVES, ORDER_STATUSES } from '@agri/core/rules/order-states';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { openBusiness } from '../../demo/steps/accounts';
import { assignLorry } from '../../demo/steps/delivery';
import { listLot } from '../../demo/steps/lots';
import { openSoybeanTrade } from '../../testing/soybean-trade';

const reason = 'For the walk';
const booking = {
  vehicle_no: 'MH12AB1234',
  transporter: 'Satpura Carriers',
  eta: '2027-01-08T10:00:00Z',
  qty: '10',
};

/** Every call that can change an order, with the status that it leads to. */
const CALLS = {
  confirm: ['POST /orders/:id/confirm', {}, 'confirmed'],
  cancel: ['POST /orders/:id/cancel', { reason }, 'cancelled'],
  pay: ['POST /orders/:id/payments', { method: 'gateway' }, 'paid'],
  assign: ['POST /orders/:id/shipments', booking],
  dispatch: ['POST /shipments/:id/dispatch', { loaded_qty: '10' }, 'dispatched'],
  deliver: ['POST /shipments/:id/deliver', { received_qty: '10' }, 'delivered'],
  closeShort: ['POST /ops/orders/:id/close-short', { reason }, 'delivered'],
  fixWeights: ['POST /ops/orders/:id/weights', { note: reason }],
  accept: ['POST /orders/:id/accept-quality', undefined, 'quality_accepted'],
  dispute: ['POST /orders/:id/dispute', { reason }, 'disputed'],
  resolve: ['POST /ops/orders/:id/resolution', { outcome: 'refused', note: reason }, 'quality_accepted'],
} as const;

/** Written out, rather than read from the table under test. */
const ALLOWED = {
  quoted: ['buyer confirm', 'buyer cancel', 'supplier cancel', 'staff cancel'],
  confirmed: ['buyer pay', 'buyer cancel', 'supplier cancel', 'staff cancel'],
  paid: ['supplier dispatch', 'staff dispatch', 'staff dispute'],
  dispatched: ['buyer deliver', 'staff deliver', 'staff dispute'],
  delivered: ['buyer accept', 'buyer dispute'],
  disputed: ['staff resolve'],
  quality_accepted: [],
  cancelled: [],
};

const TO_DELIVERY = ['buyer confirm', 'buyer pay', 'supplier dispatch', 'buyer deliver'];
const WAY_TO = {
  quoted: [],
  confirmed: TO_DELIVERY.slice(0, 1),
  paid: TO_DELIVERY.slice(0, 2),
  dispatched: TO_DELIVERY.slice(0, 3),
  delivered: TO_DELIVERY,
  disputed: [...TO_DELIVERY, 'buyer dispute'],
  quality_accepted: [...TO_DELIVERY, 'buyer accept'],
  cancelled: ['supplier cancel'],
};

const TABLES =
  'orders quotes lots payments shipments disputes weight_settlements buyer_credits receivables transfers ledger_lines notifications audit_log'.split(
    ' ',
  );

test('the walk covers every move that a person can make', () => {
  const walked = ORDER_STATUSES.flatMap((from) =>
    ALLOWED[from].map((move) => `${from} ${move.split(' ')[0]} ${CALLS[move.split(' ')[1]][2]}`),
  );
  const tabled = Object.entries(ORDER_MOVES).flatMap(([from, moves]) =>
    Object.entries(moves).flatMap(([to, movers]) =>
      movers.filter((mover) => mover !== 'system').map((mover) => `${from} ${mover} ${to}`),
    ),
  );
  expect(walked.sort()).toEqual(tabled.sort());
});

test('in every state, each actor can make its own moves, and any other is refused and changes nothing', async () => {
  const { stage, buyer, supplier, at } = await openSoybeanTrade();
  const actors = { buyer, supplier, staff: stage.staff, outsider: await openBusiness(stage) };
  const lot = await listLot(supplier, { qty_available: '1000' });
  const everything = async () =>
    (
      await stage.db.execute(
        sql.raw(
          TABLES.map((table) => `select md5(string_agg(t::text, '' order by t::text)) from ${table} t`).join(
            ' union all ',
          ),
        ),
      )
    ).rows;

  function make(move, order) {
    const [who, what] = move.split(' ');
    const [call, body] = CALLS[what];
    return actors[who].attempt(call, {
      ...at(call.includes('/shipments/') ? (order.lorry ?? order) : order),
      body,
    });
  }

  async function orderIn(status) {
    const order = {
      ...(await buyer.call('POST /orders', { body: { lot_id: lot.id, qty: '10' } })),
      lorry: null,
    };
    for (const move of WAY_TO[status]) {
      expect((await make(move, order)).status).toBe(200);
      if (move === 'buyer pay') order.lorry = await assignLorry(stage, order, '10');
    }
    return order;
  }

  for (const status of ORDER_STATUSES) {
    const order = await orderIn(status);
    const before = await everything();
    for (const move of Object.keys(actors).flatMap((who) =>
      Object.keys(CALLS).map((what) => `${who} ${what}`),
    )) {
      if (ALLOWED[status].includes(move)) continue;
      const fullyBooked = move === 'staff assign' && ['paid', 'dispatched'].includes(status);
      const refusals = move.startsWith('outsider') ? [404] : fullyBooked ? [422] : [404, 409];
      expect(refusals, `${move} when ${status}`).toContain((await make(move, order)).status);
    }
    expect(await everything()).toEqual(before);

    for (const move of ALLOWED[status]) {
      const fresh = await orderIn(status);
      expect((await make(move, fresh)).status, `${move} when ${status}`).toBe(200);
      expect((await buyer.call('GET /orders/:id', at(fresh))).status).toBe(CALLS[move.split(' ')[1]][2]);
    }
  }
});
