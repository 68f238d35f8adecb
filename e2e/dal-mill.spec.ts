import { attach, expect, expectAccessible, pdf, photo, test } from './harness';
import { button, confirm, fill, pick } from './steps/controls';
import {
  acceptQuality,
  assignLorry,
  dispatchLorry,
  openAtDesk,
  orderShownOn,
  payInFull,
  receiveLorry,
} from './steps/delivery';

/** Each lorry is booked for 250 quintals, and is given as [loaded, received]. */
const SUPPLY = [
  {
    who: 'supplier',
    name: 'Sonpatti FPO',
    price: '5820',
    lorries: [
      ['250', '249.6'],
      ['230', '229.8'],
      ['250', '250'],
    ],
  },
  {
    who: '+919000000021',
    name: 'Kesarvan Growers',
    price: '5723',
    lorries: [
      ['251', '250.4'],
      ['249', '248.5'],
      ['250', '249.7'],
    ],
  },
  {
    who: '+919000000022',
    name: 'Neelgagan Agro',
    price: '5626',
    lorries: [
      ['250', '250'],
      ['250', '250'],
    ],
  },
];

test('a dal mill buys 2,000 quintals from three suppliers in eight lorries, one short and one lot damp', async ({
  signIn,
  api,
  demo,
}) => {
  test.setTimeout(420_000);
  const mill = await signIn('buyer');
  const staff = await signIn('staff', { wide: true });
  const suppliers = [];
  for (const supply of SUPPLY)
    suppliers.push({ ...supply, qty: String(250 * supply.lorries.length), page: await signIn(supply.who) });

  await test.step('the mill fills one requirement from three quotes, and pays', async () => {
    await mill.getByRole('button', { name: 'Post a requirement' }).click();
    await pick(mill, 'Commodity', 'Bengal gram (desi chana)');
    await fill(mill, { Quantity: '2,000' });
    await button(mill, 'Post requirement').click();
    await mill.waitForURL(/requirements\//);
    const requirement = mill.url();

    for (const { page, price, qty } of suppliers) {
      await page.goto(requirement);
      await button(page, /^(Quote without a lot|Send quote)$/).click();
      await fill(page, { Quantity: qty, 'Your price': price });
      await confirm(page, 'Send quote');
    }
    await demo.advance(2);

    for (const supplier of suppliers) {
      await mill.goto(requirement);
      await button(mill.getByLabel(supplier.name, { exact: true }), 'Accept').click();
      await confirm(mill, /^Confirm ₹/);
      await payInFull(mill);
      Object.assign(supplier, await orderShownOn(mill));
    }
  });

  for (const [turn, { name, page, order, url, lorries }] of suppliers.entries()) {
    await test.step(`${name} sends its lorries`, async () => {
      const plates = lorries.map((_, place) => `MH 24 AU ${4100 + 10 * turn + place}`);
      const unlessLast = (place) => (place < plates.length - 1 ? plates[place] : undefined);
      await staff.reload();
      await openAtDesk(staff, 'Logistics', order);
      for (const plate of plates) await assignLorry(staff, plate, '250');
      await page.goto(url);
      for (const [place, [loaded]] of lorries.entries()) await dispatchLorry(page, loaded, unlessLast(place));
      await mill.goto(url);
      for (const [place, [, received]] of lorries.entries())
        await receiveLorry(mill, received, unlessLast(place));
    });
  }
  const [short, sound, damp] = suppliers;

  await test.step('the short lorry is refunded unasked, and a light one made up by a heavy one is not', async () => {
    await mill.goto(short.url);
    await expect(mill.getByText('Short loading, 20 qtl')).toBeVisible();
    await expect(mill.getByText('After this, the order costs ₹44,23,800 in all.')).toBeVisible();
    await expectAccessible(mill);
    await acceptQuality(mill);
    await short.page.reload();
    await expect(short.page.getByText('₹42,48,600').first()).toBeVisible();

    await mill.goto(sound.url);
    await expect(mill.getByText('Within the usual 0.5%, so not credited')).toBeVisible();
    await expect(mill.getByText('Your refund')).toBeHidden();
  });

  await test.step('the damp lot is disputed, answered and settled with an allowance', async () => {
    await mill.goto(damp.url);
    await button(mill, 'Dispute').click();
    await mill.getByLabel('What is wrong').fill('Moisture is 15.6% in both lorries.');
    await attach(button(mill, 'File').first(), photo());
    await attach(button(mill, 'File').last(), pdf());
    await expect(button(mill, 'Open attachment 1')).toHaveCount(2);
    await confirm(mill, 'Send dispute');

    await damp.page.reload();
    await button(damp.page, 'Send your side').click();
    await damp.page.getByLabel('Your reply').fill('It rained while we were loading.');
    await confirm(damp.page, 'Send');

    await openAtDesk(staff, 'Disputes', damp.order);
    await expect(staff.getByText('It rained while we were loading.')).toBeVisible();
    await button(staff, 'Resolve').click();
    const ruling = staff.getByRole('dialog');
    await ruling.getByRole('textbox', { name: 'Allowance' }).fill('120');
    await expect(ruling.getByText('₹27,53,000')).toBeVisible();
    await ruling.getByLabel('Reason, shown to both sides').fill('The allowance covers drying.');
    await confirm(staff, 'Resolve and refund ₹60,000');

    await mill.reload();
    await expect(mill.getByText('₹120 off each quintal.')).toBeVisible();
    await expect(mill.getByText('Sent to bank')).toBeVisible();
  });

  await test.step('silence accepts the sound lot, and every supplier is paid within the month', async () => {
    await demo.advance(19 * 24);
    const paid = [];
    for (const { who, url } of suppliers) {
      const { items } = await (await api(who)).get(`/receivables?order_id=${url.split('/').at(-1)}`);
      paid.push([items[0].status, items[0].amount]);
    }
    expect(paid).toEqual([
      ['paid', '4248600.00'],
      ['paid', '4292250.00'],
      ['paid', '2753000.00'],
    ]);
  });
});
