import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { filesIn } from './files';
import { buildServer } from './server';
import { buildWeb } from './web';

const sharedInputs = ['core', 'package.json', 'package-lock.json', 'scripts/build'];

function fingerprint(inputs: string[]) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn)) {
    if (!file.includes('.test.')) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildIfChanged(folder: string, source: string, build: (folder: string) => Promise<void>) {
  const stamp = `${folder}.inputs`;
  const inputs = fingerprint([source, ...sharedInputs]);
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs) return;

  console.error(`Building ${folder}`);
  for (const stale of [stamp, folder]) rmSync(stale, { recursive: true, force: true });
  await build(folder);
  writeFileSync(stamp, inputs);
}

await buildIfChanged('dist/server', 'server/src', buildServer);
await buildIfChanged('dist/web', 'app', buildWeb);
