import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../operator-error';

const manifestSchema = z.object({
  format: z.literal(1),
  migrations: z.array(z.number()),
  /** The number of rows in each table. */
  tables: z.record(z.string(), z.number()),
  /** The last value of each sequence that has been used. */
  sequences: z.record(z.string(), z.number()),
});
export type Manifest = z.output<typeof manifestSchema>;

export const writeManifest = (backup: string, manifest: Manifest) =>
  writeFile(join(backup, 'manifest.json'), JSON.stringify(manifest, null, 2));

export async function readManifest(backup: string) {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(join(backup, 'manifest.json'), 'utf8')));
  } catch {
    throw new OperatorError(`${backup} is not an Agri Market backup: it has no readable manifest.json.`);
  }
}
