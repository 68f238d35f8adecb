import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const isSkipped = (name: string) => name === 'node_modules' || name.startsWith('.');

/** A file itself, or every file below a folder, leaving out installed and hidden ones. */
export function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !isSkipped(name))
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}
