import { resolve } from 'node:path';
import { restoreBackup } from '../base/backup/restore-backup';
import { writeBackup } from '../base/backup/write-backup';
import type { Config } from '../base/config';
import { databaseOf, withStoredData } from '../base/stored-data';

export async function backup(config: Config, folder: string) {
  await withStoredData(config, (db) => writeBackup(db, config.data, resolve(folder)));
  console.log(`Saved the database, files and secrets in ${resolve(folder)}.`);
}

export async function restore(config: Config, folder: string) {
  await restoreBackup(resolve(folder), config.data, databaseOf(config));
  console.log(
    `Restored into ${config.data}${config.databaseUrl ? ' and the database in DATABASE_URL' : ''}.`,
  );
}
