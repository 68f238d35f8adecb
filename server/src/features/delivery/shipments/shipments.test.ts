import { after, DAY, HOUR } from '@agri/core/rules/dates';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { notifications } from '../../../base/tables/notifications';
import { orders } from '../../../base/tables/trade';
import { assignLorry, deliverOrder, dispatchLorry, receiveLorry } from '../../../demo/steps/delivery';
import { uploadPaper } from '../../../demo/steps/files';
import { listLot, proveLot } from '../../../demo/steps/lots';
import { paidOrder } from '../../../demo/steps/trade';
import { postgresUrl } from '../../../testing/postgres';
import { race, startTwin } from '../../../testing/races';
import { openSoybeanTrade } from '../../../testing/soybean-trade';

const countOf = async (user, kind) =>
  (await user.call('GET /home')).open_actions.find((action) => action.kind === kind)?.count ?? 0;

test('an order is dispatched with its first lorry and delivered with its last', async () => {
  const { stage, buyer, supplier, deal, at, seenBy, receivableOf, booked } = await openSoybeanTrade();
  const order = await paidOrder(stage, deal);
  const queue = (name) => stage.staff.call('GET /ops/logistics', { query: { stage: name } });
  expect((await queue('to_assign')).items).toMatchObject([
    { id: order.id, unassigned_qty: '100.00', late: false },
  ]);

  const first = await assignLorry(stage, order, '60');
  expect(await countOf(supplier, 'lorries_to_dispatch')).toBe(1);
  expect((await supplier.call('GET /shipments', { query: { side: 'supplier' } })).items).toMatchObject([
    { id: first.id },
  ]);
  await dispatchLorry(supplier, first);
  expect(await booked(order, 'buyer_advances')).toBe(0);
  expect(await booked(order, 'sales')).toBe(-50_600_000);
  expect(await booked(order, 'gst_output')).toBe(-2_530_000);
  expect(await countOf(buyer, 'lorries_to_receive')).toBe(1);
  expect((await queue('on_the_way')).counts).toEqual({ to_assign: 1, on_the_way: 1, late: 0, weights: 0 });

  await receiveLorry(buyer, first, '60', await uploadPaper(buyer, 'Slip'));
  expect(await seenBy(supplier, order)).toMatchObject({
    status: 'dispatched',
    unassigned_qty: '40.00',
    shipments: [{ weighbridge_slip: { kind: 'pdf' } }],
  });
  expect(await receivableOf(order)).toBeUndefined();

  expect(await deliverOrder(stage, deal, order, [{ qty: '40' }])).toMatchObject({
    status: 'delivered',
    qty: '100.00',
  });
  expect(await booked(order, 'sales')).toBe(-50_600_000);
  expect(await receivableOf(order)).toMatchObject({ amount: '509250.00', due_date: '2027-01-21' });
  expect(await countOf(buyer, 'quality_to_check')).toBe(1);
  expect(await stage.staff.call('GET /ops/queues')).toMatchObject({ logistics: 0 });
  expect(await buyer.call('POST /orders/:id/accept-quality', at(order))).toMatchObject({
    status: 'quality_accepted',
  });
});

test('bad bookings and weights are refused beside their field', async () => {
  const { stage, buyer, supplier, deal, at, seenBy } = await openSoybeanTrade();
  const order = await paidOrder(stage, deal);
  const good = {
    vehicle_no: 'mh 12 ab 123',
    transporter: 'Satpura Carriers',
    driver_phone: '9000012345',
    eta: '2027-01-08T10:00:00Z',
    qty: '60',
  };
  const faultIn = async (user, call, subject, body) => {
    const reply = await user.attempt(call, { ...at(subject), body });
    return [reply.status, ...Object.keys(reply.body.fields ?? {})];
  };
  const lorry = await stage.staff.call('POST /orders/:id/shipments', { ...at(order), body: good });
  expect(lorry).toMatchObject({
    vehicle_no: 'MH12AB0123',
    driver_phone_last4: '2345',
    pickup_on: '2027-01-06',
  });
  for (const reader of [buyer, supplier, stage.staff])
    expect(JSON.stringify(await seenBy(reader, order))).not.toContain('9000012345');

  for (const [field, value] of [
    ['qty', '40.01'],
    ['qty', '0'],
    ['vehicle_no', 'a lorry'],
    ['eta', '2026-01-08T10:00:00Z'],
    ['eta', '2099-01-08T10:00:00Z'],
    ['pickup_on', '2026-12-01'],
  ])
    expect(
      await faultIn(stage.staff, 'POST /orders/:id/shipments', order, { ...good, qty: '40', [field]: value }),
    ).toEqual([422, field]);

  const dispatch = 'POST /shipments/:id/dispatch';
  expect(await faultIn(supplier, dispatch, lorry, { loaded_qty: '6000' })).toEqual([422, 'loaded_qty']);
  expect(
    await faultIn(supplier, dispatch, lorry, {
      loaded_qty: '60',
      slip: await uploadPaper(buyer, 'Not its own'),
    }),
  ).toEqual([422, 'slip']);
  await dispatchLorry(supplier, lorry);
  expect(await faultIn(buyer, 'POST /shipments/:id/deliver', lorry, { received_qty: '0' })).toEqual([
    422,
    'received_qty',
  ]);
  expect(await faultIn(stage.staff, 'PATCH /shipments/:id', lorry, { qty: '50' })).toEqual([409]);
  expect(await faultIn(stage.staff, 'DELETE /shipments/:id', lorry, undefined)).toEqual([409]);
  expect((await seenBy(buyer, order)).shipments).toMatchObject([{ status: 'dispatched', qty: '60.00' }]);
});

test('a lorry past its ETA is flagged once, until it has a new one; one called off frees its load', async () => {
  const { stage, buyer, supplier, deal, at, seenBy } = await openSoybeanTrade();
  const order = await paidOrder(stage, deal);
  await stage.staff.call('DELETE /shipments/:id', at(await assignLorry(stage, order, '100')));
  const lorry = await dispatchLorry(
    supplier,
    await assignLorry(stage, order, '100', after(stage.clock.now(), HOUR)),
  );
  expect(await stage.staff.call('GET /ops/queues')).toMatchObject({ logistics: 0 });

  await stage.advance(50);
  expect(await seenBy(buyer, order)).toMatchObject({ late: true, shipments: [{ id: lorry.id, late: true }] });
  expect(await stage.db.$count(notifications, eq(notifications.kind, 'lorry_late'))).toBe(2);
  expect(await stage.staff.call('GET /ops/queues')).toMatchObject({ logistics: 1 });

  const eta = after(stage.clock.now(), DAY).toISOString();
  await stage.staff.call('PATCH /shipments/:id', { ...at(lorry), body: { eta } });
  expect(await seenBy(buyer, order)).toMatchObject({
    late: false,
    shipments: [{ eta, first_eta: lorry.eta }],
  });
});

test('the logistics queue pages by the earliest promised date', async () => {
  const { stage, deal } = await openSoybeanTrade();
  const first = await paidOrder(stage, deal);
  await stage.advance(24);
  const second = await paidOrder(stage, deal);
  const page = await stage.staff.call('GET /ops/logistics', { query: { limit: 1 } });
  const next = await stage.staff.call('GET /ops/logistics', {
    query: { limit: 1, cursor: page.next_cursor },
  });
  expect([...page.items, ...next.items].map(({ id }) => id)).toEqual([first.id, second.id]);
});

test('a deleted listing leaves its paid order to be opened and dispatched', async () => {
  const { stage, buyer, supplier, at } = await openSoybeanTrade();
  const lot = await listLot(supplier);
  await proveLot(stage, supplier, lot);
  const order = await paidOrder(stage, { buyer, supplier, lot, qty: '50' });
  await supplier.call('DELETE /lots/:id', at(lot));

  const { proofs } = await buyer.call('GET /orders/:id', at(order));
  expect(proofs).toHaveLength(2);
  for (const { file } of proofs) expect((await stage.server.inject(file.url)).statusCode).toBe(200);
  expect(await deliverOrder(stage, { buyer, supplier }, order)).toMatchObject({ status: 'delivered' });
});

test.runIf(postgresUrl)('across two servers, an order is booked and delivered exactly once', async () => {
  const { stage, buyer, supplier, deal, at, seenBy } = await openSoybeanTrade();
  const twin = await startTwin(stage);
  const order = await paidOrder(stage, deal);
  const lock = stage.db.select().from(orders).where(eq(orders.id, order.id)).for('update');
  const body = {
    vehicle_no: 'MH12AB1234',
    transporter: 'Satpura Carriers',
    eta: '2027-01-08T10:00:00Z',
    qty: '60',
  };

  const bookings = await race(
    stage,
    lock,
    [stage.staff, twin.as(stage.secondStaff)].map(
      (staff) => () => staff.attempt('POST /orders/:id/shipments', { ...at(order), body }),
    ),
  );
  expect(bookings.map(({ status }) => status).sort()).toEqual([200, 422]);

  await assignLorry(stage, order, '40');
  const [large, small] = (await seenBy(buyer, order)).shipments;
  for (const lorry of [large, small]) await dispatchLorry(supplier, lorry);
  await race(stage, lock, [
    () => receiveLorry(buyer, large, '59'),
    () => receiveLorry(twin.as(buyer), small, '40'),
  ]);
  expect(await seenBy(buyer, order)).toMatchObject({ status: 'delivered', refund: { amount: '5313.00' } });
});
