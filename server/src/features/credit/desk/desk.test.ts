import { expect, test } from 'vitest';
import { openBusiness } from '../../../demo/steps/accounts';
import { orderOnCredit, repay } from '../../../demo/steps/credit';
import { confirmTransfer } from '../../../demo/steps/payouts';
import { buyerWithLine, lendALakh, skipTo } from '../../../testing/borrowers';
import { openStage } from '../../../testing/stage';

const body = { reason: 'Agreed on the phone' };

test('a bounced repayment opens the draw again, with what was handed back out of it', async () => {
  const stage = await openStage();
  const { buyer, dealFor } = await buyerWithLine(stage, '100000');
  const { draw } = await orderOnCredit(stage, dealFor('40'));
  await skipTo(stage, '2027-02-05');
  const { id: transaction_id } = await repay(buyer, draw, '101300');
  await skipTo(stage, '2027-02-15');

  const reversal = { params: { id: draw.id }, body: { ...body, transaction_id } };
  expect(await stage.staff.call('POST /ops/loans/:id/reversals', reversal)).toMatchObject({
    status: 'open',
    days_overdue: 10,
    charges_outstanding: '332.82',
    recoverable: '67.12',
    payoff_amount: '102043.78',
    reversible: [],
    line: { used: '100000.00' },
    notes: [{ title: 'Repayment of ₹1,01,300 reversed', text: body.reason }],
  });
  expect((await stage.secondStaff.attempt('POST /ops/loans/:id/reversals', reversal)).status).toBe(409);

  const waive = (amount) =>
    stage.staff.attempt('POST /ops/loans/:id/waivers', {
      params: reversal.params,
      body: { ...body, amount },
    });
  expect((await waive('332.83')).status).toBe(422);
  expect((await waive('332.82')).body).toMatchObject({
    charges_outstanding: '0.00',
    payoff_amount: '101710.96',
  });
  expect((await waive('1')).status).toBe(409);

  await repay(buyer, draw);
  expect(await buyer.call('GET /credit-line')).toMatchObject({ used: '0.00', blocked: null });
  expect((await buyer.call('GET /loans', { query: { view: 'closed' } })).items).toHaveLength(1);
});

test('an overpayment that has not left is not sent once its payment bounces', async () => {
  const stage = await openStage({ bankTransfers: true });
  const { buyer, dealFor } = await buyerWithLine(stage, '100000');
  const { draw } = await orderOnCredit(stage, dealFor('40'));
  const { id: transaction_id, transfer_id } = await repay(buyer, draw, '500000');
  await confirmTransfer(stage, buyer, transfer_id);
  const toExport = async () =>
    (await stage.staff.call('GET /ops/transfers', { query: { stage: 'to_export' } })).items;
  expect(await toExport()).toMatchObject([{ purpose: 'surplus', amount: '400000.00' }]);

  const reversal = { params: { id: draw.id }, body: { ...body, transaction_id } };
  expect(await stage.staff.call('POST /ops/loans/:id/reversals', reversal)).toMatchObject({
    recoverable: '0.00',
    payoff_amount: '100000.00',
  });
  expect(await toExport()).toEqual([]);
});

test('a write-off needs a second member of staff, and the debt stays owed', async () => {
  const stage = await openStage();
  const { staff, secondStaff } = stage;
  const { buyer } = await buyerWithLine(stage, '100000');
  const loan = await lendALakh(stage, buyer);
  const request = { params: loan.params, body };
  expect((await staff.attempt('POST /ops/loans/:id/write-off', request)).body.code).toBe(
    'write_off_not_overdue',
  );

  await skipTo(stage, '2027-05-08');
  await staff.call('POST /ops/loans/:id/write-off', request);
  await secondStaff.call('POST /ops/loans/:id/write-off/refuse', request);
  expect((await secondStaff.attempt('POST /ops/loans/:id/write-off/approve', request)).status).toBe(409);
  await staff.call('POST /ops/loans/:id/write-off', request);
  expect((await staff.attempt('POST /ops/loans/:id/write-off/approve', request)).body.code).toBe(
    'write_off_own_proposal',
  );
  const { status, asset_class, payoff_amount } = await secondStaff.call(
    'POST /ops/loans/:id/write-off/approve',
    request,
  );

  expect([status, asset_class]).toEqual(['written_off', 'npa']);
  expect([await loan.booked('loan_principal'), await loan.booked('write_offs')]).toEqual([
    0,
    Number(payoff_amount.replace('.', '')),
  ]);
  expect((await buyer.call('GET /credit-line')).blocked).toMatch(/written off/);
  await skipTo(stage, '2027-05-20');
  await repay(buyer, loan);
  expect([(await loan.read()).status, await loan.booked('write_offs')]).toEqual(['closed', 0]);
});

test('a line can be frozen, and cut as far as what is used', async () => {
  const stage = await openStage();
  const { staff } = stage;
  const { buyer, dealFor } = await buyerWithLine(stage, '200000');
  await orderOnCredit(stage, dealFor('20'));
  const params = { id: (await staff.call('GET /ops/credit-lines')).items[0].id };

  await staff.call('POST /ops/credit-lines/:id/freeze', { params, body });
  expect((await staff.attempt('POST /ops/credit-lines/:id/freeze', { params, body })).status).toBe(409);
  await expect(orderOnCredit(stage, dealFor('10'))).rejects.toThrow('frozen: Agreed on the phone');
  await staff.call('POST /ops/credit-lines/:id/unfreeze', { params, body });

  const cut = async (limit) =>
    (await staff.attempt('POST /ops/credit-lines/:id/cut', { params, body: { ...body, limit } })).status;
  expect([await cut('49999.99'), await cut('200000'), await cut('50000')]).toEqual([422, 422, 200]);
  expect(await buyer.call('GET /credit-line')).toMatchObject({
    limit: '50000.00',
    available: '0.00',
    blocked: null,
  });
});

test('the book shows exposure by age, the longest overdue first, and leaves as CSV', async () => {
  const stage = await openStage();
  const { staff } = stage;
  const older = await lendALakh(stage, await openBusiness(stage, { legal_name: '=Purna Oil Mills' }));
  await skipTo(stage, '2027-02-10');
  const newer = await lendALakh(stage, await openBusiness(stage));
  await skipTo(stage, '2027-03-15');
  await lendALakh(stage, await openBusiness(stage));

  const { instant_loans, ageing } = await staff.call('GET /ops/loan-book');
  expect(instant_loans).toMatchObject({ count: 3, principal: '300000.00' });
  expect(ageing.map(({ count }) => count)).toEqual([1, 1, 1, 0, 0]);
  expect((await staff.call('GET /ops/queues')).overdue).toBe(2);

  const list = (query) => staff.call('GET /ops/loans', { query: { view: 'overdue', ...query } });
  const first = await list({ limit: 1 });
  expect(first.items).toMatchObject([{ id: older.id, days_overdue: 37 }]);
  expect(await list({ limit: 1, cursor: first.next_cursor })).toMatchObject({
    items: [{ id: newer.id }],
    next_cursor: null,
  });
  expect((await list({ search: 'purna' })).items).toMatchObject([{ id: older.id }]);
  expect((await list({ search: 'ln-202' })).items).toMatchObject([{ id: newer.id }]);

  const rows = (await staff.download('GET /ops/loan-book/export')).toString().trim().split('\r\n');
  expect(rows).toHaveLength(4);
  expect(rows[1]).toMatch(/^LN-201,Instant loan,'=Purna Oil Mills,.*,17770,2027-02-06,37,SMA-1,,2027-03-15$/);
});
