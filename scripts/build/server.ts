import { build, type Plugin } from 'esbuild';
import { dependencies } from '../../package.json';

/**
 * Drizzle's `is` walks each value's prototypes in case two copies of Drizzle are installed, which was a sixth of
 * the time of placing an order. A bundle has exactly one copy.
 */
const oneDrizzle: Plugin = {
  name: 'one-drizzle',
  setup(bundler) {
    bundler.onLoad({ filter: /drizzle-orm[\\/]entity\.js$/ }, () => ({
      contents: `export const entityKind = Symbol.for('drizzle:entityKind');
        export const hasOwnEntityKind = Symbol.for('drizzle:hasOwnEntityKind');
        export const is = (value, type) => value instanceof type;`,
    }));
  },
};

/** Bundles the server with the core. Splitting keeps each database driver unloaded until it is used. */
export async function buildServer(folder: string) {
  await build({
    entryPoints: { 'agri-market': 'server/src/cli/main.ts' },
    outdir: folder,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies).filter((name) => name !== 'drizzle-orm'),
    plugins: [oneDrizzle],
    logLevel: 'warning',
  });
}
