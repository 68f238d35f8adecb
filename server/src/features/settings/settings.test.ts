import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { settings } from '../../base/tables/system';
import { openBusiness } from '../../demo/steps/accounts';
import { openStage } from '../../testing/stage';

test('an administrator enters the platform’s details, whose GSTIN must be of its state', async () => {
  const stage = await openStage();
  const { platform } = await stage.staff.call('GET /ops/settings');
  await stage.db.delete(settings).where(eq(settings.name, 'platform'));
  expect((await stage.staff.call('GET /ops/settings')).platform).toBeNull();

  const put = (client, body) => client.attempt('PUT /ops/settings/platform', { body });
  expect((await put(await openBusiness(stage), platform)).status).toBe(404);
  expect((await put(stage.staff, { ...platform, gstin: '23ZZZCN0002B1ZW' })).body.fields).toHaveProperty(
    'gstin',
  );
  expect((await put(stage.staff, platform)).body.platform).toEqual(platform);
});

test('numbers change one by one, within their limits', async () => {
  const { staff } = await openStage();
  const patch = (body) => staff.attempt('PATCH /ops/settings/numbers', { body });
  const { body } = await patch({ payment_due_days: '३', second_approval_above: '30,00,000' });
  expect(body.numbers).toMatchObject({
    payment_due_days: '3',
    second_approval_above: '3000000.00',
    draw_rate: '15.00',
  });
  expect((await patch({ payment_due_days: '2.5', draw_rate: '10' })).status).toBe(422);
  expect((await patch({ transit_loss_tolerance: '3' })).body.fields).toHaveProperty('transit_loss_review');
  expect((await staff.call('GET /ops/settings')).numbers).toEqual(body.numbers);
});

test('a route’s freight rate can be set and taken away, and ports listed', async () => {
  const { staff } = await openStage();
  const setRate = async (from, to, rate) =>
    (await staff.call('PUT /ops/settings/freight-rates', { body: { from, to, rate } })).freight_rates;
  await setRate('27', '23', '120.50');
  await setRate('23', '27', '95');
  expect(await setRate('27', '23', null)).toEqual([{ from: '23', to: '27', rate: '95.00' }]);

  const ports = [{ line: 'Chennai Port', district: 'Chennai', state: '33', pin: '600001' }];
  expect((await staff.call('PUT /ops/settings/ports', { body: { ports } })).ports).toEqual(ports);
});

test('flags reach the app, and instant loans need a named lender', async () => {
  const { staff } = await openStage();
  const patch = (body) => staff.attempt('PATCH /ops/settings/features', { body });
  await patch({ flags: { insurance: false } });
  await patch({ lender_name: null });
  expect((await staff.call('GET /me')).flags).toMatchObject({
    insurance: false,
    instant_loans: false,
    e_invoice: true,
  });
  expect((await patch({ flags: { instant_loans: true } })).body.code).toBe('lender_needed');
  expect(
    (await patch({ flags: { instant_loans: true }, lender_name: 'Sample Finance' })).body.flags.instant_loans,
  ).toBe(true);
});
