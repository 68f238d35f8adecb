import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openBusiness } from '../../../demo/steps/accounts';
import { uploadPaper, uploadPhoto } from '../../../demo/steps/files';
import { applyForCredit, grantCredit } from '../../../demo/steps/underwriting';
import { openStage } from '../../../testing/stage';

const APPROVE = 'POST /ops/credit-applications/:id/approve';
const CONFIRM = 'POST /ops/credit-applications/:id/confirm';
const DECLINE = 'POST /ops/credit-applications/:id/decline';
const reason = 'Steady money in.';

const latestOf = async (buyer) => (await buyer.call('GET /credit-applications', { query: {} })).items[0];

test('a statement gives its figures, or says that staff will read it', async () => {
  const stage = await openStage();
  const buyer = await openBusiness(stage);
  const read = (bytes, headers) =>
    buyer.call('POST /bank-statements', { file: { name: 'statement.xls', bytes }, headers });

  expect(
    await read(readFileSync(new URL('../statements/samples/sbi_tab_separated.xls', import.meta.url))),
  ).toMatchObject({
    readable: true,
    rows: 7,
    total_credits: '12905678.00',
    total_debits: '11595649.00',
    closing_balance: '1408779.40',
    monthly_credits: '4301893.00',
  });
  expect(await read('%PDF-1.7\n')).toMatchObject({
    readable: false,
    total_credits: null,
    message: expect.stringMatching(/PDF.*staff/),
  });
  expect((await read('Date,Debit,Credit\n13/13/26,5,', { 'accept-language': 'hi' })).message).toMatch(
    /पंक्ति 2.*13\/13\/26/,
  );

  const file_path = await uploadPhoto(buyer);
  expect((await buyer.call('GET /bank-statements/:file_path', { params: { file_path } })).message).toMatch(
    /photo/,
  );
  const other = await openBusiness(stage);
  expect((await other.attempt('GET /bank-statements/:file_path', { params: { file_path } })).status).toBe(
    422,
  );
});

test('staff see the statement, approve less, and decide only once', async () => {
  const stage = await openStage();
  const buyer = await openBusiness(stage, { legal_name: 'Purna 100% Oils' });
  const params = { id: (await applyForCredit(stage, buyer, '1000000', true)).id };
  expect((await buyer.call('GET /credit-line')).status).toBe('applied');
  await expect(applyForCredit(stage, buyer, '500000')).rejects.toThrow(/409.*application_waiting/);

  const queue = async (query) =>
    (await stage.staff.call('GET /ops/credit-applications', { query })).items.map(({ id }) => id);
  expect(await queue({ search: '100% oil' })).toEqual([params.id]);
  expect(await queue({ search: '1_0' })).toEqual([]);
  expect(await stage.staff.call('GET /ops/credit-applications/:id', { params })).toMatchObject({
    statement: { readable: true, total_credits: '12000000.00', returned_items: 1, balance_adds_up: true },
    score: { score: null },
    actions: { approve: { blocked: null }, decline: { blocked: null } },
  });

  expect((await buyer.attempt(APPROVE, { params, body: { limit: '600000', reason } })).status).toBe(404);
  expect(
    (await stage.staff.attempt(APPROVE, { params, body: { limit: '1000001', reason } })).body.fields,
  ).toHaveProperty('limit');
  await stage.staff.call(APPROVE, { params, body: { limit: '6,00,000', reason } });
  expect((await stage.secondStaff.attempt(DECLINE, { params, body: { reason } })).status).toBe(409);

  expect(await buyer.call('GET /credit-line')).toMatchObject({ status: 'approved', limit: '600000.00' });
  expect(await latestOf(buyer)).toMatchObject({ status: 'approved', approved_limit: '600000.00', reason });
  expect([await queue({}), await queue({ view: 'decided' })]).toEqual([[], [params.id]]);
});

test('asking for more leaves the line alone, also when it is declined', async () => {
  const stage = await openStage();
  const buyer = await openBusiness(stage);
  await grantCredit(stage, buyer, '500000');
  await expect(applyForCredit(stage, buyer, '500000')).rejects.toThrow(/422.*requested_limit/);

  const body = {
    annual_turnover: '9000000',
    requested_limit: '900000',
    statement_path: await uploadPaper(buyer, 'Statement'),
  };
  const params = { id: (await buyer.call('POST /credit-applications', { body })).id };
  expect(await stage.staff.call('GET /ops/credit-applications/:id', { params })).toMatchObject({
    statement: { readable: false },
    statement_file: { kind: 'pdf' },
  });
  expect((await stage.staff.attempt(APPROVE, { params, body: { limit: '400000', reason } })).status).toBe(
    422,
  );
  await stage.staff.call(DECLINE, { params, body: { reason: 'Repay three draws first.' } });

  expect(await buyer.call('GET /credit-line')).toMatchObject({ status: 'approved', limit: '500000.00' });
  expect(await latestOf(buyer)).toMatchObject({ status: 'declined', reason: 'Repay three draws first.' });
});

test('a limit above ₹25 lakh needs a second member of staff', async () => {
  const stage = await openStage();
  const buyer = await openBusiness(stage);
  const params = { id: (await applyForCredit(stage, buyer, '3000000')).id };
  expect((await stage.secondStaff.attempt(CONFIRM, { params })).body.code).toBe('no_first_approval');

  await stage.staff.call(APPROVE, { params, body: { limit: '2500000.01', reason } });
  expect((await stage.staff.attempt(CONFIRM, { params })).body.code).toBe('own_first_approval');
  expect(
    (await stage.secondStaff.attempt(APPROVE, { params, body: { limit: '3000000', reason } })).status,
  ).toBe(409);
  expect(await latestOf(buyer)).toMatchObject({
    status: 'second_approval',
    approved_limit: null,
    reason: null,
  });
  expect((await buyer.call('GET /credit-line')).limit).toBe('0.00');

  await stage.secondStaff.call(CONFIRM, { params });
  expect((await buyer.call('GET /credit-line')).limit).toBe('2500000.01');
});

test('only a verified buyer in India can apply', async () => {
  const stage = await openStage();
  const apply = async (details) => applyForCredit(stage, await openBusiness(stage, details), '100000');
  await expect(apply({ verified: false })).rejects.toThrow(/403/);
  await expect(apply({ roles: ['supplier'] })).rejects.toThrow(/409.*wrong_role/);
  await expect(apply({ country: 'AE' })).rejects.toThrow(/409/);
});
