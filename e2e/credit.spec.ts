import { expect, expectAccessible, test } from './harness';

test('check 9: with ₹20,000 of credit left, working capital is disabled for a ₹50,000 order, and says why', async ({
  signIn,
  api,
}) => {
  const { items } = await (await api('tight_buyer')).get('/orders');
  const order = items.find(({ status }) => status === 'confirmed');
  const payment = `orders/${order.id}/payment`;
  const page = await signIn('tight_buyer', { path: payment });

  const workingCapital = page.getByRole('radio', { name: /Working capital/ });
  await expect(workingCapital).toBeDisabled();
  await expect(page.getByText('Short by ₹30,000')).toBeVisible();
  await expect(page.getByText('₹20,000 available; this order needs ₹50,000.')).toBeVisible();
  await expectAccessible(page);

  await test.step('repaying frees the limit, and the order can then be paid on credit', async () => {
    await page.getByText('Repay to free up limit').click();
    await page.getByRole('button', { name: 'Repay', exact: true }).click();
    const sheet = page.getByRole('dialog', { name: /^Repay LN-/ });
    await expect(sheet.getByText('This closes it.')).toBeVisible();
    await sheet.getByRole('button', { name: 'Pay ₹1,81,479.45' }).click();
    await expect(page.getByText('₹2,00,000', { exact: true })).toBeVisible();

    await page.goto(new URL(`/app/${payment}`, page.url()).href);
    await workingCapital.click();
    await page.getByRole('tab', { name: '60 days' }).click();
    await expect(page.getByText('₹51,232.88').first()).toBeVisible();
    await page.getByRole('checkbox', { name: /key facts/ }).click();
    await page.getByRole('button', { name: /₹50,000/ }).click();
    await expect
      .poll(async () => (await (await api('tight_buyer')).get('/credit-line')).used)
      .toBe('350000.00');
  });
});

test('an overdue borrower sees the split, repays in two parts and gets a closing letter', async ({
  signIn,
  demo,
}) => {
  const page = await signIn('late_buyer', { path: 'finance' });
  await expect(page.getByText(/has been overdue since/).first()).toBeVisible();
  await page.getByRole('button', { name: /^Draw LN-.*20 days overdue/ }).click();
  await expect(page.getByText('Principal left')).toBeVisible();
  await expectAccessible(page);

  const sheet = page.getByRole('dialog', { name: /^Repay LN-/ });
  await page.getByRole('button', { name: 'Repay', exact: true }).click();
  await sheet.getByRole('textbox', { name: /Amount/ }).fill('50,000');
  await expect(sheet.getByText('Still overdue')).toBeVisible();
  await demo.faults({ fail_next_payment: true });
  await sheet.getByRole('button', { name: 'Pay ₹50,000' }).click();
  await expect(sheet.getByText(/did not go through/)).toBeVisible();
  await sheet.getByRole('button', { name: 'Pay ₹50,000' }).click();
  await expect(page.getByText('₹50,000 repaid')).toBeVisible();

  await page.getByRole('button', { name: 'Pay off' }).click();
  await expect(sheet.getByText('Late charges')).toBeVisible();
  await sheet.getByRole('button', { name: /^Pay ₹/ }).click();
  await expect(page.getByText('Paid 20 days late')).toBeVisible();

  await page.getByRole('button', { name: 'Papers' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Closing letter/ }).click();
  expect((await download).suggestedFilename()).toMatch(/^LN-\d+-closing-letter\.pdf$/);
});

test('the credit desk notes, waives, reverses, freezes and writes off an overdue account', async ({
  signIn,
}) => {
  async function openAccount(persona) {
    const page = await signIn(persona, { wide: true, path: 'ops/overdue' });
    await page.getByRole('button', { name: /Meghdhara Feeds/ }).click();
    return page;
  }
  async function decide(page, opener, confirm) {
    await page.getByText(opener, { exact: true }).click();
    const sheet = page.getByRole('dialog');
    await sheet.getByRole('textbox', { name: /Reason/ }).fill('Agreed by the credit committee');
    await sheet.getByRole('button', { name: confirm }).click();
    await expect(sheet).toBeHidden();
  }

  const page = await openAccount('staff');
  await page.getByRole('textbox', { name: /New note/ }).fill('No answer at 11.');
  await page.getByRole('button', { name: 'Add note' }).click();
  await expect(page.getByRole('textbox', { name: /New note/ })).toBeEmpty();
  await expect(page.getByText('No answer at 11.')).toBeVisible();
  await expectAccessible(page);

  await decide(page, 'Waive charges', /^Waive ₹/);
  await expect(page.getByText('Charges waived', { exact: true })).toBeVisible();
  await decide(page, 'Reverse', 'Reverse ₹1,00,000');
  await expect(page.getByText('Bounced, and reversed')).toBeVisible();
  await decide(page, 'Freeze', 'Freeze');
  await expect(page.getByText('Frozen', { exact: true })).toBeVisible();
  await decide(page, 'Propose write-off', 'Propose write-off');
  await expect(page.getByRole('button', { name: 'Approve write-off' })).toBeDisabled();

  const second = await openAccount('second_staff');
  await decide(second, 'Approve write-off', 'Approve write-off');
  await expect(second.getByText('Written off', { exact: true })).toBeVisible();

  await second.getByRole('navigation').getByRole('button', { name: 'Loan book' }).click();
  const download = second.waitForEvent('download');
  await second.getByRole('button', { name: /Download the loan book/ }).click();
  expect((await download).suggestedFilename()).toMatch(/^loan-book-.*\.csv$/);
});
