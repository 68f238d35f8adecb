import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { openDatabase, type Db } from '../database/database';
import { appliedMigrations, migrate, refuseNewerData } from '../database/migrations';
import { OperatorError } from '../operator-error';
import { publishFolder } from '../publish-folder';
import { loadTables } from './load-tables';
import { readManifest, type Manifest } from './manifest';
import { copyFolder, FILES, SECRETS } from './stored-files';
import { tableNamed, tableNames } from './tables';

async function isUnused(db: Db, manifest: Manifest) {
  for (const table of await tableNames(db)) {
    const { rows } = await db.execute(sql`select 1 from ${tableNamed(table)} limit 1`);
    if (rows.length > 0) return false;
  }
  return (await appliedMigrations(db)).length <= manifest.migrations.length;
}

async function restoreDatabase(backup: string, manifest: Manifest, to: { url: string } | { folder: string }) {
  // The rows go into the schema that they came from. The server migrates them on when it starts.
  async function fill(db: Db) {
    if (!(await isUnused(db, manifest))) {
      throw new OperatorError('The database in DATABASE_URL already holds data. Restore into an empty one.');
    }
    await migrate(db, manifest.migrations.length);
    await loadTables(db, backup, manifest);
  }
  const database = await openDatabase('url' in to ? to : { ...to, prepare: fill }, 0);
  try {
    if ('url' in to) await fill(database.db);
  } finally {
    await database.close();
  }
}

/** Brings a backup back, on either database. It overwrites nothing. */
export async function restoreBackup(backup: string, data: string, to: { url: string } | { folder: string }) {
  const manifest = await readManifest(backup);
  refuseNewerData(manifest.migrations);
  const secrets = await readFile(join(backup, SECRETS));

  const taken = [join(data, FILES), join(data, SECRETS), ...('folder' in to ? [to.folder] : [])].find(
    existsSync,
  );
  if (taken) throw new OperatorError(`${taken} already exists. Restore into a new folder, with --data.`);

  await restoreDatabase(backup, manifest, to);
  await publishFolder(join(data, FILES), (draft) => copyFolder(join(backup, FILES), draft));
  // Last, because a server will not start on a database without them, and so not on half a restore.
  await writeFile(join(data, SECRETS), secrets, { mode: 0o600, flush: true });
}
