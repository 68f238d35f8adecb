import { spawnSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { canMount, smallDisk } from '../../testing/crashes/small-disk';
import { isDiskFull, openDatabase } from './database';

/** Fills the disk, and then needs a new log segment outside any transaction, where nothing checks for room. */
const outgrowLog = (folder: string) => `
  import { writeFile } from 'node:fs/promises';
  import { openDatabase } from '${new URL('database.ts', import.meta.url)}';
  const { db } = await openDatabase({ folder: '${folder}' });
  await writeFile('${folder}.ballast', Buffer.alloc(200e6)).catch(() => {});
  for (;;) await db.execute('update tally set n = n').then(() => db.execute('select pg_switch_wal()'));
`;

test.runIf(canMount())('on a full disk the embedded database refuses writes, and never hangs', async () => {
  const disk = await smallDisk();
  const folder = join(disk.folder, 'database');
  const { db, close } = await openDatabase({ folder });
  const countUp = () => db.transaction((tx) => tx.execute(sql`update tally set n = n + 1`));
  await db.execute(sql`create table tally as select 0 as n`);

  await disk.fill();
  expect(await countUp().catch(isDiskFull)).toBe(true);
  await db.transaction((tx) => tx.execute(sql`select from tally`), { accessMode: 'read only' });
  await disk.free();
  await countUp();
  await close();

  const args = ['--import=tsx', '--input-type=module', '--eval', outgrowLog(folder)];
  const ended = spawnSync(process.execPath, args, {
    encoding: 'utf8',
    timeout: 90_000,
    killSignal: 'SIGKILL',
  });
  expect(ended).toMatchObject({ status: 1, stderr: expect.stringContaining('its disk is full') });

  await rm(`${folder}.ballast`);
  const reopened = await openDatabase({ folder });
  expect((await reopened.db.execute(sql`select n from tally`)).rows).toEqual([{ n: 1 }]);
  await reopened.close();
});
