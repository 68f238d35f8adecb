import { expect, test } from 'vitest';
import { assignLorry, deliverOrder, dispatchLorry } from '../../../demo/steps/delivery';
import { confirmTransfer } from '../../../demo/steps/payouts';
import { confirmedOrder, paidOrder } from '../../../demo/steps/trade';
import { grantCredit } from '../../../demo/steps/underwriting';
import { openSoybeanTrade } from '../../../testing/soybean-trade';

const SHORT_AND_LIGHT = [{ qty: '100', loaded: '98', received: '97' }];

test('short loading and transit loss are credited line by line, and each side sees only its own money', async () => {
  const { stage, buyer, supplier, deal, seenBy, receivableOf, booked } = await openSoybeanTrade();
  const order = await deliverOrder(stage, deal, await paidOrder(stage, deal), SHORT_AND_LIGHT);

  const bought = await seenBy(buyer, order);
  expect(bought.weights).toMatchObject({
    short_qty: '2.00',
    loss_qty: '1.00',
    loss_pct: '1.02',
    billed_qty: '97.00',
    held: false,
  });
  expect(bought.refund).toEqual({
    credits: [
      { cause: 'short_loading', qty: '2.00', amount: '10626.00' },
      { cause: 'transit_loss', qty: '1.00', amount: '5313.00' },
    ],
    amount: '15939.00',
    net_cost: '515361.00',
    state: 'sent',
  });
  const sold = await seenBy(supplier, order);
  expect(sold.purchase).toMatchObject({
    qty: '98.00',
    goods_amount: '475300.00',
    tax_amount: '23765.00',
    amount: '499065.00',
  });
  expect(await receivableOf(order)).toMatchObject({ amount: '499065.00' });
  expect(JSON.stringify(bought)).not.toMatch(/4850\.00|purchase|margin|supplier_price|"pin"/);
  expect(JSON.stringify(sold)).not.toMatch(/"5000\.00|531300|refund|margin|buyer_price|"pin"/);

  expect(await booked(order, 'sales')).toBe(-49_082_000);
  expect(await booked(order, 'gst_output')).toBe(-2_454_100);
  expect(await booked(order, 'owed_back')).toBe(0);
});

test('a loss above 2% holds the credit and the payout until staff fix the weights', async () => {
  const { stage, buyer, deal, at, seenBy, receivableOf, booked } = await openSoybeanTrade();
  const order = await deliverOrder(stage, deal, await paidOrder(stage, deal), [
    { qty: '100', received: '79' },
  ]);
  const {
    shipments: [lorry],
    ...held
  } = await seenBy(buyer, order);
  expect(held).toMatchObject({ weights: { held: true }, refund: { state: 'held' } });

  await stage.advance(20 * 24);
  expect(await receivableOf(order)).toMatchObject({ status: 'open' });
  expect(await booked(order, 'sales')).toBe(-50_600_000);
  expect((await stage.staff.call('GET /ops/logistics', { query: { stage: 'weights' } })).items).toMatchObject(
    [{ id: order.id }],
  );

  const body = {
    shipments: [{ id: lorry.id, loaded_qty: '98', received_qty: '97' }],
    note: 'Digits were swapped.',
  };
  const money = { refund: { amount: '15939.00' }, purchase: { amount: '499065.00' } };
  expect(
    await stage.staff.call('POST /ops/orders/:id/weights/preview', { ...at(order), body }),
  ).toMatchObject(money);
  const stray = { ...body, shipments: [{ ...body.shipments[0], id: order.id }] };
  expect(
    (await stage.staff.attempt('POST /ops/orders/:id/weights', { ...at(order), body: stray })).status,
  ).toBe(422);
  expect(await stage.staff.call('POST /ops/orders/:id/weights', { ...at(order), body })).toMatchObject(money);
  expect(
    (await stage.secondStaff.attempt('POST /ops/orders/:id/weights', { ...at(order), body })).status,
  ).toBe(409);

  await stage.advance(1);
  expect(await receivableOf(order)).toMatchObject({ status: 'paid', amount: '499065.00' });
  expect((await seenBy(buyer, order)).refund.state).toBe('sent');
});

test('two days past the promised date an order can be closed short', async () => {
  const { stage, buyer, supplier, deal, at, seenBy, receivableOf } = await openSoybeanTrade();
  const order = await deliverOrder(stage, deal, await paidOrder(stage, deal), [{ qty: '60' }]);
  const missing = await dispatchLorry(supplier, await assignLorry(stage, order, '30'));
  const closeShort = () =>
    stage.staff.attempt('POST /ops/orders/:id/close-short', {
      ...at(order),
      body: { reason: 'The rest is not coming.' },
    });

  await stage.advance(8 * 24);
  expect((await closeShort()).body.code).toBe('not_overdue_yet');
  expect(
    (await stage.staff.attempt('POST /orders/:id/dispute', { ...at(order), body: { reason: 'Missing' } }))
      .body.code,
  ).toBe('partly_arrived');
  await stage.advance(24);
  expect((await closeShort()).status).toBe(200);

  expect(await seenBy(buyer, order)).toMatchObject({
    status: 'delivered',
    qty: '100.00',
    shipments: [{ status: 'delivered' }, { status: 'called_off' }],
    refund: { credits: [{ cause: 'undelivered', qty: '40.00', amount: '212520.00' }] },
  });
  expect(await receivableOf(order)).toMatchObject({ amount: '305550.00' });
  expect(
    (await buyer.attempt('POST /shipments/:id/deliver', { ...at(missing), body: { received_qty: '30' } }))
      .status,
  ).toBe(409);
});

test('on a credit-funded order the refund repays the draw from its first day', async () => {
  const { stage, buyer, deal, at, seenBy } = await openSoybeanTrade();
  await grantCredit(stage, buyer, '1000000');
  const order = await confirmedOrder(stage, deal);
  await buyer.call('POST /orders/:id/payments', {
    ...at(order),
    body: { method: 'working_capital', tenor_days: 30, accept_terms: true },
  });
  await stage.advance(5 * 24);
  await deliverOrder(stage, deal, order, SHORT_AND_LIGHT);

  expect((await seenBy(buyer, order)).refund.state).toBe('off_credit');
  // Five days at 15% on ₹5,15,361 is ₹1,058.96.
  expect((await buyer.call('GET /loans', { query: { order_id: order.id } })).items).toMatchObject([
    { principal_outstanding: '515361.00', payoff_amount: '516419.96' },
  ]);
});

test('under bank transfer a refund waits for the finance desk', async () => {
  const { stage, buyer, deal, at, seenBy, booked } = await openSoybeanTrade({ bankTransfers: true });
  const order = await confirmedOrder(stage, deal);
  const payment = await buyer.call('POST /orders/:id/payments', {
    ...at(order),
    body: { method: 'gateway' },
  });
  await confirmTransfer(stage, buyer, payment.transfer_id);
  await deliverOrder(stage, deal, order, SHORT_AND_LIGHT);
  expect((await seenBy(buyer, order)).refund.state).toBe('sending');
  expect(await booked(order, 'owed_back')).toBe(-1_593_900);
});
