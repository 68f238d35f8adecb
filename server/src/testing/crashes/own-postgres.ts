import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { packagePath } from '../../base/paths';

/** A PostgreSQL for this test alone, which it may stop. */
export async function ownPostgres() {
  const lastsUntilInputEnds = 'echo "$TEST_DATABASE_URL $TEST_DATABASE_FOLDER"; cat';
  const holder = spawn(packagePath('.ci/with-postgres'), ['sh', '-c', lastsUntilInputEnds], {
    env: { ...process.env, FSYNC: 'on' },
  });
  onTestFinished(async () => {
    holder.stdin.end();
    await once(holder, 'exit');
  });
  const [line] = await once(createInterface(holder.stdout), 'line');
  const [url, folder] = line.split(' ');
  const [program] = (await readFile(join(folder, 'postmaster.opts'), 'utf8')).split(' ');
  const { uid, gid } = await stat(folder);
  const control = (...args: string[]) =>
    promisify(execFile)(join(program, '../pg_ctl'), ['-D', folder, '-l', join(folder, '../log'), ...args], {
      uid,
      gid,
      cwd: folder,
    });
  return {
    url,
    /** `immediate` is a crash, from which PostgreSQL must replay its log. */
    stop: (mode: 'fast' | 'immediate') => control('stop', '-m', mode),
    // Unlike `start`, this keeps the options that it last had.
    start: () => control('restart'),
  };
}
