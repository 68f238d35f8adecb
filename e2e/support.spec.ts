import { expect, expectAccessible, test } from './harness';
import { button, confirm } from './steps/controls';

async function say(page, text) {
  await page.getByLabel('Your message').fill(text);
  await button(page, 'Send').click();
  await expect(page.getByLabel('Your message')).toHaveValue('');
}

test('check 11: the bot gives the stored HSN code for turmeric', async ({ signIn }) => {
  const page = await signIn('buyer', { path: 'support' });
  await say(page, 'What is the HSN code for turmeric?');
  await expect(page.getByText(/09103020/)).toBeVisible();
  await button(page, 'Payments').click();
  await expect(page.getByText(/Suppliers are paid 15 days/)).toBeVisible();
  await expectAccessible(page);
});

test('after two misses the bot offers a ticket, which staff answer in the same thread', async ({
  signIn,
}) => {
  const page = await signIn('farmer', { path: 'support' });
  await say(page, 'hello');
  await say(page, 'Will you come to my village?');
  await button(page.getByRole('region', { name: 'Messages' }), 'Raise a ticket').click();
  await confirm(page, 'Send');
  await expect(page.getByText(/Ticket T-\d+ is open/)).toBeVisible();

  const staff = await signIn('staff', { wide: true, path: 'ops/tickets' });
  await staff.getByRole('button', { name: /Hariyali Farm/ }).click();
  await say(staff, 'Yes, the lorry loads at your farm.');
  await button(staff, 'Resolve').click();
  await confirm(staff, 'Resolve');

  await page.reload();
  await expect(page.getByText('Yes, the lorry loads at your farm.')).toBeVisible();
  await expect(page.getByText('Need a person?')).toBeVisible();
});
