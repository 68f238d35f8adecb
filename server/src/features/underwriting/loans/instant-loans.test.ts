import { after, DAY } from '@agri/core/rules/dates';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { transact } from '../../../base/context';
import { businesses } from '../../../base/tables/accounts';
import { openBusiness } from '../../../demo/steps/accounts';
import { completedOrder } from '../../../demo/steps/delivery';
import { postgresUrl } from '../../../testing/postgres';
import { race, startTwin } from '../../../testing/races';
import { openStage } from '../../../testing/stage';
import { saveSettings } from '../../settings/store';

const ACCEPT = 'POST /instant-loans';
const BAND_C = '600';
const BAND_D = '50';

const offerTo = (borrower) => borrower.call('GET /instant-loans/offer');
const missingFor = async (borrower) => (await offerTo(borrower)).missing.map(({ code }) => code);
const accepting = (amount, months = 6, more = {}) => ({
  body: { amount, months, accept_terms: true, ...more },
});
const change = (stage, settings) => transact(stage.services, (ctx) => saveSettings(ctx, settings));

async function skip(stage, days) {
  stage.clock.moveTo(after(stage.clock.now(), days * DAY));
  await stage.runJobs();
}

/** A supplier that has sold `qty` quintals to each of three buyers, over more than six months. */
async function seasonedSupplier(stage, qty) {
  const supplier = await openBusiness(stage);
  for (let sales = 0; sales < 3; sales++) {
    await completedOrder(stage, { buyer: await openBusiness(stage), supplier, qty });
    await skip(stage, 61);
  }
  return supplier;
}

async function payOff(borrower, { id }) {
  const { payoff_amount } = await borrower.call('GET /loans/:id', { params: { id } });
  await borrower.call('POST /loans/:id/repayments', { params: { id }, body: { amount: payoff_amount } });
}

test('a newcomer is told everything that is missing, and cannot borrow', async () => {
  const stage = await openStage();
  const newcomer = await openBusiness(stage);
  expect(await missingFor(newcomer)).toEqual(['few_orders', 'few_months', 'few_partners', 'low_trade']);
  expect((await newcomer.attempt(ACCEPT, accepting('10000'))).body.code).toBe('no_loan_offer');

  await change(stage, { lender_name: null });
  expect((await newcomer.attempt('GET /instant-loans/offer')).body.code).toBe('feature_off');
  expect((await newcomer.attempt(ACCEPT, accepting('10000'))).body.code).toBe('feature_off');
});

test('a loan is lent on the key facts shown, and only a seasoned repayment climbs the ladder', async () => {
  const stage = await openStage();
  const supplier = await seasonedSupplier(stage, BAND_C);
  await change(stage, { band_b_cap: 10_00_000_00, band_c_cap: 10_00_000_00 });
  expect((await offerTo(supplier)).offer).toMatchObject({
    band: 'C',
    max_amount: '200000.00',
    limited_by: 'ladder',
    annual_rate_pct: '20.00',
  });

  for (const [request, field] of [
    [accepting('200001'), 'amount'],
    [accepting('9999'), 'amount'],
    [accepting('100000', 7), 'months'],
    [accepting('100000', 6, { accept_terms: false }), 'accept_terms'],
  ]) {
    expect((await supplier.attempt(ACCEPT, request)).body.fields).toHaveProperty(field);
  }

  const facts = await supplier.call('GET /instant-loans/key-facts', {
    query: { amount: '200000', months: 6 },
  });
  expect(facts).toMatchObject({ fee: '3000.00', net_payout: '197000.00', emi: '35305.00' });
  const asShown = accepting('200000', 6, { expected_cost: facts.total_cost });
  await change(stage, { band_c_rate: 21_00 });
  expect((await supplier.attempt(ACCEPT, asShown)).body.code).toBe('loan_cost_changed');
  await change(stage, { band_c_rate: 20_00 });

  const brief = await supplier.call(ACCEPT, asShown);
  expect(brief).toMatchObject({ status: 'open', principal_outstanding: '200000.00' });
  expect(await offerTo(supplier)).toMatchObject({ offer: null, open_loan_id: brief.id });
  await payOff(supplier, brief);
  expect((await offerTo(supplier)).offer.max_amount).toBe('200000.00');

  const held = await supplier.call(ACCEPT, accepting('150000'));
  await supplier.call('POST /loans/:id/repayments', { params: { id: held.id }, body: { amount: '27000' } });
  for (const days of [32, 32]) {
    await skip(stage, days);
    await supplier.call('POST /loans/:id/repayments', { params: { id: held.id }, body: { amount: '27000' } });
  }
  await skip(stage, 26);
  await payOff(supplier, held);
  expect((await offerTo(supplier)).offer).toMatchObject({ max_amount: '300000.00', limited_by: 'ladder' });
});

test('a new bank account holds the offer back for 7 days', async () => {
  const stage = await openStage();
  const supplier = await seasonedSupplier(stage, BAND_C);
  await stage.db
    .update(businesses)
    .set({ bank_changed_at: stage.clock.now() })
    .where(eq(businesses.id, supplier.id));
  await skip(stage, 6);
  expect(await missingFor(supplier)).toEqual(['new_account']);
  expect((await supplier.attempt(ACCEPT, accepting('50000'))).status).toBe(409);
  await skip(stage, 1);
  expect(await missingFor(supplier)).toEqual([]);
});

test('band D borrows only what staff have approved, once', async () => {
  const stage = await openStage();
  const supplier = await seasonedSupplier(stage, BAND_D);
  const ask = async () => ({
    id: (await supplier.call('POST /loan-reviews', { body: { amount: '80000', months: 4 } })).id,
  });
  expect((await offerTo(supplier)).offer).toMatchObject({
    band: 'D',
    max_amount: '88500.00',
    limited_by: 'trade',
    needs_review: true,
  });
  expect((await supplier.attempt(ACCEPT, accepting('50000'))).body.code).toBe('loan_needs_review');

  let params = await ask();
  expect(await missingFor(supplier)).toEqual(['review_waiting']);
  await stage.staff.call('POST /ops/loan-reviews/:id/decline', {
    params,
    body: { reason: 'Too few sales.' },
  });
  expect((await offerTo(supplier)).missing[0].title).toMatch(/Too few sales/);
  await expect(ask()).rejects.toThrow(/409/);

  await skip(stage, 8);
  params = await ask();
  expect((await stage.staff.call('GET /ops/loan-reviews', { query: {} })).items).toMatchObject([params]);
  expect((await stage.staff.call('GET /ops/loan-reviews/:id', { params })).score.band).toBe('D');
  const approval = { params, body: { amount: '50000', reason: 'A first loan.' } };
  await stage.staff.call('POST /ops/loan-reviews/:id/approve', approval);
  expect((await stage.secondStaff.attempt('POST /ops/loan-reviews/:id/approve', approval)).status).toBe(409);

  expect((await supplier.attempt(ACCEPT, accepting('50001', 4))).status).toBe(422);
  stage.faults.fail_next_payout = true;
  expect((await supplier.call(ACCEPT, accepting('50000', 4))).status).toBe('cancelled');
  const loan = await supplier.call(ACCEPT, accepting('50000', 4));
  expect(loan.status).toBe('open');
  await payOff(supplier, loan);
  expect((await offerTo(supplier)).offer.limited_by).not.toBe('review');
});

test.runIf(postgresUrl)('two acceptances of one offer, on two servers, give one loan', async () => {
  const stage = await openStage();
  const supplier = await seasonedSupplier(stage, BAND_C);
  const twin = await startTwin(stage);
  const lock = stage.db.select().from(businesses).where(eq(businesses.id, supplier.id)).for('no key update');
  const replies = await race(
    stage,
    lock,
    [supplier, twin.as(supplier)].map((client) => () => client.attempt(ACCEPT, accepting('200000'))),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await supplier.call('GET /loans', { query: {} })).items).toHaveLength(1);
});
