import { expect, expectAccessible, test } from './harness';
import { button } from './steps/controls';

test('Delete my data lists what is in the way, and a row leads to it', async ({ signIn }) => {
  const page = await signIn('late_buyer', { path: 'profile' });
  await page.getByText('Delete my data').click();
  await expect(page.getByText('Finish these first')).toBeVisible();
  await expect(button(page, 'Delete my data')).toBeDisabled();
  await expectAccessible(page);
  await page
    .getByText(/^Loan LN-\d+ is not repaid/)
    .first()
    .click();
  await expect(page).toHaveURL(/\/loans\//);
});

test('a farmer types DELETE, undoes it, asks again, and is gone after seven days', async ({
  signIn,
  demo,
}) => {
  const page = await signIn('farmer', { path: 'delete-data' });
  const ask = async (word: string) => {
    await page.getByLabel('Type DELETE to confirm').fill(word);
    await button(page, 'Delete my data').click();
  };
  await expect(page.getByText(/only our finance staff can open, for 8 years/)).toBeVisible();
  await ask('YES');
  await expect(page.getByText('Type DELETE, in capital letters.')).toBeVisible();
  await ask('DELETE');
  await expect(page.getByText(/^Your data will be deleted on/)).toBeVisible();

  await button(page, 'Back').click();
  await page.getByText('Your data is about to be deleted.').click();
  await button(page, 'Keep my account').click();
  await ask('DELETE');
  await expect(button(page, 'Keep my account')).toBeVisible();

  await demo.advance(7 * 24 + 1);
  await page.reload();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
});
