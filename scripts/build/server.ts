import { build } from 'esbuild';
import { dependencies } from '../../package.json';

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
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}
