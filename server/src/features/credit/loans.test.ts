import { expect, test } from 'vitest';
import { ledgerLines } from '../../base/tables/ledger';
import { notifications } from '../../base/tables/notifications';
import { openBusiness } from '../../demo/steps/accounts';
import { repay } from '../../demo/steps/credit';
import { confirmTransfer } from '../../demo/steps/payouts';
import { lendALakh, skipTo } from '../../testing/borrowers';
import { openStage } from '../../testing/stage';

async function borrowALakh(options = {}) {
  const stage = await openStage(options);
  const borrower = await openBusiness(stage);
  return { stage, borrower, loan: await lendALakh(stage, borrower) };
}

test("day's end accrues once however often it runs, and catches up after missed days", async () => {
  const { stage, loan } = await borrowALakh();
  await skipTo(stage, '2027-01-07', '00:01');
  await stage.runJobs();
  expect(await loan.booked('interest_receivable')).toBe(32_88);
  await skipTo(stage, '2027-01-08');
  expect(await loan.booked('interest_receivable')).toBe(65_75);
  await skipTo(stage, '2027-01-16');
  expect([await loan.booked('interest_receivable'), await loan.booked('interest_income')]).toEqual([
    328_77, -328_77,
  ]);
});

test('a part payment is split as its preview said, and the ledger agrees', async () => {
  const { stage, borrower, loan } = await borrowALakh();
  await skipTo(stage, '2027-02-05');
  const preview = await borrower.call('GET /loans/:id/repayment-preview', {
    params: loan.params,
    query: { amount: '50,000' },
  });
  expect(preview).toMatchObject({
    interest: '986.30',
    principal_after: '50986.30',
    can_lower_instalment: true,
  });

  stage.faults.fail_next_payment = true;
  expect((await repay(borrower, loan, '50000')).status).toBe('failed');
  expect((await loan.read()).principal_outstanding).toBe('100000.00');

  expect((await repay(borrower, loan, '50000')).status).toBe('captured');
  expect(await loan.read()).toMatchObject({
    principal_outstanding: '50986.30',
    emi: '8885.00',
    transactions: [{ kind: 'lent' }, { kind: 'repayment', interest: '986.30', principal: '49013.70' }],
  });
  expect(await loan.booked('loan_principal')).toBe(50_986_30);

  await borrower.call('POST /loans/:id/repayments', {
    params: loan.params,
    body: { amount: '10000', lower_instalment: true },
  });
  expect(await loan.read()).toMatchObject({ emi: '3955.00', schedule: { length: 12 } });
});

test('a closed loan stays closed, and has its papers', async () => {
  const { stage, borrower, loan } = await borrowALakh();
  const { params } = loan;
  expect(await loan.read()).toMatchObject({
    cooling_off_until: '2027-01-09',
    actions: { cool_off: { blocked: null } },
  });
  expect((await borrower.attempt('GET /loans/:id/closing-letter', { params })).status).toBe(409);

  await skipTo(stage, '2027-02-05');
  await repay(borrower, loan, '100986.30');
  const entries = await stage.db.$count(ledgerLines);
  await skipTo(stage, '2027-03-31');
  expect(await stage.db.$count(ledgerLines)).toBe(entries);
  expect(await loan.read()).toMatchObject({
    status: 'closed',
    closed_on: '2027-02-05',
    payoff_amount: '0.00',
  });
  expect(
    (await borrower.attempt('POST /loans/:id/repayments', { params, body: { amount: '1' } })).status,
  ).toBe(409);

  for (const paper of ['key-facts', 'closing-letter', 'statement']) {
    expect((await borrower.download(`GET /loans/:id/${paper}`, { params })).toString('latin1', 0, 5)).toBe(
      '%PDF-',
    );
  }
  const csv = await borrower.download('GET /credit-statement', { query: { format: 'csv' } });
  expect(csv.toString().trim().split('\r\n').slice(1)).toEqual([
    '2027-01-06,LN-201,Borrowed,100000,0,0,0,100000',
    '2027-02-05,LN-201,Repayment,100986.3,100000,986.3,0,0',
  ]);
});

test('an overpayment is visibly owed back until it reaches the bank', async () => {
  const { stage, borrower, loan } = await borrowALakh({ bankTransfers: true });
  await loan.settlePayout('captured');
  await skipTo(stage, '2027-02-05');
  const started = await repay(borrower, loan, '101000');
  expect((await repay(borrower, loan, '101000')).id).toBe(started.id);
  expect(await loan.read()).toMatchObject({ status: 'open', awaited_transfer_ids: [started.transfer_id] });

  await confirmTransfer(stage, borrower, started.transfer_id);
  expect(await loan.read()).toMatchObject({ status: 'closed', overpaid: '13.70', owed_back: '13.70' });
  expect(await loan.booked('owed_back')).toBe(-13_70);
});

test.each([
  ['2027-02-06', '0.00', 0],
  ['2027-02-09', '8.76', 3],
])(
  'a bank transfer confirmed late counts from %s, when it arrived',
  async (arrivedOn, charges, days_late) => {
    const { stage, borrower, loan } = await borrowALakh({ bankTransfers: true });
    await loan.settlePayout('captured');
    await skipTo(stage, '2027-02-06');
    const { transfer_id } = await repay(borrower, loan, '8885');
    await skipTo(stage, '2027-02-12');
    expect(await loan.read()).toMatchObject({
      days_overdue: 6,
      asset_class: 'sma_0',
      charges_outstanding: '17.53',
    });

    await confirmTransfer(stage, borrower, transfer_id, arrivedOn);
    const after = await loan.read();
    expect(after).toMatchObject({ days_overdue: 0, charges_outstanding: charges });
    expect(after.schedule[0]).toMatchObject({ settled_on: arrivedOn, days_late });
  },
);

test('interest starts on the day that the payout leaves, and a payout that fails leaves no debt', async () => {
  const { stage, borrower, loan } = await borrowALakh({ bankTransfers: true });
  await skipTo(stage, '2027-01-08');
  expect(await loan.read()).toMatchObject({ status: 'paying_out', payoff_amount: '0.00', actions: {} });
  await loan.settlePayout('captured');
  expect(await loan.read()).toMatchObject({
    disbursed_on: '2027-01-08',
    payoff_amount: '100000.00',
    next_due: { due_date: '2027-02-08' },
  });

  const refused = await lendALakh(stage, borrower);
  await refused.settlePayout('failed');
  expect(await refused.read()).toMatchObject({ status: 'cancelled', payoff_amount: '0.00', schedule: [] });
});

test('reminders go 3 days before, on the day and weekly after, and never at night', async () => {
  const { stage } = await borrowALakh();
  const moments = [
    '02 11:00',
    '03 07:59',
    '03 08:00',
    '03 12:00',
    '06 19:00',
    '07 09:00',
    '12 11:00',
    '13 11:00',
  ];
  const sent = [];
  for (const moment of moments) {
    await skipTo(stage, ...`2027-02-${moment}`.split(' '));
    const reminders = (await stage.db.select().from(notifications).orderBy(notifications.number)).filter(
      ({ kind }) => kind.startsWith('repayment_'),
    );
    if (reminders.length > sent.length) sent.push([moment, reminders.at(-1).kind]);
  }
  expect(sent).toEqual([
    ['03 08:00', 'repayment_due_soon'],
    ['07 09:00', 'repayment_overdue'],
    ['13 11:00', 'repayment_overdue'],
  ]);
});

test("another business's loan does not exist", async () => {
  const { stage, loan } = await borrowALakh();
  const other = await openBusiness(stage);
  const request = { params: loan.params, query: { amount: '1' } };
  for (const tail of ['', '/repayment-preview', '/key-facts', '/statement', '/closing-letter']) {
    expect((await other.attempt(`GET /loans/:id${tail}`, request)).status, tail).toBe(404);
  }
  expect(
    (await other.attempt('POST /loans/:id/repayments', { ...request, body: { amount: '1' } })).status,
  ).toBe(404);
  expect((await other.attempt('GET /ops/loans/:id', request)).status).toBe(404);
  expect((await other.call('GET /loans')).items).toEqual([]);
});

test('the calculator takes any sum, rate and term whose schedule ends', async () => {
  const { staff } = await openStage();
  const asked = {
    principal: '20000',
    annual_rate_pct: '15',
    months: 24,
    disbursed_on: '2027-01-06',
    fee: '400',
  };
  const answer = await staff.call('POST /loans/calculate', { body: asked });
  expect(answer).toMatchObject({ emi: '970.00', apr_pct: '17.06' });
  expect(answer.schedule.at(-1)).toMatchObject({
    due_date: '2029-01-06',
    principal: '946.30',
    amount: '958.36',
  });

  const impossible = [
    { principal: '0' },
    { instalment: '254' },
    { annual_rate_pct: '60', months: 360 },
    { fee: '20000' },
    { months: 0 },
  ];
  for (const change of impossible) {
    expect((await staff.attempt('POST /loans/calculate', { body: { ...asked, ...change } })).status).toBe(
      422,
    );
  }
  const extreme = {
    principal: '10000000000',
    annual_rate_pct: '100',
    months: 480,
    disbursed_on: '2027-02-01',
  };
  expect((await staff.attempt('POST /loans/calculate', { body: extreme })).status).toBeLessThan(500);
});
