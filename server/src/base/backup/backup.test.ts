import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { postgresUrl } from '../../testing/postgres';
import { scratchFolder, scratchPostgres } from '../../testing/scratch';
import { openDatabase } from '../database/database';
import { dumpTables } from './dump-tables';
import { loadTables } from './load-tables';
import { readManifest, writeManifest } from './manifest';
import { nightlyBackup } from './nightly-backup';
import { restoreBackup } from './restore-backup';
import { tableFile } from './tables';
import { writeBackup } from './write-backup';

async function open(where) {
  const database = await openDatabase(where);
  onTestFinished(() => database.close());
  return database.db;
}
const testDatabase = async () => open(postgresUrl ? { url: await scratchPostgres() } : { memory: true });

async function dataFolder() {
  const data = await scratchFolder();
  await mkdir(join(data, 'files/ab'), { recursive: true });
  await writeFile(join(data, 'files/ab/pan.jpg'), 'a PAN card');
  await writeFile(join(data, 'secrets.json'), '{"key":"kept"}');
  return data;
}

// Every awkward thing that a schema may hold: keys in a circle, generated values, and two kinds of null.
async function addAwkwardTables(db) {
  await db.execute(sql`create table mills (id serial primary key, owner int, t text)`);
  await db.execute(sql`
    create table owners (
      id bigint generated always as identity primary key, mill int not null references mills,
      name text, shout text generated always as (upper(name)) stored, tags text[],
      setting jsonb not null, seal bytea, at timestamptz)`);
  await db.execute(sql`alter table mills add foreign key (owner) references owners`);
}
const everything = async (db) =>
  (await db.execute(sql`select * from owners o join mills m on m.id = o.mill order by o.id`)).rows.map(
    (row) => ({ ...row, seal: [...row.seal] }),
  );

test('any table comes back exactly, with its keys and its sequence', async () => {
  const [from, to, backup] = [await open({ memory: true }), await testDatabase(), await scratchFolder()];
  await addAwkwardTables(from);
  await addAwkwardTables(to);
  await from.execute(sql`insert into mills (t) values ('')`);
  await from.execute(sql`
    insert into owners (mill, name, tags, setting, seal, at)
    select 1, ${'हल्दी "a",\n\\(b)\u2028'} || n, array['x,y', null], 'null', '\\x00ff', '2026-04-01 10:00:00.123456Z'
    from generate_series(1, 2500) n`);
  await from.execute(sql`update mills set owner = 7`);

  await loadTables(to, backup, await dumpTables(from, backup));

  expect(await everything(to)).toEqual(await everything(from));
  const added = await to.execute(sql`insert into owners (mill, setting) values (1, '1') returning id`);
  expect(added.rows).toEqual([{ id: 2501 }]);
  await expect(to.execute(sql`update mills set owner = 9999`)).rejects.toThrow();
});

test('a restore brings files and secrets, and refuses damage, newer data and a used place', async () => {
  const [db, data, place] = [await testDatabase(), await dataFolder(), await scratchFolder()];
  const [backup, target] = [join(place, 'backup'), join(place, 'restored')];
  const to = postgresUrl ? { url: await scratchPostgres() } : { folder: join(target, 'database') };
  await writeBackup(db, data, backup);
  await expect(writeBackup(db, data, backup)).rejects.toThrow('already exists');
  await expect(restoreBackup(data, target, to)).rejects.toThrow('not an Agri Market backup');
  await expect(restoreBackup(backup, data, to)).rejects.toThrow('already exists');

  const manifest = await readManifest(backup);
  await writeManifest(backup, { ...manifest, migrations: [...manifest.migrations, 9e12] });
  await expect(restoreBackup(backup, target, to)).rejects.toThrow('newer version');
  await writeManifest(backup, manifest);

  const table = tableFile(backup, 'audit_log');
  const whole = await readFile(table);
  await truncate(table, 12);
  await expect(restoreBackup(backup, target, to)).rejects.toThrow('The backup is damaged');
  expect(existsSync(join(target, 'secrets.json'))).toBe(false);
  await writeFile(table, whole);

  await restoreBackup(backup, target, to);
  expect(await readFile(join(target, 'files/ab/pan.jpg'), 'utf8')).toBe('a PAN card');
  expect(await readFile(join(target, 'secrets.json'), 'utf8')).toBe('{"key":"kept"}');
  expect((await stat(join(target, 'secrets.json'))).mode & 0o777).toBe(0o600);
});

test.runIf(postgresUrl)('a backup of a busy PostgreSQL holds one moment', async () => {
  const db = await testDatabase();
  await db.execute(sql`create table a_debits (paise int)`);
  await db.execute(sql`create table z_credits (paise int)`);
  const post = () =>
    db.execute(sql`with debit as (insert into a_debits values (1)) insert into z_credits values (1)`);
  await post();
  let busy = true;
  const traffic = (async () => {
    while (busy) await post();
  })();

  const { tables } = await dumpTables(db, await scratchFolder());
  busy = false;
  await traffic;
  expect(tables.z_credits).toBe(tables.a_debits);
});

test('the nightly backup runs once a day and keeps the last three', async () => {
  const [db, data] = [await testDatabase(), await dataFolder()];
  await mkdir(join(data, 'backups/2026-03-01.partial'), { recursive: true });
  await mkdir(join(data, 'backups/before-upgrade'));
  for (const day of ['01', '02', '03', '04', '04']) await nightlyBackup(db, data, `2026-04-${day}`);
  expect(await readdir(join(data, 'backups'))).toEqual([
    '2026-04-02',
    '2026-04-03',
    '2026-04-04',
    'before-upgrade',
  ]);
});
