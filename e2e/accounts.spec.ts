import { attach, downloaded, expect, expectAccessible, photo, test } from './harness';
import { button, confirm, fill, pick } from './steps/controls';

test('check 1: a new number and the right code open Business Setup', async ({ visit, demo }) => {
  const page = await visit();
  await fill(page, { 'Mobile number': '98765 00001' });
  await button(page, 'Send code').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await demo.codeSentTo('+919876500001'));
  await button(page, 'Verify and continue').click();
  await expect(page.getByRole('heading', { name: 'Business Setup' })).toBeVisible();
  await expectAccessible(page);
});

test('check 2: a GSTIN without the PAN shows an inline error, and blocks the submit', async ({
  signIn,
  api,
}) => {
  const page = await signIn('+919876500002');
  await button(page, 'Fill in sample details').click();
  await expect(page.getByLabel('District')).toHaveValue('Nashik');
  await fill(page, { GSTIN: '23ZZZCN0002B1ZW', PAN: 'ZZZCK0001A' });
  await expect(page.getByText('This GSTIN does not contain the PAN that you entered.')).toBeVisible();
  await button(page, 'Submit for verification').click();
  await expect(page.getByText('Correct the fields marked in red.')).toBeVisible();
  expect((await (await api('+919876500002')).get('/me')).business).toBeNull();

  await fill(page, { PAN: 'ZZZCN0002B' });
  await button(page, 'Submit for verification').click();
  await expect(page.getByText('Verification is pending. You can browse until then.')).toBeVisible();
});

test('a farmer with no GSTIN is rejected, reads why, resubmits and is verified', async ({ signIn }) => {
  const farmer = await signIn('+919876500003');
  await fill(farmer, {
    'Legal name': 'Peepal Farm',
    PAN: 'zzzpr0004d',
    Address: 'Near the school',
    District: 'Sehore',
    'PIN code': '466001',
    'IFSC code': 'ZZZZ0001234',
    'Account number': '000123456',
    'Account number again': '000123456',
  });
  await pick(farmer, 'Kind of business', 'Farmer');
  await pick(farmer, 'State', 'Madhya Pradesh');
  await farmer.getByRole('checkbox', { name: 'Supplier' }).click();
  await farmer.getByRole('checkbox', { name: 'I am not registered for GST' }).click();
  await button(farmer, 'Commodities you deal in').click();
  await farmer.getByRole('checkbox', { name: 'Wheat', exact: true }).click();
  await confirm(farmer, 'Done');
  await button(farmer, 'Submit for verification').click();
  await expect(farmer.getByText('Verification is pending. You can browse until then.')).toBeVisible();

  const staff = await signIn('staff', { wide: true, path: 'ops/verification' });
  await staff.getByRole('button', { name: /Peepal Farm/ }).click();
  await expect(staff.getByText('No documents were sent.')).toBeVisible();
  await expectAccessible(staff);
  await button(staff, 'Reject').click();
  await fill(staff, { 'Reason, shown to the business': 'Add your PAN card' });
  await confirm(staff, 'Reject');
  await expect(staff.getByRole('button', { name: /Peepal Farm/ })).toBeHidden();

  await farmer.reload();
  await farmer.getByText('Not verified: Add your PAN card').click();
  await attach(button(farmer, 'File'), photo());
  await expect(button(farmer, 'Open attachment 1')).toBeVisible();
  await button(farmer, 'Submit for verification').click();
  await expect(farmer.getByText('Verification is pending. You can browse until then.')).toBeVisible();

  await staff.reload();
  await staff.getByRole('button', { name: /Peepal Farm/ }).click();
  await expect(button(staff, 'Document 1')).toBeVisible();
  await button(staff, 'Verify').click();
  await confirm(staff, 'Verify');
  await expect(staff.getByRole('button', { name: /Peepal Farm/ })).toBeHidden();

  await farmer.reload();
  await button(farmer, 'Notifications, 2 unread').click();
  await expect(farmer.getByText('Unread', { exact: true })).toHaveCount(2);
  await expectAccessible(farmer);
  await farmer.getByText('Your business is verified. You can now trade.').click();
  await expect(farmer.getByText('ZZZPR0004D')).toBeVisible();
  await button(farmer, 'Notifications, 1 unread').click();
  await button(farmer, 'Mark all as read').click();
  await expect(farmer.getByText('Unread', { exact: true })).toHaveCount(0);
});

test('an overseas buyer registers with a tax ID, orders and gets an export invoice', async ({
  signIn,
  api,
}) => {
  const page = await signIn('+447700900123');
  await pick(page, 'Country', 'United Kingdom');
  await expect(page.getByLabel('GSTIN')).toBeHidden();
  await fill(page, {
    'Legal name': 'Quayside Spices',
    'Tax ID': 'GB 000 0000 00',
    Address: '1 Dock Road',
    City: 'Hull',
  });
  await pick(page, 'Kind of business', 'Trader');
  await page.getByRole('checkbox', { name: 'Buyer' }).click();
  await button(page, 'Commodities you deal in').click();
  await page.getByRole('checkbox', { name: 'Cumin seed' }).click();
  await confirm(page, 'Done');
  await button(page, 'Submit for verification').click();
  await expect(page.getByText('Verification is pending. You can browse until then.')).toBeVisible();
  const [importer, supplier, staff] = [await api('+447700900123'), await api('supplier'), await api('staff')];
  const business = await importer.get('/business');
  expect(business).toMatchObject({ country: 'GB', tax_id: 'GB000000000' });

  await staff.post(`/ops/businesses/${business.id}/verify`, {});
  const lot = await supplier.post('/lots', {
    commodity_id: 'turmeric',
    grade: 'A',
    qty_available: '20',
    ask_price: '13000',
  });
  const { id, created_at } = await importer.post('/orders', { lot_id: lot.id, qty: '20' });
  await importer.post(`/orders/${id}/confirm`, {});
  await importer.post(`/orders/${id}/payments`, { method: 'gateway' });
  const lorry = await staff.post(`/orders/${id}/shipments`, {
    vehicle_no: 'MH24AU1001',
    transporter: 'Satpura Carriers',
    driver_phone: '9000014410',
    qty: '20',
    eta: new Date(Date.parse(created_at) + 86_400_000).toISOString(),
  });
  await supplier.post(`/shipments/${lorry.id}/dispatch`, { loaded_qty: '20' });

  await page.goto(`/app/documents?orderId=${id}`);
  const invoice = page.getByRole('group', { name: /^Export invoice/ });
  expect(await downloaded(button(invoice, 'PDF'))).toMatch(/^%PDF/);
});

test('Profile: details, SMS choices, a change of bank account and signing out', async ({
  signIn,
  api,
  demo,
}) => {
  const page = await signIn('farmer', { path: 'profile' });
  await page.getByText('Choose what comes by SMS').click();
  await page.getByRole('checkbox', { name: 'Orders and lorries' }).click();
  await confirm(page, 'Save');
  const farmer = await api('farmer');
  expect(await farmer.get('/notifications/choices')).toEqual({ muted_topics: ['orders'] });
  await expectAccessible(page);

  await page.getByText('Business details').click();
  await fill(page, { 'Legal name': 'Another Farm' });
  await expect(page.getByText(/is verified again/)).toBeVisible();
  await fill(page, { 'Legal name': 'Hariyali Farm' });
  await expect(page.getByText(/is verified again/)).toBeHidden();
  await fill(page, { District: 'Dewas' });
  await expect(page.getByText(/is verified again/)).toBeVisible();
  await button(page, 'Submit for verification').click();
  await expect(page.getByText('Farmer · Dewas, Madhya Pradesh')).toBeVisible();

  await page.getByText('Bank details').click();
  await button(page, 'Change bank account').click();
  await fill(page, {
    'IFSC code': 'ZZZZ0009999',
    'Account number': '123456789',
    'Account number again': '123456780',
  });
  await button(page, 'Send code').click();
  await expect(page.getByText('The two account numbers are not the same.')).toBeVisible();
  await fill(page, { 'Account number again': '123456789' });
  await button(page, 'Send code').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await fill(page, { '6-digit code': await demo.codeSentTo((await farmer.get('/me')).user.phone) });
  await confirm(page, 'Send for approval');
  await expect(page.getByText('A change is waiting for approval')).toBeVisible();

  const staff = await signIn('staff', { path: 'ops/bank_changes' });
  await staff.getByRole('button', { name: /Hariyali Farm/ }).click();
  await button(staff, 'Approve').click();
  await confirm(staff, 'Approve');

  await page.reload();
  await expect(page.getByText('A change needs a code sent by SMS')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('••••6789 · ZZZZ0009999')).toBeVisible();
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in or join' })).toBeVisible();
});
