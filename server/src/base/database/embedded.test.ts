import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, fsyncSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from './database';
import { postgresUrl } from '../../testing/postgres';
import { scratchFolder } from '../../testing/scratch';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

/** Runs a script in another process until it calls `hold`, and returns the way to kill it there. */
async function inAnotherProcess(script: string) {
  const preamble = `
    import { sql } from 'drizzle-orm';
    import { openDatabase } from '${new URL('database.ts', import.meta.url).href}';
    const hold = () => new Promise(() => { console.log('holding'); setInterval(() => {}, 1000); });`;
  const child = spawn(process.execPath, ['--import=tsx', '--input-type=module', '-e', preamble + script], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  await once(child.stdout, 'data');
  return async () => {
    child.kill('SIGKILL');
    await once(child, 'exit');
  };
}

const addSacks = (db) => db.execute(sql`create table sacks (kg int)`);

describe.skipIf(postgresUrl)('the embedded database', () => {
  test('syncs each commit, is prepared once, and refuses data from a newer version', async () => {
    const folder = join(await scratchFolder(), 'database');
    const prepare = vi.fn(addSacks);
    const database = await openDatabase({ folder, prepare });

    fsyncSync.mockClear();
    await database.db.transaction(async (tx) => {
      await tx.execute(sql`insert into sacks values (50)`);
      expect(fsyncSync).not.toHaveBeenCalled();
    });
    expect(fsyncSync).toHaveBeenCalled();

    await database.db.execute(sql`insert into drizzle.__drizzle_migrations values (99, '', 9e12)`);
    await database.maintain();
    await database.close();
    await expect(openDatabase({ folder, prepare })).rejects.toThrow('newer version');
    expect(prepare).toHaveBeenCalledOnce();
  });

  test('refuses a second process, and keeps what a killed one committed', async () => {
    const folder = join(await scratchFolder(), 'database');
    const kill = await inAnotherProcess(`
      const { db } = await openDatabase({ folder: '${folder}' });
      await db.execute(sql\`create table sacks as select 50 as kg\`);
      await db.transaction(async (tx) => {
        await tx.execute(sql\`insert into sacks values (60)\`);
        await hold();
      });`);
    await expect(openDatabase({ folder })).rejects.toThrow('in use by another process');

    await kill();
    const database = await openDatabase({ folder });
    expect((await database.db.execute(sql`select kg from sacks`)).rows).toEqual([{ kg: 50 }]);
    await database.close();
  });

  test('starts afresh after a first start that was killed', async () => {
    const folder = join(await scratchFolder(), 'database');
    const kill = await inAnotherProcess(`
      await openDatabase({
        folder: '${folder}',
        prepare: (db) => db.execute(sql\`create table sacks as select 50 as kg\`).then(hold),
      });`);
    await kill();
    expect(existsSync(folder)).toBe(false);

    const database = await openDatabase({ folder, prepare: addSacks });
    expect((await database.db.execute(sql`select kg from sacks`)).rows).toEqual([]);
    await database.close();
  });

  test('copies a memory database through a snapshot', async () => {
    const original = await openDatabase({ memory: true });
    await original.db.execute(sql`create table sacks as select 50 as kg`);
    const copy = await openDatabase({ memory: true, snapshot: await original.snapshot() });
    await original.db.execute(sql`delete from sacks`);
    expect((await copy.db.execute(sql`select kg from sacks`)).rows).toEqual([{ kg: 50 }]);
    await Promise.all([original.close(), copy.close()]);
  });
});
