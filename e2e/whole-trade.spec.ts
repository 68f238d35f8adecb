import { attach, expect, expectAccessible, photo, test } from './harness';
import { button, confirm, fill } from './steps/controls';
import {
  acceptQuality,
  assignLorry,
  dispatchLorry,
  openAtDesk,
  orderShownOn,
  payInFull,
  receiveLorry,
} from './steps/delivery';
import { listLot } from './steps/lots';

const PHONE = '9876501234';
const NAME = 'Manjra Valley Growers';

test('a supplier signs up, is verified and lists a lot; a buyer finds it, pays, follows the lorry and accepts', async ({
  visit,
  signIn,
  demo,
}) => {
  test.setTimeout(180_000);
  const supplier = await visit();
  const staff = await signIn('staff', { wide: true });
  const buyer = await signIn('buyer');

  await test.step('the supplier signs up and is verified', async () => {
    await supplier.getByLabel('Mobile number').fill(PHONE);
    await button(supplier, 'Send code').click();
    await expect(supplier.getByLabel('6-digit code')).toBeAttached();
    await supplier.getByLabel('6-digit code').fill(await demo.codeSentTo(`+91${PHONE}`));
    await button(supplier, 'Verify and continue').click();
    await button(supplier, 'Fill in sample details').click();
    await expect(supplier.getByRole('textbox', { name: 'PAN' })).not.toBeEmpty();
    await supplier.getByLabel('Legal name').fill(NAME);
    await attach(button(supplier, 'File'), photo());
    await expect(button(supplier, 'Open attachment 1')).toBeVisible();
    await button(supplier, 'Submit for verification').click();
    await expect(supplier.getByRole('tab', { name: 'Market' })).toBeVisible();

    await staff.reload();
    await openAtDesk(staff, 'Verification', NAME);
    await button(staff, 'Verify').click();
    await confirm(staff, 'Verify');
  });

  await test.step('the supplier lists a lot', async () => {
    await supplier.reload();
    await supplier.getByRole('tab', { name: 'Supplier' }).click();
    await listLot(supplier, { commodity: 'Bengal gram (desi chana)', quintals: '200', price: '5,820' });
  });

  await test.step('the buyer finds the lot, orders and pays', async () => {
    await buyer.getByLabel('Search commodity or district').fill('Nashik');
    await buyer.getByRole('button', { name: /Bengal gram.*Nashik/ }).click();
    await expect(buyer.getByText(NAME)).toBeVisible();
    await fill(buyer, { Quantity: '50' });
    await button(buyer, 'Request order').click();
    await button(buyer, 'Confirm order').click();
    await confirm(buyer, 'Confirm ₹3,03,000');
    await payInFull(buyer);
  });

  await test.step('the lorry is assigned, loaded and followed', async () => {
    await openAtDesk(staff, 'Logistics', (await orderShownOn(buyer)).order);
    await assignLorry(staff, 'MH 24 BR 0958', '50');
    await supplier.goto('/app/');
    await supplier.getByRole('tab', { name: 'Orders' }).click();
    await supplier.getByRole('button', { name: 'MH 24 BR 0958' }).click();
    await dispatchLorry(supplier, '50');

    await buyer.reload();
    await expect(buyer.getByText('MH 24 BR 0958')).toBeVisible();
    await expect(buyer.getByText('Driver ••••••4410')).toBeVisible();
    await expectAccessible(buyer);
  });

  await test.step('the buyer weighs it and accepts, and the supplier sees what it is owed', async () => {
    await receiveLorry(buyer, '49.9');
    await acceptQuality(buyer);
    await supplier.reload();
    await expect(supplier.getByText('Not taken from your payment')).toBeVisible();
    await expect(supplier.getByText('₹2,91,000').first()).toBeVisible();
  });
});
