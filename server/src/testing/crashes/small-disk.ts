import { execFileSync, spawnSync } from 'node:child_process';
import { rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { scratchFolder } from '../scratch';

/** Root on Linux can, except in a container that withholds the right. */
export const canMount = () => spawnSync('unshare', ['--mount', 'true']).status === 0;

/** A folder on a file system of its own, which can be filled to the last byte. */
export async function smallDisk() {
  const folder = await scratchFolder();
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=160m', 'tmpfs', folder]);
  onTestFinished(() => void execFileSync('umount', ['--lazy', folder]));
  const ballast = join(folder, 'ballast');
  return {
    folder,
    async fill() {
      const { blocks, bsize } = await statfs(folder);
      await writeFile(ballast, Buffer.alloc(blocks * bsize)).catch((error) => {
        if (error.code !== 'ENOSPC') throw error;
      });
    },
    free: () => rm(ballast),
  };
}
