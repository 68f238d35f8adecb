import { attach, csv, expect, expectAccessible, goOffline, goOnline, photo, test } from './harness';
import { button, confirm, fill, pick } from './steps/controls';
import { openAtDesk } from './steps/delivery';
import { describeLot, listLot } from './steps/lots';

const CHANA = { commodity: 'Bengal gram (desi chana)', quintals: '200', price: '5900' };
const cards = (page) => page.getByRole('group', { name: /^L-\d+$/ });

/** The next write to this path reaches the server, but its answer never comes back. */
async function loseNextAnswer(page, path) {
  await page.evaluate((lost) => {
    const { open } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (method, url, ...rest) {
      if (method === 'POST' && new URL(url, location.href).pathname === lost) {
        XMLHttpRequest.prototype.open = open;
        Object.defineProperty(this, 'onloadend', {
          set: () => this.addEventListener('load', () => this.dispatchEvent(new ProgressEvent('error'))),
        });
      }
      open.call(this, method, url, ...rest);
    };
  }, path);
}

test('check 4: a new lot of 200 quintals is live in My Lots and in the Market', async ({ signIn }) => {
  const farmer = await signIn('farmer');
  await expect(farmer.getByText('You have no lots yet')).toBeVisible();
  await listLot(farmer, CHANA);
  await expect(cards(farmer)).toContainText(/200 quintals · buyers see ₹6,083.*Live/);
  await expectAccessible(farmer);

  const buyer = await signIn('buyer');
  await buyer.getByLabel('Search commodity or district').fill(await cards(farmer).getAttribute('aria-label'));
  await expect(
    buyer.getByRole('button', { name: /^0 proofs Bengal gram.*₹6,083.*200 quintals available/ }),
  ).toBeVisible();
});

test('a lab report is rejected in the proof queue, replaced and approved', async ({ signIn }) => {
  const farmer = await signIn('farmer');
  async function typeReport(title, moisture) {
    const sheet = farmer.getByRole('dialog', { name: title });
    await attach(button(sheet, 'File'), photo());
    await expect(button(sheet, 'Open attachment 1')).toBeVisible();
    const date = sheet.getByLabel('Date of the test');
    await date.fill(await date.getAttribute('max'));
    await sheet.getByRole('textbox', { name: 'Moisture' }).fill(moisture);
    await button(sheet, 'Save').click();
    await expect(sheet).toBeHidden();
  }
  await describeLot(farmer, CHANA);
  await button(farmer, 'Add a lab report or certificate').click();
  await typeReport('Add a proof', '11.2');
  await expectAccessible(farmer);
  await confirm(farmer, 'Publish lot');
  await expect(cards(farmer)).toContainText('1 proof in review');
  const waiting = `Lab report, lot ${await cards(farmer).getAttribute('aria-label')}`;

  const staff = await signIn('staff', { wide: true });
  await openAtDesk(staff, 'Proofs', waiting);
  await expect(staff.getByText('11.2%')).toBeVisible();
  await expectAccessible(staff);
  await button(staff, 'Reject').click();
  await staff.getByRole('dialog').getByRole('textbox').fill('The report says 10.4%.');
  await confirm(staff, 'Reject');

  await cards(farmer).getByRole('button').first().click();
  await expect(farmer.getByText('Rejected: The report says 10.4%.')).toBeVisible();
  await button(farmer, 'Replace').click();
  await typeReport('Replace the proof', '10.4');

  await staff.reload();
  await openAtDesk(staff, 'Proofs', waiting);
  await button(staff, 'Approve').click();
  await confirm(staff, 'Approve');
  await farmer.reload();
  await expect(farmer.getByRole('group', { name: 'Lab report' })).toContainText(/Approved.*10\.4%/);
  await expectAccessible(farmer);
});

test('a lot is drafted, published, edited during a sale, topped up, copied and withdrawn', async ({
  signIn,
  api,
}) => {
  const farmer = await signIn('farmer');
  async function act(name, card = cards(farmer)) {
    await card.getByRole('button', { name: /^Actions for lot/ }).click();
    await farmer.getByRole('dialog').getByRole('button', { name }).click();
  }
  await describeLot(farmer, { ...CHANA, price: '59' });
  await expect(farmer.getByText('Is it the price of a whole quintal?')).toBeVisible();
  await fill(farmer, { 'Your ask price': '5900' });
  await expect(farmer.getByText('You receive ₹11,80,000 for all 200 quintals')).toBeVisible();
  await confirm(farmer, 'Save draft');
  await expect(cards(farmer)).toContainText('Draft');
  await act('Publish lot');
  await expect(cards(farmer)).toContainText('Live');

  await act('Edit');
  await fill(farmer, { 'Your ask price': '5820' });
  const [lot] = (await (await api('farmer')).get('/my-lots')).items;
  const buyer = await api('buyer');
  await buyer.post(`/orders/${(await buyer.post('/orders', { lot_id: lot.id, qty: '50' })).id}/confirm`, {});
  await confirm(farmer, 'Save');
  await expect(cards(farmer)).toContainText('150 quintals · buyers see ₹6,000');

  await act('Top up');
  await fill(farmer, { 'Quintals to add': '25' });
  await confirm(farmer, 'Add');
  await expect(cards(farmer)).toContainText('175 quintals');
  await act('Withdraw');
  await confirm(farmer, 'Withdraw');
  await act('Duplicate');
  await confirm(farmer, 'Publish lot');
  await expect(cards(farmer)).toHaveCount(2);
  await act('Delete', cards(farmer).filter({ hasText: 'Live' }));
  await confirm(farmer, 'Delete');
  await expect(cards(farmer)).toHaveCount(1);
  await expect(cards(farmer)).toContainText('Withdrawn');
});

test('an FPO lists a harvest of 40 lots in Hindi on a patchy signal, and none twice', async ({
  signIn,
  api,
}) => {
  const server = await api('supplier');
  const lots = async () => (await server.get('/my-lots?limit=100')).items;
  const before = (await lots()).length;
  const listed = async () => (await lots()).length - before;
  const page = await signIn('supplier', { language: 'hi' });

  await test.step('37 come from a spreadsheet, whose first answer is lost', async () => {
    const rows = Array.from({ length: 37 }, (_, row) => `सोयाबीन;A;${20 + row};₹ 5,400`);
    await page.getByRole('button', { name: 'फ़ाइल से लॉट डालें' }).click();
    await attach(
      button(page, 'फ़ाइल चुनें'),
      csv(['खरीफ़ की आवक', 'फसल;ग्रेड;मात्रा;भाव', ...rows, 'सोयाबीन;A;४;5400'].join('\n')),
    );
    await expect(page.getByRole('alert')).toContainText('पंक्ति 40');
    expect(await listed()).toBe(0);
    await loseNextAnswer(page, '/lots/import');
    await button(page, '37 लॉट डालें').click();
    await expect(page.getByRole('alert')).toHaveCount(2);
    expect(await listed()).toBe(37);
    await button(page, '37 लॉट डालें').click();
    await expect(page.getByText('37 लॉट बाज़ार में आ गए')).toBeVisible();
    expect(await listed()).toBe(37);
  });

  const publish = button(page, 'बाज़ार में डालें');
  const bags = page.getByRole('textbox', { name: 'बोरियों की गिनती' });
  const another = page.getByRole('checkbox', { name: 'इसके बाद एक और लॉट डालें' });

  await test.step('one is typed offline, loses its answer, and outlives a closed app', async () => {
    await page.getByRole('button', { name: 'नया लॉट डालें' }).click();
    await pick(page, 'फसल', 'सोयाबीन');
    await pick(page, 'ग्रेड', 'ग्रेड B');
    await goOffline(page);
    await button(page, 'बोरियों में लिखें').click();
    await fill(page, { 'बोरियों की गिनती': '४००', 'आपका भाव': '5200' });
    await expect(page.getByRole('dialog').getByText('200 क्विंटल', { exact: true })).toBeVisible();
    await expect(publish).toBeDisabled();
    await goOnline(page);
    await loseNextAnswer(page, '/lots');
    await publish.click();
    await expect(page.getByRole('alert')).toBeVisible();
    expect(await listed()).toBe(38);

    await page.reload();
    await expect(bags).toHaveValue('४००');
    await another.click();
    await publish.click();
    await expect(bags).toHaveValue('');
    expect(await listed()).toBe(38);
  });

  await test.step('two more need only their bags', async () => {
    await bags.fill('120');
    await publish.click();
    await expect(bags).toHaveValue('');
    await bags.fill('90');
    await another.click();
    await confirm(page, 'बाज़ार में डालें');
    expect(await listed()).toBe(40);
    expect((await lots()).slice(0, 3).map((lot) => lot.qty_available)).toEqual(['45.00', '60.00', '200.00']);
  });

  await test.step('all are repriced at once', async () => {
    await page.getByRole('button', { name: 'कई चुनें' }).click();
    await button(page, 'ये 50 चुनें').click();
    await button(page, 'भाव बदलें').click();
    await fill(page, { 'इतना बढ़ाएँ': '50' });
    await confirm(page, 'भाव बदलें');
    const prices = (await lots()).slice(0, 40).map((lot) => lot.ask_price);
    expect([...new Set(prices)]).toEqual(['5250.00', '5450.00']);
  });
});
