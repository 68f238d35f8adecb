import { mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** Files by name in one folder, which several servers may share. A name is made by the server, never by a user. */
export async function openFileStore(folder: string) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    folder,
    write: (name: string, bytes: Buffer) => writeFileAtomic(join(folder, name), bytes, { mode: 0o600 }),
    read: (name: string) => readFile(join(folder, name)),
    remove: (name: string) => rm(join(folder, name), { force: true }),
  };
}

export type FileStore = Awaited<ReturnType<typeof openFileStore>>;
