import { readdirSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { eq } from 'drizzle-orm';
import { unzipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../../package.json';
import { readManifest } from '../base/backup/manifest';
import { restoreBackup } from '../base/backup/restore-backup';
import { tableNamed } from '../base/backup/tables';
import { readConfig } from '../base/config';
import { openDatabase } from '../base/database/database';
import { packagePath } from '../base/paths';
import { databaseOf } from '../base/stored-data';
import { businesses } from '../base/tables/accounts';
import { uploads } from '../base/tables/uploads';
import { setStage } from '../demo/stage';
import { deliverOrder } from '../demo/steps/delivery';
import { payOrder } from '../demo/steps/trade';
import { findDiscrepancies } from '../find-discrepancies';
import { postgresUrl } from '../testing/postgres';
import { productOn } from '../testing/product-on';
import { scratchFolder, scratchPostgres } from '../testing/scratch';

const FIXTURES = packagePath('server/src/testing/stored-data');
const saved = readdirSync(FIXTURES).filter((name) => name.endsWith('.zip'));

async function unpack(name: string) {
  const folder = await scratchFolder();
  for (const [path, bytes] of Object.entries(unzipSync(await readFile(join(FIXTURES, name))))) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), bytes);
  }
  return folder;
}

test('this version has saved its data for later ones', () => {
  expect(saved, 'Run npm run fixture').toContain(`${version}.zip`);
});

test.each(saved)('the data in %s opens whole, and trade goes on from it', async (name) => {
  const backup = await unpack(name);
  const { at, seen, account, unpaid } = JSON.parse(await readFile(join(backup, 'expected.json'), 'utf8'));
  const DATABASE_URL = postgresUrl && (await scratchPostgres());
  const config = readConfig({ mode: 'serve', data: await scratchFolder() }, { DATABASE_URL });
  await restoreBackup(backup, config.data, databaseOf(config));
  const { db, close } = await openDatabase(databaseOf(config));
  onTestFinished(close);

  for (const [table, rows] of Object.entries((await readManifest(backup)).tables))
    expect(await db.$count(tableNamed(table)), table).toBeGreaterThanOrEqual(rows);
  expect(await findDiscrepancies(db, new Date(at))).toEqual([]);

  const product = await productOn(db, config, new Date(at));
  const stage = await setStage(product, product.clock);
  const { files, vault } = product.services;
  for (const { file_path, bytes } of await db.select().from(uploads))
    expect(await files.read(file_path)).toHaveLength(bytes);
  const [payee] = await db.select().from(businesses).where(eq(businesses.id, account.business_id));
  expect(vault.unseal(payee.bank_account_sealed)).toBe(account.number);
  for (const { phone, call, items } of seen) {
    expect(items).not.toEqual([]);
    expect(await (await stage.signIn(phone)).call(call)).toMatchObject({ items });
  }

  const parties = { buyer: await stage.signIn(unpaid.buyer), supplier: await stage.signIn(unpaid.supplier) };
  await payOrder(stage, parties.buyer, unpaid);
  const order = await parties.buyer.call('GET /orders/:id', { params: { id: unpaid.id } });
  expect(await deliverOrder(stage, parties, order)).toMatchObject({ status: 'delivered' });
  await stage.advance(30 * 24);
  expect(await findDiscrepancies(db, stage.clock.now())).toEqual([]);
});
