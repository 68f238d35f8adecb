// Fails if the web app's first load, with brotli, is over its budget.
import { readFileSync, statSync } from 'node:fs';
import { sum } from '@agri/core/rules/decimal';
import { filesIn } from './build/files';

const KB = 1000;
const sizeOf = (file: string) => statSync(file).size;
const compressed = filesIn('dist/web').filter((file) => file.endsWith('.br'));
const sizesOf = (pattern: RegExp) => compressed.filter((file) => pattern.test(file)).map(sizeOf);

const startScripts = [...readFileSync('dist/web/index.html', 'utf8').matchAll(/src="\/app\/(.+?)"/g)];
// Each language is a chunk named after its `app.ts`, and a visit loads one of them.
const script =
  sum(startScripts.map(([, path = '']) => sizeOf(`dist/web/${path}.br`))) +
  Math.max(...sizesOf(/\/app-\w+\.js/));

const budgets: [string, number, number][] = [
  ['JavaScript', script, 500 * KB],
  ['With the page and fonts', script + sum(sizesOf(/\.(html|ttf)\.br$/)), 900 * KB],
];
for (const [name, size, budget] of budgets) {
  console.log(`${name}: ${Math.round(size / KB)} KB of ${budget / KB}`);
  if (!(size > 0 && size <= budget)) process.exitCode = 1;
}
