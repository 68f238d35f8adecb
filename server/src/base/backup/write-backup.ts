import { existsSync } from 'node:fs';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db } from '../database/database';
import { OperatorError } from '../operator-error';
import { publishFolder } from '../publish-folder';
import { dumpTables } from './dump-tables';
import { writeManifest } from './manifest';
import { copyFolder, FILES, SECRETS } from './stored-files';

/** Saves the database, and the files and secrets in the `data` folder, as the new folder `backup`. */
export async function writeBackup(db: Db, data: string, backup: string) {
  if (existsSync(backup)) throw new OperatorError(`${backup} already exists. Name a new folder.`);
  await publishFolder(backup, async (draft) => {
    await writeManifest(draft, await dumpTables(db, draft));
    // A file is stored before its row, so copying files last catches every one that a saved row names.
    await copyFolder(join(data, FILES), join(draft, FILES));
    await copyFile(join(data, SECRETS), join(draft, SECRETS));
  });
}
