import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { receivables } from '../../base/tables/receivables';
import { openBusiness } from '../../demo/steps/accounts';
import { deliverOrder } from '../../demo/steps/delivery';
import { confirmedOrder } from '../../demo/steps/trade';
import { grantCredit } from '../../demo/steps/underwriting';
import { postgresUrl } from '../../testing/postgres';
import { race, startTwin } from '../../testing/races';
import { openWheatSale } from '../../testing/wheat-sale';

const DAY = 24;

test('₹1,00,000 taken 10 days early costs ₹328.77, or nothing at a margin of 9%', async () => {
  const { stage, sell } = await openWheatSale();
  const [charged, waived] = [await sell(), await sell({ buyer_price: '2747.26' })];
  expect(await charged.read()).toMatchObject({
    amount: '100000.00',
    due_date: '2027-01-21',
    due_date_final: false,
    fee: '493.15',
    waived: false,
  });
  expect(await waived.read()).toMatchObject({
    fee: '0.00',
    usual_fee: '493.15',
    net_amount: '100000.00',
    waived: true,
  });
  expect((await waived.takeEarly()).body).toMatchObject({
    status: 'disbursed',
    fee: '0.00',
    net_amount: '100000.00',
  });

  for (const body of [
    { days_early: 0 },
    { days_early: 16 },
    { pay_on: '2027-01-05' },
    { pay_on: '2027-01-21' },
  ])
    expect((await charged.takeEarly(body)).status).toBe(422);
  expect((await charged.takeEarly({ expected_net: '99671.23' })).body.code).toBe('early_terms_changed');
  expect((await charged.takeEarly({}, await openBusiness(stage))).status).toBe(404);
  expect((await charged.takeEarly({ days_early: 10 })).body).toMatchObject({
    status: 'requested',
    pay_on: '2027-01-11',
    fee: '328.77',
    net_amount: '99671.23',
  });

  // Acceptance by silence moves the due date, but not the day or the fee that were frozen.
  await stage.advance(4 * DAY);
  expect(await charged.read()).toMatchObject({
    status: 'early_requested',
    due_date: '2027-01-24',
    fee: '328.77',
  });
  await stage.advance(DAY);
  expect(await charged.read()).toMatchObject({
    status: 'paid',
    paid_on: '2027-01-11',
    payouts: [{ net_amount: '99671.23', bank_account_last4: '6789' }],
  });
});

test('the due date pays unasked, and a failed payout is tried again with no fee', async () => {
  const { stage, sell, supplier } = await openWheatSale();
  const sale = await sell();
  await sale.accept();
  stage.faults.fail_next_payout = true;
  expect((await sale.takeEarly()).body.status).toBe('failed');
  await stage.advance(14 * DAY);
  expect(await sale.read()).toMatchObject({ status: 'open', days_early: 1 });

  stage.faults.fail_next_payout = true;
  await stage.advance(DAY);
  expect((await sale.takeEarly()).body.code).toBe('receivable_due_already');
  await stage.advance(2);
  expect(await sale.read()).toMatchObject({
    status: 'paid',
    fee: '0.00',
    payouts: [{ status: 'paid', net_amount: '100000.00' }, { status: 'failed' }, { status: 'failed' }],
  });
  expect(
    (await supplier.download('GET /receivables/:id/advice', { params: { id: sale.id } })).toString(
      'latin1',
      0,
      4,
    ),
  ).toBe('%PDF');
});

test('a hold keeps a payout back, and one that is no longer early costs nothing', async () => {
  const { stage, sell, supplier } = await openWheatSale();
  const [sale, other] = [await sell(), await sell()];
  await sale.takeEarly({ days_early: 10 });
  const params = { id: supplier.id };
  await stage.staff.call('POST /ops/businesses/:id/suspend', {
    params,
    body: { reason: 'Papers are being checked.' },
  });
  expect((await other.takeEarly()).body.code).toBe('payouts_on_hold');
  await stage.advance(20 * DAY);
  expect((await sale.read()).payouts).toEqual([]);

  await stage.staff.call('POST /ops/businesses/:id/release-payouts', {
    params,
    body: { reason: 'The goods were sound.' },
  });
  await stage.advance(0);
  expect((await sale.read()).payouts).toMatchObject([
    { status: 'paid', fee: '0.00', net_amount: '100000.00' },
  ]);
});

test('a deduction after payout is a debt, less its share of the fee, and the statement agrees', async () => {
  const { sell, supplier } = await openWheatSale();
  const first = await sell();
  await first.takeEarly();
  await first.dispute();
  await first.allow('250');
  expect(await supplier.call('GET /supplier-overview')).toMatchObject({ debt: '9950.68', money_due: '0.00' });

  const repay = (amount) => supplier.attempt('POST /supplier-debt/repayments', { body: { amount } });
  expect((await repay('9950.69')).status).toBe(422);
  expect((await repay('950.68')).body.status).toBe('captured');
  const second = await sell();
  expect((await second.read()).to_set_off).toBe('9000.00');
  await second.takeEarly();
  expect((await second.read()).payouts).toMatchObject([
    { debt_cleared: '9000.00', fee: '493.15', net_amount: '90506.85' },
  ]);

  const statement = (query) =>
    supplier.download('GET /supplier-statement', {
      query: { from: '2027-01-01', to: '2027-01-31', ...query },
    });
  expect(
    parse(await statement({ format: 'csv' }), { bom: true, from: 2 }).map((row) => row.slice(3)),
  ).toEqual([
    ['Opening balance', '', '0'],
    ['Goods delivered', '100000', '100000'],
    ['Paid to your bank', '-99506.85', '493.15'],
    ['Early payment fee', '-493.15', '0'],
    ['Quality deduction', '-10000', '-10000'],
    ['Fee given back', '49.32', '-9950.68'],
    ['Repaid by you', '950.68', '-9000'],
    ['Goods delivered', '100000', '91000'],
    ['Paid to your bank', '-90506.85', '493.15'],
    ['Early payment fee', '-493.15', '0'],
    ['Closing balance', '', '0'],
  ]);
  expect((await statement({ format: 'pdf' })).toString('latin1', 0, 4)).toBe('%PDF');
  expect((await supplier.call('GET /supplier-overview')).monthly_sales.at(-1)).toEqual({
    month: '2027-01',
    amount: '190000.00',
  });
});

test('a payout first clears the payee’s arrears, once, even if it then fails', async () => {
  const { stage, sell, buyer, supplier } = await openWheatSale();
  await grantCredit(stage, supplier, '500000');
  const bought = await confirmedOrder(stage, {
    buyer: supplier,
    supplier: buyer,
    commodity_id: 'wheat',
    qty: '10',
    price: '2500',
  });
  await supplier.call('POST /orders/:id/payments', {
    params: { id: bought.id },
    body: { method: 'working_capital', tenor_days: 30, accept_terms: true },
  });
  await deliverOrder(stage, { buyer: supplier, supplier: buyer }, bought);
  await stage.advance(35 * DAY);
  const [{ payoff_amount }] = (await supplier.call('GET /loans')).items;

  const sale = await sell({ buyer_price: '2747.26' });
  stage.faults.fail_next_payout = true;
  await sale.takeEarly();
  await sale.takeEarly();
  const rest = ((10_000_000 - Number(payoff_amount.replace('.', ''))) / 100).toFixed(2);
  expect((await sale.read()).payouts).toMatchObject([
    { status: 'paid', arrears_cleared: '0.00', net_amount: rest },
    { status: 'failed', arrears_cleared: payoff_amount },
  ]);
  expect((await supplier.call('GET /credit-line')).used).toBe('0.00');
});

test('a double tap pays once', async () => {
  const sale = await (await openWheatSale()).sell();
  const replies = await Promise.all([sale.takeEarly(), sale.takeEarly()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await sale.read()).payouts).toHaveLength(1);
});

test('a crash in mid-payout is finished under the same key', async () => {
  const { stage, sell } = await openWheatSale();
  const sale = await sell();
  const payOut = vi
    .spyOn(stage.services.provider, 'payOut')
    .mockRejectedValueOnce(new Error('Stopped before the answer was recorded'));
  vi.spyOn(stage.services.log, 'error').mockReturnValue();
  expect((await sale.takeEarly()).body.status).toBe('requested');
  expect((await sale.takeEarly()).status).toBe(409);
  await stage.advance(1);
  expect(payOut.mock.calls).toEqual([payOut.mock.calls[0], payOut.mock.calls[0]]);
  expect(await sale.read()).toMatchObject({ status: 'paid', payouts: [{ status: 'paid' }] });
});

test('a dispute voids a payout before the bank file, and cannot pay it again after', async () => {
  const { stage, sell, supplier, atDesk } = await openWheatSale({ bankTransfers: true });
  const [unsent, paid, refused] = [await sell(), await sell(), await sell()];
  for (const sale of [unsent, paid, refused]) await sale.takeEarly();
  await unsent.dispute();
  expect(await unsent.read()).toMatchObject({ status: 'open', held_for: 'dispute', paying: false });
  expect(await stage.staff.call('POST /ops/bank-files')).toMatchObject({ transfers: 2, total: '199013.70' });

  for (const sale of [paid, refused]) {
    await sale.dispute();
    await sale.allow('250');
    expect((await sale.takeEarly()).status).toBe(409);
  }
  const [first, second] = await atDesk('exported');
  await stage.staff.call('POST /ops/transfers/:id/confirm', {
    params: { id: first.id },
    body: { value_date: stage.today(), utr: 'ZZZZN00000000001' },
  });
  await stage.staff.call('POST /ops/transfers/:id/reject', {
    params: { id: second.id },
    body: { reason: 'The account is frozen.' },
  });
  expect(await paid.read()).toMatchObject({
    status: 'paid',
    amount: '90000.00',
    payouts: [{ bank_reference: 'ZZZZN00000000001' }],
  });
  expect(await refused.read()).toMatchObject({ status: 'open', amount: '90000.00' });
  expect((await supplier.call('GET /supplier-overview')).debt).toBe('9950.68');
});

test.runIf(postgresUrl)(
  'an early request that races the due-date run on another server pays once',
  async () => {
    const { stage, sell, supplier } = await openWheatSale();
    const sale = await sell();
    await sale.accept();
    // The twin's clock stays a second before midnight, while this server's has passed it.
    stage.clock.moveTo(new Date('2027-01-20T18:29:59Z'));
    const twin = await startTwin(stage);
    stage.clock.moveTo(new Date('2027-01-20T18:30:01Z'));

    const lock = stage.db.select().from(receivables).where(eq(receivables.id, sale.id)).for('update');
    const keepRunning = () =>
      vi.waitUntil(async () => (await stage.runJobs(), (await sale.read()).status === 'paid'), {
        timeout: 60_000,
        interval: 1,
      });
    await race(stage, lock, [() => sale.takeEarly({}, twin.as(supplier)), keepRunning], 1);
    expect((await sale.read()).payouts).toMatchObject([{ status: 'paid' }]);
  },
);
