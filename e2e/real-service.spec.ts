import { attach, csv, downloaded, expect, expectAccessible, test } from './harness';
import { button, confirm, fill, pick } from './steps/controls';
import {
  acceptQuality,
  assignLorry,
  dispatchLorry,
  openAtDesk,
  orderShownOn,
  receiveLorry,
} from './steps/delivery';
import { listLot } from './steps/lots';

const ADMIN = '9876500100';
const FARM = 'Peepal Farm';
const MILL = 'Betwa Flour Mill';

const STATEMENT = `Txn Date,Particulars,Withdrawals,Deposits,Balance
03/10/26,NEFT CR-SAMPLE WHOLESALE,,"24,00,000.00","26,00,000.00"
14/11/26,RTGS DR-SAMPLE FPO,"19,50,000.00",,"6,50,000.00"`;

test.use({ adminPhone: ADMIN });

async function signInFromLog(page, server, phone) {
  const logged = new RegExp(`"phone_ending":"${phone.slice(-4)}","code":"(\\d{6})"`);
  await fill(page, { 'Mobile number': phone });
  await button(page, 'Send code').click();
  await expect.poll(() => server.log).toMatch(logged);
  await page.getByLabel('6-digit code').fill(logged.exec(server.log)[1]);
  await button(page, 'Verify and continue').click();
}

const placeAndBank = (account) => ({
  Address: 'Mandi Road',
  District: 'Sehore',
  'PIN code': '466001',
  'IFSC code': 'ZZZZ0001234',
  'Account number': account,
  'Account number again': account,
});

async function submitBusiness(page, kind, role, fields) {
  await fill(page, fields);
  await pick(page, 'Kind of business', kind);
  await pick(page, 'State', 'Madhya Pradesh');
  await page.getByRole('checkbox', { name: role }).click();
  await button(page, 'Commodities you deal in').click();
  await page.getByRole('checkbox', { name: 'Wheat', exact: true }).click();
  await confirm(page, 'Done');
  await button(page, 'Submit for verification').click();
  await expect(page.getByText('Verification is pending. You can browse until then.')).toBeVisible();
}

/** Leaves the mill on the Payment screen. */
async function orderWheat(mill, quintals, total) {
  await mill.goto('/app/market');
  await mill.getByRole('button', { name: /Wheat.*Sehore/ }).click();
  await fill(mill, { Quantity: quintals });
  await button(mill, 'Request order').click();
  await button(mill, 'Confirm order').click();
  await confirm(mill, total);
  const shown = await orderShownOn(mill);
  await button(mill, 'Pay').click();
  return shown;
}

async function reportUtr(payer, utr) {
  await expect(payer.getByLabel('Pay by bank transfer')).toContainText('111222333444');
  await button(payer, 'Enter the UTR').click();
  await fill(payer, { 'UTR number': utr });
  await button(payer, 'Send').click();
  await expect(payer.getByText('Being checked')).toBeVisible();
}

test('from an empty database, a trade and a repayment are settled by bank transfer', async ({
  server,
  visit,
}) => {
  test.slow();
  const [staff, farmer, mill] = [await visit({ wide: true }), await visit(), await visit()];
  const atDesk = async (desk, record) => {
    await staff.goto('/app/');
    await openAtDesk(staff, desk, record);
  };

  await test.step('the administrator enters the platform’s details', async () => {
    await signInFromLog(staff, server, ADMIN);
    await button(staff, 'Enter the details').click();
    await fill(staff, {
      'Legal name': 'Sample Agri Trading',
      GSTIN: '23ZZZCA0001A1ZC',
      'Grievance contact': 'help@example.com',
      ...placeAndBank('111222333444'),
    });
    await pick(staff, 'State', 'Madhya Pradesh');
    await confirm(staff, 'Save');
    await expect(staff.getByText('Trading has not opened yet')).toBeHidden();
  });

  await test.step('a farmer and a mill sign up and are verified', async () => {
    await signInFromLog(farmer, server, '9876500101');
    await farmer.getByRole('checkbox', { name: 'I am not registered for GST' }).click();
    await submitBusiness(farmer, 'Farmer', 'Supplier', {
      'Legal name': FARM,
      PAN: 'ZZZPR0004D',
      ...placeAndBank('000123456'),
    });
    await signInFromLog(mill, server, '9876500102');
    await submitBusiness(mill, 'Processing unit', 'Buyer', {
      'Legal name': MILL,
      GSTIN: '23ZZZCM0002B1ZX',
      PAN: 'ZZZCM0002B',
      ...placeAndBank('000654321'),
    });
    for (const name of [FARM, MILL]) {
      await atDesk('Verification', name);
      await button(staff, 'Verify').click();
      await confirm(staff, 'Verify');
    }
  });

  await farmer.reload();
  await listLot(farmer, { commodity: 'Wheat', quintals: '100', price: '2,500' });
  const { order, url } = await orderWheat(mill, '40', 'Confirm ₹1,05,520');

  await test.step('the mill pays by bank transfer, and staff confirm it', async () => {
    await button(mill, /^Pay ₹/).click();
    await reportUtr(mill, 'ZZZZN00000000001');
    await expectAccessible(mill);
    await atDesk('Payments', MILL);
    await expect(staff.getByText('ZZZZN00000000001')).toBeVisible();
    await expectAccessible(staff);
    await button(staff, 'Money arrived').click();
    await confirm(staff, 'Confirm ₹1,05,520');
    await mill.reload();
    await expect(mill.getByText('We are booking a lorry.')).toBeVisible();
  });

  await test.step('the wheat is delivered and accepted', async () => {
    await atDesk('Logistics', order);
    await assignLorry(staff, 'MP 04 GA 1234', '40');
    await farmer.goto(url);
    await dispatchLorry(farmer, '40');
    await mill.reload();
    await receiveLorry(mill, '40');
    await acceptQuality(mill);
  });

  await test.step('the farmer is paid early, through a bank file', async () => {
    await farmer.goto('/app/finance');
    await button(farmer, 'Take early payment').click();
    await confirm(farmer, 'Confirm ₹99,506.85');

    await atDesk('Payouts', FARM);
    await button(staff, 'Make a bank file').click();
    const file = await downloaded(button(staff, '1 transfer, ₹99,506.85'));
    expect(file).toMatch(/000123456.*99506\.85/);
    await expect(staff.getByRole('radio', { name: 'With the bank' })).toBeChecked();
    await button(staff, 'Bank paid it').click();
    await fill(staff, { 'UTR number': 'ZZZZN00000000002' });
    await confirm(staff, 'Confirm ₹99,506.85');

    await farmer.goto(url);
    await farmer.getByText('Details').click();
    await expect(farmer.getByText('ZZZZN00000000002')).toBeVisible();
    expect(await downloaded(button(farmer, 'Payout advice'))).toMatch(/^%PDF/);
  });

  await test.step('the mill gets working capital, and buys with it', async () => {
    await mill.goto('/app/finance');
    await button(mill, /Apply for working capital/).click();
    await fill(mill, { 'Annual turnover': '3,00,00,000', 'Limit that you need': '5,00,000' });
    await attach(button(mill, 'File'), csv(STATEMENT));
    await expect(mill.getByText('We read 2 transactions')).toBeVisible();
    await button(mill, 'Send application').click();
    await expect(mill.getByText('Your application is with our credit desk.')).toBeVisible();

    await atDesk(/^Credit/, MILL);
    await fill(staff, { 'Limit to approve': '5,00,000', 'Reason, shown to the applicant': 'A first limit.' });
    await button(staff, 'Approve ₹5,00,000').click();
    await confirm(staff, 'Approve ₹5,00,000');

    await orderWheat(mill, '20', 'Confirm ₹52,760');
    await mill.getByRole('radio', { name: /Working capital/ }).click();
    await mill.getByRole('checkbox', { name: /I have read the key facts/ }).click();
    await button(mill, /^Pay ₹/).click();
    await expect(mill.getByText('We are booking a lorry.')).toBeVisible();
  });

  await test.step('a repayment counts only once staff have seen the money', async () => {
    await mill.goto('/app/finance');
    await button(mill, 'Repay').click();
    await fill(mill, { Amount: '20,000' });
    await button(mill, 'Pay ₹20,000').click();
    await reportUtr(mill, 'ZZZZN00000000003');
    await mill.reload();
    const limit = mill.getByRole('group', { name: 'Working capital limit' });
    await expect(limit).toContainText(/Used\s*₹52,760/);
    await expect(mill.getByLabel('Pay by bank transfer')).toContainText('Being checked');

    await atDesk('Payments', /Credit repayment/);
    await button(staff, 'Money arrived').click();
    await confirm(staff, 'Confirm ₹20,000');
    await mill.reload();
    await expect(limit).toContainText(/Used\s*₹32,760/);
    await expect(mill.getByLabel('Pay by bank transfer')).toBeHidden();
  });
});
