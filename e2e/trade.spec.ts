import { cutOffApi, expect, expectAccessible, goOffline, goOnline, test } from './harness';
import { button, confirm } from './steps/controls';

const tab = (page, name) => page.getByRole('tab', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function openLot(page, search, text) {
  await page.getByRole('searchbox').fill(search);
  await expect(page.getByRole('button', { name: /Turmeric.*per quintal/ })).toHaveCount(0);
  await page.getByRole('button', { name: text }).first().click();
}

test('check 3: an unverified business that taps Request order is told that verification is pending', async ({
  signIn,
}) => {
  const page = await signIn('pending');
  await page
    .getByRole('button', { name: /quintals available/ })
    .first()
    .click();
  await button(page, 'Request order').click();
  await expect(page.getByRole('dialog')).toContainText(/verification.*pending/i);
});

test('check 5: asking for 60 quintals of a lot of 50 shows a validation error', async ({ signIn }) => {
  const page = await signIn('buyer');
  await openLot(page, 'arhar', /\b50 quintals available/);
  await page.getByRole('textbox', { name: 'Quantity' }).fill('60');
  await button(page, 'Request order').click();
  await expect(page.getByRole('alert').first()).toContainText('Only 50 quintals are available');
  await expect(page).toHaveURL(/lots\//);
  await expectAccessible(page);
});

test('check 6: a quote submitted 49 hours ago is expired, and cannot be accepted', async ({ signIn }) => {
  const page = await signIn('buyer');
  await button(page, 'My requirements').click();
  await page.getByRole('button', { name: /Wheat, Grade A/ }).click();
  const quote = page.getByRole('group', { name: 'Sonpatti FPO' });
  await expect(quote).toContainText('Expired');
  await expect(button(quote, 'Accept')).toBeDisabled();
  await expectAccessible(page);
});

test('check 12: offline, Orders shows what was loaded under a banner, and Pay is disabled', async ({
  signIn,
}) => {
  const page = await signIn('tight_buyer', { path: 'orders' });
  const unpaid = page.getByRole('button', { name: /Confirmed.*₹50,000/ });
  async function expectReadOnly() {
    await expect(shown(page, /^Offline/)).toBeVisible();
    await unpaid.click();
    await expect(button(page, 'Pay')).toBeDisabled();
    await button(page, 'Back').click();
  }
  await unpaid.click();
  await expect(button(page, 'Pay')).toBeEnabled();
  await button(page, 'Back').click();

  await goOffline(page);
  await expectReadOnly();

  await goOnline(page);
  await page.waitForFunction(() => Object.values(localStorage).some((saved) => saved.includes('lapses_at')));
  await cutOffApi(page);
  await page.reload();
  await expectReadOnly();
});

test('the Market narrows by search and filters, and shows open prices', async ({ signIn }) => {
  const page = await signIn('buyer');
  const rows = page.getByRole('button', { name: /quintals available/ });
  await page.getByRole('searchbox').fill('haldi');
  await expect(rows).toHaveText([/Turmeric/]);
  await page.getByRole('searchbox').fill('');

  await page.getByRole('checkbox', { name: 'Bengal gram' }).click();
  await button(page, /Filter/).click();
  await page.getByLabel('Moisture up to').fill('12');
  await page.getByLabel('Minimum quantity').fill('250');
  await confirm(page, 'Show lots');
  await button(page, 'Newest first').click();
  await page.getByRole('button', { name: 'Lowest landed price' }).click();
  await expect(rows).toHaveText([/₹6,000.*₹6,150 landed.*Khandwa/]);
  await expectAccessible(page);

  await button(page, 'See prices').click();
  await expect(shown(page, /₹[\d,]+ to ₹[\d,]+, from \d+ trades/)).toBeVisible();
});

test('an offer is countered and confirmed, and a failed payment is retried', async ({ signIn, demo }) => {
  const buyer = await signIn('buyer');
  await openLot(buyer, 'vijay', /₹6,083/);
  await buyer.getByRole('checkbox', { name: 'Offer a lower price' }).click();
  await buyer.getByLabel('Your offer').fill('5800');
  await button(buyer, 'Request order').click();
  await expect(button(buyer, 'Confirm order')).toBeDisabled();

  const supplier = await signIn('supplier', { path: 'orders' });
  await supplier.getByRole('button', { name: /Tapti Agro Mills.*Answer the offer/ }).click();
  await expect(button(supplier, 'Accept ₹5,626 per quintal')).toBeVisible();
  await button(supplier, 'Counter').click();
  await supplier.getByLabel('Your price').fill('5850');
  await confirm(supplier, 'Send');

  await buyer.reload();
  await button(buyer, 'Confirm order').click();
  await confirm(buyer, 'Confirm ₹3,04,550');
  await demo.faults({ fail_next_payment: true });
  await button(buyer, 'Pay').click();
  await button(buyer, 'Pay ₹3,04,550').click();
  await expect(buyer.getByRole('alert')).toContainText('still confirmed');
  await button(buyer, 'Retry ₹3,04,550').click();
  await expect(shown(buyer, 'We are booking a lorry.')).toBeVisible();
});

test('a requirement is quoted from a lot in two taps, priced by margin, and accepted in part', async ({
  signIn,
}) => {
  const supplier = await signIn('supplier');
  await tab(supplier, /Requirements/).click();
  await supplier.getByRole('button', { name: /Soybean.*Purna Oil Mills/ }).click();
  await button(supplier.getByRole('group').filter({ hasText: '120 qtl at ₹5,400' }), 'Quote').click();
  await confirm(supplier, 'Send quote');
  await expect(shown(supplier, 'Being priced')).toBeVisible();

  const staff = await signIn('staff', { wide: true, path: 'ops/pricing' });
  await staff.getByRole('button', { name: /Sonpatti FPO/ }).click();
  await staff.getByLabel('Buyer price').fill('5600');
  await expect(staff.getByLabel('Margin')).toHaveValue('3.57');
  await staff.getByLabel('Margin').fill('8');
  await expect(staff.getByText('Early fee waived')).toBeVisible();
  await expectAccessible(staff);
  await button(staff, 'Set ₹5,869.57').click();
  await expect(staff.getByText('The buyer can now see this price.')).toBeVisible();

  const buyer = await signIn('processor', { path: 'requirements' });
  await buyer.getByRole('button', { name: /Soybean.*400 quintals/ }).click();
  await button(buyer, 'Accept').click();
  await buyer.getByRole('textbox', { name: 'Quantity' }).fill('100');
  await confirm(buyer, 'Confirm ₹6,22,604.86');
  await button(buyer, 'Back').click();
  await expect(shown(buyer, '100 of 400 quintals filled')).toBeVisible();

  await button(buyer, 'More actions').click();
  await buyer.getByRole('button', { name: 'Close requirement' }).click();
  await confirm(buyer, 'Close requirement');
  await expect(buyer.getByRole('button', { name: /Closed.*Soybean/ })).toBeVisible();
});
