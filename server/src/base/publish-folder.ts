import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

async function syncToDisk(path: string) {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Fills a folder under another name, syncs it and renames it, so that it is either whole or absent. */
export async function publishFolder(folder: string, fill: (draft: string) => Promise<void>) {
  const draft = `${folder}.partial`;
  await rm(draft, { recursive: true, force: true });
  await mkdir(draft, { recursive: true, mode: 0o700 });
  try {
    await fill(draft);
    for (const entry of ['.', ...(await readdir(draft, { recursive: true }))]) {
      await syncToDisk(join(draft, entry));
    }
    await rename(draft, folder);
    await syncToDisk(dirname(folder));
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
