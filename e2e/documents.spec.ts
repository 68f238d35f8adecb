import { createHash } from 'node:crypto';
import { financialYearOf } from '@agri/core/rules/dates';
import { downloaded, expect, expectAccessible, test } from './harness';
import { button, confirm, fill } from './steps/controls';
import { openAtDesk } from './steps/delivery';

const card = (page, name) => page.getByRole('group', { name });

test('a buyer’s papers, the portal’s answer, insurance, the reports and the flags', async ({
  signIn,
  api,
}) => {
  test.setTimeout(120_000);
  const [buying, selling, ops] = [await api('buyer'), await api('supplier'), await api('staff')];
  const lot = await selling.post('/lots', {
    commodity_id: 'turmeric',
    grade: 'A',
    qty_available: '20',
    ask_price: '13000',
  });
  const { id } = await buying.post('/orders', { lot_id: lot.id, qty: '20' });
  await buying.post(`/orders/${id}/confirm`, {});
  const { created_at } = await buying
    .post(`/orders/${id}/payments`, { method: 'gateway' })
    .then(() => buying.get(`/orders/${id}`));
  const eta = new Date(Date.parse(created_at) + 86_400_000).toISOString();
  const assign = (vehicle_no) =>
    ops.post(`/orders/${id}/shipments`, {
      vehicle_no,
      transporter: 'Satpura Carriers',
      driver_phone: '9000014410',
      qty: '10',
      eta,
    });
  const first = await assign('MH24AU1001');
  await assign('MH24AU1002');
  await selling.post(`/shipments/${first.id}/dispatch`, { loaded_qty: '10' });

  const buyer = await signIn('buyer', { path: `documents?orderId=${id}` });
  expect(await downloaded(button(card(buyer, /^Tax invoice/), 'PDF'))).toMatch(/^%PDF/);
  await button(card(buyer, 'Delivery challan · MH24AU1002'), 'Create').click();
  await button(buyer, 'Cancel paper').click();
  await fill(buyer, { Reason: 'The lorry has changed.' });
  await confirm(buyer, 'Cancel paper');
  await expect(card(buyer, /^Delivery challan DC/)).toContainText('Cancelled');
  await button(card(buyer, /^E-invoice$/), 'Create').click();
  await expect(card(buyer, /^E-invoice INV/)).toContainText('Not yet registered');
  await button(buyer, 'Request cover').nth(1).click();
  await confirm(buyer, 'Request cover');
  await expect(buyer.getByText('Not covered yet')).toBeVisible();
  await expectAccessible(buyer);

  const staff = await signIn('staff', { wide: true, path: `ops/logistics/${id}` });
  await staff.getByText('Documents', { exact: true }).click();
  await button(card(staff, 'E-way bill · MH24AU1001'), 'Create').click();
  await staff.getByLabel('Distance by road').fill('450');
  await confirm(staff, 'Create');
  await staff.goto('/app/ops');
  await openAtDesk(staff, 'Tax papers', /E-invoice/);
  const { SellerDtls, DocDtls } = JSON.parse(await downloaded(button(staff, 'Portal JSON')));
  const year = financialYearOf(DocDtls.Dt.split('/').reverse().join('-'));
  const irn = createHash('sha256').update(`${SellerDtls.Gstin}${year}INV${DocDtls.No}`).digest('hex');
  await fill(staff, { IRN: irn, 'Acknowledgement number': '122710000000001', 'Signed QR code': 'a.b.c' });
  await button(staff, 'Record the answer').click();
  await expect(staff.getByRole('button', { name: /E-invoice/ })).toBeHidden();
  await staff.getByRole('button', { name: /E-way bill/ }).click();
  await fill(staff, { 'E-way bill number': '201000000001' });
  await button(staff, 'Record the answer').click();
  await expect(staff.getByText('No papers yet')).toBeVisible();

  await openAtDesk(staff, 'Insurance', /Goods/);
  await fill(staff, { Insurer: 'Sample General', 'Policy number': 'MC/27/0042' });
  await button(staff, 'Record the policy').click();
  await expect(button(staff, 'Record the policy')).toBeHidden();
  await buyer.reload();
  await expect(buyer.getByText('MC/27/0042')).toBeVisible();

  await openAtDesk(staff, 'Reports', /Sales register/);
  expect(await downloaded(button(staff, 'Download CSV'))).toContain(DocDtls.No);

  await ops.patch('/ops/settings/features', { flags: { e_waybill: false, insurance: false } });
  await buyer.reload();
  await expect(buyer.getByText(irn)).toBeVisible();
  await expect(buyer.getByText('Coming soon')).toHaveCount(2);
});
