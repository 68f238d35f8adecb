import { expect, expectAccessible, test } from './harness';
import { button, confirm } from './steps/controls';
import { assignLorry, openAtDesk } from './steps/delivery';

test('staff clear the logistics desk: a late lorry, a doubtful weight, and two orders that fall short', async ({
  signIn,
}) => {
  const staff = await signIn('staff', { wide: true });
  const sheet = staff.getByRole('dialog');
  const open = async (stage: string, order: RegExp) => {
    await staff.getByRole('radio', { name: stage }).click();
    await staff.getByRole('button', { name: order }).click();
  };

  await openAtDesk(staff, 'Logistics', /Mustard seed/);
  await assignLorry(staff, 'RJ 21 GB 4172', '240');
  await expectAccessible(staff);
  await button(staff, 'Call off').click();
  await confirm(staff, 'Call off');
  await button(staff, 'Never arrived').click();
  await sheet.getByRole('textbox').fill('The supplier’s store was flooded.');
  await confirm(staff, 'Report as never arrived');
  await button(staff, 'Resolve').click();
  await sheet.getByRole('textbox').fill('Nothing was loaded.');
  await confirm(staff, /Resolve and refund ₹16,09,776/);
  await expect(staff.getByText('Sent to bank')).toBeVisible();

  await staff.getByRole('navigation').getByRole('button', { name: 'Logistics' }).click();
  await open('Late', /Wheat/);
  await button(staff, 'Change').click();
  const missed = await sheet.getByLabel('ETA', { exact: true }).inputValue();
  await sheet
    .getByLabel('ETA', { exact: true })
    .fill(new Date(Date.parse(missed) + 2 * 86_400_000).toISOString().slice(0, 10));
  await confirm(staff, 'Save');
  await expect(staff.getByText(/First due/)).toBeVisible();
  await expect(staff.getByRole('button', { name: /Wheat/ })).toBeHidden();

  await open('Late', /Turmeric/);
  await button(staff, 'Close short').click();
  await expect(sheet.getByText('Not delivered, 40 qtl')).toBeVisible();
  await sheet.getByRole('textbox').fill('The supplier has no more.');
  await confirm(staff, /Close and refund ₹5,86,530/);

  await open('Weights', /Soybean/);
  await button(staff, 'Fix weights').click();
  await sheet.getByRole('textbox', { name: 'Received' }).fill('178.3');
  await expect(sheet.getByText('Transit loss, 1.7 qtl')).toBeVisible();
  await sheet.getByRole('textbox', { name: 'What the slips show' }).fill('The slip reads 17,830 kg.');
  await confirm(staff, /Settle and refund ₹9,929.96/);
  await expect(staff.getByText('No weights to review')).toBeVisible();
});
