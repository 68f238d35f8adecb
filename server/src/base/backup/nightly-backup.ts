import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db } from '../database/database';
import { writeBackup } from './write-backup';

const KEPT = 3;
const isDay = (name: string) => /^\d{4}-\d\d-\d\d$/.test(name);

/** No other process can open the embedded database, so its server saves it, once for each `day`. */
export async function nightlyBackup(db: Db, data: string, day: string) {
  const folder = join(data, 'backups');
  await mkdir(folder, { recursive: true });
  const names = await readdir(folder);
  if (names.includes(day)) return;

  await writeBackup(db, data, join(folder, day));
  const outdated = names
    .filter(isDay)
    .sort()
    .reverse()
    .slice(KEPT - 1);
  const interrupted = names.filter((name) => name.endsWith('.partial'));
  for (const name of [...outdated, ...interrupted]) {
    await rm(join(folder, name), { recursive: true, force: true });
  }
}
