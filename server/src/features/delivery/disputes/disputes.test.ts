import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { orders } from '../../../base/tables/trade';
import { assignLorry, deliveredOrder, deliverOrder, dispatchLorry } from '../../../demo/steps/delivery';
import { uploadPaper, uploadPhoto } from '../../../demo/steps/files';
import { paidOrder } from '../../../demo/steps/trade';
import { postgresUrl } from '../../../testing/postgres';
import { race, startTwin } from '../../../testing/races';
import { openSoybeanTrade } from '../../../testing/soybean-trade';

const dispute = (user, { id }) =>
  user.attempt('POST /orders/:id/dispute', { params: { id }, body: { reason: 'The lot is damp.' } });
const resolve = (staff, { id }, ruling) =>
  staff.attempt('POST /ops/orders/:id/resolution', {
    params: { id },
    body: { ...ruling, note: 'As the lab found.' },
  });

test('every outcome moves exactly the money that its preview showed', async () => {
  const { stage, buyer, supplier, deal, at, seenBy, receivableOf, booked } = await openSoybeanTrade();
  const rulings = [
    [{ outcome: 'refused' }, '0.00', '509250.00', '0.00'],
    [{ outcome: 'allowance', allowance: '100', borne_by: 'supplier' }, '10500.00', '498750.00', '0.00'],
    [{ outcome: 'allowance', allowance: '100', borne_by: 'platform' }, '10500.00', '509250.00', '10000.00'],
    [
      { outcome: 'part_rejected', rejected_qty: '10', borne_by: 'supplier' },
      '53130.00',
      '458325.00',
      '2100.00',
    ],
    [
      { outcome: 'part_rejected', rejected_qty: '10', borne_by: 'platform' },
      '53130.00',
      '509250.00',
      '50600.00',
    ],
    [{ outcome: 'fully_rejected', borne_by: 'supplier' }, '531300.00', '0.00', '21000.00'],
    [{ outcome: 'fully_rejected', borne_by: 'platform' }, '531300.00', '509250.00', '506000.00'],
  ] as const;
  const disputed = [];
  for (const ruling of rulings) disputed.push([await deliveredOrder(stage, deal), ...ruling]);
  for (const [order] of disputed) await dispute(buyer, order);
  await stage.advance(20 * 24);
  expect(await stage.staff.call('GET /ops/queues')).toMatchObject({ disputes: 7 });

  for (const [order, ruling, buyer_refund, supplier_after, platform_cost] of disputed) {
    expect(
      await stage.staff.call('POST /ops/orders/:id/resolution/preview', { ...at(order), body: ruling }),
    ).toEqual({
      buyer_refund,
      supplier_before: '509250.00',
      supplier_after,
      supplier_debt: '0.00',
      platform_cost,
    });
    expect((await resolve(stage.staff, order, ruling)).status).toBe(200);
    expect((await resolve(stage.secondStaff, order, ruling)).body.code).toBe('already_decided');

    const bought = await seenBy(buyer, order);
    expect(bought.status).toBe(ruling.outcome === 'fully_rejected' ? 'disputed' : 'quality_accepted');
    expect(bought.refund?.amount ?? '0.00').toBe(buyer_refund);
    expect(bought.dispute).not.toHaveProperty('borne_by');
    expect((await seenBy(supplier, order)).purchase.amount).toBe(supplier_after);
    expect(await receivableOf(order)).toMatchObject({ amount: supplier_after, due_date: '2027-02-10' });
    expect(await booked(order, 'bank')).toBe(53_130_000 - Number(buyer_refund) * 100);
  }
  expect((await stage.staff.call('GET /ops/disputes', { query: { status: 'resolved' } })).items).toHaveLength(
    7,
  );
});

test('a dispute carries evidence and one reply, and is resolved on the fixed weights', async () => {
  const { stage, buyer, supplier, deal, at, seenBy, booked } = await openSoybeanTrade();
  const order = await deliverOrder(stage, deal, await paidOrder(stage, deal), [
    { qty: '100', received: '97' },
  ]);
  const body = {
    reason: 'Damp.',
    photos: [await uploadPhoto(buyer)],
    lab_report: await uploadPaper(buyer, 'Lab report'),
  };
  expect(
    (
      await buyer.attempt('POST /orders/:id/dispute', {
        ...at(order),
        body: { ...body, photos: [await uploadPhoto(supplier)] },
      })
    ).status,
  ).toBe(422);
  await buyer.call('POST /orders/:id/dispute', { ...at(order), body });
  const reply = () =>
    supplier.attempt('POST /orders/:id/dispute/reply', {
      ...at(order),
      body: { reply: 'It was dry at loading.' },
    });
  expect([(await reply()).status, (await reply()).status]).toEqual([200, 409]);
  expect((await seenBy(stage.staff, order)).dispute).toMatchObject({
    photos: [{ kind: 'image' }],
    lab_report: { kind: 'pdf' },
    reply: 'It was dry at loading.',
  });

  const rejection = { outcome: 'fully_rejected', borne_by: 'supplier' };
  expect((await resolve(stage.staff, order, rejection)).body.code).toBe('weights_first');
  await stage.staff.call('POST /ops/orders/:id/weights', {
    ...at(order),
    body: { note: 'The slips agree.' },
  });
  for (const tooMuch of [
    { outcome: 'allowance', allowance: '5000' },
    { outcome: 'part_rejected', rejected_qty: '97' },
    { outcome: 'allowance' },
    { outcome: 'forgiven' },
  ])
    expect((await resolve(stage.staff, order, { ...rejection, ...tooMuch })).status).toBe(422);
  await resolve(stage.staff, order, rejection);
  expect((await seenBy(buyer, order)).refund).toMatchObject({
    credits: [{ amount: '15939.00' }, { qty: '97.00', amount: '515361.00' }],
    net_cost: '0.00',
  });
  for (const account of ['sales', 'gst_output', 'owed_back', 'bank'])
    expect(await booked(order, account)).toBe(0);
});

test('a deduction after an early payout becomes the supplier’s debt', async () => {
  const { stage, buyer, supplier, deal, at, receivableOf } = await openSoybeanTrade();
  const order = await deliveredOrder(stage, deal);
  await supplier.call('POST /early-payment-requests', {
    body: { receivable_id: (await receivableOf(order)).id },
  });
  await dispute(buyer, order);
  const ruling = { outcome: 'allowance', allowance: '100', borne_by: 'supplier' } as const;
  // ₹10,500, less its share of the 15-day fee, ₹51.78.
  expect(
    await stage.staff.call('POST /ops/orders/:id/resolution/preview', { ...at(order), body: ruling }),
  ).toMatchObject({ supplier_debt: '10448.22' });
  await resolve(stage.staff, order, ruling);
  expect((await supplier.call('GET /home')).open_actions).toContainEqual(
    expect.objectContaining({ kind: 'debt_to_repay' }),
  );
});

test('an order that never arrives is refunded in full, and a load that the platform lost is paid for', async () => {
  const { stage, buyer, supplier, deal, seenBy, receivableOf, booked } = await openSoybeanTrade();
  const neverLoaded = await paidOrder(stage, deal);
  const lost = await paidOrder(stage, deal);
  await dispatchLorry(supplier, await assignLorry(stage, lost, '100'), '98');

  for (const [order, borne_by] of [
    [neverLoaded, 'supplier'],
    [lost, 'platform'],
  ]) {
    await dispute(stage.staff, order);
    expect((await resolve(stage.staff, order, { outcome: 'refused' })).body.code).toBe('only_full_refund');
    await resolve(stage.staff, order, { outcome: 'fully_rejected', borne_by });
    expect(await seenBy(buyer, order)).toMatchObject({
      status: 'disputed',
      refund: { credits: [{ cause: 'undelivered', amount: '531300.00' }], state: 'sent' },
    });
    for (const account of ['buyer_advances', 'sales', 'gst_output', 'bank'])
      expect(await booked(order, account)).toBe(0);
  }
  expect(await receivableOf(neverLoaded)).toBeUndefined();
  await stage.advance(15 * 24);
  expect(await receivableOf(lost)).toMatchObject({
    amount: '499065.00',
    due_date: '2027-01-21',
    status: 'paid',
  });
});

test('quality accepted on 31 January at 19:00 UTC is due on 16 February', async () => {
  const { stage, buyer, supplier, deal, at, receivableOf } = await openSoybeanTrade({
    at: '2027-01-31T10:00:00Z',
  });
  const order = await deliveredOrder(stage, deal);
  await stage.advance(9);
  await buyer.call('POST /orders/:id/accept-quality', at(order));
  expect(await supplier.call('GET /orders/:id', at(order))).toMatchObject({
    supplier_due_date: '2027-02-16',
  });
  expect(await receivableOf(order)).toMatchObject({ due_date: '2027-02-16' });
});

test('after downtime, silence counts as acceptance from the end of the 72 hours', async () => {
  const { stage, buyer, supplier, deal, at, receivableOf } = await openSoybeanTrade();
  const silent = await deliveredOrder(stage, deal);
  const tardy = await deliveredOrder(stage, deal);
  await stage.advance(71);
  expect(await buyer.call('GET /orders/:id', at(silent))).toMatchObject({ status: 'delivered' });

  stage.clock.moveTo(new Date('2027-01-19T00:00:00Z'));
  expect((await dispute(buyer, tardy)).body.code).toBe('quality_window_closed');
  await buyer.call('POST /orders/:id/accept-quality', at(tardy));
  await stage.runJobs();
  await stage.runJobs();
  for (const order of [silent, tardy]) {
    expect(await supplier.call('GET /orders/:id', at(order))).toMatchObject({
      status: 'quality_accepted',
      quality_accepted_at: '2027-01-09T05:30:00.000Z',
    });
    expect(await receivableOf(order)).toMatchObject({ due_date: '2027-01-24' });
  }
});

test.runIf(postgresUrl)('two rulings at once, on two servers, refund once', async () => {
  const { stage, buyer, deal, booked } = await openSoybeanTrade();
  const twin = await startTwin(stage);
  const order = await deliveredOrder(stage, deal);
  await dispute(buyer, order);
  const lock = stage.db.select().from(orders).where(eq(orders.id, order.id)).for('update');
  const ruling = { outcome: 'allowance', allowance: '100', borne_by: 'supplier' };
  const replies = await race(
    stage,
    lock,
    [stage.staff, twin.as(stage.secondStaff)].map((staff) => () => resolve(staff, order, ruling)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await booked(order, 'bank')).toBe(53_130_000 - 1_050_000);
});
