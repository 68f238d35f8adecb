import { expect, test } from 'vitest';
import { openBusiness } from '../../demo/steps/accounts';
import { completedOrder } from '../../demo/steps/delivery';
import { listLot, proveLot } from '../../demo/steps/lots';
import { openStage } from '../../testing/stage';

const INDORE = { line: 'Chhawani Mandi', district: 'Indore', state: '23', pin: '452001' };

async function stocked() {
  const stage = await openStage();
  const [buyer, supplier] = [await openBusiness(stage), await openBusiness(stage)];
  const listings = {
    near: { variety: 'Vijay' },
    far: { ask_price: '5850', grade: 'B', qty_available: '40', location: INDORE },
    turmeric: { commodity_id: 'turmeric', ask_price: '13500' },
    tur: { commodity_id: 'tur', ask_price: '7900' },
    draft: { status: 'draft' },
  };
  const lots = {};
  for (const [name, listing] of Object.entries(listings)) lots[name] = await listLot(supplier, listing);
  const nameOf = ({ id }) => Object.keys(lots).find((name) => lots[name].id === id);
  const browse = async (query = {}) => (await buyer.call('GET /lots', { query })).items.map(nameOf);
  return { stage, buyer, supplier, lots, nameOf, browse };
}

test('the Market filters, searches in three spellings, and sorts by price or landed price', async () => {
  const { stage, buyer, supplier, lots, browse } = await stocked();
  await proveLot(stage, supplier, lots.near);
  const cases = [
    [{}, ['tur', 'turmeric', 'far', 'near']],
    [{ commodity_id: 'chana', sort: 'price' }, ['far', 'near']],
    [{ commodity_id: 'chana', sort: 'landed' }, ['near', 'far']],
    [{ grade: 'B' }, ['far']],
    [{ state: '23' }, ['far']],
    [{ commodity_id: 'chana', min_qty: '४१' }, ['near']],
    [{ lab_report: 'true' }, ['near']],
    [{ max_moisture: '11.2' }, ['near']],
    [{ max_moisture: '11.1' }, []],
    ...['haldi', 'हल्दी', 'Turm'].map((q) => [{ q }, ['turmeric']]),
    [{ q: 'tur' }, ['tur']],
    [{ q: 'chana indo' }, ['far']],
    [{ q: 'मध्य प्रदेश' }, ['far']],
    [{ q: 'vijay' }, ['near']],
    [{ q: `L-${lots.tur.number}` }, ['tur']],
    [{ q: "'); % \\ :* \u0000 zz" }, []],
  ];
  for (const [query, expected] of cases) expect(await browse(query), JSON.stringify(query)).toEqual(expected);
  expect((await buyer.attempt('GET /lots', { query: { sort: 'landed' } })).status).toBe(422);
});

test('every sort pages through each lot once', async () => {
  const { buyer, nameOf, browse } = await stocked();
  for (const query of [{ sort: 'newest' }, { sort: 'price' }, { sort: 'landed', commodity_id: 'chana' }]) {
    const paged = [];
    let cursor;
    do {
      const page = await buyer.call('GET /lots', { query: { ...query, limit: 1, cursor } });
      paged.push(...page.items.map(nameOf));
      cursor = page.next_cursor ?? undefined;
    } while (cursor);
    expect(paged).toEqual(await browse(query));
  }
});

test('Lot Detail gives the landed price and the record, and never the ask, a draft or a suspended supplier', async () => {
  const { stage, buyer, supplier, lots, browse } = await stocked();
  const open = ({ id }, query = {}) => buyer.attempt('GET /lots/:id', { params: { id }, query });
  const { body } = await open(lots.turmeric);
  expect(body).toMatchObject({
    buyer_price: '13918.00',
    landed_price: '14676.90',
    supplier_record: { new: true, on_time_pct: null },
  });
  expect(JSON.stringify([body, await buyer.call('GET /lots')])).not.toMatch(
    /ask_price|13500|"pan"|digest|"line"/,
  );
  expect((await open(lots.turmeric, { to_state: '24' })).body.landed_price).toBe('14771.40');
  expect((await open(lots.draft)).status).toBe(404);

  await completedOrder(stage, { buyer, supplier, lot: lots.far, qty: '35' });
  expect(await browse({ state: '23' })).toEqual([]);
  expect((await open(lots.far)).body).toMatchObject({
    actions: { request: { blocked: expect.any(String) } },
    supplier_record: {
      new: false,
      orders_completed: 1,
      on_time_pct: '100.00',
      weight_accuracy_pct: '100.00',
      disputes_lost: 0,
    },
  });
  await stage.staff.call('POST /ops/businesses/:id/suspend', {
    params: { id: supplier.id },
    body: { reason: 'Papers are being checked.' },
  });
  expect([await browse(), (await open(lots.near)).status]).toEqual([[], 404]);
});

test('open prices show from the fifth completed trade, in the reader’s own terms', async () => {
  const { stage, buyer, supplier } = await stocked();
  const prices = (side, user = buyer) =>
    user.attempt('GET /commodities/:id/prices', { params: { id: 'chana' }, query: { side } });
  for (const price of ['5600', '5700', '5800', '5900'])
    await completedOrder(stage, { buyer, supplier, price });
  expect((await prices('buyer')).body).toMatchObject({
    recent: null,
    msp: '5875.00',
    listing: null,
    trend: Array(6).fill({ prices: null }),
  });

  await completedOrder(stage, { buyer, supplier, price: '6000' });
  expect((await prices('supplier')).body.recent).toEqual({
    low: '5640.00',
    middle: '5800.00',
    high: '5960.00',
    trades: 5,
  });
  expect((await prices('buyer')).body.trend.at(-1)).toMatchObject({
    month: '2027-01',
    prices: { middle: '5980.00' },
  });
  expect((await prices('supplier', await openBusiness(stage, { roles: ['buyer'] }))).status).toBe(409);
  await stage.advance(31 * 24);
  expect((await prices('buyer')).body.recent).toBeNull();
});
