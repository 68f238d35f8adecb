import { expect, test } from 'vitest';
import { openBusiness, sampleSubmission } from '../../demo/steps/accounts';
import { listLot } from '../../demo/steps/lots';
import { confirmedOrder, paidOrder } from '../../demo/steps/trade';
import { lendALakh } from '../../testing/borrowers';
import { openStage } from '../../testing/stage';

const decide = (stage, decision, { id }) =>
  stage.staff.attempt(`POST /ops/businesses/:id/${decision}`, {
    params: { id },
    body: { reason: 'Forged lab report' },
  });

test('suspension hides lots, cancels unpaid orders and holds payouts; reinstating leaves the hold to finance', async () => {
  const stage = await openStage();
  const [buyer, supplier] = [await openBusiness(stage), await openBusiness(stage)];
  const lot = await listLot(supplier);
  const unpaid = await confirmedOrder(stage, { buyer, supplier, lot, qty: '50' });
  const paid = await paidOrder(stage, { buyer, supplier, lot, qty: '20' });
  const statusOf = async ({ id }) => (await buyer.call('GET /orders/:id', { params: { id } })).status;
  const market = async () => (await buyer.call('GET /lots')).items;
  const holds = async () => (await stage.staff.call('GET /ops/payout-holds')).items;

  await decide(stage, 'suspend', supplier);
  expect((await decide(stage, 'suspend', supplier)).status).toBe(409);
  expect([await statusOf(unpaid), await statusOf(paid), await market()]).toEqual(['cancelled', 'paid', []]);
  await expect(listLot(supplier)).rejects.toThrow(/403.*suspended/);
  expect((await supplier.attempt('PUT /business', { body: sampleSubmission() })).body.code).toBe(
    'details_frozen',
  );

  await decide(stage, 'reinstate', supplier);
  expect((await decide(stage, 'reinstate', supplier)).status).toBe(409);
  expect(await market()).toMatchObject([{ id: lot.id, qty_available: '180.00' }]);
  expect(await holds()).toMatchObject([{ id: supplier.id, status: 'verified' }]);

  await decide(stage, 'release-payouts', supplier);
  expect((await decide(stage, 'release-payouts', supplier)).status).toBe(409);
  expect(await holds()).toEqual([]);
});

test('reinstating is no way round verification', async () => {
  const stage = await openStage();
  expect((await decide(stage, 'suspend', await openBusiness(stage, { verified: false }))).body.code).toBe(
    'suspend_unverified',
  );

  const submission = sampleSubmission();
  const renamed = await openBusiness(stage, submission);
  await renamed.call('PUT /business', {
    body: { ...submission, legal_name: 'Another Name', bank_ifsc: undefined, bank_account: undefined },
  });
  await decide(stage, 'suspend', renamed);
  expect((await decide(stage, 'reinstate', renamed)).body.status).toBe('pending_verification');
});

test('suspension withdraws open quotes and cancels a loan whose money has not left', async () => {
  const stage = await openStage({ bankTransfers: true });
  const [buyer, supplier] = [await openBusiness(stage), await openBusiness(stage)];
  await listLot(supplier);
  const wanted = {
    commodity_id: 'chana',
    grade: 'A',
    qty: '50',
    window_start: '2027-01-10',
    window_end: '2027-01-20',
  };
  const requirement_id = (await buyer.call('POST /requirements', { body: wanted })).id;
  const { id } = await supplier.call('POST /quotes', {
    body: { requirement_id, qty: '50', supplier_price: '5900' },
  });
  const loan = await lendALakh(stage, supplier);

  await decide(stage, 'suspend', supplier);
  expect(await buyer.call('GET /quotes/:id', { params: { id } })).toMatchObject({
    status: 'rejected',
    ending: 'withdrawn',
  });
  expect((await loan.read()).status).toBe('cancelled');

  const barred = async () =>
    (await supplier.call('GET /instant-loans/offer')).missing.some(({ code }) => code === 'payouts_on_hold');
  await decide(stage, 'reinstate', supplier);
  expect(await barred()).toBe(true);
  await decide(stage, 'release-payouts', supplier);
  expect(await barred()).toBe(false);
  expect((await stage.staff.call('GET /ops/transfers', { query: { stage: 'to_export' } })).items).toEqual([]);
});
