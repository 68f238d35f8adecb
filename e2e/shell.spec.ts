import { cutOffApi, expect, expectAccessible, goOnline, test } from './harness';

const TABS = ['Market', 'Orders', 'Finance', 'Support', 'Profile'];
const HINDI_TABS = ['बाज़ार', 'ऑर्डर', 'वित्त', 'सहायता', 'प्रोफ़ाइल'];

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });

test('signing in survives a lost connection, a wrong code and a reload', async ({ visit, api, demo }) => {
  const { user, business } = await (await api('buyer')).get('/me');
  await demo.advance(1);
  const page = await visit();
  await page.getByLabel('Mobile number').fill('12345');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('10-digit mobile number');

  await page.getByLabel('Mobile number').fill(user.phone);
  await cutOffApi(page);
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('cannot reach Agri Market');
  await goOnline(page);
  await button(page, 'Try again').first().click();
  await expect(page.getByText(/Send again in 0:\d\d/)).toBeVisible();

  const code = await demo.codeSentTo(user.phone);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Verify and continue').click();
  await expect(page.getByRole('alert')).toContainText('code');
  await expectAccessible(page);
  await page.getByLabel('6-digit code').fill(code);
  await button(page, 'Verify and continue').click();

  await tab(page, 'Orders').click();
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(page).toHaveURL(/\/app\/inbox$/);
  await page.goBack();
  await expect(page).toHaveURL(/\/app\/orders$/);
  await page.reload();
  await expect(page.getByRole('heading', { name: business.legal_name })).toBeVisible();
  await expect(tab(page, 'Orders')).toHaveAttribute('aria-selected', 'true');
});

test('check 10: switching to Hindi changes the tab labels and commodity names', async ({ signIn, api }) => {
  await (
    await api('supplier')
  ).post('/lots', { commodity_id: 'turmeric', grade: 'A', qty_available: '80', ask_price: '13500' });
  const page = await signIn('buyer');
  for (const name of TABS) await expect(tab(page, name)).toBeVisible();
  await expect(page.getByText('Turmeric').first()).toBeVisible();

  await tab(page, 'Profile').click();
  await tab(page, 'हिन्दी').click();
  for (const name of HINDI_TABS) await expect(tab(page, name)).toBeVisible();
  await tab(page, 'बाज़ार').click();
  await expect(page.getByText('हल्दी').first()).toBeVisible();
  await expect(page.getByText('Turmeric')).toHaveCount(0);

  await expect.poll(async () => (await (await api('buyer')).get('/me')).user.language).toBe('hi');
  await page.reload();
  await expect(tab(page, 'बाज़ार')).toBeVisible();
});

test('a slow server gives a spinner and then a retry; a stopped one, the saved screens', async ({
  signIn,
  demo,
}) => {
  const page = await signIn('farmer');
  await expect(page.getByText('Hariyali Farm').first()).toBeVisible();
  await expect(button(page, 'Demo controls')).toBeVisible();
  await demo.faults({ api: 'delay', delay_ms: 12_000 });
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('The server is taking too long').last()).toBeVisible({ timeout: 30_000 });
  await demo.faults({ api: 'normal' });
  await button(page, 'Try again').last().click();
  const notice = page.getByText(/is verified/).last();
  await expect(notice).toBeVisible();

  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('answers')))
    .toContain('"GET /notifications"');
  await demo.faults({ api: 'fail' });
  await page.reload();
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
  await expect(notice).toBeVisible();

  await button(page, 'Demo controls').click();
  await tab(page, 'Normal').click();
  await expect(page.getByText('Offline', { exact: true })).toHaveCount(0);
});

test('the demo signs in by one tap, moves its clock and starts afresh', async ({ visit }) => {
  const page = await visit({ wide: true });
  await page.getByRole('button', { name: /^Staff/ }).click();
  await expect(page.getByRole('heading', { name: 'Ops Console' })).toBeVisible();
  await expectAccessible(page);

  const band = button(page, 'Demo controls');
  const day = (await band.textContent()).split(',')[0];
  await band.click();
  await button(page, '+7 days').click();
  await expect(band).not.toContainText(`${day},`);

  await button(page, 'Start the demo afresh').click();
  await button(page, 'Erase and start afresh').click();
  await expect(page.getByLabel('Mobile number')).toBeVisible({ timeout: 120_000 });
});
