import { expect, test } from 'vitest';
import { transact } from '../../base/context';
import { openBusiness } from '../../demo/steps/accounts';
import { openWheatSale } from '../../testing/wheat-sale';
import { saveSettings } from '../settings/store';

test('each side is quoted in its own prices, and is covered only once staff record a policy', async () => {
  const { stage, buyer, supplier, confirmed } = await openWheatSale();
  const params = { id: (await confirmed()).id };
  const seenBy = (user) => user.call('GET /orders/:id/insurance', { params });
  const request = (kind, user = buyer) =>
    user.attempt('POST /orders/:id/insurance', { params, body: { kind } });

  expect((await seenBy(buyer)).quotes).toMatchObject([
    {
      kind: 'shipment',
      insured_amount: '107663.20',
      premium: '161.49',
      actions: { request: { blocked: null } },
    },
    { kind: 'goods', insured_amount: '105263.20', premium: '263.16' },
    { kind: 'finance', actions: { request: { blocked: expect.stringContaining('working capital') } } },
  ]);
  expect((await seenBy(supplier)).quotes.map((quote) => quote.insured_amount)).toEqual([
    '100000.00',
    '100000.00',
  ]);
  expect([(await request('finance')).status, (await request('finance', supplier)).status]).toEqual([
    409, 409,
  ]);
  expect((await request('goods', await openBusiness(stage))).status).toBe(404);

  const [shipment, goods] = [(await request('shipment')).body, (await request('goods')).body];
  expect(shipment).toMatchObject({ status: 'requested', policy_number: null });
  expect((await request('shipment')).status).toBe(409);
  const record = () =>
    stage.staff.attempt('POST /ops/insurance/:id/policy', {
      params: { id: shipment.id },
      body: { insurer: 'Sample General', policy_number: 'MC/27/0042' },
    });
  expect([(await record()).status, (await record()).status]).toEqual([200, 409]);
  await stage.staff.call('POST /ops/insurance/:id/decline', {
    params: { id: goods.id },
    body: { reason: 'The godown is open to rain.' },
  });
  expect(await seenBy(buyer)).toMatchObject({
    covers: [{ status: 'covered', policy_number: 'MC/27/0042', premium: '161.49' }, { status: 'declined' }],
    quotes: [{ kind: 'goods' }, { kind: 'finance' }],
  });
  expect((await seenBy(supplier)).covers).toEqual([]);

  await transact(stage.services, (ctx) => saveSettings(ctx, { flags: {} }));
  expect((await request('goods')).body.code).toBe('feature_off');
});
