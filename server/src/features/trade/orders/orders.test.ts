import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { lots } from '../../../base/tables/lots';
import { openBusiness } from '../../../demo/steps/accounts';
import { confirmedOrder, payOrder } from '../../../demo/steps/trade';
import { openChanaLot } from '../../../testing/chana-lot';
import { postgresUrl } from '../../../testing/postgres';
import { race, startTwin } from '../../../testing/races';

const reason = { reason: 'Plans have changed.' };

test('a request reserves nothing, a confirmation takes stock, and a cancellation returns it once', async () => {
  const { buyer, supplier, request, step, stock } = await openChanaLot({}, { qty_available: '50' });
  expect((await request({ qty: '9.99' })).body.fields.qty).toContain('10 quintals');
  expect((await request({ qty: '60' })).body.fields.qty).toContain('Only 50');
  const [order, late] = [(await request()).body, (await request({ qty: '20' })).body];
  expect(order).toMatchObject({
    status: 'quoted',
    goods_amount: '304150.00',
    freight_amount: '3000.00',
    tax_amount: '0.00',
    total_amount: '307150.00',
  });
  expect((await stock()).qty_available).toBe('50.00');

  expect((await step(buyer, order, 'confirm')).body).toMatchObject({
    status: 'confirmed',
    payment_due_date: '2027-01-08',
    promised_date: '2027-01-13',
  });
  expect(await stock()).toMatchObject({ qty_available: '0.00', status: 'sold_out' });
  expect((await step(buyer, late, 'confirm')).body).toMatchObject({
    code: 'stock_ran_short',
    message: expect.stringContaining('Only 0'),
  });

  const cancels = await Promise.all([buyer, supplier].map((user) => step(user, order, 'cancel', reason)));
  expect(cancels.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await stock()).toMatchObject({ qty_available: '50.00', status: 'live' });
});

test('each side gets only its own figures, and a stranger gets none', async () => {
  const { stage, buyer, supplier, request, seen } = await openChanaLot();
  const order = (await request()).body;
  const everything = async (user) =>
    JSON.stringify([
      await seen(user, order),
      await user.call('GET /orders', { query: { side: user === buyer ? 'buyer' : 'supplier' } }),
      await user.call('GET /quotes/:id', { params: { id: order.quote_id } }),
    ]);
  expect(await everything(buyer)).not.toMatch(/5900\.00|supplier_price|margin|waived|"pan"|phone/);
  expect(await everything(supplier)).not.toMatch(/6083\.00|buyer_price|total_amount|margin|"pan"|phone/);
  expect(await seen(stage.staff, order)).toMatchObject({
    buyer_price: '6083.00',
    supplier_price: '5900.00',
    margin_pct: '3.01',
  });
  expect(
    (await (await openBusiness(stage)).attempt('GET /orders/:id', { params: { id: order.id } })).status,
  ).toBe(404);
});

test('a total that changed while the buyer was looking is refused, with the new total', async () => {
  const { stage, buyer, request, step } = await openChanaLot();
  const order = (await request()).body;
  const price = (buyer_price) =>
    stage.staff.attempt('POST /ops/quotes/:id/price', {
      params: { id: order.quote_id },
      body: { buyer_price },
    });
  expect((await price('5899.99')).status).toBe(422);
  await price('6100.50');
  expect(await step(buyer, order, 'confirm', { expected_total: order.total_amount })).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('₹3,08,025') },
  });
  expect((await step(buyer, order, 'confirm', { expected_total: '308025' })).status).toBe(200);
  expect((await price('6200')).status).toBe(409);
});

test('figures are exact: at half a paisa, at the waiver’s edge and at three crore', async () => {
  const { stage, buyer, supplier, seen } = await openChanaLot();
  const deal = (terms) => confirmedOrder(stage, { buyer, supplier, ...terms });
  expect((await deal({ qty: '12.35', price: '2200', buyer_price: '2275.50' })).goods_amount).toBe('28102.43');
  expect((await seen(supplier, await deal({ price: '920.23', buyer_price: '1000.25' }))).waived).toBe(true);
  expect((await seen(supplier, await deal({ price: '2300.01', buyer_price: '2500' }))).waived).toBe(false);
  const large = await deal({ qty: '2000', price: '14550' });
  expect(large.goods_amount).toBe('30000000.00');
  expect(await payOrder(stage, buyer, large)).toMatchObject({ status: 'captured', amount: '30120000.00' });
});

test('an offer goes back and forth for three rounds, net of the margin for the supplier', async () => {
  const { buyer, supplier, request, step, seen } = await openChanaLot();
  expect((await request({ offer_price: '6083' })).status).toBe(422);
  const order = (await request({ offer_price: '5800' })).body;
  expect(await seen(supplier, order)).toMatchObject({ supplier_price: '5626.00', waiting_for: 'supplier' });
  expect((await step(buyer, order, 'confirm')).body.code).toBe('offer_unanswered');
  expect((await step(buyer, order, 'offer/accept')).status).toBe(409);

  await step(supplier, order, 'offer/counter', { supplier_price: '5850' });
  expect(await seen(buyer, order)).toMatchObject({ buyer_price: '6031.00', waiting_for: 'buyer' });
  expect((await buyer.call('GET /quotes/:id', { params: { id: order.quote_id } })).status).toBe('rejected');
  await step(buyer, order, 'offer', { offer_price: '5900' });
  await step(supplier, order, 'offer/counter', { supplier_price: '5800' });
  await step(buyer, order, 'offer', { offer_price: '5950.50' });
  expect((await step(supplier, order, 'offer/accept', { expected_price: '5723' })).body.code).toBe(
    'offer_changed',
  );
  await step(supplier, order, 'offer/accept', { expected_price: '5771' });
  expect((await step(buyer, order, 'offer', { offer_price: '5900' })).body.code).toBe('no_offers_left');
  expect((await step(buyer, order, 'confirm')).body).toMatchObject({
    status: 'confirmed',
    buyer_price: '5950.50',
  });

  const other = (await request({ offer_price: '5000' })).body;
  expect((await step(supplier, other, 'offer/decline')).body).toMatchObject({
    status: 'cancelled',
    cancel_cause: 'offer_declined',
  });
});

test('expiry holds before its job has run, and deadlines keep their own dates after downtime', async () => {
  const { stage, buyer, request, step, seen, stock } = await openChanaLot();
  const [quoted, unpaid] = [(await request()).body, (await request()).body];
  await step(buyer, unpaid, 'confirm');
  stage.clock.moveTo(new Date('2027-01-08T05:30:00Z'));
  const expired = {
    status: 'cancelled',
    cancel_cause: 'quote_expired',
    cancelled_at: '2027-01-08T05:30:00.000Z',
  };
  expect(await seen(buyer, quoted)).toMatchObject({ ...expired, actions: {} });
  expect((await buyer.call('GET /orders', { query: { stage: 'closed' } })).items).toMatchObject([
    { id: quoted.id },
  ]);
  expect((await step(buyer, quoted, 'confirm')).body.code).toBe('quote_expired');

  stage.clock.moveTo(new Date('2027-02-01T00:00:00Z'));
  await stage.runJobs();
  expect(await seen(buyer, quoted)).toMatchObject(expired);
  expect(await seen(buyer, unpaid)).toMatchObject({
    cancel_cause: 'missed_payment',
    cancelled_at: '2027-01-10T18:30:00.000Z',
  });
  expect((await stock()).qty_available).toBe('200.00');
});

test('a buyer holds five unpaid orders at most, and three cancellations pause it until staff clear it', async () => {
  const { stage, buyer, request, step } = await openChanaLot();
  const orders = [];
  for (let made = 0; made < 6; made++) orders.push((await request({ qty: '10' })).body);
  const confirmed = await Promise.all(orders.map((order) => step(buyer, order, 'confirm')));
  expect(confirmed.map(({ body }) => body.code).filter(Boolean)).toEqual(['too_many_unpaid']);

  for (const { body } of confirmed.filter(({ status }) => status === 200).slice(0, 3))
    await step(buyer, body, 'cancel', reason);
  await stage.advance(40 * 24);
  expect((await request()).body.code).toBe('ordering_paused');
  const resume = () =>
    stage.staff.attempt('POST /ops/businesses/:id/resume-ordering', {
      params: { id: buyer.id },
      body: { reason: 'Spoke to the mill.' },
    });
  expect([(await resume()).status, (await resume()).status, (await request()).status]).toEqual([
    200, 409, 200,
  ]);
});

test('only a verified, unrelated buyer can order, and an overseas one takes delivery at a port, untaxed', async () => {
  const { stage, supplier, request } = await openChanaLot(
    {},
    { commodity_id: 'turmeric', ask_price: '13500' },
  );
  const { business } = await supplier.call('GET /me');
  expect((await request({}, await openBusiness(stage, { verified: false }))).status).toBe(403);
  expect((await request({}, await openBusiness(stage, { roles: ['supplier'] }))).body.code).toBe(
    'wrong_role',
  );
  expect((await request({}, supplier)).body.code).toBe('self_dealing');
  const sister = await openBusiness(stage, { registered: false, roles: ['supplier'], pan: business.pan });
  const sistersLot = await sister.call('POST /lots', {
    body: { commodity_id: 'chana', grade: 'A', qty_available: '50', ask_price: '5900' },
  });
  expect((await request({ lot_id: sistersLot.id }, supplier)).body.code).toBe('self_dealing');

  const overseas = await openBusiness(stage, { country: 'AE' });
  const [, mundra] = (await overseas.call('GET /ports')).items;
  expect((await request({ location: mundra }, overseas)).body).toMatchObject({
    freight_rate: '150.00',
    tax_amount: '0.00',
    location: mundra,
  });
  expect((await request({ location: { ...mundra, line: 'A godown' } }, overseas)).status).toBe(422);
  expect((await request()).body.tax_amount).toBe('34945.00');
});

test.runIf(postgresUrl)(
  '50 buyers on two servers confirm 10 quintals each of 100, and exactly 10 succeed',
  async () => {
    const { stage, lot, request, step, stock } = await openChanaLot({}, { qty_available: '100' });
    const twin = await startTwin(stage);
    const racers = [];
    for (let place = 0; place < 50; place++) {
      const buyer = await openBusiness(stage);
      const order = (await request({ qty: '10' }, buyer)).body;
      racers.push(() => step(place % 2 ? twin.as(buyer) : buyer, order, 'confirm'));
    }
    const replies = await race(
      stage,
      stage.db.select().from(lots).where(eq(lots.id, lot.id)).for('no key update'),
      racers,
      15,
    );
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(10);
    expect(
      replies.filter(({ status, body }) => status === 409 && body.message.includes('Only 0 quintals')),
    ).toHaveLength(40);
    expect((await stock()).status).toBe('sold_out');
  },
);
