import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { restoreBackup } from '../base/backup/restore-backup';
import { SECRETS } from '../base/backup/stored-files';
import { writeBackup } from '../base/backup/write-backup';
import { IN_MEMORY, type Config } from '../base/config';
import { openDatabase } from '../base/database/database';
import { FolderInUse } from '../base/database/folder-lock';
import { OperatorError } from '../base/operator-error';

function databaseOf({ data, databaseUrl }: Config) {
  if (data === IN_MEMORY) throw new OperatorError('Name a data folder with --data.');
  return databaseUrl ? { url: databaseUrl } : { folder: join(data, 'database') };
}

export async function backup(config: Config, folder: string) {
  const where = databaseOf(config);
  if (!existsSync(join(config.data, SECRETS)) || (where.folder && !existsSync(where.folder))) {
    throw new OperatorError(`There is no data in ${config.data}. Check --data and DATABASE_URL.`);
  }
  // No migration runs, so that a backup taken before an upgrade is of the data as it was.
  const database = await openDatabase(where, 0).catch((error: unknown) => {
    if (!(error instanceof FolderInUse)) throw error;
    throw new OperatorError(
      'Stop the server first: only one process can open the embedded database. ' +
        `While it runs, it saves a backup each night in ${join(config.data, 'backups')}.`,
    );
  });
  await writeBackup(database.db, config.data, resolve(folder)).finally(() => database.close());
  console.log(`Saved the database, files and secrets in ${resolve(folder)}.`);
}

export async function restore(config: Config, folder: string) {
  await restoreBackup(resolve(folder), config.data, databaseOf(config));
  console.log(
    `Restored into ${config.data}${config.databaseUrl ? ' and the database in DATABASE_URL' : ''}.`,
  );
}
