import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openBusiness } from '../../demo/steps/accounts';
import { uploadPhoto } from '../../demo/steps/files';
import { listLot } from '../../demo/steps/lots';
import { openLotOfChana } from '../../testing/lot-of-chana';

const WHEAT = { commodity_id: 'wheat', grade: 'B', qty_available: '40', ask_price: '2500' };
const ownLots = async (supplier, query = {}) => (await supplier.call('GET /my-lots', { query })).items;

test('four inputs list a lot once, bad input lists none, and a draft is its owner’s alone', async () => {
  const { stage, supplier, buyer, lot, market } = await openLotOfChana();
  expect(lot).toMatchObject({
    status: 'live',
    buyer_price: '6083.00',
    quoted: false,
    location: { state: '27' },
  });
  const post = (changes, user = supplier) => user.attempt('POST /lots', { body: { ...WHEAT, ...changes } });

  for (const bad of [
    { qty_available: '9.99' },
    { ask_price: '0' },
    { grade: 'D' },
    { commodity_id: 'gold' },
  ]) {
    const { status, body } = await post(bad);
    expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(bad)]);
  }
  expect((await post({}, await openBusiness(stage, { verified: false }))).status).toBe(403);
  expect((await post({}, await openBusiness(stage, { roles: ['buyer'] }))).status).toBe(409);

  const id = randomUUID();
  expect((await post({ id, status: 'draft' })).body).toMatchObject({ id, status: 'draft' });
  expect((await post({ id, ask_price: '2550' })).body.code).toBe('lot_already_listed');
  expect((await buyer.attempt('GET /lots/:id', { params: { id } })).status).toBe(404);
  expect(await market()).toHaveLength(1);
  await supplier.call('PATCH /lots/:id', { params: { id }, body: { status: 'live' } });
  expect((await market()).map(({ buyer_price }) => buyer_price).sort()).toEqual(['2578.00', '6083.00']);

  for (const q of ['गेहूं', 'whe', `L-${lot.number + 1}`])
    expect(await ownLots(supplier, { q })).toMatchObject([{ id }]);
  expect(await ownLots(supplier, { status: 'draft' })).toEqual([]);
});

test('a stale form cannot bring back stock that was sold', async () => {
  const { supplier, lot, params, edit, sell } = await openLotOfChana();
  const order = await sell('50');

  const repriced = await edit({ ask_price: '6000', version: lot.version });
  expect(repriced.body).toMatchObject({ qty_available: '150.00', ask_price: '6000.00', quoted: true });
  expect(await edit({ qty_available: '200', version: lot.version })).toMatchObject({
    status: 409,
    body: { code: 'lot_stock_moved', message: expect.stringContaining('150 quintals') },
  });
  expect((await edit({ qty_available: '200' })).status).toBe(422);
  expect((await edit({ commodity_id: 'wheat' })).body.code).toBe('lot_commodity_locked');
  await edit({ qty_available: '180', version: repriced.body.version });

  expect((await supplier.call('GET /lots/:id/stock-changes', { params })).items).toMatchObject([
    { cause: 'edited', change: '30.00', qty_after: '180.00' },
    { cause: 'sold', change: '-50.00', order_number: order.number },
    { cause: 'listed', change: '200.00' },
  ]);
  const sales = await supplier.call('GET /lots/:id/orders', { params, query: { stage: 'sold' } });
  expect(sales.items).toMatchObject([{ id: order.id, supplier_price: '5900.00' }]);
});

test('another seller’s lot is not found, and nothing changes', async () => {
  const { stage, supplier, lot, params, seenBy } = await openLotOfChana();
  const photo = async (user) => ({ type: 'photo', file_path: await uploadPhoto(user) });
  const proof = await supplier.call('POST /lots/:id/proofs', { params, body: await photo(supplier) });
  const rival = await openBusiness(stage);
  const own = await listLot(rival);
  const ids = [own.id, lot.id];

  for (const [call, request] of Object.entries({
    'PATCH /lots/:id': { params, body: { ask_price: '1' } },
    'DELETE /lots/:id': { params },
    'POST /lots/withdraw': { body: { ids } },
    'POST /lots/confirm-stock': { body: { ids } },
    'POST /lots/reprice': { body: { prices: ids.map((id) => ({ id, ask_price: '1' })) } },
    'POST /lots/:id/proofs': { params, body: await photo(rival) },
    'DELETE /proofs/:id': { params: { id: proof.id } },
    'GET /lots/:id/stock-changes': { params },
    'GET /lots/:id/orders': { params, query: { stage: 'sold' } },
  }))
    expect([call, (await rival.attempt(call, request)).status]).toEqual([call, 404]);

  const untouched = { status: 'live', ask_price: '5900.00' };
  expect(await seenBy()).toMatchObject({ ...untouched, proofs: [{ id: proof.id }] });
  expect(await ownLots(rival)).toMatchObject([untouched]);
});

test('a remainder leaves the Market until it is topped up, and so does a lot that sold out', async () => {
  const { seenBy, edit, sell, market } = await openLotOfChana();
  const topUp = async (qty_available) => edit({ qty_available, version: (await seenBy()).version });
  await sell('195');
  expect([(await seenBy()).status, await market()]).toEqual(['live', []]);
  await topUp('20');
  await sell('20');
  expect((await seenBy()).status).toBe('sold_out');
  expect((await topUp('60')).body.status).toBe('live');
  expect(await market()).toMatchObject([{ qty_available: '60.00' }]);
});

test('deleting removes a lot never quoted, and withdraws one that was, cancelling only its requests', async () => {
  const { supplier, buyer, lot, params, seenBy, edit, sell, market } = await openLotOfChana();
  const unquoted = { id: (await listLot(supplier, WHEAT)).id };
  expect((await supplier.call('DELETE /lots/:id', { params: unquoted })).removed).toBe(true);
  expect((await supplier.attempt('GET /lots/:id', { params: unquoted })).status).toBe(404);

  const sold = await sell('50');
  const requested = await buyer.call('POST /orders', { body: { lot_id: lot.id, qty: '20' } });
  expect((await seenBy()).open_requests).toBe(1);
  const requests = await supplier.call('GET /lots/:id/orders', { params, query: { stage: 'requested' } });
  expect(requests.items).toMatchObject([{ id: requested.id }]);

  expect((await supplier.call('DELETE /lots/:id', { params })).removed).toBe(false);
  const statusOf = async ({ id }) => (await buyer.call('GET /orders/:id', { params: { id } })).status;
  expect([await statusOf(sold), await statusOf(requested), await market()]).toEqual([
    'confirmed',
    'cancelled',
    [],
  ]);
  await edit({ status: 'live' });
  expect(await market()).toMatchObject([{ qty_available: '150.00' }]);
});

test('many lots are repriced or withdrawn at once, and a new margin reprices its commodity alone', async () => {
  const { stage, supplier, lot } = await openLotOfChana();
  const wheat = await listLot(supplier, WHEAT);
  const prices = [
    { id: lot.id, ask_price: '5820' },
    { id: wheat.id, ask_price: '2425' },
  ];
  expect(await supplier.call('POST /lots/reprice', { body: { prices } })).toEqual({ changed: 2 });

  const margin = { params: { id: 'chana' }, body: { margin_pct: '9' } };
  expect((await supplier.attempt('PUT /ops/margins/:id', margin)).status).toBe(404);
  await stage.staff.call('PUT /ops/margins/:id', margin);
  expect(await ownLots(supplier)).toMatchObject([
    { buyer_price: '2500.00', fee_waived: false },
    { buyer_price: '6396.00', fee_waived: true },
  ]);

  const withdraw = () => supplier.call('POST /lots/withdraw', { body: { ids: [lot.id, wheat.id] } });
  expect([await withdraw(), await withdraw()]).toEqual([{ changed: 2 }, { changed: 0 }]);
});

test('after 14 days the supplier is asked, in one notice, to confirm the stock', async () => {
  const { stage, supplier, buyer, lot, seenBy } = await openLotOfChana();
  const wheat = await listLot(supplier, WHEAT);
  const toConfirm = () => ownLots(supplier, { status: 'stock_to_confirm' });
  await stage.advance(14 * 24 - 1);
  expect(await toConfirm()).toEqual([]);
  await stage.advance(2);
  expect(await toConfirm()).toHaveLength(2);
  const inbox = JSON.stringify(await supplier.call('GET /notifications'));
  expect(inbox.match(/Are 2 of your lots still in stock|still in stock/g)).toEqual([
    'Are 2 of your lots still in stock',
  ]);

  await supplier.call('POST /lots/confirm-stock', { body: { ids: [lot.id] } });
  expect(await toConfirm()).toMatchObject([{ id: wheat.id }]);
  expect((await seenBy(buyer)).stock_confirmed_at > lot.stock_confirmed_at).toBe(true);
});
