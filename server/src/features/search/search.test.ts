import { expect, test } from 'vitest';
import { openBusiness } from '../../demo/steps/accounts';
import { confirmedOrder } from '../../demo/steps/trade';
import { openStage } from '../../testing/stage';

test('finds a business by name, phone, GSTIN or PAN, and an order by its number', async () => {
  const stage = await openStage();
  const buyer = await openBusiness(stage, { legal_name: 'M/s A.B. Tapti Mills', phone: '+919876500001' });
  const supplier = await openBusiness(stage, { legal_name: 'किसान भंडार' });
  const order = await confirmedOrder(stage, { buyer, supplier });
  const { gstin, pan } = await buyer.call('GET /business');
  const search = async (q) =>
    (await stage.staff.call('GET /ops/search', { query: { q } })).items.map(({ id }) => id);

  for (const q of ['tap', 'MILLS tapti', 'a.b. tapti', '98765 00001', gstin.toLowerCase(), pan])
    expect(await search(q)).toEqual([buyer.id]);
  expect(await search('किसा')).toEqual([supplier.id]);
  for (const q of [`AM-${order.number}`, `${order.number}`]) expect(await search(q)).toEqual([order.id]);
  for (const q of ['%', "' & | ! :*", '\u0000', '99999999999999', 'wheat'])
    expect(await search(q)).toEqual([]);
  expect(await search('')).toEqual([supplier.id, buyer.id]);
  expect((await buyer.attempt('GET /ops/search')).status).toBe(404);

  expect(
    await stage.staff.call('GET /ops/businesses/:id/trade', { params: { id: supplier.id } }),
  ).toMatchObject({
    orders: [{ id: order.id, buyer_name: 'M/s A.B. Tapti Mills' }],
    ordering_paused_at: null,
  });
});

test('history says in words who did what, when and why', async () => {
  const stage = await openStage();
  const business = await openBusiness(stage, { legal_name: 'Tapti Mills', verified: false });
  await stage.staff.call('POST /ops/businesses/:id/reject', {
    params: { id: business.id },
    body: { reason: 'Blurred photo' },
  });
  await stage.staff.call('PUT /ops/settings/freight-rates', { body: { from: '27', to: '23', rate: '120' } });
  const historyOf = async (subject) =>
    (await stage.staff.call('GET /ops/history/:subject', { params: { subject } })).items;

  expect(await historyOf(business.id)).toMatchObject([
    {
      text: 'Verification refused',
      reason: 'Blurred photo',
      staff_phone: stage.staff.phone,
      created_at: '2027-01-06T05:30:00.000Z',
    },
    { text: 'Submitted for verification', business_name: 'Tapti Mills', staff_phone: null },
  ]);
  expect(await historyOf('settings')).toMatchObject([
    { text: 'Freight from Maharashtra to Madhya Pradesh set to ₹120' },
  ]);
});
