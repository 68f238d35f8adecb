import { readdir } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { businesses } from '../../base/tables/accounts';
import { ledgerLines } from '../../base/tables/ledger';
import { openBusiness } from '../../demo/steps/accounts';
import { orderOnCredit, repay } from '../../demo/steps/credit';
import { completedOrder, deliveredOrder, deliverOrder } from '../../demo/steps/delivery';
import { uploadPhoto } from '../../demo/steps/files';
import { listLot, proveLot } from '../../demo/steps/lots';
import { confirmedOrder } from '../../demo/steps/trade';
import { grantCredit } from '../../demo/steps/underwriting';
import { buyerWithLine, lendALakh, skipTo } from '../../testing/borrowers';
import { openStage } from '../../testing/stage';
import { placesHolding } from '../../testing/stored';

const ASK = { body: { confirm: 'DELETE' } };
const NAME = 'Quillon Pulses';
const STREET = 'Behind the Quarry Gate';
const ACCOUNTS = ['731942058866', '649201738855'];

const blocksOf = async (user) => (await user.call('GET /deletion-requests')).blocks;
const rowOf = async (stage, { id }) =>
  (await stage.db.select().from(businesses).where(eq(businesses.id, id)))[0];
const ledgerOf = (stage) => stage.db.select().from(ledgerLines).orderBy(ledgerLines.id);

async function registersOf({ staff }) {
  const query = { from: '2027-01-01', to: '2027-03-31' };
  const read = (name) => staff.download('GET /ops/reports/:name', { params: { name }, query });
  return `${await read('sales')}${await read('purchases')}`;
}

/** A business that has bought, sold, borrowed and complained, and has typed its own details wherever it could. */
async function leaverWithAPast(stage) {
  const location = { line: STREET, district: 'Latur', state: '27', pin: '413512' };
  const leaver = await openBusiness(stage, { legal_name: NAME, location, bank_account: ACCOUNTS[0] });
  const other = await openBusiness(stage);
  const { pan } = await rowOf(stage, leaver);
  const secrets = [leaver.phone.slice(3), NAME, STREET, pan, ...ACCOUNTS];
  const words = secrets.join(' ');

  const lot = await listLot(leaver);
  await proveLot(stage, leaver, lot);
  const sale = await deliveredOrder(stage, { buyer: other, supplier: leaver, lot });
  const params = { id: sale.id };
  await other.call('POST /orders/:id/dispute', { params, body: { reason: `${NAME} sent it damp` } });
  const files = [await uploadPhoto(leaver)];
  await leaver.call('POST /orders/:id/dispute/reply', { params, body: { reply: words, files } });
  await stage.staff.call('POST /ops/orders/:id/resolution', {
    params,
    body: { outcome: 'refused', note: words },
  });

  await grantCredit(stage, leaver, '500000');
  const { order, draw } = await orderOnCredit(stage, { buyer: leaver, supplier: other });
  const purchase = await deliverOrder(stage, { buyer: leaver, supplier: other }, order);
  await leaver.call('POST /orders/:id/accept-quality', { params: { id: purchase.id } });
  await stage.staff.call('POST /ops/loans/:id/notes', { params: { id: draw.id }, body: { text: words } });
  await repay(leaver, draw);

  const dropped = await confirmedOrder(stage, { buyer: leaver, supplier: other });
  await leaver.call('POST /orders/:id/cancel', { params: { id: dropped.id }, body: { reason: words } });
  await skipTo(stage, '2027-03-01');

  await leaver.call('POST /requirements', {
    body: {
      commodity_id: 'chana',
      grade: 'A',
      qty: '40',
      window_start: '2027-03-05',
      window_end: '2027-03-25',
    },
  });
  await leaver.call('POST /chat', { body: { text: words } });
  await leaver.call('POST /tickets', { body: { subject: words }, headers: { 'idempotency-key': 'ticket' } });
  await leaver.upload(`Date,Narration,Amount\n01/01/2027,${words},100`, 'statement.csv');
  await leaver.call('POST /business/bank-change/code');
  await leaver.call('POST /business/bank-change', {
    body: { bank_ifsc: 'ZZZZ0000003', bank_account: ACCOUNTS[1], code: stage.sms.lastCode(leaver.phone) },
  });
  return { leaver, other, secrets, orders: [sale, purchase, dropped], draw };
}

test('after a deletion, only the archive knows the person, and the books and the other side’s orders stand', async () => {
  const stage = await openStage();
  const { leaver, other, secrets, orders, draw } = await leaverWithAPast(stage);
  const { bank_account_sealed, bank_account_digest } = await rowOf(stage, leaver);
  const traces = [...secrets, bank_account_sealed, bank_account_digest];
  const files = await readdir(stage.services.files.folder);
  expect(await placesHolding(stage, traces)).toEqual(
    expect.arrayContaining([
      'users',
      'businesses',
      'audit_reasons',
      'orders',
      expect.stringMatching(/^\w{32}\./),
    ]),
  );

  await leaver.call('POST /deletion-requests', ASK);
  const books = await ledgerOf(stage);
  const registers = await registersOf(stage);
  await stage.advance(7 * 24);

  expect(await placesHolding(stage, traces)).toEqual(['archived_papers']);
  expect(await readdir(stage.services.files.folder)).toEqual([]);
  expect(await placesHolding(stage, files)).toEqual([]);
  expect(await ledgerOf(stage)).toEqual(books);
  expect((await leaver.attempt('GET /me')).status).toBe(401);

  for (const { id } of orders) {
    const params = { id };
    expect(JSON.stringify(await other.call('GET /orders/:id', { params }))).toContain('Deleted business 1');
    await other.call('GET /orders/:id/delivery', { params });
    await stage.staff.call('GET /orders/:id', { params });
  }
  await stage.staff.call('GET /ops/businesses/:id', { params: { id: leaver.id } });
  await stage.staff.call('GET /ops/loans/:id', { params: { id: draw.id } });
  const history = await stage.staff.call('GET /ops/history/:subject', { params: { subject: leaver.id } });
  expect(history.items.slice(0, 2)).toMatchObject([
    { text: 'Personal data deleted' },
    { text: 'Deletion requested', business_name: 'A deleted account', staff_phone: null },
  ]);

  const { items } = await stage.staff.call('GET /ops/archive', { query: { search: 'ln-201' } });
  expect(items).toMatchObject([{ kind: 'loan_agreement', party_name: NAME, kept_until: '2035-03-08' }]);
  const invoices = await stage.staff.call('GET /ops/archive', { query: { search: 'INV/26-27/000001' } });
  const bills = await stage.staff.call('GET /ops/archive', { query: { search: 'BS/26-27/000001' } });
  expect([...invoices.items, ...bills.items]).toMatchObject([{ kind: 'tax_paper', party_name: NAME }]);
  for (const { id } of (await other.call('GET /documents')).items)
    await other.download('GET /documents/:id/pdf', { params: { id } });
  expect(await registersOf(stage)).toEqual(registers);
  const pdf = await stage.staff.download('POST /ops/archive/:id/open', { params: { id: items[0].id } });
  expect(pdf.toString('latin1', 0, 4)).toBe('%PDF');

  await skipTo(stage, '2035-03-08');
  expect(await placesHolding(stage, traces)).toEqual(['archived_papers']);
  await skipTo(stage, '2035-03-09');
  expect(await placesHolding(stage, traces)).toEqual([]);
  expect((await (await stage.signIn(leaver.phone)).call('GET /me')).business).toBeNull();
});

test('orders, unpaid money and loans are listed, and each blocks the request', async () => {
  const stage = await openStage({ bankTransfers: true });
  const [buyer, supplier] = [await openBusiness(stage), await openBusiness(stage)];
  await completedOrder(stage, { buyer, supplier });
  expect(await blocksOf(buyer)).toEqual([]);
  const order = await confirmedOrder(stage, { buyer, supplier });
  const loan = await lendALakh(stage, supplier);

  expect(await blocksOf(buyer)).toEqual([
    { kind: 'order', id: order.id, reference: 'AM-1002', amount: null },
  ]);
  expect(await blocksOf(supplier)).toMatchObject([
    { kind: 'order', reference: 'AM-1002' },
    { kind: 'receivable', reference: 'AM-1001', amount: '295000.00' },
    { kind: 'transfer' },
    { kind: 'loan', id: loan.id },
  ]);
  for (const user of [buyer, supplier]) {
    expect(await user.attempt('POST /deletion-requests', ASK)).toMatchObject({
      status: 409,
      body: { code: 'deletion_blocked' },
    });
    expect((await user.call('GET /me')).business.deletion_requested_at).toBeNull();
  }
  expect((await buyer.attempt('POST /deletion-requests', { body: { confirm: 'delete' } })).status).toBe(422);
  expect((await stage.staff.attempt('POST /deletion-requests', ASK)).body.code).toBe('deletion_of_staff');
});

test('a request withdraws lots and what was asked of them, and can be undone for seven days', async () => {
  const stage = await openStage();
  const [buyer, supplier] = [await openBusiness(stage), await openBusiness(stage)];
  const lot = await listLot(supplier);
  const { id } = await buyer.call('POST /orders', { body: { lot_id: lot.id, qty: '20' } });

  const request = await supplier.call('POST /deletion-requests', ASK);
  expect(request.due_at).toBe('2027-01-13T05:30:00.000Z');
  expect((await buyer.call('GET /lots')).items).toEqual([]);
  expect(await buyer.call('GET /orders/:id', { params: { id } })).toMatchObject({ cancel_cause: 'deletion' });
  await expect(listLot(supplier)).rejects.toThrow('party_not_trading');
  const relisting = await supplier.attempt('PATCH /lots/:id', {
    params: { id: lot.id },
    body: { status: 'live' },
  });
  expect(relisting.body.code).toBe('party_not_trading');

  await stage.advance(7 * 24 - 1);
  expect(await supplier.call('POST /deletion-requests', ASK)).toEqual(request);
  expect(await supplier.call('DELETE /deletion-requests')).toEqual({ request: null, blocks: [] });
  await stage.advance(48);
  expect((await listLot(supplier)).status).toBe('live');
});

test('a repayment that bounces during the wait holds the deletion until it is made good', async () => {
  const stage = await openStage();
  const { buyer, supplier, dealFor } = await buyerWithLine(stage, '100000');
  const { order, draw } = await orderOnCredit(stage, dealFor('40'));
  await deliverOrder(stage, { buyer, supplier }, order);
  await buyer.call('POST /orders/:id/accept-quality', { params: { id: order.id } });
  const { id: transaction_id } = await repay(buyer, draw);
  await buyer.call('POST /deletion-requests', ASK);
  await stage.staff.call('POST /ops/loans/:id/reversals', {
    params: { id: draw.id },
    body: { transaction_id, reason: 'Returned by the bank' },
  });

  await stage.advance(9 * 24);
  expect(await blocksOf(buyer)).toMatchObject([{ kind: 'loan' }]);
  const notices = JSON.stringify(await buyer.call('GET /notifications'));
  expect(notices.match(/not deleted yet/g)).toHaveLength(1);

  await repay(buyer, draw);
  await stage.advance(24);
  expect((await buyer.attempt('GET /me')).status).toBe(401);
});

test('a user with no business is deleted too, unless they set one up meanwhile', async () => {
  const stage = await openStage();
  const [leaver, stayer] = [await stage.signIn('+919811100001'), await stage.signIn('+919811100002')];
  await leaver.call('POST /chat', { body: { text: `Call me on ${leaver.phone}` } });
  for (const user of [leaver, stayer]) await user.call('POST /deletion-requests', ASK);
  await openBusiness(stage, { phone: stayer.phone });
  expect((await stayer.call('GET /deletion-requests')).request).toBeNull();

  await stage.advance(7 * 24);
  expect(await placesHolding(stage, [leaver.phone])).toEqual([]);
  expect((await stayer.call('GET /me')).business.status).toBe('verified');
});
