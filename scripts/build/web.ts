import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { expo } from '../expo';
import { filesIn } from './files';

const canvasKit = createRequire(import.meta.url).resolve('canvaskit-wasm/bin/full/canvaskit.wasm');
const compressible = /\.(js|css|html|json|svg|ttf|wasm|ico)$/;

async function compress(file: string) {
  const content = await readFile(file);
  // Brotli's best setting would spend half a minute on CanvasKit alone.
  const params = { [constants.BROTLI_PARAM_QUALITY]: file.endsWith('.wasm') ? 9 : 11 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export async function buildWeb(folder: string) {
  await expo(['export', '--platform', 'web', '--output-dir', resolve(folder)]);
  await copyFile(canvasKit, join(folder, 'canvaskit.wasm'));
  await Promise.all(
    filesIn(folder)
      .filter((file) => compressible.test(file))
      .map(compress),
  );
}
