import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { transact } from '../../../base/context';
import { notifications } from '../../../base/tables/notifications';
import { creditScores } from '../../../base/tables/underwriting';
import { openBusiness } from '../../../demo/steps/accounts';
import { completedOrder } from '../../../demo/steps/delivery';
import { confirmedOrder } from '../../../demo/steps/trade';
import { grantCredit } from '../../../demo/steps/underwriting';
import { openStage } from '../../../testing/stage';
import { saveSettings } from '../../settings/store';

const scoreOf = (business) => business.call('GET /credit-score');
const storedFor = (stage, { id }) =>
  stage.db
    .select()
    .from(creditScores)
    .where(eq(creditScores.business_id, id))
    .orderBy(creditScores.scored_on);

async function skipTo(stage, day) {
  stage.clock.moveTo(new Date(`${day}T05:30Z`));
  await stage.runJobs();
}

test('a score starts after 3 orders and 90 days, and counts only real trade', async () => {
  const stage = await openStage();
  const [supplier, mill, trader] = [
    await openBusiness(stage),
    await openBusiness(stage),
    await openBusiness(stage),
  ];
  const deal = { commodity_id: 'wheat', qty: '100', price: '2910' };
  await completedOrder(stage, { ...deal, buyer: mill, supplier });
  expect((await scoreOf(supplier)).missing.map(({ title }) => title)).toEqual([
    '2 more completed orders are needed',
    '90 more days to go',
  ]);

  await skipTo(stage, '2027-02-06');
  await completedOrder(stage, { ...deal, buyer: trader, supplier });
  await completedOrder(stage, { ...deal, buyer: supplier, supplier: trader });
  const cancelled = await confirmedOrder(stage, { ...deal, buyer: mill, supplier });
  await supplier.call('POST /orders/:id/cancel', {
    params: { id: cancelled.id },
    body: { reason: 'Sold elsewhere' },
  });
  await skipTo(stage, '2027-04-05');
  expect((await scoreOf(supplier)).score).toBeNull();

  await skipTo(stage, '2027-04-06');
  const score = await scoreOf(supplier);
  // ₹2,91,000 sold to the mill. With the trader, ₹2,91,000 sold is netted against ₹3,00,000 bought.
  expect((await storedFor(stage, supplier)).at(-1)).toMatchObject({
    score: score.score,
    rule_version: 1,
    inputs: {
      counted_trade: 3_00_000_00,
      counted_orders: 3,
      active_months: 2,
      partners: 2,
      orders: 4,
      at_fault: 1,
      payments: 1,
      worst_delay: null,
    },
  });
  expect(score.factors.map(({ points }) => points)).toEqual([143, 54, 36, 10, 20, 40, 12, 3]);
  expect(score).toMatchObject({ score: 618, band: 'D', reasons: { length: 4 } });
  expect(
    (await supplier.download('GET /credit-score/report', { headers: { 'accept-language': 'hi' } }))
      .subarray(0, 4)
      .toString(),
  ).toBe('%PDF');

  await transact(stage.services, (ctx) => saveSettings(ctx, { flags: {} }));
  expect((await supplier.attempt('GET /credit-score')).body.code).toBe('feature_off');
  expect((await supplier.attempt('GET /credit-score/report')).body.code).toBe('feature_off');
});

test('day’s end caps an overdue borrower once, and repaying lifts the cap but not the delay', async () => {
  const stage = await openStage();
  const [buyer, supplier] = [await openBusiness(stage), await openBusiness(stage)];
  await grantCredit(stage, buyer, '2000000');
  for (const month of ['01', '02', '03']) {
    await skipTo(stage, `2027-${month}-20`);
    await completedOrder(stage, { buyer, supplier, qty: '600' });
  }
  await skipTo(stage, '2027-05-01');
  const order = await confirmedOrder(stage, { buyer, supplier, qty: '50' });
  await buyer.call('POST /orders/:id/payments', {
    params: { id: order.id },
    body: { method: 'working_capital', tenor_days: 30, accept_terms: true },
  });
  await skipTo(stage, '2027-05-31');
  const before = (await scoreOf(buyer)).score;

  await skipTo(stage, '2027-06-10');
  await stage.runJobs();
  expect((await storedFor(stage, buyer)).at(-1)).toMatchObject({
    scored_on: '2027-06-10',
    score: 649,
    inputs: { days_overdue: 10 },
  });
  expect(await stage.db.$count(notifications, eq(notifications.kind, 'score_fell'))).toBe(1);
  const overdue = await scoreOf(buyer);
  expect(overdue.reasons[0].title).toBe('A repayment is 10 days overdue');
  expect(overdue.history.slice(-2)).toEqual([
    { month: '2027-05', score: before },
    { month: '2027-06', score: 649 },
  ]);

  const [draw] = (await buyer.call('GET /loans', { query: {} })).items;
  await buyer.call('POST /loans/:id/repayments', {
    params: { id: draw.id },
    body: { amount: draw.payoff_amount },
  });
  await skipTo(stage, '2027-06-11');
  expect(await stage.db.$count(notifications, eq(notifications.kind, 'score_rose'))).toBeGreaterThan(0);
  expect((await storedFor(stage, buyer)).at(-1).score).toBeGreaterThan(649);
  const repaid = await scoreOf(buyer);
  expect(repaid.score).toBeGreaterThan(649);
  expect(repaid.score).toBeLessThan(before);
  expect(repaid.factors).toContainEqual({ factor: 'worst_delay', points: 50, most: 90 });
});
