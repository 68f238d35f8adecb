import { downloaded, expect, expectAccessible, test } from './harness';
import { confirm } from './steps/controls';
import { dispatchLorry } from './steps/delivery';

async function receivableCard(page, supplier, waived) {
  const { items } = await supplier.get('/receivables?stage=due&limit=100');
  const { order_number } = items.find((item) => item.amount === '100000.00' && item.waived === waived);
  return page.getByLabel(`Payment for AM-${order_number}`);
}

test('check 7: ₹1,00,000 at a margin of 5%, 10 days early, has a fee of ₹328.77', async ({
  signIn,
  api,
  demo,
}) => {
  const page = await signIn('supplier', { path: 'finance' });
  const card = await receivableCard(page, await api('supplier'), false);
  await card.getByRole('button', { name: 'Take early payment' }).click();
  const sheet = page.getByRole('dialog', { name: 'Take early payment' });
  await expect(sheet.getByText(/today or ₹1,00,000 on/)).toBeVisible();
  while (!(await sheet.getByText('10 days early').isVisible()))
    await sheet.getByRole('button', { name: 'A day later' }).click();
  await expect(sheet.getByText('−₹328.77')).toBeVisible();
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Confirm ₹99,671.23' }).click();
  await expect(card).toContainText('Early payment set');

  await card.getByText('Details').click();
  await demo.advance(5 * 24);
  await page.reload();
  await expect(page.getByText('You got')).toBeVisible();
  await expect(page.getByText('₹99,671.23')).toHaveCount(2);
  expect(await downloaded(page.getByRole('button', { name: 'Payout advice' }))).toMatch(/^%PDF/);
});

test('check 8: at a margin of 9% the receivable shows the waiver, no fee and the whole amount', async ({
  signIn,
  api,
}) => {
  const page = await signIn('supplier', { path: 'finance' });
  const card = await receivableCard(page, await api('supplier'), true);
  await expect(card).toContainText('Fee waived');
  await expect(card).toContainText(/Early fee\s*₹0\s*You get today\s*₹1,00,000/);
  await expectAccessible(page);
  await card.getByRole('button', { name: 'Take early payment' }).click();
  await page.getByRole('button', { name: 'Confirm ₹1,00,000' }).click();
  await expect(page.getByText('Your early payment has been made.')).toBeVisible();

  await page
    .getByRole('button', { name: /Statement/ })
    .first()
    .click();
  expect(await downloaded(page.getByRole('dialog').getByRole('button', { name: 'CSV' }))).toContain(
    'Wheat,Paid to your bank,-100000,',
  );
});

test('a farmer with no GSTIN sells 14 quintals, and is paid on the day of delivery', async ({
  signIn,
  api,
}) => {
  const [buyer, staff] = [await api('buyer'), await api('staff')];
  const lot = await (
    await api('farmer')
  ).post('/lots', { commodity_id: 'soybean', grade: 'A', qty_available: '14', ask_price: '5400' });
  const { id } = await buyer.post('/orders', { lot_id: lot.id, qty: '14' });
  await buyer.post(`/orders/${id}/confirm`);
  await buyer.post(`/orders/${id}/payments`, { method: 'gateway' });
  const eta = new Date(Date.parse((await staff.get('/me')).now) + 36e5).toISOString();
  const lorry = await staff.post(`/orders/${id}/shipments`, {
    vehicle_no: 'MP04GA1234',
    transporter: 'Malwa Freight Lines',
    qty: '14',
    eta,
  });

  const farmer = await signIn('farmer', { path: `orders/${id}` });
  await dispatchLorry(farmer, '14');
  await buyer.post(`/shipments/${lorry.id}/deliver`, { received_qty: '14' });
  await farmer.reload();
  await farmer.getByRole('button', { name: 'Take early payment' }).click();
  await expect(farmer.getByText(/₹75,227.18 today or ₹75,600 on/)).toBeVisible();
  await confirm(farmer, 'Confirm ₹75,227.18');
  await expect(farmer.getByLabel(/Payment for AM-/)).toContainText(/You got\s*₹75,227.18/);
});
