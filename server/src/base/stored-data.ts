import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { SECRETS } from './backup/stored-files';
import { IN_MEMORY, type Config } from './config';
import { openDatabase, type Db } from './database/database';
import { FolderInUse } from './database/folder-lock';
import { appliedMigrations } from './database/migrations';
import { OperatorError } from './operator-error';

export function databaseOf({ data, databaseUrl }: Config) {
  if (data === IN_MEMORY) throw new OperatorError('Name a data folder with --data.');
  return databaseUrl ? { url: databaseUrl } : { folder: join(data, 'database') };
}

/** Works on the data that a server left, without migrating it: an older server may still be using it. */
export async function withStoredData<Result>(config: Config, work: (db: Db) => Promise<Result>) {
  const where = databaseOf(config);
  const noData = new OperatorError(`There is no data here. Check --data (${config.data}) and DATABASE_URL.`);
  if (!existsSync(join(config.data, SECRETS)) || (where.folder && !existsSync(where.folder))) throw noData;

  const database = await openDatabase(where, 0).catch((error: unknown) => {
    if (!(error instanceof FolderInUse)) throw error;
    throw new OperatorError(
      'Stop the server first: only one process can open the embedded database. ' +
        `While it serves, it saves a backup each night in ${join(config.data, 'backups')}.`,
    );
  });
  try {
    if ((await appliedMigrations(database.db)).length === 0) throw noData;
    return await work(database.db);
  } finally {
    await database.close();
  }
}
