import { readdir, rm, unlink, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { lock } from 'proper-lockfile';
import { OperatorError } from '../operator-error';

// Queries block the heartbeat, so this must outlast the longest of them.
const STALE_AFTER_MS = 120_000;

export class FolderInUse extends OperatorError {}

function isRunning(pid: number) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

const holderPrefix = (folder: string) => `${basename(folder)}.holder-${hostname()}-`;

async function holdersOnThisMachine(folder: string) {
  const prefix = holderPrefix(folder);
  return (await readdir(dirname(folder)))
    .filter((name) => name.startsWith(prefix))
    .map((name) => ({ note: join(dirname(folder), name), pid: Number(name.slice(prefix.length)) }));
}

/** Lets a crashed server restart at once, without waiting for its lock to go stale. */
async function freeAbandonedLock(folder: string) {
  for (const { note, pid } of await holdersOnThisMachine(folder)) {
    if (isRunning(pid)) continue;
    // Only one of several starting processes can remove the note, and only that one frees the lock.
    await unlink(note).then(
      () => rm(`${folder}.lock`, { recursive: true, force: true }),
      () => undefined,
    );
  }
}

/** Two processes on one embedded database corrupt it silently. Returns the function that releases it. */
export async function lockFolder(folder: string) {
  await freeAbandonedLock(folder);
  const release = await lock(folder, { realpath: false, stale: STALE_AFTER_MS, update: 5000 }).catch(
    (error: unknown) => {
      if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
      throw new FolderInUse(
        `The database in ${folder} is in use by another process. Stop that one first. ` +
          'If it has just crashed, try again in two minutes.',
      );
    },
  );
  for (const earlier of await holdersOnThisMachine(folder)) await rm(earlier.note, { force: true });
  const note = join(dirname(folder), `${holderPrefix(folder)}${String(process.pid)}`);
  await writeFile(note, '');
  return async () => {
    await rm(note, { force: true });
    await release();
  };
}
