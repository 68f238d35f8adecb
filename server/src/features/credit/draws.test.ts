import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { reading } from '../../base/context';
import { businesses } from '../../base/tables/accounts';
import { orderOnCredit, repay } from '../../demo/steps/credit';
import { deliverOrder } from '../../demo/steps/delivery';
import { confirmedOrder, paidOrder } from '../../demo/steps/trade';
import { buyerWithLine, lendALakh, skipTo } from '../../testing/borrowers';
import { postgresUrl } from '../../testing/postgres';
import { race, startTwin } from '../../testing/races';
import { openStage } from '../../testing/stage';
import { creditRecordOf } from './credit-record';

const ON_CREDIT = { method: 'working_capital', tenor_days: 30, accept_terms: true };
const payOnCredit = (buyer, { id }) =>
  buyer.attempt('POST /orders/:id/payments', { params: { id }, body: ON_CREDIT });
const optionFor = (buyer, { id }) => buyer.call('GET /orders/:id/working-capital', { params: { id } });

test('a draw uses the limit until it is repaid, and a refusal gives its reason', async () => {
  const stage = await openStage();
  const { buyer, supplier, dealFor } = await buyerWithLine(stage, '120000');
  const { draw } = await orderOnCredit(stage, dealFor('40'), 60);
  expect(await buyer.call('GET /credit-line')).toMatchObject({
    status: 'approved',
    used: '100000.00',
    available: '20000.00',
    next_due: { due_date: '2027-03-07', amount: '102465.75' },
  });

  const order = await confirmedOrder(stage, dealFor('20'));
  const message = '₹20,000 available; this order needs ₹50,000.';
  expect(await optionFor(buyer, order)).toMatchObject({ blocked: { message }, tenors: [] });
  expect(await payOnCredit(buyer, order)).toMatchObject({ status: 409, body: { message } });
  expect(
    (await supplier.attempt('GET /orders/:id/working-capital', { params: { id: order.id } })).status,
  ).toBe(404);

  await repay(buyer, draw, '30000');
  expect((await optionFor(buyer, order)).tenors).toMatchObject([
    { tenor: 30, total_cost: '616.44', apr_pct: '15.00', lender: 'Demo Finance Ltd' },
    { tenor: 60, total_cost: '1232.88' },
    { tenor: 90, total_cost: '1849.32' },
  ]);
  expect((await payOnCredit(buyer, order)).status).toBe(200);
  expect((await buyer.call('GET /credit-line')).available).toBe('0.00');
});

test('nothing is drawn for another address, or while any business with the PAN is overdue', async () => {
  const stage = await openStage();
  const { buyer, supplier, dealFor } = await buyerWithLine(stage, '500000');
  const { lot_id } = await confirmedOrder(stage, {
    ...dealFor('10'),
    lot: await supplier.call('POST /lots', {
      body: { commodity_id: 'wheat', grade: 'A', qty_available: '100', ask_price: '2365' },
    }),
  });
  const location = { line: 'Godown 4', district: 'Nashik', state: '27', pin: '422001' };
  const elsewhere = await buyer.call('POST /orders', { body: { lot_id, qty: '10', location } });
  expect((await optionFor(buyer, elsewhere)).blocked.code).toBe('draw_address');

  const sister = (await buyerWithLine(stage, '100000')).buyer;
  const loan = await lendALakh(stage, sister);
  const [{ pan }] = await stage.db.select().from(businesses).where(eq(businesses.id, buyer.id));
  await stage.db.update(businesses).set({ pan }).where(eq(businesses.id, sister.id));
  await skipTo(stage, '2027-02-06', '23:59');
  expect((await buyer.call('GET /credit-line')).blocked).toBeNull();

  // The bar holds from midnight, whether or not day's end has run.
  stage.clock.moveTo(new Date('2027-02-06T18:30:00Z'));
  expect((await buyer.call('GET /credit-line')).blocked).toMatch(/^Another business with your PAN/);
  expect((await sister.call('GET /credit-line')).blocked).toMatch(/^LN-201 has been overdue since 6 Feb/);
  await repay(sister, loan, '8885');
  expect((await buyer.call('GET /credit-line')).blocked).toBeNull();
});

test('a refund counts from the draw, and what it frees clears arrears before it goes to the bank', async () => {
  const stage = await openStage();
  const { buyer, supplier, dealFor } = await buyerWithLine(stage, '500000');
  const late = await orderOnCredit(stage, dealFor('20'));
  const { order, draw } = await orderOnCredit(stage, dealFor('40'), 60);
  await skipTo(stage, '2027-02-05');
  await repay(buyer, draw);

  await skipTo(stage, '2027-02-06');
  await deliverOrder(stage, { buyer, supplier }, order, [{ qty: '40', loaded: '36' }]);
  const read = ({ id }) => buyer.call('GET /loans/:id', { params: { id } });
  // ₹10,000 of goods, and the 30 days' interest that was paid on them.
  expect(await read(draw)).toMatchObject({ status: 'closed', overpaid: '10123.29' });
  expect((await read(late.draw)).transactions.at(-1)).toMatchObject({ kind: 'set_off', amount: '10123.29' });
});

test('the history counts cash orders and draws once each, in the month that they fell due', async () => {
  const stage = await openStage();
  const { buyer, dealFor } = await buyerWithLine(stage, '200000');
  await paidOrder(stage, dealFor('10'));
  await confirmedOrder(stage, dealFor('10'));
  const cancelled = await confirmedOrder(stage, dealFor('10'));
  await buyer.call('POST /orders/:id/cancel', {
    params: { id: cancelled.id },
    body: { reason: 'Ordered twice' },
  });
  const { draw } = await orderOnCredit(stage, dealFor('40'));

  // 19:00 UTC on the due date is already the next day in India.
  await skipTo(stage, '2027-02-05');
  stage.clock.moveTo(new Date('2027-02-05T19:00:00Z'));
  await repay(buyer, draw);
  await skipTo(stage, '2027-03-06');

  expect((await buyer.call('GET /credit-history')).items.slice(-3)).toMatchObject([
    { month: '2027-01', due: 2, on_time_pct: '50.00' },
    { month: '2027-02', on_time_pct: '0.00', payments: [{ kind: 'draw', days_late: 1 }] },
    { month: '2027-03', due: 0, on_time_pct: null },
  ]);
  // Half of the limit, on 31 of the line's 60 days.
  expect(await creditRecordOf(reading(stage.services), buyer.id, '2026-03-06')).toMatchObject({
    usage_pct: 25_83,
    ever_borrowed: true,
    days_overdue: 0,
  });
});

test.runIf(postgresUrl)('of two draws that race for one limit, exactly one succeeds', async () => {
  const stage = await openStage();
  const { buyer, dealFor } = await buyerWithLine(stage, '80000');
  const orders = [await confirmedOrder(stage, dealFor('20')), await confirmedOrder(stage, dealFor('20'))];
  const twin = await startTwin(stage);
  const lock = stage.db.select().from(businesses).where(eq(businesses.id, buyer.id)).for('update');
  const answers = await race(stage, lock, [
    () => payOnCredit(buyer, orders[0]),
    () => payOnCredit(twin.as(buyer), orders[1]),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await buyer.call('GET /credit-line')).used).toBe('50000.00');
});
