// Saves a small real service as this version stores it, for every later version to open. Run by `npm run fixture`.
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { zipSync } from 'fflate';
import { version } from '../../../../package.json';
import { writeBackup } from '../../base/backup/write-backup';
import { readConfig } from '../../base/config';
import { openDatabase } from '../../base/database/database';
import { setStage, type Stage } from '../../demo/stage';
import { openBusiness } from '../../demo/steps/accounts';
import { orderOnCredit, repay } from '../../demo/steps/credit';
import { deliverOrder, deliveredOrder } from '../../demo/steps/delivery';
import { listLot, proveLot } from '../../demo/steps/lots';
import { confirmTransfer } from '../../demo/steps/payouts';
import { confirmedOrder } from '../../demo/steps/trade';
import { grantCredit } from '../../demo/steps/underwriting';
import { productOn } from '../product-on';

const BANK_ACCOUNT = '500100209999';

/** Leaves records in every stage of life, and notes what their owners saw. */
async function trade(stage: Stage) {
  const buyer = await openBusiness(stage, { legal_name: 'श्री गणेश दाल मिल' });
  const supplier = await openBusiness(stage, { bank_account: BANK_ACCOUNT });
  await openBusiness(stage, { verified: false });
  await grantCredit(stage, buyer, '1000000');
  const lot = await listLot(supplier, { commodity_id: 'turmeric' });
  await proveLot(stage, supplier, lot);
  const deal = { buyer, supplier, lot, qty: '20' };

  const { order, draw } = await orderOnCredit(stage, deal);
  await deliverOrder(stage, deal, order, [{ qty: '20', loaded: '19.5' }]);
  await stage.advance(10 * 24);
  await confirmTransfer(stage, buyer, (await repay(buyer, draw, '50000')).transfer_id);
  const disputed = await deliveredOrder(stage, deal);
  await buyer.call('POST /orders/:id/dispute', {
    params: { id: disputed.id },
    body: { reason: 'The bags are damp.' },
  });
  const unpaid = await confirmedOrder(stage, deal);
  await buyer.call('POST /requirements', {
    body: {
      commodity_id: 'chana',
      grade: 'B',
      qty: '80',
      window_start: stage.today(),
      window_end: '2027-03-31',
    },
  });
  await buyer.call('POST /chat', { body: { text: 'HSN code for turmeric' } });

  const seen = [];
  for (const [user, call, fields] of [
    [buyer, 'GET /orders', ['number', 'status', 'qty', 'total_amount']],
    [buyer, 'GET /loans', ['status', 'principal_outstanding', 'payoff_amount']],
    [buyer, 'GET /lots', ['number', 'qty_available', 'buyer_price', 'proof_count']],
    [buyer, 'GET /requirements', ['number', 'status', 'qty']],
    [supplier, 'GET /receivables', ['status', 'amount', 'due_date']],
  ] as const) {
    const { items } = await user.call(call, {});
    const kept = items.map((item) =>
      Object.fromEntries(['id', ...fields].map((field) => [field, item[field]])),
    );
    seen.push({ phone: user.phone, call, items: kept });
  }
  return {
    at: stage.clock.now(),
    seen,
    account: { business_id: supplier.id, number: BANK_ACCOUNT },
    unpaid: { id: unpaid.id, buyer: buyer.phone, supplier: supplier.phone },
  };
}

const place = await mkdtemp(join(tmpdir(), 'agri-fixture-'));
const [data, backup] = [join(place, 'data'), join(place, 'backup')];
const database = await openDatabase({ memory: true });
const product = await productOn(
  database.db,
  readConfig({ mode: 'serve', data }, {}),
  new Date('2027-01-06T05:30:00Z'),
);
const expected = await trade(await setStage(product, product.clock));
await writeBackup(database.db, data, backup);
await database.close();

const files = { 'expected.json': Buffer.from(JSON.stringify(expected, null, 2)) };
for (const entry of await readdir(backup, { recursive: true, withFileTypes: true })) {
  const path = join(entry.parentPath, entry.name);
  if (entry.isFile()) files[relative(backup, path)] = await readFile(path);
}
await writeFile(new URL(`${version}.zip`, import.meta.url), zipSync(files));
await rm(place, { recursive: true });
console.log(`Saved the stored data of version ${version}.`);
