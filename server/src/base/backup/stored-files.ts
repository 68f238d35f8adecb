import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** What a data folder holds beside the database. A backup holds them under the same names. */
export const FILES = 'files';
export const SECRETS = 'secrets.json';

function unlessJustDeleted(error: unknown) {
  if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
}

/** Unlike `fs.cp`, this carries on when a running server deletes a file under it. */
export async function copyFolder(from: string, to: string) {
  if (!existsSync(from)) return;
  await mkdir(to, { recursive: true });
  for (const entry of await readdir(from, { withFileTypes: true })) {
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    await (
      entry.isDirectory() ? copyFolder(source, target) : copyFile(source, target, constants.COPYFILE_FICLONE)
    ).catch(unlessJustDeleted);
  }
}
